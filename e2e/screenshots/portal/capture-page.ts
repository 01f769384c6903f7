import path from "node:path";

import { REPOSITORY_DIRECTORY } from "@leylek/launcher/settings";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "screenshots/portal");

function areVisibleImagesLoaded() {
  return [...document.images].every(
    (image) =>
      (image.complete && image.naturalWidth > 0) || image.getBoundingClientRect().top > innerHeight,
  );
}

/** Waits for `locator`, then writes screenshots/portal/<name>.png and <name>-dark.png. */
export async function capturePage(name, locator) {
  const page = locator.page();
  await locator.first().waitFor();
  await page.evaluate(() => scrollTo(0, 0));
  await page.waitForFunction(areVisibleImagesLoaded);
  for (const [colorScheme, suffix] of [
    ["dark", "-dark"],
    ["light", ""],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}${suffix}.png`),
      animations: "disabled",
    });
  }
}

/** Enlarges the viewport, since a full-page screenshot would draw a sticky bar in mid-page. */
export async function captureFullPage(name, locator) {
  const page = locator.page();
  const viewport = page.viewportSize();
  await locator.first().waitFor();
  await page.setViewportSize({
    ...viewport,
    height: await page.evaluate(() => document.body.scrollHeight),
  });
  await capturePage(name, locator);
  await page.setViewportSize(viewport);
}
