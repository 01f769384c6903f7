import { chooseFile, openForm } from "./page-actions";
import { buildImageFile } from "./test-files";

export async function startNewPlace(page, name) {
  await openForm(page, "/portal/places/new");
  await page.getByLabel("Name (English)").fill(name);
  await page.getByLabel("Category").selectOption("Coffee");
  await page.getByLabel("Zone").selectOption("Pier F");
}

export async function fillAdForm(page, altText) {
  await chooseFile(page, "Upload the banner", await buildImageFile(1200, 300));
  await page.getByRole("img", { name: "The current banner" }).waitFor();
  await page.getByLabel("What the banner says").fill(altText);
  await page.getByLabel("Link").fill("https://example.com/offer");
  await page.getByLabel("Language").selectOption("Turkish");
  await page.getByLabel("Start").fill("2020-01-01T09:00");
  await page.getByLabel("End").fill("2099-01-01T18:30");
}

export async function startNewAd(page, altText) {
  await openForm(page, "/portal/ads/new");
  await fillAdForm(page, altText);
}
