import { existsSync } from "node:fs";

import { createTestClock } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { loadSampleContent } from "@leylek/launcher/sample-data/sample-content";
import { getPhotoLibraryDirectory } from "@leylek/launcher/settings";
import { readPhotoLibrary } from "@leylek/server/content/photo-library";

import { test } from "./screenshot-test";

const PHOTO_LIBRARY_DIRECTORY = getPhotoLibraryDirectory();

/** Serves the photo library with the sample content, and adds -photos to each file name. */
const photoTest = test.extend({
  async launchApp({ launchApp }, use) {
    const mediaServer = await startFixtureServer();
    const { media, ...content } = await loadSampleContent(
      mediaServer.url,
      createTestClock().getNow(),
      await readPhotoLibrary(PHOTO_LIBRARY_DIRECTORY),
    );
    mediaServer.setData({ media });
    await use(({ data, ...options } = {}) =>
      launchApp({ data: { ...content, ...data }, ...options }),
    );
    await mediaServer.stop();
  },

  async captureScreen({ captureScreen }, use) {
    await use((name, locator) => captureScreen(`${name}-photos`, locator));
  },
});

/** Defines the test only on a machine that has the photo library. */
export function testWithPhotos(title, body) {
  if (existsSync(PHOTO_LIBRARY_DIRECTORY)) photoTest(`${title} with photos`, body);
}

export function testWithAndWithoutPhotos(title, body) {
  test(`${title} without photos`, body);
  testWithPhotos(title, body);
}

export function clickButton(page, name) {
  return page.getByRole("button", { name }).first().click();
}

export function clickBack(page) {
  return clickButton(page, /^(Back|Geri)$/);
}

/** Clicks a tab or chip of Shop & Dine. A short screen keeps them behind the Filters button. */
export async function clickPlaceFilter(page, filter) {
  const filtersButton = page.getByRole("button", { name: /^(Filters|Filtreler)/ });
  await filter.or(filtersButton).waitFor();
  const isCollapsible = await filtersButton.isVisible();
  if (isCollapsible) await filtersButton.click();
  await filter.click();
  if (isCollapsible) await filtersButton.click();
}

export function scrollToCenter(locator) {
  return locator.first().evaluate((element) => element.scrollIntoView({ block: "center" }));
}
