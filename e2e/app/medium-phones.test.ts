import {
  buildFlight,
  buildPlace,
  buildSavedFlight,
  createTestClock,
} from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { expect } from "@playwright/test";

import { test } from "../support/app-test";

const NOW = "2027-01-09T13:52:00+03:00";
const LATE_FLIGHT = buildFlight({
  cityName: { en: "Copenhagen", tr: "Kopenhag" },
  status: "delayed",
  estimatedTime: "2027-01-09T17:10:00+03:00",
  gate: "D8",
});
const PREVIEW_OPTIONS = {
  now: NOW,
  isToolbarHidden: true,
  savedFlights: [buildSavedFlight({ flight: LATE_FLIGHT })],
};

function measureOverflow(locator) {
  return locator.evaluate((element) => element.scrollWidth - element.clientWidth);
}

test.use({ locale: "tr", timezoneId: "Europe/Istanbul" });

let server;
test.beforeAll(async () => {
  server = await startFixtureServer({
    data: { flights: [LATE_FLIGHT], places: [buildPlace({ category: "coffee" })] },
    clock: createTestClock(NOW),
  });
});
test.afterAll(() => server.stop());

for (const width of [360, 375]) {
  test.describe(`at a width of ${width}`, () => {
    test.use({ viewport: { width, height: 667 } });
    test.beforeEach(({ openPreview }) => openPreview({ ...PREVIEW_OPTIONS, apiUrl: server.url }));

    test("a saved row with a long delay shows its whole city", async ({ page }) => {
      await page.getByRole("tab", { name: "Kayıtlı" }).click();

      await expect.poll(() => measureOverflow(page.getByText("Gidiş: Kopenhag"))).toBe(0);
    });

    test("a listed row with a long delay shows its whole city", async ({ page }) => {
      await page.getByRole("tab", { name: "Uçuşlar" }).click();

      await expect.poll(() => measureOverflow(page.getByText("Kopenhag", { exact: true }))).toBe(0);
    });

    test("the selected category stays in view with the gate filter", async ({ page }) => {
      const categoryChip = page.getByRole("button", { name: "Kahve", exact: true });
      await page.getByRole("tab", { name: "Mağaza & Yemek" }).click();
      await page.getByRole("tab", { name: "Yeme içme" }).click();
      await categoryChip.click();

      await page.getByRole("button", { name: "Kapınıza yakın · D8" }).click();

      await expect(categoryChip).toBeInViewport({ ratio: 1 });
      await expect(page.getByText("Kapınıza yakın · D8")).toBeInViewport({ ratio: 1 });
    });
  });
}
