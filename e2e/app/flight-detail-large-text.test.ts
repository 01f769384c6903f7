import {
  buildArrival,
  buildFlight,
  buildSavedFlight,
  createTestClock,
} from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { expect } from "@playwright/test";

import { PREVIEW_OPTIONS, test } from "../support/large-text-test";

const OFFLINE_BANNER = /^Çevrimdışısınız/;
const ARRIVAL = buildArrival({
  status: "baggage",
  scheduledTime: "2027-01-09T13:40:00+03:00",
  carousel: "18A",
  previousCarousel: "12",
});
const DEPARTURE = buildFlight({
  status: "delayed",
  estimatedTime: "2027-01-09T16:00:00+03:00",
  gate: "G10B",
  previousGate: "A11",
});
const SAVED_FLIGHTS = [ARRIVAL, DEPARTURE].map((flight) => buildSavedFlight({ flight }));

test.use({ timezoneId: "America/New_York" });

let server;
test.beforeAll(async () => {
  server = await startFixtureServer({ clock: createTestClock(PREVIEW_OPTIONS.now) });
  server.setScenario({ isUnavailable: true });
});
test.beforeEach(async ({ openPreview }) => {
  await openPreview({
    ...PREVIEW_OPTIONS,
    apiUrl: server.url,
    path: "/saved",
    savedFlights: SAVED_FLIGHTS,
  });
});
test.afterAll(() => server.stop());

async function expectOnFirstScreen(page, texts) {
  await page.getByRole("button", { name: "Paylaş" }).waitFor();
  for (const text of texts) {
    const locator = page.getByText(text, { exact: true }).filter({ visible: true }).first();
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
}

test("shows time, gate and status under the offline banner", async ({ page }) => {
  await page.getByRole("button", { name: /^TK0001 / }).click();

  await expectOnFirstScreen(page, [OFFLINE_BANNER, "16:00", "KAPI", "G10B", "1 sa 10 dk gecikme"]);
});

test("shows time, carousel and status under the offline banner", async ({ page }) => {
  await page.getByRole("button", { name: /^LH1300 / }).click();

  await expectOnFirstScreen(page, [OFFLINE_BANNER, "13:40", "18A", "Bagaj bantta"]);
});

test("shows the onward gate of a connection under the offline banner", async ({ page }) => {
  await page.getByRole("button", { name: "Evet, tek rezervasyon" }).click();
  await page.getByRole("button", { name: /^Değiştir, / }).waitFor();

  await page.getByRole("button", { name: /^LH1300 / }).click();

  await expectOnFirstScreen(page, [OFFLINE_BANNER, "SONRAKİ KAPI", "G10B"]);
});
