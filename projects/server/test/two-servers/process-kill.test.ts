import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { RECOVERY_TIMEOUT_MS, startServerPair } from "../support/server-pair";

// More than a server sends at once, so that some messages are not yet attempted at the kill.
const DEVICE_COUNT = 1400;

vi.setConfig({ testTimeout: RECOVERY_TIMEOUT_MS, hookTimeout: RECOVERY_TIMEOUT_MS });

let pair;
beforeEach(async () => {
  pair = await startServerPair();
});
afterEach(() => pair.stop());

it("takes over the polling when the polling server is killed", async () => {
  const [pollingServer, standbyServer] = await pair.waitForPollingServer();

  await pollingServer.killServer();
  pair.publishGate("F7");

  await expect.poll(standbyServer.getFlight).toMatchObject({ gate: "F7", previousGate: "A11" });
});

it("loses no alert when the sending server is killed during a fan-out", async () => {
  const tokens = await pair.addDevices(DEVICE_COUNT);
  for (const { push, pushEvents } of pair.servers) pushEvents.once("ios", push.ios.pauseReplies);
  pair.publishGate("F7");
  const [sendingServer, otherServer] = await pair.waitForServer(({ push }) =>
    push.messages.some(({ platform }) => platform === "ios"),
  );

  await sendingServer.killServer();
  otherServer.pushEvents.removeAllListeners();

  expect(pair.listAlertedTokens("F7").length).toBeLessThan(DEVICE_COUNT);
  await expect
    .poll(() => new Set(pair.listAlertedTokens("F7")), { timeout: RECOVERY_TIMEOUT_MS })
    .toEqual(new Set(tokens));
});
