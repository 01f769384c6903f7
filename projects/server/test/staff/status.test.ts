import { staffStatusSchema } from "@leylek/shared/staff";
import { startMetarSimulator } from "@leylek/simulators/metar";
import { afterAll, expect, it } from "vitest";

import { readAlertCounts } from "../../src/alerts/alert-counts";
import { startAlertStack } from "../support/alert-stack";
import { setUpStaffServer } from "../support/staff-server";

const metar = await startMetarSimulator();
afterAll(() => metar.stop());
metar.setResponse({ body: "LTFM 091020Z 03010KT 9999 FEW030 14/08 Q1018" });
const stack = await startAlertStack({ environment: { METAR_URL: metar.url } });
const { database, requestJson } = await setUpStaffServer(() => ({
  ...stack.server,
  stop: stack.stop,
}));

const flight = await stack.addFlight({ remark: "Bilinmeyen" });
await stack.addFlight({ scheduledDatetime: "2027-01-09T15:30:00" });
const devices = await Promise.all([1, 2, 3, 4].map(() => stack.saveFlight(flight)));
stack.push.ios.scriptReply({ status: 400, reason: "BadMessageId" }, { token: devices[0].token });
stack.push.ios.scriptReply({ status: 429 }, { token: devices[1].token });
await flight.applyReads({ gate: "F7" });

const readStatus = async () => staffStatusSchema.parse(await requestJson("GET", "/status"));

it("reports the last feed read and its unknown remarks", async () => {
  expect((await readStatus()).feed).toEqual({
    checkedAt: "2027-01-09T13:52:00+03:00",
    lastError: null,
    skippedRowCount: 0,
    unknownRemarks: [{ remark: "Bilinmeyen", flightCount: 1 }],
  });
});

it("counts today's flights", async () => {
  expect((await readStatus()).flightsToday).toEqual({ departureCount: 2, arrivalCount: 0 });
});

it("reports the time of the weather observation", async () => {
  await expect
    .poll(async () => (await readStatus()).weather)
    .toEqual({ isConfigured: true, observedAt: "2027-01-09T13:20:00+03:00" });
});

it("counts sent, failed and queued alerts separately", async () => {
  expect((await readStatus()).alerts).toEqual({ sentCount: 2, failedCount: 1, queuedCount: 1 });
});

it("counts each tag of a flight with a queued job", async () => {
  const queue = { listQueuedJobs: async () => [{ flightId: flight.id, platform: "ios" }] };

  expect((await readAlertCounts(database, queue, stack.clock.getNow())).queuedCount).toBe(4);
});

it("leaves out alerts that are older than 24 hours", async () => {
  const queue = { listQueuedJobs: async () => [] };

  const counts = await readAlertCounts(database, queue, new Date("2027-01-10T13:53:00+03:00"));

  expect(counts).toMatchObject({ sentCount: 0, failedCount: 0 });
});

it("names no device", async () => {
  const identifiers = devices.flatMap(({ id, token }) => [id, token]);

  const text = JSON.stringify(await requestJson("GET", "/status"));

  expect(identifiers.filter((identifier) => text.includes(identifier))).toEqual([]);
});
