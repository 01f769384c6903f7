import { buildFlight, createTestClock } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { expect } from "@playwright/test";

import { test } from "../support/app-test";

const clock = createTestClock();

/** One for each hour of 9 and 10 January, numbered by day and hour: TK0914 leaves at 14:00. */
const FLIGHTS = ["09", "10"].flatMap((day) =>
  Array.from({ length: 24 }, (_item, index) => {
    const hour = String(index).padStart(2, "0");
    return buildFlight({
      id: day + hour,
      operatingFlightNumber: `TK${day}${hour}`,
      scheduledTime: `2027-01-${day}T${hour}:00:00+03:00`,
    });
  }),
);

let server;
test.beforeEach(async ({ page, openPreview }) => {
  server = await startFixtureServer({ data: { flights: FLIGHTS }, clock });
  await page.clock.install();
  await openPreview({ apiUrl: server.url, now: clock.getNow().toISOString(), path: "/flights" });
  await getFlightRow(page, "TK0914").waitFor();
});
test.afterEach(() => server.stop());

function getFlightRow(page, flightNumber) {
  return page.getByRole("button", { name: `${flightNumber} to New York` });
}

test("returns scrolled results to the best match when the search changes", async ({ page }) => {
  await page.getByRole("searchbox").fill("tk");
  await page.getByText("Departures · Tomorrow").waitFor();
  await getFlightRow(page, "TK0914").hover();
  await page.mouse.wheel(0, 1200);
  await expect(getFlightRow(page, "TK1008")).toBeInViewport();

  await page.getByRole("searchbox").fill("tk10");

  await expect(getFlightRow(page, "TK1000")).toBeInViewport();
});

test("opens at now again on the next morning", async ({ page }) => {
  await page.evaluate(() => {
    globalThis.leylekPreviewOptions.now = "2027-01-10T03:30:00+03:00";
  });

  await page.clock.fastForward("01:00");

  await expect(getFlightRow(page, "TK1004")).toBeInViewport();
});
