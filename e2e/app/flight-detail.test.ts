import { buildFlight, createTestClock } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { expect } from "@playwright/test";

import { test } from "../support/app-test";

const NOW = "2027-01-09T13:52:00+03:00";
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const FLIGHT = buildFlight({
  status: "delayed",
  estimatedTime: "2027-01-09T15:35:00+03:00",
  checkInCounters: "F-H",
  gate: "F13B",
  previousGate: "A11",
});

test.use({ viewport: { width: 320, height: 568 }, timezoneId: "America/New_York" });

let server;
test.beforeEach(async () => {
  server = await startFixtureServer({ data: { flights: [FLIGHT] }, clock: createTestClock(NOW) });
});
test.afterEach(() => server.stop());

for (const { locale, offlineBanner, gateChange, status } of [
  {
    locale: "en",
    offlineBanner: /You’re offline/,
    gateChange: /^New gate F13B/,
    status: "45 min late",
  },
  {
    locale: "tr",
    offlineBanner: /Çevrimdışısınız/,
    gateChange: /^Yeni kapı F13B/,
    status: "45 dk gecikme",
  },
]) {
  test.describe(`at 320×568 in ${locale}`, () => {
    test.use({ locale });

    test("shows time, status and gate without scrolling, offline and after a gate change", async ({
      page,
      openPreview,
    }) => {
      const path = "/flights/tk0001";
      await openPreview({
        apiUrl: server.url,
        now: NOW,
        path,
        insets: SMALL_PHONE_INSETS,
        isToolbarHidden: true,
      });
      await page.getByText(gateChange).waitFor();

      server.setScenario({ isUnavailable: true });
      await page.reload();

      for (const text of [offlineBanner, gateChange, "15:35", status, "F13B"]) {
        const locator = page.getByText(text, { exact: true }).filter({ visible: true }).first();
        await expect(locator).toBeInViewport({ ratio: 1 });
      }
    });
  });
}
