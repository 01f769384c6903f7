import { expect } from "@playwright/test";

import { startNewArticle } from "./support/article-form";
import { startNewAd, startNewPlace } from "./support/new-records";
import { getAlertElement, getSaveButton, openForm, saveForm } from "./support/page-actions";
import { staffTest as test } from "./support/portal-test";

async function saveWithLostResponse(page, apiProxy) {
  apiProxy.setFault("response-lost");
  await getSaveButton(page).click();
  await expect(getAlertElement(page)).toContainText("The server can’t be reached.");
  apiProxy.clearFault();
}

test("a retry saves one place, with the text typed since", async ({
  page,
  apiProxy,
  readPublicApi,
}) => {
  await startNewPlace(page, "Retry Café");
  await saveWithLostResponse(page, apiProxy);

  await page.getByLabel("Name (Turkish)").fill("Tekrar Kafe");
  await saveForm(page);

  const { places } = await readPublicApi("/places");
  expect(places.filter(({ name }) => name.en === "Retry Café")).toMatchObject([
    { name: { tr: "Tekrar Kafe" } },
  ]);
});

test("a retry saves one article", async ({ page, apiProxy, readPublicApi }) => {
  await startNewArticle(page, "Retry article");
  await page.keyboard.type("Fares");
  await saveWithLostResponse(page, apiProxy);

  await saveForm(page);

  const { articles } = await readPublicApi("/articles");
  expect(articles.filter(({ title }) => title.en === "Retry article")).toHaveLength(1);
});

test("a retry publishes one ad", async ({ page, apiProxy, readPublicApi }) => {
  await startNewAd(page, "Retry ad");
  await saveWithLostResponse(page, apiProxy);

  await saveForm(page);

  const { ads } = await readPublicApi("/ads");
  expect(ads.filter(({ altText }) => altText === "Retry ad")).toHaveLength(1);
});

test("a retry can be merged with an edit of the record that the first attempt created", async ({
  page,
  context,
  apiProxy,
  readPublicApi,
}) => {
  async function listCreatedPlaces() {
    return (await readPublicApi("/places")).places.filter(({ name }) => name.en === "Merge Café");
  }
  await startNewPlace(page, "Merge Café");
  await saveWithLostResponse(page, apiProxy);
  const [{ id }] = await listCreatedPlaces();
  const otherPage = await context.newPage();
  await openForm(otherPage, `/portal/places/${id}/edit`);
  await otherPage.getByLabel("Description (Turkish)").fill("Lokum.");
  await saveForm(otherPage);
  await page.getByLabel("Description (English)").fill("Turkish delight.");

  await getSaveButton(page).click();
  await page.getByRole("button", { name: "Merge changes" }).click();
  await saveForm(page);

  expect(await listCreatedPlaces()).toMatchObject([
    { description: { en: "Turkish delight.", tr: "Lokum." } },
  ]);
});
