import { startListener } from "@leylek/fixtures/listener";
import express from "express";
import { afterAll, expect, it } from "vitest";

import { createSnapshot, sendSnapshot } from "../http/snapshot";
import { allowAnyOrigin } from "./public-cors";

const snapshot = await createSnapshot({ flights: [] });
const { url, stop } = await startListener(
  express().use(allowAnyOrigin, (request, response) => sendSnapshot(request, response, snapshot)),
);
afterAll(stop);

it.each([
  [{ Origin: "https://app.example" }, "*"],
  [{}, null],
])("answers the headers %o with the allowed origin %s", async (headers, expectedOrigin) => {
  const response = await fetch(url, { headers });

  expect(response.headers.get("Access-Control-Allow-Origin")).toBe(expectedOrigin);
});

it("tells caches that a snapshot depends on the origin and the encoding", async () => {
  expect((await fetch(url)).headers.get("Vary")).toBe("Origin, Accept-Encoding");
});
