import { buildNotifiedState } from "@leylek/fixtures/factories";
import { afterAll, afterEach, beforeAll, describe, expect, it } from "vitest";

import { startAlertStack } from "../support/alert-stack";

let stack;
let unusedFlights;
beforeAll(async () => {
  stack = await startAlertStack();
  unusedFlights = await Promise.all(
    Array.from({ length: 20 }, () => stack.addFlight({ gate: "F7" })),
  );
});
afterEach(async () => {
  await stack.queryDatabase("delete from devices");
  stack.clock.setNow("2027-01-09T13:52:00+03:00");
});
afterAll(() => stack.stop());

/** Saves a flight last seen at gate A11 and now at F7. The service answers its alert with `reply`. */
async function failGateAlert(platform, reply) {
  const flight = unusedFlights.pop();
  const device = stack.createDevice({ platform });
  stack.push[platform].scriptReply(reply, { token: device.token, count: 1 });
  await device.registerDevice();
  await device.addTag(flight, { lastSeenState: buildNotifiedState({ gate: "A11" }) });
  await stack.waitForIdleQueue();
  return { flight, device };
}

describe("a service that recovers", () => {
  it.each([
    ["ios", { status: 429 }, 9, 12],
    ["ios", { status: 503 }, 899, 1080],
    ["android", { status: 429 }, 59, 62],
    ["android", { status: 503, retryAfter: "30" }, 29, 32],
  ])(
    "on %s after %o gets the alert again between %i s and %i s later",
    async (platform, reply, earlySeconds, dueSeconds) => {
      const { device } = await failGateAlert(platform, reply);

      await stack.advanceClock({ seconds: earlySeconds });
      expect(device.countAttempts()).toBe(1);

      await stack.advanceClock({ seconds: dueSeconds - earlySeconds });
      expect(device.listLeadingChanges()).toEqual(["New gate F7 (was A11)"]);
    },
  );

  it("delivers only the latest gate", async () => {
    const { flight, device } = await failGateAlert("android", { status: 503 });
    await flight.applyReads({ gate: "B5" });

    await stack.advanceClock({ minutes: 1 });

    expect(device.listLeadingChanges()).toEqual(["New gate B5 (was A11)"]);
  });

  it("delivers nothing when the gate has changed back", async () => {
    const { flight, device } = await failGateAlert("android", { status: 503 });
    await flight.applyReads({ gate: "A11" });

    await stack.advanceClock({ minutes: 1 });

    expect(device.listMessages()).toEqual([]);
  });

  it("gets a newer change without the 15 min that APNs asks for the failed one", async () => {
    const { flight, device } = await failGateAlert("ios", { status: 503 });

    await flight.applyReads({ gate: "B5" });

    expect(device.listLeadingChanges()).toEqual(["New gate B5 (was A11)"]);
  });

  it("gets a retry that was waiting when the server restarted", async () => {
    const { device } = await failGateAlert("android", { status: 503 });
    await stack.server.restartServer();

    await stack.advanceClock({ minutes: 1 });

    expect(device.listLeadingChanges()).toEqual(["New gate F7 (was A11)"]);
  });
});

it("sends a newer change to other travellers while one device is throttled", async () => {
  const { flight, device } = await failGateAlert("ios", { status: 429 });
  const otherDevice = await stack.saveFlight(flight);

  await flight.applyReads({ gate: "B5" });

  expect(otherDevice.listLeadingChanges()).toEqual(["New gate B5 (was F7)"]);
  expect(device.countAttempts()).toBe(1);
});

describe("an invalid token", () => {
  const BAD_TOKEN_REPLY = { status: 400, reason: "BadDeviceToken" };

  it.each([
    ["deletes", "ios", { status: 410, timestamp: Date.parse("2027-01-09T13:53:00+03:00") }, 404],
    ["keeps", "ios", { status: 410, timestamp: Date.parse("2027-01-09T13:51:00+03:00") }, 204],
    ["keeps", "ios", BAD_TOKEN_REPLY, 204],
    ["deletes", "android", { status: 404, reason: "UNREGISTERED" }, 404],
  ])("%s an %s device registered at 13:52 after %o", async (_verb, platform, reply, status) => {
    const { flight, device } = await failGateAlert(platform, reply);

    expect((await device.addTag(flight)).status).toBe(status);
  });

  it("is counted in the log", async () => {
    await failGateAlert("ios", { status: 400, reason: "DeviceTokenNotForTopic" });

    expect(stack.server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ reason: "400 DeviceTokenNotForTopic", messageCount: 1 }),
    );
  });

  it("loses no alert when the device registers a new token before the reply", async () => {
    const flight = await stack.addFlight();
    const device = await stack.saveFlight(flight);
    stack.push.ios.scriptReply(BAD_TOKEN_REPLY, { token: device.token });
    stack.push.ios.pauseReplies();
    await flight.publishChange({ gate: "F7" });
    await expect.poll(device.countAttempts).toBe(1);

    await device.registerDevice({ token: "replacement-token" });
    stack.push.ios.resumeReplies();
    await stack.waitForIdleQueue();

    expect(device.listLeadingChanges()).toEqual(["New gate F7 (was A11)"]);
  });

  it("loses no alert when the device then registers a new token", async () => {
    const { device } = await failGateAlert("ios", BAD_TOKEN_REPLY);

    await device.registerDevice({ token: "renewed-token" });
    await stack.waitForIdleQueue();

    expect(device.listLeadingChanges()).toEqual(["New gate F7 (was A11)"]);
  });
});
