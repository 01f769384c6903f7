import { flightDetailSchema } from "@leylek/shared";
import { buildArrivalFeedRow, buildFeedRow } from "@leylek/simulators/feed";
import { beforeEach, expect, it } from "vitest";

import { setUpFlightPipeline } from "../support/flight-pipeline";

const { api, clock, feed, pollFeed } = await setUpFlightPipeline();

beforeEach(() =>
  pollFeed([
    buildFeedRow(),
    buildFeedRow({
      flightNumber: "TK2154",
      isInternational: 0,
      scheduledDatetime: "2027-01-09T13:45:00",
    }),
    buildFeedRow({ flightNumber: "TK0070", scheduledDatetime: "2027-01-10T00:40:00" }),
    buildArrivalFeedRow(),
  ]),
);

async function getEtag(query) {
  return (await api.requestList(query)).headers.get("etag");
}

async function changeGate() {
  clock.setNow("2027-01-09T13:55:00+03:00");
  feed.updateFlight("TK0001", { gate: "F7" });
  await pollFeed();
}

it("moves today at midnight in Istanbul", async () => {
  clock.setNow("2027-01-09T21:00:00Z");

  expect(await api.getFlights()).toMatchObject([{ operatingFlightNumber: "TK0070" }]);
});

it.each([
  ["day=today", "direction"],
  ["direction=sideways&day=today", "direction"],
  ["direction=arrival&direction=departure&day=today", "direction"],
  ["direction=arrival", "day"],
  ["direction=arrival&day=2027-02-30", "day"],
  ["direction=arrival&day=today&scope=lunar", "scope"],
  ["direction=arrival&day=today&sinceRevision=-1", "sinceRevision"],
  ["direction=arrival&day=today&sinceRevision=abc", "sinceRevision"],
])("answers %s with a 400 that names %s", async (queryString, parameter) => {
  const response = await api.sendRequest(`/flights?${queryString}`);

  expect(response.status).toBe(400);
  expect((await response.json()).error.message).toMatch(new RegExp(`^${parameter}: `));
});

it("answers an unchanged list with a 304 that has the time of the latest read", async () => {
  const etag = await getEtag();
  clock.setNow("2027-01-09T13:55:00+03:00");
  await pollFeed();

  const response = await api.requestList({}, { "If-None-Match": etag });

  expect(response.status).toBe(304);
  expect(response.headers.get("x-feed-checked-at")).toBe("2027-01-09T13:55:00+03:00");
});

it("answers a changed list in full, with the time of the change", async () => {
  const etag = await getEtag();
  await changeGate();

  const response = await api.requestList({}, { "If-None-Match": etag });

  expect(await response.json()).toMatchObject({
    flights: [{ gate: null }, { gate: "F7" }],
    updatedAt: "2027-01-09T13:55:00+03:00",
  });
});

it.each([{ scope: "domestic" }, { day: "tomorrow" }, { direction: "arrival" }])(
  "keeps the ETag of the list %j when another list changes",
  async (query) => {
    const etag = await getEtag(query);

    await changeGate();

    expect(await getEtag(query)).toBe(etag);
  },
);

it("serves a flight by id, with the time of the latest read", async () => {
  const [flight] = await api.getFlights();

  const response = await api.sendRequest(`/flights/${flight.id}`);

  expect(flightDetailSchema.parse(await response.json())).toEqual({
    flight,
    changeEvents: [],
    updatedAt: "2027-01-09T13:52:00+03:00",
  });
  expect(response.headers.get("x-feed-checked-at")).toBe("2027-01-09T13:52:00+03:00");
});

it("serves the new state of a flight that was requested before it changed", async () => {
  const [{ id }] = await api.getFlights({ scope: "international" });
  await api.sendRequest(`/flights/${id}`);

  await changeGate();

  expect((await api.getJson(`/flights/${id}`)).flight.gate).toBe("F7");
});
