import { startListener } from "@leylek/fixtures/listener";
import express from "express";
import { afterAll, expect, it } from "vitest";

import { createSnapshot, sendSnapshot } from "./snapshot";

const snapshot = await createSnapshot({ city: "İzmir" });
const app = express().get("/", (request, response) => sendSnapshot(request, response, snapshot));
const { url, stop } = await startListener(app);
afterAll(stop);

it.each([
  ["gzip, deflate, br", "br"],
  ["gzip", "gzip"],
  ["gzip, br;q=0", "gzip"],
  ["identity", null],
])("answers Accept-Encoding %j with the encoding %j", async (acceptEncoding, expectedEncoding) => {
  const response = await fetch(url, { headers: { "Accept-Encoding": acceptEncoding } });

  expect(response.headers.get("content-encoding")).toBe(expectedEncoding);
  expect(await response.json()).toEqual({ city: "İzmir" });
});

it.each([
  ["its ETag", snapshot.etag, 304],
  ["a list with its ETag", `W/"other", ${snapshot.etag}`, 304],
  ["another ETag", 'W/"other"', 200],
])("answers If-None-Match with %s", async (_description, header, expectedStatus) => {
  const response = await fetch(url, { headers: { "If-None-Match": header } });

  expect(response.status).toBe(expectedStatus);
});

it("gives equal content the same ETag", async () => {
  expect((await createSnapshot({ city: "İzmir" })).etag).toBe(snapshot.etag);
});

it("gives different content another ETag", async () => {
  expect((await createSnapshot({ city: "Ankara" })).etag).not.toBe(snapshot.etag);
});
