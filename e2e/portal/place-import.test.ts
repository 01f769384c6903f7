import { expect } from "@playwright/test";

import { chooseFile, getAlertElement } from "./support/page-actions";
import { staffTest as test } from "./support/portal-test";
import { buildCsvFile } from "./support/test-files";

test.beforeEach(({ page }) => page.goto("/portal/places/import"));

test("serves an imported place under a new ETag", async ({ page, readPublicApi }) => {
  const { etag } = await readPublicApi("/places");
  await chooseFile(
    page,
    "Choose a sheet",
    buildCsvFile(["Name (EN);Category;Zone", "Çay Ocağı;Coffee;Pier B"]),
  );

  await page.getByRole("button", { name: "Apply import" }).click();

  await expect(page.getByText("Imported: 1 added, 0 changed")).toBeVisible();
  const placeList = await readPublicApi("/places");
  expect(placeList.etag).not.toBe(etag);
  expect(placeList.places.map(({ name }) => name.en)).toContain("Çay Ocağı");
});

test("names the row and column of a rejected value and blocks the import", async ({ page }) => {
  const lines = ["Name (EN),Category,Zone", "Valid Café,Coffee,Pier B", "Lost Café,Coffee,Pier Z"];

  await chooseFile(page, "Choose a sheet", buildCsvFile(lines));

  await expect(page.getByRole("row").nth(1)).toHaveText(/^3.*Rejected.*Lost Café.*Zone.*Pier Z/);
  await expect(page.getByRole("button", { name: "Apply import" })).toBeDisabled();
});

test("says how to save a file that is not UTF-8", async ({ page }) => {
  const file = buildCsvFile(["Name (EN),Category,Zone", "Café,Coffee,Pier B"], "latin1");

  await chooseFile(page, "Choose a sheet", file);

  await expect(getAlertElement(page)).toContainText("UTF-8");
});

for (const format of ["XLSX", "CSV"]) {
  test(`finds nothing to import in the ${format} export`, async ({ page }) => {
    const download = page.waitForEvent("download");
    await page.getByRole("link", { name: `Export ${format}` }).click();

    await chooseFile(page, "Choose a sheet", await (await download).path());

    await expect(page.getByRole("heading", { name: "Nothing to import" })).toBeVisible();
  });
}

test("reports a failed export", async ({ page, apiProxy }) => {
  apiProxy.setFault("unreachable");

  await page.getByRole("link", { name: "Export CSV" }).click();

  await expect(getAlertElement(page)).toContainText("The export failed.");
});
