import { afterAll, beforeAll, expect, it } from "vitest";

import { adStore } from "../../src/ads/ad-store";
import { buildStoredAd } from "../support/stored-content";
import { startServerWithDatabase } from "../support/test-server";

let server;
beforeAll(async () => {
  server = await startServerWithDatabase();
  const ad = buildStoredAd({
    id: "sale",
    startsAt: "2027-01-09T12:00:00Z",
    endsAt: "2027-01-09T13:00:00Z",
  });
  await adStore.insertRecords(server.database, [ad], server.clock.getNow());
  await server.restartServer();
});
afterAll(() => server.stop());

function requestAdsAt(clockTime, init) {
  server.clock.setNow(`2027-01-09T${clockTime}+03:00`);
  return server.sendRequest("/ads", init);
}

it.each([
  ["14:59:59", []],
  ["15:00:00", ["sale"]],
  ["15:59:59", ["sale"]],
  ["16:00:00", []],
])("lists at %s the ads %j, with no write in between", async (clockTime, expectedIds) => {
  const { ads } = await (await requestAdsAt(clockTime)).json();

  expect(ads.map(({ id }) => id)).toEqual(expectedIds);
});

it("serves a running ad with its creative URL and Istanbul times", async () => {
  expect(await (await requestAdsAt("15:30:00")).json()).toEqual({
    ads: [
      {
        id: "sale",
        language: "en",
        imageUrl: `${server.url}/media/creative.webp`,
        altText: "Example Hotel: rest between flights",
        linkUrl: "https://example.com/hotel",
        startsAt: "2027-01-09T15:00:00+03:00",
        endsAt: "2027-01-09T16:00:00+03:00",
      },
    ],
    updatedAt: "2027-01-09T15:00:00+03:00",
  });
});

it.each([
  ["15:40:00", 304],
  ["16:00:00", 200],
])("answers the ETag of 15:10 at %s with %i", async (clockTime, expectedStatus) => {
  const etag = (await requestAdsAt("15:10:00")).headers.get("etag");

  const response = await requestAdsAt(clockTime, { headers: { "If-None-Match": etag } });

  expect(response.status).toBe(expectedStatus);
});
