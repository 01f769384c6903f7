import { loadInitialContent } from "@leylek/server/content/initial-content";
import { importLibraryPhoto } from "@leylek/server/content/photo-import";
import { readPhotoLibrary } from "@leylek/server/content/photo-library";
import { afterAll, beforeAll, expect, it } from "vitest";

import { startServerWithDatabase } from "../../projects/server/test/support/test-server";
import { getSamplePath } from "./sample-data";

const IMPORT_TIMEOUT_MS = 600_000;

const libraryPhotos = await readPhotoLibrary(getSamplePath("photos"));

let server;
beforeAll(async () => {
  server = await startServerWithDatabase();
  for (const photo of libraryPhotos) {
    await importLibraryPhoto(server.database, photo, server.clock.getNow());
  }
  await server.restartServer();
}, IMPORT_TIMEOUT_MS);
afterAll(() => server.stop());

it("stores a thumbnail of at most 20 KB for each of the 92 photos", async () => {
  const thumbnails = await server.database
    .selectFrom("media")
    .select("content")
    .where("width", "=", 320)
    .execute();

  expect(thumbnails.filter(({ content }) => content.length <= 20_000)).toHaveLength(92);
});

it("has a photo for every photo key of the initial content", async () => {
  const { places, articles, cityGuideSections } = await loadInitialContent();
  const libraryKeys = new Set(libraryPhotos.map(({ key }) => key));

  const contentKeys = [...places, ...articles, ...cityGuideSections].flatMap(
    ({ photoKeys }) => photoKeys,
  );

  expect(contentKeys.filter((key) => !libraryKeys.has(key))).toEqual([]);
});

it("credits every photo of the places", async () => {
  const { places, photoCredits } = await server.getJson("/places");

  const photoUrls = places.flatMap(({ photos }) => photos);

  expect(photoUrls).not.toEqual([]);
  expect(photoUrls.filter((url) => !photoCredits[url]?.author)).toEqual([]);
});

it.each(["/places", "/articles"])(
  "sends %s with its photos in at most 60 KB with gzip",
  async (path) => {
    const { headers } = await server.sendRequest(path, {
      method: "HEAD",
      headers: { "Accept-Encoding": "gzip" },
    });

    expect(Number.parseInt(headers.get("content-length"))).toBeLessThanOrEqual(60_000);
  },
);
