import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";

import { startAlertStack } from "../support/alert-stack";

let stack;
let flight;
beforeAll(async () => {
  stack = await startAlertStack();
  flight = await stack.addFlight({
    scheduledDatetime: "2027-01-09T14:50:00",
    estimatedDatetime: "2027-01-09T17:00:00",
  });
});
beforeEach(() => stack.clock.setNow("2027-01-09T13:52:00+03:00"));
afterAll(() => stack.stop());

/** Expiry runs when the server starts, and a server that stops waits for it to finish. */
async function runExpiryAt(isoTime) {
  stack.clock.setNow(isoTime);
  await stack.server.restartServer();
  await stack.server.restartServer();
}

async function countRows(device) {
  const [counts] = await stack.queryDatabase(
    `select (select count(*)::int from devices where id = $1) as devices,
            (select count(*)::int from tags where device_id = $1) as tags`,
    [device.id],
  );
  return counts;
}

it("keeps a tag until 24 h after the estimate of a delayed flight", async () => {
  const device = await stack.saveFlight(flight);

  await runExpiryAt("2027-01-10T16:59:00+03:00");

  expect(await countRows(device)).toEqual({ devices: 1, tags: 1 });
});

it("deletes a device with its last expired tag", async () => {
  const device = await stack.saveFlight(flight);

  await runExpiryAt("2027-01-10T17:01:00+03:00");

  expect(await countRows(device)).toEqual({ devices: 0, tags: 0 });
});

it.each([
  ["2027-01-09T14:01:00+03:00", 204],
  ["2027-01-09T14:03:00+03:00", 404],
])("at %s answers the first tag of a device registered at 13:52 with %i", async (time, status) => {
  const device = stack.createDevice();
  await device.registerDevice();

  await runExpiryAt(time);

  expect((await device.addTag(flight)).status).toBe(status);
});
