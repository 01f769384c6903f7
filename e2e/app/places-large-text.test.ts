import { buildPlace } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { PLACE_CATEGORIES } from "@leylek/shared";
import { expect } from "@playwright/test";

import { emulateFontScale } from "../screenshots/app/font-scale";
import { test } from "../support/app-test";

const FONT_SCALE = 2;

/** One shop for each category, from "Mağaza 1". */
const SHOPS = PLACE_CATEGORIES.shop.map((category, index) => {
  const name = `Mağaza ${index + 1}`;
  return buildPlace({ id: category, name: { en: name, tr: name }, type: "shop", category });
});

test.use({ viewport: { width: 320, height: 568 }, locale: "tr", timezoneId: "Europe/Istanbul" });

let server;
test.beforeAll(async () => {
  server = await startFixtureServer({ data: { places: SHOPS } });
});
test.beforeEach(async ({ page, openPreview }) => {
  await emulateFontScale(page, FONT_SCALE);
  await openPreview({
    apiUrl: server.url,
    path: "/places",
    fontScale: FONT_SCALE,
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
    isToolbarHidden: true,
  });
});
test.afterAll(() => server.stop());

test("shows a whole place and the name of the next without scrolling", async ({ page }) => {
  await expect(page.getByRole("button", { name: /^Mağaza 1,/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("Mağaza 2")).toBeInViewport({ ratio: 1 });
});

test("shows the selected category when the filters expand again", async ({ page }) => {
  const filtersButton = page.getByRole("button", { name: /^Filtreler/ });
  const pharmacyChip = page.getByRole("button", { name: "Eczane", exact: true });
  await filtersButton.click();
  await pharmacyChip.click();
  await filtersButton.click();

  await filtersButton.click();

  await expect(pharmacyChip).toBeInViewport({ ratio: 1 });
});
