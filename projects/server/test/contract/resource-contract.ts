import {
  adListSchema,
  airlineListSchema,
  articleListSchema,
  cityGuideSchema,
  flightListSchema,
  placeListSchema,
  weatherSchema,
} from "@leylek/shared";
import { describe, expect, it } from "vitest";

import { DEPARTURES_PATH } from "../support/api-paths";
import { readError } from "../support/read-error";

export function defineResourceContract({ sendRequest, getJson }) {
  describe.each([
    [DEPARTURES_PATH, flightListSchema],
    ["/airlines", airlineListSchema],
    ["/places", placeListSchema],
    ["/articles", articleListSchema],
    ["/cityguide", cityGuideSchema],
    ["/weather", weatherSchema],
    ["/ads", adListSchema],
  ])("GET %s", (path, schema) => {
    it("has exactly the fields of its model", async () => {
      const body = await getJson(path);

      expect(schema.parse(body)).toEqual(body);
    });

    it("gives updatedAt in Istanbul time", async () => {
      expect((await getJson(path)).updatedAt).toMatch(/\+03:00$/);
    });

    it("answers 304 to its own ETag", async () => {
      const etag = (await sendRequest(path)).headers.get("ETag");

      expect((await sendRequest(path, { headers: { "If-None-Match": etag } })).status).toBe(304);
    });

    it("answers 200 to another ETag", async () => {
      const response = await sendRequest(path, { headers: { "If-None-Match": 'W/"outdated"' } });

      expect(response.status).toBe(200);
    });

    it("lets a page on any origin read the ETag", async () => {
      const { headers } = await sendRequest(path, { headers: { Origin: "https://app.example" } });

      expect(headers.get("Access-Control-Allow-Origin")).toBe("*");
      expect(headers.get("Access-Control-Expose-Headers")).toContain("etag,x-feed-checked-at");
    });
  });

  it.each([
    ["an airline logo", "/airlines", ({ airlines }) => airlines[0].logoUrl],
    ["a codeshare logo", DEPARTURES_PATH, ({ flights }) => flights[1].codeshares[0].logoUrl],
    ["a location image", "/places", ({ places }) => places[0].locationImageUrls.dark],
    ["an ad creative", "/ads", ({ ads }) => ads[0].imageUrl],
  ])("serves %s as an immutable image", async (_name, path, selectUrl) => {
    const { headers } = await fetch(selectUrl(await getJson(path)));

    expect(headers.get("Content-Type")).toMatch(/^image\/(png|webp)$/);
    expect(headers.get("Cache-Control")).toContain("immutable");
  });

  it("answers GET /health", async () => {
    expect(await getJson("/health")).toMatchObject({ status: "ok" });
  });

  it.each([
    ["/flights/unknown", "flight_not_found"],
    ["/media/unknown.png", "media_not_found"],
    ["/unknown", "route_not_found"],
  ])("answers GET %s with 404 %s", async (path, code) => {
    expect(await readError(await sendRequest(path))).toMatchObject({ status: 404, code });
  });
}
