import { buildNotifiedState } from "@leylek/fixtures/factories";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { startAlertStack } from "../support/alert-stack";
import { readError } from "../support/read-error";

let stack;
let flights;
beforeAll(async () => {
  stack = await startAlertStack({ environment: { FCM_SERVICE_ACCOUNT_FILE: "" } });
  flights = await Promise.all(Array.from({ length: 25 }, () => stack.addFlight()));
});
afterAll(() => stack.stop());

async function createRegisteredDevice(tagCount = 0) {
  const device = stack.createDevice();
  await device.registerDevice();
  for (const flight of flights.slice(0, tagCount)) await device.addTag(flight);
  return device;
}

describe("PUT /device", () => {
  it.each([{}, { authorization: "Bearer 1234" }])("answers 401 for headers %o", async (headers) => {
    const response = await stack.server.sendRequest("/device", { method: "PUT", headers });

    expect(await readError(response)).toMatchObject({ status: 401, code: "unauthorized" });
  });

  it.each([
    ["token", "a/b"],
    ["platform", "web"],
    ["language", "de"],
    ["alertTypes", ["weather"]],
  ])("names an invalid %s", async (field, value) => {
    const response = await stack.createDevice({ [field]: value }).registerDevice();

    expect(await readError(response)).toMatchObject({
      status: 400,
      message: expect.stringContaining(field),
    });
  });

  it("refuses a body over 2,048 bytes", async () => {
    const response = await stack.createDevice({ token: "a".repeat(2048) }).registerDevice();

    expect(await readError(response)).toMatchObject({ status: 413, code: "body_too_large" });
  });

  it("keeps one device when several ids register one token at once", async () => {
    const devices = Array.from({ length: 5 }, () => stack.createDevice({ token: "shared-token" }));

    const responses = await Promise.all(devices.map((device) => device.registerDevice()));

    expect(responses.map((response) => response.status)).toEqual([204, 204, 204, 204, 204]);
    expect(
      await stack.queryDatabase("select id from devices where token = 'shared-token'"),
    ).toHaveLength(1);
  });
});

describe("a platform without credentials", () => {
  it("refuses registration", async () => {
    const response = await stack.createDevice({ platform: "android" }).registerDevice();

    expect(await readError(response)).toMatchObject({ status: 503, code: "push_unavailable" });
  });

  it("is logged at start-up", () => {
    expect(stack.server.logLines).toContainEqual(
      expect.stringMatching(/"platform":"android".*push credentials are not set/),
    );
  });
});

describe("PUT /device/tags/:flightId", () => {
  it.each([
    ["unknown", 404, "flight_not_found"],
    ["%00", 400, "invalid_request"],
  ])("refuses the flightId %s", async (id, status, code) => {
    const device = await createRegisteredDevice();

    const response = await device.addTag({ id, flightNumber: "TK0001" });

    expect(await readError(response)).toMatchObject({ status, code });
  });

  it.each([{ gate: "A\u0000" }, { carousel: "\ud800" }, { estimatedTime: "14:50" }])(
    "refuses the lastSeenState %j",
    async (fields) => {
      const device = await createRegisteredDevice();

      const response = await device.addTag(flights[0], {
        lastSeenState: buildNotifiedState(fields),
      });

      expect(await readError(response)).toMatchObject({ status: 400, code: "invalid_request" });
    },
  );

  it("accepts 20 of 25 concurrent tags", async () => {
    const device = await createRegisteredDevice();

    const responses = await Promise.all(flights.map((flight) => device.addTag(flight)));

    expect(responses.filter((response) => response.ok)).toHaveLength(20);
  });
});

describe("DELETE /device", () => {
  it("removes the tags of a device with it", async () => {
    const device = await createRegisteredDevice(2);

    await device.unregisterDevice();

    expect(await stack.queryDatabase("select from tags where device_id = $1", [device.id])).toEqual(
      [],
    );
  });
});

describe("after 120 requests of a device in a minute", () => {
  let device;
  beforeAll(async () => {
    device = stack.createDevice();
    await Promise.all(Array.from({ length: 120 }, () => device.unregisterDevice()));
  });

  it("refuses its next request", async () => {
    const response = await device.registerDevice();

    expect(await readError(response)).toMatchObject({ status: 429, code: "rate_limited" });
  });

  it("serves another device at the same address", async () => {
    expect((await stack.createDevice().registerDevice()).status).toBe(204);
  });
});

it("counts the registrations of an address against a limit of 2,000", async () => {
  const response = await stack.createDevice().registerDevice();

  expect(response.headers.get("x-ratelimit-limit")).toBe("2000");
});

it("counts a tag request against its address's limit of 10,000 before reading the device id", async () => {
  const response = await stack.server.sendRequest("/device/tags/unknown", { method: "DELETE" });

  expect(response.headers.get("x-ratelimit-limit")).toBe("10000");
});
