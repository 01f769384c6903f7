import { expect } from "@playwright/test";

import { fillAdForm, startNewAd } from "./support/new-records";
import {
  chooseFile,
  getAlertElement,
  getSaveButton,
  openForm,
  saveForm,
} from "./support/page-actions";
import { staffTest as test } from "./support/portal-test";
import { buildImageFile } from "./support/test-files";

async function publishAd(page, altText) {
  await startNewAd(page, altText);
  await saveForm(page);
}

test("serves a published ad, in Istanbul time, under a new ETag", async ({
  page,
  readPublicApi,
}) => {
  const { etag } = await readPublicApi("/ads");

  await publishAd(page, "Boğaz turu");

  const adList = await readPublicApi("/ads");
  expect(adList.etag).not.toBe(etag);
  expect(adList.ads).toContainEqual(
    expect.objectContaining({
      altText: "Boğaz turu",
      language: "tr",
      linkUrl: "https://example.com/offer",
      endsAt: "2099-01-01T18:30:00+03:00",
    }),
  );
});

test("publishes a second ad without a page load in between", async ({ page }) => {
  await publishAd(page, "Sıralı kampanya 1");

  await page.getByRole("link", { name: "New ad" }).click();
  await fillAdForm(page, "Sıralı kampanya 2");
  await getSaveButton(page).click();

  await expect(page.getByRole("link", { name: "Sıralı kampanya" })).toHaveCount(2);
});

test("stops serving a deleted ad", async ({ page, readPublicApi }) => {
  await publishAd(page, "Eski kampanya");
  await page.getByRole("link", { name: "Eski kampanya" }).click();
  page.once("dialog", (dialog) => dialog.accept());

  await page.getByRole("button", { name: "Delete ad" }).click();
  await page.waitForURL("/portal/ads");

  const { ads } = await readPublicApi("/ads");
  expect(ads.map(({ altText }) => altText)).not.toContain("Eski kampanya");
});

test("says why a banner of another shape is refused", async ({ page }) => {
  await openForm(page, "/portal/ads/new");

  await chooseFile(page, "Upload the banner", await buildImageFile(600, 600));

  await expect(getAlertElement(page)).toContainText("This image has the wrong shape.");
});
