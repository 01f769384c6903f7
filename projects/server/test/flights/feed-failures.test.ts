import { buildFeedRow } from "@leylek/simulators/feed";
import { describe, expect, it } from "vitest";

import { readFeedStatus } from "../../src/feed/feed-status";
import { buildFeedRows } from "../support/feed-rows";
import { setUpFlightPipeline } from "../support/flight-pipeline";

const { api, clock, database, feed, pollFeed } = await setUpFlightPipeline();

const FIRST_READ_TIME = "2027-01-09T13:52:00+03:00";
const FAILURE_TIME = "2027-01-09T13:58:00+03:00";
const BOARD = { direction: "departure", scope: "international" };
const UNAVAILABLE = { mode: "status", statusCode: 503 };

async function pollWithFailure(failure, rows) {
  await pollFeed([buildFeedRow({ gate: "A11" })]);
  clock.setNow(FAILURE_TIME);
  feed.setFailure(failure);
  await pollFeed(rows);
}

/** Runs `pollCount` polls and returns the ordinals of those that sent a request. */
async function listRequestingPolls(pollCount) {
  const ordinals = [];
  for (let ordinal = 1; ordinal <= pollCount; ordinal += 1) {
    await pollFeed();
    if (feed.requests.length > 0) ordinals.push(ordinal);
  }
  return ordinals;
}

describe.each([
  [UNAVAILABLE, "Feed answered with HTTP status 503"],
  [{ mode: "empty" }, "Feed has no valid row for 2027-01-09, but flights are pending"],
  [{ mode: "html" }, "Feed response is not a flight board in JSON"],
  [{ mode: "error_envelope" }, "Feed response is not a flight board in JSON"],
  [{ mode: "endless_paging", ...BOARD }, "Feed paging exceeds 250 pages for one date"],
])("a feed that fails with %j", (failure, message) => {
  it("leaves the stored flights served with their true age", async () => {
    await pollWithFailure(failure);

    expect(await api.getFlights()).toMatchObject([
      { operatingFlightNumber: "TK0001", gate: "A11" },
    ]);
    expect(await api.getFeedCheckedAt()).toBe(FIRST_READ_TIME);
  });

  it("has its error in the feed status", async () => {
    await pollWithFailure(failure);

    expect(await readFeedStatus(database)).toMatchObject({
      checkedAt: FIRST_READ_TIME,
      lastError: { message, occurredAt: FAILURE_TIME },
    });
  });
});

it("sends no X-Feed-Checked-At while the feed has only ever been empty", async () => {
  await pollFeed([]);

  expect(await api.getFeedCheckedAt()).toBeNull();
});

it("applies the changes of a working board while another fails", async () => {
  await pollWithFailure({ ...UNAVAILABLE, scope: "domestic" }, [buildFeedRow({ gate: "F7" })]);

  expect(await api.getFlights()).toMatchObject([{ gate: "F7" }]);
});

it.each([
  [{ direction: "departure", scope: "domestic" }, FIRST_READ_TIME],
  [{ direction: "departure", scope: "all" }, FIRST_READ_TIME],
  [{ direction: "departure", scope: "international" }, FAILURE_TIME],
  [{ direction: "arrival", scope: "all" }, FAILURE_TIME],
])("dates the list %j at %s when domestic departures fail", async (query, expectedTime) => {
  await pollWithFailure({ ...UNAVAILABLE, direction: "departure", scope: "domestic" });

  expect(await api.getFeedCheckedAt(query)).toBe(expectedTime);
});

it("stores the rows that arrived before a failing page", async () => {
  feed.setFailure({ ...UNAVAILABLE, isAfterFirstPage: true });

  await pollFeed(buildFeedRows(60, "2027-01-09T15:00:00"));

  expect(await api.getFlights()).toHaveLength(50);
});

it("reads tomorrow although the paging of today does not advance", async () => {
  const simultaneousRows = Array.from({ length: 60 }, (_, index) =>
    buildFeedRow({ flightNumber: `TK${1000 + index}` }),
  );

  await pollFeed([...simultaneousRows, buildFeedRow({ scheduledDatetime: "2027-01-10T14:50:00" })]);

  expect(await api.getFlights({ day: "tomorrow" })).toHaveLength(1);
  expect(await api.getFeedCheckedAt()).toBeNull();
});

it.each([403, 429, 503])("doubles the wait after status %d, up to 8 polls", async (statusCode) => {
  feed.setFailure({ mode: "status", statusCode });

  expect(await listRequestingPolls(23)).toEqual([1, 3, 7, 15, 23]);
});

it("waits for the time of Retry-After", async () => {
  feed.setFailure({ mode: "status", statusCode: 429, retryAfterSeconds: 150 });

  expect(await listRequestingPolls(6)).toEqual([1, 6]);
});

it("returns to every poll once the feed recovers", async () => {
  await pollWithFailure(UNAVAILABLE);
  feed.setFailure(null);

  expect(await listRequestingPolls(4)).toEqual([2, 3, 4]);
  expect(await api.getFeedCheckedAt()).toBe(FAILURE_TIME);
});

it("does not back off from an empty board", async () => {
  await pollWithFailure({ mode: "empty" });

  expect(await listRequestingPolls(2)).toEqual([1, 2]);
});

describe("a board that lists tomorrow but no longer any flight of today", () => {
  const TOMORROW_ROW = buildFeedRow({ scheduledDatetime: "2027-01-10T06:00:00" });

  async function dropLastFlights(flightCount, readTime) {
    await pollFeed([...buildFeedRows(flightCount, "2027-01-09T23:45:00"), TOMORROW_ROW]);
    clock.setNow(readTime);
    await pollFeed([TOMORROW_ROW]);
  }

  it("is current when those flights have passed without a final status", async () => {
    await dropLastFlights(10, "2027-01-10T00:15:00+03:00");

    expect(await api.getFeedCheckedAt()).toBe("2027-01-10T00:15:00+03:00");
  });

  it("is current when it lacks 2 upcoming flights", async () => {
    await dropLastFlights(2, "2027-01-09T21:00:00+03:00");

    expect(await api.getFeedCheckedAt()).toBe("2027-01-09T21:00:00+03:00");
  });

  it("is outdated when it lacks 3 upcoming flights", async () => {
    await dropLastFlights(3, "2027-01-09T21:00:00+03:00");

    expect(await api.getFeedCheckedAt()).toBe(FIRST_READ_TIME);
  });
});
