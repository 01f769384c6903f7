import { startBackend } from "@leylek/launcher/backend";
import { buildFeedRow } from "@leylek/simulators/feed";
import { expect } from "@playwright/test";

import { test } from "../support/app-test";
import { swipeLeft } from "../support/gestures";

const NOW = "2027-01-09T13:52:00+03:00";
const FLIGHT_ROW = { name: /^TK0001 to New York/ };

let backend;
test.beforeAll(async () => {
  backend = await startBackend({ startTime: NOW, feed: { rows: [buildFeedRow({ gate: "A11" })] } });
  await backend.waitForFlights();
});
test.afterAll(() => backend.stop());

test.beforeEach(async ({ page, openPreview }) => {
  const feedUrl = new URL(backend.feed.url).origin;
  await openPreview({ apiUrl: backend.url, feedUrl, now: NOW, path: "/flights" });
  await page.getByRole("button", FLIGHT_ROW).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.getByRole("button", { name: "Turn on alerts", exact: true }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Saved" }).click();
  await page.getByRole("switch", { name: "Alerts on, TK0001" }).waitFor();
});

test("deletes a flight with a swipe and restores it with Undo", async ({ page }) => {
  await swipeLeft(page.getByRole("button", FLIGHT_ROW));
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("No saved flights")).toBeVisible();

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(page.getByRole("button", FLIGHT_ROW)).toBeVisible();
});

test("keeps a saved flight across a reload", async ({ page }) => {
  await page.reload();

  await expect(page.getByText("1 of 20")).toBeVisible();
});

test("triggers a gate change from the sample-data bar and opens its notification", async ({
  page,
}) => {
  await page.getByRole("button", { name: "Trigger gate change" }).click();

  await page.getByRole("button", { name: /New gate F7 \(was A11\)/ }).click();

  await expect(page.getByRole("heading", { name: "TK0001 to New York" })).toBeVisible();
  await expect(page.getByText(/^New gate F7\. It was A11/)).toBeVisible();
});
