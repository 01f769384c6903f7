import { buildFeedRow } from "@leylek/simulators/feed";
import { expect, it } from "vitest";

import { buildFeedRows } from "../support/feed-rows";
import { setUpFlightPipeline } from "../support/flight-pipeline";

const { api, clock, feed, pollFeed, restartPoller } = await setUpFlightPipeline();

const RETIMED_ROW = buildFeedRow({ scheduledDatetime: "2027-01-09T16:00:00" });

async function storeFlight(rowFields = {}) {
  await pollFeed([buildFeedRow(rowFields)]);
  const [flight] = await api.getFlights();
  return flight.id;
}

it("keeps the id when the gate, the estimate and the status change", async () => {
  const id = await storeFlight();

  await pollFeed([buildFeedRow({ gate: "F7", estimatedDatetime: "2027-01-09T15:30:00" })]);

  expect(await api.getFlights()).toMatchObject([{ id, gate: "F7", status: "delayed" }]);
});

it("keeps the id when the scope changes", async () => {
  const id = await storeFlight();

  await pollFeed([buildFeedRow({ isInternational: 0 })]);

  expect(await api.getFlights()).toMatchObject([{ id, scope: "domestic" }]);
});

it("keeps the id of a retimed flight", async () => {
  const id = await storeFlight();

  await pollFeed([RETIMED_ROW]);

  expect(await api.getFlights()).toMatchObject([
    { id, scheduledTime: "2027-01-09T16:00:00+03:00" },
  ]);
});

it("keeps the id of a flight that is retimed by 18 h, to the next date", async () => {
  const id = await storeFlight();
  restartPoller();

  await pollFeed([buildFeedRow({ scheduledDatetime: "2027-01-10T08:50:00" })]);

  expect(await api.getFlights()).toEqual([]);
  expect(await api.getFlights({ day: "tomorrow" })).toMatchObject([{ id }]);
});

it("adds a second flight when the row is more than 18 h from the stored one", async () => {
  const id = await storeFlight();
  restartPoller();

  await pollFeed([buildFeedRow({ scheduledDatetime: "2027-01-10T08:51:00" })]);

  expect(await api.getFlights()).toMatchObject([{ id }]);
  expect(await api.getFlights({ day: "tomorrow" })).toHaveLength(1);
});

it("adds a second flight when the full read still lists the stored time", async () => {
  const rowBeforeNearRange = { scheduledDatetime: "2027-01-09T08:15:00" };
  const id = await storeFlight(rowBeforeNearRange);

  await pollFeed([buildFeedRow(rowBeforeNearRange), RETIMED_ROW]);

  expect(await api.getFlights()).toMatchObject([
    { id, scheduledTime: "2027-01-09T08:15:00+03:00" },
    { scheduledTime: "2027-01-09T16:00:00+03:00" },
  ]);
});

it("extends the deciding read back to a stored flight of the previous date", async () => {
  const id = await storeFlight();
  clock.setNow("2027-01-10T05:00:00+03:00");

  await pollFeed([buildFeedRow(), buildFeedRow({ scheduledDatetime: "2027-01-10T06:00:00" })]);

  expect(await api.getFlights({ day: "2027-01-09" })).toMatchObject([{ id }]);
  expect(await api.getFlights({ day: "2027-01-10" })).toHaveLength(1);
});

it.each([
  ["has another route", { toCityCode: "EWR" }],
  ["is finished", { remark: "İptal" }],
])("adds a second flight when the stored one %s", async (_description, storedFields) => {
  await storeFlight(storedFields);

  await pollFeed([RETIMED_ROW]);

  expect(await api.getFlights()).toHaveLength(2);
});

it("retimes the nearest of two unlisted flights", async () => {
  await pollFeed([buildFeedRow(), buildFeedRow({ scheduledDatetime: "2027-01-09T16:30:00" })]);
  const [earlierFlight, laterFlight] = await api.getFlights();

  await pollFeed([RETIMED_ROW]);

  expect(await api.getFlights()).toMatchObject([
    { id: earlierFlight.id, scheduledTime: "2027-01-09T14:50:00+03:00" },
    { id: laterFlight.id, scheduledTime: "2027-01-09T16:00:00+03:00" },
  ]);
});

it("decides no retiming from a full read that fails after its first page", async () => {
  const laterRows = buildFeedRows(55, "2027-01-09T20:00:00");
  await pollFeed([buildFeedRow(), ...laterRows]);
  const storedFlights = await api.getFlights();
  feed.setFailure({ mode: "status", statusCode: 500, isAfterFirstPage: true });

  await pollFeed([RETIMED_ROW, ...laterRows]);

  expect(await api.getFlights()).toEqual(storedFlights);
});

it("decides no retiming while another row of that number is invalid", async () => {
  await storeFlight();

  await pollFeed([buildFeedRow({ toCityCode: "" }), RETIMED_ROW]);

  expect(await api.getFlights()).toMatchObject([{ scheduledTime: "2027-01-09T14:50:00+03:00" }]);
});

it("leaves a flight that is missing from a read as it is", async () => {
  const otherRow = buildFeedRow({ flightNumber: "TK0003" });
  await pollFeed([buildFeedRow({ remark: "Kontuar Açık" }), otherRow]);
  const storedList = await api.getList();
  restartPoller();

  await pollFeed([otherRow]);

  expect(await api.getList()).toEqual(storedList);
});
