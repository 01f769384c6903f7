import { buildWeather } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { toAirportIsoTime } from "@leylek/shared";
import { generateRowsForDays } from "@leylek/simulators/feed";

import { getDevAddresses, getPublicUrl, printAddresses } from "./addresses";
import { createMetroCommand, runCommands } from "./commands";
import { checkPorts } from "./ports";
import { runScript } from "./run-script";
import { loadSampleContent } from "./sample-data/sample-content";
import { createFlightMapper } from "./sample-data/sample-flights";

const UPDATE_INTERVAL_MS = 60_000;

await runScript(async (stopSignal) => {
  const addresses = getDevAddresses();
  const { listenHost: host, ports } = addresses;
  await checkPorts([ports.api, ports.metro], host);

  const publicUrl = getPublicUrl(addresses, "api");
  const mapFlights = createFlightMapper(publicUrl);
  const data = await loadSampleContent(publicUrl, new Date());
  const server = await startFixtureServer({ data, host, port: ports.api });

  function updateLiveData(): void {
    const now = new Date();
    const rows = generateRowsForDays(now, [-1, 0, 1]);
    const time = toAirportIsoTime(now);
    const weather = buildWeather({ observedAt: time, updatedAt: time });
    server.setData({ ...mapFlights(rows, now), weather });
  }

  const updateTimer = setInterval(updateLiveData, UPDATE_INTERVAL_MS);
  try {
    updateLiveData();
    stopSignal.throwIfAborted();
    printAddresses(addresses, {
      Switches: `curl -X PUT ${publicUrl}/control/scenario --json '{"delayMs":0,"isUnavailable":false,"isEmpty":false}'`,
    });
    await runCommands([createMetroCommand(addresses)]);
  } finally {
    clearInterval(updateTimer);
    await server.stop();
  }
});
