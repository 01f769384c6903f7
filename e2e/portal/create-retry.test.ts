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

/** Gives the place named `name` a Turkish description in another tab, and returns its reader. */
async function editInOtherTab(context, readPublicApi, name) {
  async function listPlaces() {
    return (await readPublicApi("/places")).places.filter((place) => place.name.en === name);
  }
  const [{ id }] = await listPlaces();
  const otherPage = await context.newPage();
  await openForm(otherPage, `/portal/places/${id}/edit`);
  await otherPage.getByLabel("Description (Turkish)").fill("Lokum.");
  await saveForm(otherPage);
  return listPlaces;
}

async function saveWithMerge(page) {
  await getSaveButton(page).click();
  await page.getByRole("button", { name: "Merge changes" }).click();
  await saveForm(page);
}

test("a retry can be merged with an edit of the record that the first attempt created", async ({
  page,
  context,
  apiProxy,
  readPublicApi,
}) => {
  await startNewPlace(page, "Merge Café");
  await saveWithLostResponse(page, apiProxy);
  const listPlaces = await editInOtherTab(context, readPublicApi, "Merge Café");

  await page.getByLabel("Description (English)").fill("Turkish delight.");
  await saveWithMerge(page);

  expect(await listPlaces()).toMatchObject([
    { description: { en: "Turkish delight.", tr: "Lokum." } },
  ]);
});

test("a merged retry keeps a field empty that was cleared after the first attempt", async ({
  page,
  context,
  apiProxy,
  readPublicApi,
}) => {
  await startNewPlace(page, "Cleared Café");
  await page.getByLabel("Description (English)").fill("A draft.");
  await saveWithLostResponse(page, apiProxy);
  const listPlaces = await editInOtherTab(context, readPublicApi, "Cleared Café");

  await page.getByLabel("Description (English)").clear();
  await saveWithMerge(page);

  expect(await listPlaces()).toMatchObject([{ description: { en: "", tr: "Lokum." } }]);
});
