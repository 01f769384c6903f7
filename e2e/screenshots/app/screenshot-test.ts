import path from "node:path";

import { buildSavedFlight, buildWeather, createTestClock } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { loadSampleContent } from "@leylek/launcher/sample-data/sample-content";
import { createFlightMapper } from "@leylek/launcher/sample-data/sample-flights";
import { REPOSITORY_DIRECTORY } from "@leylek/launcher/settings";
import { findAirline, toAirportIsoTime } from "@leylek/shared";
import { generateRowsForDays } from "@leylek/simulators/feed";

import { test as appTest } from "../../support/app-test";
import { emulateFontScale } from "./font-scale";

function generateFlights(mediaUrl, now) {
  const rows = generateRowsForDays(now, [-1, 0, 1]);
  return createFlightMapper(mediaUrl)(rows, now).flights;
}

export function assignLogos(flight, airlines) {
  const getLogoUrl = (carrierCode) => findAirline(airlines, carrierCode).logoUrl;
  return {
    ...flight,
    logoUrl: getLogoUrl(flight.operatingCarrierCode),
    codeshares: flight.codeshares.map((codeshare) => ({
      ...codeshare,
      logoUrl: getLogoUrl(codeshare.carrierCode),
    })),
  };
}

function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, left, bottom, right } = image.getBoundingClientRect();
    const isInViewport = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    // A covered screen keeps its layout, but never loads its lazy images.
    return image.complete || !isInViewport || !image.checkVisibility();
  });
}

export const test = appTest.extend({
  insets: [undefined, { option: true }],
  fontScale: [1, { option: true }],

  /** The initial content and the logos, with one server for their media. */
  sample: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const mediaServer = await startFixtureServer();
      const { media, ...data } = await loadSampleContent(
        mediaServer.url,
        createTestClock().getNow(),
      );
      mediaServer.setData({ media });
      await use({ mediaUrl: mediaServer.url, data: { ...data, weather: buildWeather() } });
      await mediaServer.stop();
    },
    { scope: "worker" },
  ],

  /**
   * Opens the app on the sample data, which `data` overrides, and returns its fixture server.
   * Without `data.flights`, the simulator generates the flights around `now`.
   */
  async launchApp({ page, openPreview, sample, insets, fontScale }, use) {
    const clock = createTestClock();
    const server = await startFixtureServer({ clock });
    if (fontScale !== 1) await emulateFontScale(page, fontScale);

    await use(async ({ data = {}, scenario = {}, savedFlightIds = [], now = clock
        .getNow()
        .toISOString(), ...options } = {}) => {
      clock.setNow(now);
      const flights =
        data.flights?.map((flight) => assignLogos(flight, sample.data.airlines)) ??
        generateFlights(sample.mediaUrl, clock.getNow());
      server.setData({ ...sample.data, ...data, flights });
      server.setScenario(scenario);
      await openPreview({
        apiUrl: server.url,
        now,
        insets,
        fontScale,
        isToolbarHidden: true,
        notificationPermission: "granted",
        savedFlights: flights
          .filter((flight) => savedFlightIds.includes(flight.id))
          .map((flight) =>
            buildSavedFlight({
              flight,
              feedCheckedAt: data.feedCheckedAt ?? toAirportIsoTime(now),
            }),
          ),
        ...options,
      });
      return server;
    });
    await server.stop();
  },

  /** Waits for `locator` and the images, then writes screenshots/<variant>/<name>.png. */
  async captureScreen({ page }, use, testInfo) {
    await use(async (name, locator) => {
      await locator.filter({ visible: true }).first().waitFor();
      await page.waitForFunction(areVisibleImagesLoaded);
      // A phone draws no focus ring.
      await page.evaluate(() => document.activeElement?.blur());
      await page.screenshot({
        path: path.join(REPOSITORY_DIRECTORY, "screenshots", testInfo.project.name, `${name}.png`),
        animations: "disabled",
      });
    });
  },
});
