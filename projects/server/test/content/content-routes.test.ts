import { afterAll, beforeAll, expect, it } from "vitest";

import { placeStore } from "../../src/content/content-stores";
import { buildStoredPlace } from "../support/stored-content";
import { startServerWithDatabase } from "../support/test-server";

let server;
beforeAll(async () => {
  server = await startServerWithDatabase();
});
afterAll(() => server.stop());

async function getEtag(path) {
  return (await server.sendRequest(path, { method: "HEAD" })).headers.get("etag");
}

it.each(["/places", "/articles"])("sends %s in at most 60 KB with gzip", async (path) => {
  const { headers } = await server.sendRequest(path, {
    method: "HEAD",
    headers: { "Accept-Encoding": "gzip" },
  });

  expect(Number.parseInt(headers.get("content-length"))).toBeLessThanOrEqual(60_000);
});

it("lists the city guide sections in reading order", async () => {
  const { sections } = await server.getJson("/cityguide");

  expect(sections.map(({ id }) => id)).toEqual(["see", "eat", "getting_to_city", "layover_tips"]);
});

it("keeps the ETag in a process that starts later", async () => {
  const etag = await getEtag("/places");
  server.clock.setNow("2027-01-10T08:00:00+03:00");

  await server.restartServer();

  expect(await getEtag("/places")).toBe(etag);
});

it("serves a place that another process wrote", async () => {
  const place = buildStoredPlace({ id: "new-cafe" });

  await server.database
    .transaction()
    .execute((transaction) =>
      placeStore.insertRecords(transaction, [place], server.clock.getNow()),
    );

  await expect
    .poll(async () => (await server.getJson("/places")).places.map(({ id }) => id))
    .toContain("new-cafe");
});
