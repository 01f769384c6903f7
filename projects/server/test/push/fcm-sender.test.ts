import { readFile, writeFile } from "node:fs/promises";

import { expect, it } from "vitest";

import { loadTestSenders, PUSH_MESSAGE, startSender } from "../support/push-senders";

it("sends the payload that expo-notifications reads", async () => {
  const { sendMessage, simulator } = await startSender("android");

  await sendMessage("token-1");

  expect(simulator.messages[0].payload).toEqual({
    message: {
      token: "token-1",
      notification: { title: "TK0001 · New York", body: "Yeni kapı F7 (önceki A11)" },
      data: { flightId: "flight-1", eventId: "event-1", tag: "flight-1" },
      android: {
        priority: "HIGH",
        ttl: "3600s",
        notification: { channel_id: "flight-alerts", tag: "flight-1" },
      },
    },
  });
});

it.each([
  ["reuses the access token 6 min before its expiry", "2027-01-09T14:46:00+03:00", 1],
  ["renews the access token 5 min before its expiry", "2027-01-09T14:47:00+03:00", 2],
])("%s", async (_name, laterTime, expectedCount) => {
  const { sendMessage, clock, countCredentials } = await startSender("android");
  await sendMessage();

  clock.setNow(laterTime);
  await sendMessage();

  expect(countCredentials()).toBe(expectedCount);
});

it("reports 404 UNREGISTERED as an unregistered device", async () => {
  const { sendMessage, service } = await startSender("android");
  service.scriptReply({ status: 404, reason: "UNREGISTERED" });

  expect(await sendMessage()).toMatchObject({ type: "unregistered" });
});

it.each([
  [404, undefined],
  [400, "INVALID_ARGUMENT"],
  [403, "SENDER_ID_MISMATCH"],
  [401, "THIRD_PARTY_AUTH_ERROR"],
])("does not retry %i with errorCode %s", async (status, reason) => {
  const { sendMessage, service } = await startSender("android");
  service.scriptReply({ status, reason }, { count: 1 });

  expect(await sendMessage()).toMatchObject({ type: "rejected" });
});

it("retries another 401 with a new access token", async () => {
  const { sendMessage, service, countCredentials } = await startSender("android");
  service.scriptReply({ status: 401 }, { count: 1 });

  expect(await sendMessage()).toEqual({ type: "accepted" });
  expect(countCredentials()).toBe(2);
});

it("retries a 401 only once", async () => {
  const { sendMessage, service } = await startSender("android");
  service.scriptReply({ status: 401 }, { count: 2 });

  expect(await sendMessage()).toMatchObject({ type: "rejected" });
});

it.each([
  [429, undefined, 60_000],
  [429, "25", 25_000],
  [429, "Sat, 09 Jan 2027 10:54:00 GMT", 120_000],
  [429, "soon", 60_000],
  [500, undefined, 10_000],
  [503, "1", 10_000],
  [503, "45", 45_000],
])("after %i with Retry-After %s demands a delay of %i ms", async (status, retryAfter, delayMs) => {
  const { sendMessage, service } = await startSender("android");
  service.scriptReply({ status, retryAfter });

  expect(await sendMessage()).toMatchObject({ type: "retryable", minDelayMs: delayMs });
});

it("asks for a retry when token_uri refuses the service account", async () => {
  const { environment } = (await startSender("android")).simulator;
  const filePath = environment.FCM_SERVICE_ACCOUNT_FILE;
  const account = JSON.parse(await readFile(filePath, "utf8"));
  await writeFile(filePath, JSON.stringify({ ...account, client_email: "other@example.com" }));
  const sender = (await loadTestSenders(environment)).get("android");

  expect(await sender.sendMessage("token-1", PUSH_MESSAGE)).toMatchObject({
    type: "retryable",
    reason: "token_uri answered 400 without a token",
  });
});
