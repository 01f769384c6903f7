import { startListener } from "@leylek/fixtures/listener";
import express from "express";
import { expect, it, onTestFinished } from "vitest";

import { fetchPage } from "./feed-client";

const PAGE_REQUEST = {
  board: { direction: "departure", scope: "domestic" },
  cursor: "2027-01-09",
  isFirstPage: true,
};

it.each([
  ["Feed response exceeds 5000000 bytes", (response) => response.send(" ".repeat(5_000_001))],
  ["Feed answered with HTTP status 302", (response) => response.redirect("/sign-in")],
  ["Feed response is not a flight board in JSON", (response) => response.sendStatus(204)],
  ["Feed connection failed", (response) => response.destroy()],
])("rejects with %j", async (expectedMessage, sendResponse) => {
  const feed = await startListener(express().use((_request, response) => sendResponse(response)));
  onTestFinished(feed.stop);

  const page = fetchPage(feed.url, PAGE_REQUEST, new AbortController().signal);

  await expect(page).rejects.toThrow(expectedMessage);
});
