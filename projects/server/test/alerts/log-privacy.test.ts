import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { startAlertStack } from "../support/alert-stack";

// From the range that RFC 5737 reserves for documentation. It is only ever a header value.
const FORWARDED_ADDRESS = "203.0.113.7";

const REPLIES = [
  ["ios", null],
  ["ios", { status: 410, reason: "Unregistered" }],
  ["ios", { status: 400, reason: "BadDeviceToken" }],
  ["android", { status: 503 }],
  ["android", "refused_stream"],
];

let stack;
const devices = [];

async function failPushes(flight) {
  for (const [platform, reply] of REPLIES) {
    const device = await stack.saveFlight(flight, { platform });
    if (reply) stack.push[platform].scriptReply(reply, { token: device.token });
    devices.push(device);
  }
  await flight.applyReads({ gate: "F7" });
}

// PostgreSQL quotes the whole row in the error for a violated check constraint.
function failWrites(table) {
  return stack.queryDatabase(`alter table ${table} add check (false) not valid`);
}

async function failRequests() {
  const { id, token } = devices[0];
  const headers = {
    authorization: `Bearer ${id}`,
    "content-type": "application/json",
    "x-forwarded-for": FORWARDED_ADDRESS,
  };
  const validBody = JSON.stringify({ token, platform: "ios", language: "en", alertTypes: [] });
  await failWrites("devices");
  for (const body of [validBody, validBody.slice(0, -1), validBody.repeat(50)]) {
    await stack.server.sendRequest("/device", { method: "PUT", headers, body });
  }
}

async function failJob(flight) {
  await failWrites("tags");
  await flight.publishChange({ gate: "B5" });
  await vi.waitUntil(() => readLog().includes("alert job failed"), { timeout: 30_000 });
}

function readLog() {
  return stack.server.logLines.join("");
}

beforeAll(async () => {
  stack = await startAlertStack({ environment: { TRUST_PROXY: "1" } });
  const flight = await stack.addFlight();
  await failPushes(flight);
  await failRequests();
  await failJob(flight);
});
afterAll(() => stack.stop());

it.each(["push not accepted", "request failed", "alert job failed"])("logs %j", (message) => {
  expect(readLog()).toContain(message);
});

it("logs no client address, device id or token", () => {
  const identifiers = devices.flatMap(({ id, token }) => [id, token]);
  const privateValues = ["127.0.0.1", FORWARDED_ADDRESS, ...identifiers];

  expect(privateValues.filter((value) => readLog().includes(value))).toEqual([]);
});
