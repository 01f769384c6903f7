import { expect, it } from "vitest";

import { startSender } from "../support/push-senders";

it("sends the payload that expo-notifications reads", async () => {
  const { sendMessage, simulator } = await startSender("ios");

  await sendMessage();

  expect(simulator.messages[0].payload).toEqual({
    aps: {
      alert: { title: "TK0001 · New York", body: "Yeni kapı F7 (önceki A11)" },
      sound: "default",
      "thread-id": "flight-1",
    },
    body: { flightId: "flight-1", eventId: "event-1" },
  });
});

it("collapses the messages of a flight", async () => {
  const { sendMessage, simulator } = await startSender("ios");

  await sendMessage();

  expect(simulator.messages[0].headers).toMatchObject({ "apns-collapse-id": "flight-1" });
});

it("expires a message after 1 h", async () => {
  const { sendMessage, simulator } = await startSender("ios");

  await sendMessage();

  expect(simulator.messages[0].headers).toMatchObject({
    "apns-expiration": String(Date.parse("2027-01-09T14:52:00+03:00") / 1000),
  });
});

it.each([
  ["reuses the provider token after 20 min", "2027-01-09T14:12:00+03:00", 1],
  ["has renewed the provider token after 59 min", "2027-01-09T14:51:00+03:00", 2],
])("%s", async (_name, laterTime, expectedCount) => {
  const { sendMessage, clock, countCredentials } = await startSender("ios");
  await sendMessage();

  clock.setNow(laterTime);
  await sendMessage();

  expect(countCredentials()).toBe(expectedCount);
});

it("reports a 410 with the time at which the token became invalid", async () => {
  const { sendMessage, service } = await startSender("ios");
  const invalidSince = new Date("2027-01-09T12:00:00+03:00");
  service.scriptReply({ status: 410, reason: "Unregistered", timestamp: invalidSince.getTime() });

  expect(await sendMessage()).toMatchObject({ type: "unregistered", invalidSince });
});

it.each([
  [400, "BadDeviceToken"],
  [400, "DeviceTokenNotForTopic"],
  [400, "BadCollapseId"],
  [403, "InvalidProviderToken"],
  [404, "BadPath"],
  [405, "MethodNotAllowed"],
  [413, "PayloadTooLarge"],
])("does not retry %i %s", async (status, reason) => {
  const { sendMessage, service } = await startSender("ios");
  service.scriptReply({ status, reason }, { count: 1 });

  expect(await sendMessage()).toEqual({ type: "rejected", reason: `${status} ${reason}` });
});

it("signs one new provider token for all the requests that find theirs expired", async () => {
  const { sendMessage, service, countCredentials } = await startSender("ios");
  service.scriptReply({ status: 403, reason: "ExpiredProviderToken" }, { token: "a", count: 1 });
  service.scriptReply({ status: 403, reason: "ExpiredProviderToken" }, { token: "b", count: 1 });

  const outcomes = await Promise.all([sendMessage("a"), sendMessage("b")]);

  expect(outcomes).toEqual([{ type: "accepted" }, { type: "accepted" }]);
  expect(countCredentials()).toBe(2);
});

it("retries an expired provider token only once", async () => {
  const { sendMessage, service } = await startSender("ios");
  service.scriptReply({ status: 403, reason: "ExpiredProviderToken" }, { count: 2 });

  expect(await sendMessage()).toEqual({ type: "rejected", reason: "403 ExpiredProviderToken" });
});

it("sends again on a new connection after IdleTimeout", async () => {
  const { sendMessage, service } = await startSender("ios");
  service.scriptReply({ status: 400, reason: "IdleTimeout" }, { count: 1 });

  expect(await sendMessage()).toEqual({ type: "accepted" });
  expect(service.getConnectionCount()).toBe(2);
});

it("asks for a later retry of the device after 429", async () => {
  const { sendMessage, service } = await startSender("ios");
  service.scriptReply({ status: 429, reason: "TooManyRequests" });

  expect(await sendMessage()).toMatchObject({ type: "retryable", minDelayMs: 10_000 });
});

it.each([500, 503])("asks for a retry after 15 min for %i", async (status) => {
  const { sendMessage, service } = await startSender("ios");
  service.scriptReply({ status });

  expect(await sendMessage()).toMatchObject({
    type: "retryable",
    backoff: { initialDelayMs: 900_000 },
  });
});

it.each([
  [{ APNS_KEY_ID: "OTHERKEY01" }, "403 InvalidProviderToken"],
  [{ APNS_TEAM_ID: "OTHERTEAM1" }, "403 InvalidProviderToken"],
  [{ APNS_TOPIC: "example.other" }, "400 DeviceTokenNotForTopic"],
])("is refused with %o", async (environment, reason) => {
  const { sendMessage } = await startSender("ios", environment);

  expect(await sendMessage()).toEqual({ type: "rejected", reason });
});

it("is refused with the key of another account", async () => {
  const { APNS_KEY_FILE } = (await startSender("ios")).simulator.environment;
  const { sendMessage } = await startSender("ios", { APNS_KEY_FILE });

  expect(await sendMessage()).toEqual({ type: "rejected", reason: "403 InvalidProviderToken" });
});
