import { afterAll, beforeAll, expect, it } from "vitest";

import { getLocationImageFileName } from "../../src/media/location-image";
import { storeMedia } from "../../src/media/media-store";
import { readImageSize } from "../support/test-images";
import { startServerWithDatabase } from "../support/test-server";

let server;
let mediaPath;
beforeAll(async () => {
  server = await startServerWithDatabase();
  const fileName = await storeMedia(server.database, "webp", [
    { width: 320, content: Buffer.from("narrow") },
    { width: 720, content: Buffer.from("wide") },
  ]);
  mediaPath = `/media/${fileName}`;
});
afterAll(() => server.stop());

it.each([
  ["?width=320", "narrow"],
  ["?width=720", "wide"],
  ["", "wide"],
])("answers the query %j with the %s rendition", async (query, expectedContent) => {
  expect(await (await server.sendRequest(mediaPath + query)).text()).toBe(expectedContent);
});

it.each([
  ["?width=500", "media_not_found"],
  ["?width=large", "invalid_request"],
])("answers the query %j with %s", async (query, expectedCode) => {
  expect((await server.getJson(mediaPath + query)).error.code).toBe(expectedCode);
});

it("marks media as immutable", async () => {
  const { headers } = await server.sendRequest(mediaPath);

  expect(headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
});

it("answers the current ETag with 304", async () => {
  const etag = (await server.sendRequest(mediaPath)).headers.get("etag");

  const response = await server.sendRequest(mediaPath, { headers: { "If-None-Match": etag } });

  expect(response.status).toBe(304);
});

it("answers a repeated request from memory", async () => {
  const rendition = { width: 320, content: Buffer.from("cached") };
  const fileName = await storeMedia(server.database, "webp", [rendition]);
  await server.sendRequest(`/media/${fileName}`);

  await server.database.deleteFrom("media").where("fileName", "=", fileName).execute();

  expect(await (await server.sendRequest(`/media/${fileName}`)).text()).toBe("cached");
});

it.each(["light", "dark"])("draws the %s location image of a place", async (colorScheme) => {
  const { places } = await server.getJson("/places");

  const response = await fetch(places[0].locationImageUrls[colorScheme]);

  expect(await readImageSize(await response.bytes())).toBe("1080×720");
});

it("draws no image for a location that no place has", async () => {
  const location = { zone: "pier_f", nearestGate: null, position: { x: 9999, y: 9999 } };
  const fileName = getLocationImageFileName({ location, colorScheme: "light" });

  expect((await server.sendRequest(`/media/${fileName}`)).status).toBe(404);
});
