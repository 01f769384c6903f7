import { seedTags } from "@leylek/launcher/seed-tags";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import { startAlertStack } from "../support/alert-stack";
import { startTestServer } from "../support/test-server";

let stack;
beforeAll(async () => {
  stack = await startAlertStack();
});
afterAll(() => stack.stop());

function pauseReplies(platform) {
  stack.push[platform].pauseReplies();
  onTestFinished(stack.push[platform].resumeReplies);
}

function countJobFailures() {
  return stack.server.logLines.filter((line) => line.includes("alert job failed")).length;
}

/** Makes the job of one gate change fail with a database error. `onFailure` runs before the repair. */
async function failGateChangeJob(flight, onFailure) {
  const failureCount = countJobFailures();
  await stack.queryDatabase("alter table devices rename language to renamed_language");
  await flight.publishChange({ gate: "F7" });
  await expect.poll(countJobFailures).toBeGreaterThan(failureCount);
  await onFailure?.();
  await stack.queryDatabase("alter table devices rename renamed_language to language");
}

/** Delivers the push for gate F7, and makes every write to tags fail before its reply arrives. */
async function deliverUnrecordedGateChange(flight, device) {
  const failureCount = countJobFailures();
  pauseReplies("ios");
  await flight.publishChange({ gate: "F7" });
  await expect.poll(device.countAttempts).toBe(1);
  await stack.queryDatabase(
    "alter table tags add constraint write_failure check (false) not valid",
  );
  stack.push.ios.resumeReplies();
  await expect.poll(countJobFailures).toBeGreaterThan(failureCount);
}

it.each([
  ["ios", "android"],
  ["android", "ios"],
])("delivers on %s while the %s service does not answer", async (platform, stalledPlatform) => {
  const flight = await stack.addFlight();
  const device = await stack.saveFlight(flight, { platform });
  const stalledDevice = await stack.saveFlight(flight, { platform: stalledPlatform });
  pauseReplies(stalledPlatform);

  await flight.publishChange({ gate: "F7" });

  await expect.poll(device.listLeadingChanges).toEqual(["New gate F7 (was A11)"]);
  // The stalled request is still open, so the delivery above did not wait for its timeout.
  stack.push[stalledPlatform].resumeReplies();
  await expect.poll(stalledDevice.listMessages).toHaveLength(1);
});

it("runs one job at a time for a flight, across two servers", async () => {
  const environment = { ...stack.serverEnvironment, DATABASE_URL: stack.server.databaseUrl };
  const secondServer = await startTestServer({ environment, clock: stack.clock });
  onTestFinished(secondServer.stop);
  const flight = await stack.addFlight();
  const device = await stack.saveFlight(flight);
  pauseReplies("ios");
  await flight.publishChange({ gate: "F7" });
  await expect.poll(device.countAttempts).toBe(1);

  await flight.publishChange({ gate: "B5" });
  stack.push.ios.resumeReplies();
  await stack.waitForIdleQueue();

  expect(device.listLeadingChanges()).toEqual(["New gate F7 (was A11)", "New gate B5 (was F7)"]);
});

it("sends one push to each tag of a fan-out that spans several batches", async () => {
  const flight = await stack.addFlight();
  const devices = [];
  while (devices.length < 120) devices.push(await stack.saveFlight(flight));

  await flight.applyReads({ gate: "F7" }, { counter: "D-E" });

  expect(devices.map((device) => device.listMessages().length)).toEqual(new Array(120).fill(1));
});

it("repeats no push when the database stalls for 6 s during a fan-out", async () => {
  const flight = await stack.addFlight({ gate: "G1" });
  await seedTags(stack.server.databaseUrl, "G1", 800);
  const countMessages = (messages) =>
    messages.filter(({ data }) => data.flightId === flight.id).length;
  pauseReplies("ios");
  await flight.publishChange({ gate: "F7" });
  await expect.poll(() => countMessages(stack.push.ios.attempts)).toBe(400);

  await stack.queryDatabase("begin; lock table tags");
  stack.push.ios.resumeReplies();
  await stack.queryDatabase("select pg_sleep(6); commit");
  await stack.waitForIdleQueue();

  expect(countMessages(stack.push.messages)).toBe(800);
});

it("repeats no push that was in flight when the server began to stop", async () => {
  const flight = await stack.addFlight();
  const device = await stack.saveFlight(flight);
  pauseReplies("ios");
  await flight.publishChange({ gate: "F7" });
  await expect.poll(device.countAttempts).toBe(1);

  const restart = stack.server.restartServer();
  await expect(stack.server.sendRequest("/health")).rejects.toThrow();
  stack.push.ios.resumeReplies();
  await restart;
  await stack.waitForIdleQueue();

  expect(device.countAttempts()).toBe(1);
});

it("retries a job that a database error interrupted", async () => {
  const flight = await stack.addFlight();
  const device = await stack.saveFlight(flight);

  await failGateChangeJob(flight);

  await expect.poll(device.listLeadingChanges).toEqual(["New gate F7 (was A11)"]);
});

it("delivers the next change of a flight whose job has failed permanently", async () => {
  const flight = await stack.addFlight();
  const device = await stack.saveFlight(flight);
  const exhaustRetries = () =>
    stack.queryDatabase(
      "update pgboss.job set state = 'failed' where state = 'retry' returning id",
    );
  await failGateChangeJob(flight, () => expect.poll(exhaustRetries).toHaveLength(1));

  await flight.applyReads({ gate: "B5" });

  expect(device.listLeadingChanges()).toEqual(["New gate B5 (was A11)"]);
});

it("corrects a delivered push that was not recorded when the gate changes back", async () => {
  const flight = await stack.addFlight();
  const device = await stack.saveFlight(flight);
  await deliverUnrecordedGateChange(flight, device);

  await flight.publishChange({ gate: "A11" });
  await stack.queryDatabase("alter table tags drop constraint write_failure");
  await stack.waitForIdleQueue();

  expect(device.listLeadingChanges()).toEqual(["New gate F7 (was A11)", "New gate A11 (was F7)"]);
});
