import { startPushSimulator } from "@leylek/simulators/push";
import { afterAll, beforeAll, expect, it } from "vitest";

import { loadTestSenders } from "../support/push-senders";

let simulator;
beforeAll(async () => {
  simulator = await startPushSimulator();
});
afterAll(() => simulator.stop());

it("creates a sender only for the platform that has credentials", async () => {
  const { FCM_SERVICE_ACCOUNT_FILE, FCM_ORIGIN } = simulator.environment;

  const senders = await loadTestSenders({ FCM_SERVICE_ACCOUNT_FILE, FCM_ORIGIN });

  expect([...senders.keys()]).toEqual(["android"]);
});

it.each(["APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID", "APNS_TOPIC"])(
  "names %s when the other APNs variables are set",
  async (variable) => {
    const environment = { ...simulator.environment, [variable]: "" };

    await expect(loadTestSenders(environment)).rejects.toThrow(`${variable} is required when`);
  },
);

it.each(["APNS_KEY_FILE", "FCM_SERVICE_ACCOUNT_FILE"])(
  "names %s when its file is missing",
  async (variable) => {
    const filePath = `${simulator.environment[variable]}.missing`;

    await expect(
      loadTestSenders({ ...simulator.environment, [variable]: filePath }),
    ).rejects.toThrow(`${variable} must name a readable file, received "${filePath}"`);
  },
);

it.each([
  ["APNS_KEY_FILE", "FCM_SERVICE_ACCOUNT_FILE", "APNS_KEY_FILE must name a .p8 file"],
  ["FCM_SERVICE_ACCOUNT_FILE", "APNS_KEY_FILE", "FCM_SERVICE_ACCOUNT_FILE must name a JSON file"],
])("names %s when it is set to the file of %s", async (variable, otherVariable, message) => {
  const environment = {
    ...simulator.environment,
    [variable]: simulator.environment[otherVariable],
  };

  await expect(loadTestSenders(environment)).rejects.toThrow(message);
});
