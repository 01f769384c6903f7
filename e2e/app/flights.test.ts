import { startBackend } from "@leylek/launcher/backend";
import { expect } from "@playwright/test";

import { test } from "../support/app-test";

const NOW = "2027-01-09T13:52:00+03:00";

test.use({ timezoneId: "America/New_York" });

let backend;
test.beforeAll(async () => {
  backend = await startBackend({ startTime: NOW });
  await backend.waitForFlights();
});
test.afterAll(() => backend.stop());

async function changeGate(flightNumber, gate) {
  backend.feed.updateFlight(flightNumber, { gate });
  await expect
    .poll(() => backend.listFlights("today"))
    .toContainEqual(expect.objectContaining({ operatingFlightNumber: flightNumber, gate }));
}

test("follows a gate change from the feed to Flight detail", async ({ page, openPreview }) => {
  await changeGate("TK0001", "A11");
  await page.clock.install();
  await openPreview({ apiUrl: backend.url, now: NOW, path: "/flights" });
  await page.getByRole("searchbox").fill("tk 1");
  const detailResponse = page.waitForResponse(/\/flights\/[^?]+$/);
  await page.getByRole("button", { name: /^TK0001 to New York, 14:50.*Gate A11$/ }).click();
  await detailResponse;

  await changeGate("TK0001", "F7");
  await page.clock.fastForward("01:00");

  await expect(page.getByText(/^New gate F7\. It was A11/)).toBeVisible();
});

test("opens the list at the current time", async ({ page, openPreview }) => {
  await openPreview({ apiUrl: backend.url, now: NOW, path: "/flights" });

  await expect(page.getByText("Now 13:52")).toBeInViewport();
});

test("marks the flights as sample data", async ({ page, openPreview }) => {
  await openPreview({ apiUrl: backend.url, now: NOW });

  await expect(page.getByText(/^Sample data/)).toBeVisible();
});
