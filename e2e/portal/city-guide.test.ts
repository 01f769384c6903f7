import { expect } from "@playwright/test";

import { getEditor } from "./support/article-form";
import { getSaveButton, openForm, saveForm } from "./support/page-actions";
import { staffTest as test } from "./support/portal-test";

test("a conflict in the text shows the line that the other editor changed", async ({
  page,
  context,
}) => {
  const otherPage = await context.newPage();
  await openForm(page, "/portal/city-guide/see/edit");
  await openForm(otherPage, "/portal/city-guide/see/edit");
  await getEditor(otherPage).pressSequentially("Theirs. ");
  await saveForm(otherPage);
  await getEditor(page).pressSequentially("Mine. ");
  await getSaveButton(page).click();

  await page.getByRole("button", { name: "Merge changes" }).click();

  const conflict = page.getByRole("group", { name: "Their change to Text (EN)" });
  await expect(conflict.getByRole("insertion")).toHaveText([/^Theirs\. /]);
  await expect(getSaveButton(page)).toBeDisabled();
});

test("serves a map point added to the city guide", async ({ page, readPublicApi }) => {
  await openForm(page, "/portal/city-guide/see/edit");

  await page.getByRole("button", { name: "Add a map point" }).click();
  const point = page.getByRole("group", { name: /^Point / }).last();
  await point.getByLabel("Label (English)").fill("Galata Bridge");
  await point.getByLabel("Latitude").clear();
  await point.getByLabel("Latitude").pressSequentially("41,0201");
  await point.getByLabel("Longitude").fill("28.9731");
  await saveForm(page);

  const { sections } = await readPublicApi("/cityguide");
  expect(sections.find(({ id }) => id === "see").mapPoints).toContainEqual({
    lat: 41.0201,
    lng: 28.9731,
    label: { en: "Galata Bridge", tr: "" },
  });
});

test("serves an edited attribution of the city guide", async ({ page, readPublicApi }) => {
  await openForm(page, "/portal/city-guide");

  await page.getByLabel("Attribution (English)").fill("Written for Leylek.");
  await saveForm(page);

  expect((await readPublicApi("/cityguide")).attribution.en).toBe("Written for Leylek.");
});
