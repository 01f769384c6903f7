import { buildFeedRow } from "@leylek/simulators/feed";
import { expect, it } from "vitest";

import { buildFeedRows } from "../support/feed-rows";
import { setUpFlightPipeline } from "../support/flight-pipeline";

const { api, clock, feed, pollFeed } = await setUpFlightPipeline();

/** The `date` parameters that the last poll sent for international departures. */
function getRequestedDates() {
  return feed.requests
    .filter(({ direction, scope }) => direction === "departure" && scope === "international")
    .map(({ date }) => date);
}

it("requests each of the four boards", async () => {
  await pollFeed();

  expect(new Set(feed.requests.map(({ direction, scope }) => `${scope} ${direction}`))).toEqual(
    new Set([
      "domestic arrival",
      "domestic departure",
      "international arrival",
      "international departure",
    ]),
  );
});

it("identifies itself as Leylek", async () => {
  await pollFeed();

  expect(feed.requests[0].headers["user-agent"]).toBe("Leylek/1.0 (independent flight status app)");
});

it("reads today and tomorrow at start-up", async () => {
  await pollFeed();

  expect(getRequestedDates()).toEqual(["2027-01-09", "2027-01-10"]);
});

it("repeats a full read that returned no rows", async () => {
  await pollFeed([]);

  await pollFeed([buildFeedRow({ scheduledDatetime: "2027-01-10T14:50:00" })]);

  expect(await api.getFlights({ day: "tomorrow" })).toHaveLength(1);
});

it.each([
  ["2027-01-09T13:52:00", "2027-01-09T14:01:59", ["2027-01-09T12:01:59"]],
  ["2027-01-09T13:52:00", "2027-01-09T14:02:00", ["2027-01-09", "2027-01-10"]],
  ["2027-01-09T21:00:00", "2027-01-09T21:01:00", ["2027-01-09T19:01:00", "2027-01-10"]],
  [
    "2027-01-09T23:59:00",
    "2027-01-10T00:01:00",
    ["2027-01-09T22:01:00", "2027-01-10", "2027-01-11"],
  ],
])("after a full read at %s, requests at %s the dates %j", async (firstTime, secondTime, dates) => {
  clock.setNow(`${firstTime}+03:00`);
  await pollFeed([buildFeedRow()]);
  clock.setNow(`${secondTime}+03:00`);

  await pollFeed();

  expect(getRequestedDates()).toEqual(dates);
});

it("starts a near read at the scheduled time of the oldest pending flight", async () => {
  await pollFeed([
    buildFeedRow({
      scheduledDatetime: "2027-01-09T08:00:00",
      estimatedDatetime: "2027-01-09T14:00:00",
    }),
  ]);

  await pollFeed();

  expect(getRequestedDates()).toEqual(["2027-01-09T08:00:00"]);
});

it("finds a flight that a delay moved beyond the near read at the next poll", async () => {
  const otherRow = buildFeedRow({ flightNumber: "TK0003" });
  await pollFeed([buildFeedRow(), otherRow]);
  await pollFeed([buildFeedRow({ estimatedDatetime: "2027-01-10T01:20:00" }), otherRow]);

  await pollFeed();

  const [flight] = await api.getFlights();
  expect(flight.estimatedTime).toBe("2027-01-10T01:20:00+03:00");
});

it("makes only one full read for a flight that the feed dropped", async () => {
  await pollFeed([buildFeedRow(), buildFeedRow({ flightNumber: "TK0003" })]);
  await pollFeed([buildFeedRow()]);
  await pollFeed();

  await pollFeed();

  expect(getRequestedDates()).toEqual(["2027-01-09T11:52:00"]);
});

it("loads each row of overlapping pages once", async () => {
  await pollFeed(buildFeedRows(600, "2027-01-09T10:00:00"));

  expect(await api.getFlights()).toHaveLength(600);
});

it("stops the paging of a near read 4 h ahead", async () => {
  await pollFeed(buildFeedRows(200, "2027-01-09T17:00:00"));

  await pollFeed();

  expect(getRequestedDates()).toEqual(["2027-01-09T11:52:00", "2027-01-09T17:49:00"]);
});

it("stops paging at a page that adds nothing", async () => {
  await pollFeed([buildFeedRow()]);
  feed.setFailure({ mode: "repeated_page" });

  await pollFeed();

  expect(getRequestedDates()).toEqual(["2027-01-09T11:52:00", "2027-01-09T14:50:00"]);
});
