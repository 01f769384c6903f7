import { buildArrivalFeedRow, buildFeedRow } from "@leylek/simulators/feed";
import { expect, it } from "vitest";

import { setUpFlightPipeline } from "../support/flight-pipeline";

const { api, changedIdBatches, clock, pollFeed } = await setUpFlightPipeline();

async function getChangeEvents() {
  const [{ id }] = await api.getFlights();
  return (await api.getJson(`/flights/${id}`)).changeEvents;
}

it.each([
  [["", "A11"], { gate: "A11", previousGate: null }],
  [["A11", "F7"], { gate: "F7", previousGate: "A11" }],
  [["A11", "", "F7"], { gate: "F7", previousGate: "A11" }],
  [["A11", "F7", ""], { gate: null, previousGate: null }],
  [["A11", "F7", "", "F7"], { gate: "F7", previousGate: "A11" }],
  [["A11", "F7", "A11"], { gate: "A11", previousGate: "F7" }],
  [["B5", "", "B5", "-", "B5"], { gate: "B5", previousGate: null }],
])("gives the gates %j as %j", async (gates, expectedFields) => {
  for (const gate of gates) await pollFeed([buildFeedRow({ gate })]);

  expect(await api.getFlights()).toMatchObject([expectedFields]);
});

it("keeps the previous carousel across an empty value", async () => {
  for (const carousel of ["14", "", "18B"]) await pollFeed([buildArrivalFeedRow({ carousel })]);

  expect(await api.getFlights({ direction: "arrival" })).toMatchObject([
    { carousel: "18B", previousCarousel: "14" },
  ]);
});

it("records no change event for a new flight", async () => {
  await pollFeed([buildFeedRow({ gate: "A11", remark: "Kapıya Gidiniz" })]);

  expect(await getChangeEvents()).toEqual([]);
});

it("records the change events oldest first, with the time of their read", async () => {
  await pollFeed([buildFeedRow({ gate: "A11" })]);
  clock.setNow("2027-01-09T13:55:00+03:00");
  await pollFeed([buildFeedRow({ gate: "F7" })]);
  clock.setNow("2027-01-09T14:10:00+03:00");
  await pollFeed([buildFeedRow({ gate: "F7", remark: "Uçağa Gidiniz" })]);

  expect(await getChangeEvents()).toEqual([
    { field: "gate", previousValue: "A11", value: "F7", changedAt: "2027-01-09T13:55:00+03:00" },
    {
      field: "status",
      previousValue: "scheduled",
      value: "boarding",
      changedAt: "2027-01-09T14:10:00+03:00",
    },
  ]);
});

it("records one event for a gate that changes by way of an empty value", async () => {
  for (const gate of ["A11", "", "F7"]) await pollFeed([buildFeedRow({ gate })]);

  expect(await getChangeEvents()).toMatchObject([{ previousValue: "A11", value: "F7" }]);
});

it.each([
  [{ estimatedDatetime: "2027-01-09T14:55:00" }, "estimatedTime"],
  [{ scheduledDatetime: "2027-01-09T14:55:00" }, "scheduledTime"],
])("records %j as one %s event", async (rowFields, field) => {
  await pollFeed([buildFeedRow()]);

  await pollFeed([buildFeedRow(rowFields)]);

  expect(await getChangeEvents()).toMatchObject([
    { field, previousValue: "2027-01-09T14:50:00+03:00", value: "2027-01-09T14:55:00+03:00" },
  ]);
});

it("reports the changed flights of all boards in one onFlightsChanged call", async () => {
  await pollFeed([buildFeedRow(), buildArrivalFeedRow()]);
  const [departure] = await api.getFlights();
  const [arrival] = await api.getFlights({ direction: "arrival" });

  await pollFeed([buildFeedRow({ gate: "F7" }), buildArrivalFeedRow({ carousel: "14" })]);

  expect(changedIdBatches).toEqual([[departure.id, arrival.id]]);
});

it("does not call onFlightsChanged for new or unchanged flights", async () => {
  await pollFeed([buildFeedRow({ codeshare: ["XX5001"], gate: "A11" })]);
  await pollFeed();

  expect(changedIdBatches).toEqual([]);
});
