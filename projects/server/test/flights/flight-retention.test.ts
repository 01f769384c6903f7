import { buildFeedRow } from "@leylek/simulators/feed";
import { describe, expect, it } from "vitest";

import { readFeedStatus } from "../../src/feed/feed-status";
import { setUpFlightPipeline } from "../support/flight-pipeline";

const { api, clock, database, feed, pollFeed } = await setUpFlightPipeline();

async function pollFeedAt(localTime) {
  clock.setNow(`${localTime}+03:00`);
  await pollFeed();
}

describe.each([
  ["an early flight", "14:30:00", "14:50"],
  ["a late flight", "20:00:00", "20:00"],
])("%s", (_description, estimatedTime, latestTime) => {
  const row = buildFeedRow({ estimatedDatetime: `2027-01-09T${estimatedTime}` });

  it.each([
    [`2027-01-10T${latestTime}:00`, 1],
    [`2027-01-10T${latestTime}:01`, 0],
  ])("at %s has %d entries in its list", async (time, expectedCount) => {
    await pollFeed([row]);

    await pollFeedAt(time);

    expect(await api.getFlights({ day: "2027-01-09" })).toHaveLength(expectedCount);
  });

  it.each([
    [`2027-01-11T${latestTime}:00`, 200],
    [`2027-01-11T${latestTime}:01`, 404],
  ])("at %s is answered by id with %d", async (time, expectedStatus) => {
    await pollFeed([row]);
    const [{ id }] = await api.getFlights();

    await pollFeedAt(time);

    expect((await api.sendRequest(`/flights/${id}`)).status).toBe(expectedStatus);
  });
});

it("removes an old flight from its list while the feed is down", async () => {
  await pollFeed([buildFeedRow()]);
  feed.setFailure({ mode: "status", statusCode: 503 });

  await pollFeedAt("2027-01-10T15:00:00");

  expect(await api.getFlights({ day: "2027-01-09" })).toEqual([]);
});

it("keeps the list of a flight that is delayed by days", async () => {
  await pollFeed([buildFeedRow()]);
  feed.setRows([buildFeedRow({ estimatedDatetime: "2027-01-12T18:00:00" })]);
  await pollFeedAt("2027-01-11T09:00:00");

  await pollFeedAt("2027-01-12T17:00:00");

  expect(await api.getFlights({ day: "2027-01-09" })).toMatchObject([{ status: "delayed" }]);
});

it("deletes the lists of a date after its last flight", async () => {
  await pollFeed([buildFeedRow()]);

  await pollFeedAt("2027-01-12T00:00:00");

  expect(await database.selectFrom("flightLists").select("key").execute()).toEqual([]);
});

it("stops counting an unknown remark 24 h after it was last seen", async () => {
  await pollFeed([buildFeedRow({ remark: "Buz Çözme" })]);

  await pollFeedAt("2027-01-10T13:53:00");

  expect((await readFeedStatus(database)).unknownRemarks).toEqual([]);
});
