import { getDevAddresses, getPublicUrl, printAddresses } from "./addresses";
import { startBackend } from "./backend";
import { createMetroCommand, createWebCommand, runCommands } from "./commands";
import { createDevDatabase, getDatabaseUrl } from "./database";
import { checkPorts } from "./ports";
import { checkPostgres } from "./postgres-check";
import { runScript } from "./run-script";
import { startSeedSteps } from "./seed-steps";
import { readSettings } from "./settings";
import { TEST_LOGIN } from "./test-login";
import { findUpcomingDeparture } from "./upcoming-departure";

await runScript(async (stopSignal) => {
  const addresses = getDevAddresses();
  await checkPostgres();
  await checkPorts(Object.values(addresses.ports), addresses.listenHost);
  await createDevDatabase();

  console.log("Starting the simulators and the server");
  const { LOG_LEVEL = "warn", FEED_POLL_INTERVAL_SECONDS = "5" } = readSettings();
  const backend = await startBackend({
    addresses,
    databaseUrl: getDatabaseUrl(),
    environment: { LOG_LEVEL, FEED_POLL_INTERVAL_SECONDS },
    isWatchEnabled: true,
    onPushMessage: ({ platform, title, body }) =>
      console.log(`[${platform} push] ${title}: ${body}`),
  });

  const seedSteps = startSeedSteps(backend);
  try {
    const { operatingFlightNumber } = await findUpcomingDeparture(backend);
    stopSignal.throwIfAborted();
    const controlUrl = `${getPublicUrl(addresses, "feed")}/control`;
    printAddresses(addresses, {
      "Staff portal": `${getPublicUrl(addresses, "web")}/portal`,
      "Staff login": `${TEST_LOGIN.email} / ${TEST_LOGIN.password}`,
      "Change a flight": `curl -X PATCH ${controlUrl}/flights/${operatingFlightNumber} --json '{"gate":"F7"}'`,
      "Fail the feed": `curl -X PUT ${controlUrl}/failure --json '{"mode":"status","statusCode":503}'`,
      "End the failure": `curl -X DELETE ${controlUrl}/failure`,
      "Reset the feed": `curl -X POST ${controlUrl}/reset`,
    });
    await runCommands([createMetroCommand(addresses), createWebCommand(addresses, backend.url)]);
  } finally {
    await seedSteps.stop();
    await backend.stop();
  }
});
