import { expect } from "@playwright/test";

import { startNewPlace } from "./support/new-records";
import {
  chooseFile,
  getAlertElement,
  getSaveButton,
  openForm,
  saveForm,
} from "./support/page-actions";
import { staffTest as test } from "./support/portal-test";
import { buildImageFile, writeLargeFile } from "./support/test-files";

function findPlace({ places }, name) {
  return places.find((place) => place.name.en === name);
}

async function addPhoto(page, { number, color, author }) {
  await chooseFile(page, "Add a photo", await buildImageFile(800, 600, color));
  const photo = page.getByRole("group", { name: `Photo ${number}` });
  await photo.getByLabel("Photographer or owner").fill(author);
  await photo.getByLabel("Licence", { exact: true }).fill("Used with permission");
}

test("finds a place whatever the case and the diacritics", async ({ page }) => {
  await page.goto("/portal/status");
  await page.getByRole("link", { name: "Places" }).click();

  await page.getByRole("searchbox").pressSequentially("HAFIZ mustafa");

  await expect(page.getByRole("table").getByRole("link")).toHaveText([/^Hafız Mustafa/]);
});

test("serves an edited place under a new ETag", async ({ page, readPublicApi }) => {
  const { etag } = await readPublicApi("/places");
  await openForm(page, "/portal/places/bi-coffee/edit");

  await page.getByLabel("Description (Turkish)").fill("Közde Türk kahvesi.");
  await saveForm(page);

  const placeList = await readPublicApi("/places");
  expect(placeList.etag).not.toBe(etag);
  expect(findPlace(placeList, "Bi Coffee").description.tr).toBe("Közde Türk kahvesi.");
});

test("serves photos in the chosen order", async ({ page, readPublicApi }) => {
  await startNewPlace(page, "Photo Café");

  await addPhoto(page, { number: 1, color: "teal", author: "Ada" });
  await addPhoto(page, { number: 2, color: "navy", author: "Bora" });
  await page.getByRole("button", { name: "Move photo 2 up" }).click();
  await saveForm(page);

  const placeList = await readPublicApi("/places");
  const { photos } = findPlace(placeList, "Photo Café");
  expect(photos.map((url) => placeList.photoCredits[url].author)).toEqual(["Bora", "Ada"]);
});

test("serves an uploaded photo as WebP", async ({ page, readPublicApi }) => {
  await startNewPlace(page, "WebP Café");

  await addPhoto(page, { number: 1, color: "olive", author: "Ada" });
  await saveForm(page);

  const { photos } = findPlace(await readPublicApi("/places"), "WebP Café");
  expect((await fetch(photos[0])).headers.get("content-type")).toBe("image/webp");
});

test("cannot be saved while a photo is uploading", async ({ page, apiProxy }) => {
  await startNewPlace(page, "Upload Café");
  apiProxy.setFault("unresponsive", /images/);

  await chooseFile(page, "Add a photo", await buildImageFile(800, 600));

  await expect(getSaveButton(page)).toBeDisabled();
});

test("refuses an oversized photo without sending it", async ({ page, context }) => {
  await openForm(page, "/portal/places/new");
  await context.setOffline(true);

  await chooseFile(page, "Add a photo", await writeLargeFile("hall.jpg", 15_000_001));

  await expect(getAlertElement(page)).toHaveText(
    "hall.jpg is 15.1 MB. Choose a file of 15 MB or less.",
  );
});

test("says why a file that is no image is refused", async ({ page }) => {
  await openForm(page, "/portal/places/new");

  await chooseFile(page, "Add a photo", await writeLargeFile("menu.jpg", 15_000_000));

  await expect(getAlertElement(page)).toContainText("JPEG, PNG or WebP");
});

test("saves weekly hours with a closed day", async ({ page, readPublicApi }) => {
  await startNewPlace(page, "Night Café");

  await page.getByRole("radio", { name: "By day" }).check();
  await page.getByLabel("Monday opens").fill("18:00");
  await page.getByLabel("Monday closes").fill("03:00");
  await page.getByRole("button", { name: "Copy Monday to every day" }).click();
  await page.getByLabel("Open on Sunday").uncheck();
  await saveForm(page);

  const { hours } = findPlace(await readPublicApi("/places"), "Night Café");
  expect(hours).toEqual([...Array(6).fill({ open: "18:00", close: "03:00" }), null]);
});

test("marks a missing opening time", async ({ page }) => {
  await openForm(page, "/portal/places/pizzeria-enzo/edit");

  await page.getByLabel("Friday opens").clear();
  await getSaveButton(page).click();

  await expect(page.getByLabel("Friday opens")).toHaveAccessibleDescription(
    "Enter a time such as 06:00.",
  );
});

test("sets the position with the arrow keys", async ({ page, readPublicApi }) => {
  await startNewPlace(page, "Keyboard Café");

  await page.getByRole("application").press("Shift+ArrowRight");
  await page.getByRole("application").press("ArrowUp");
  await saveForm(page);

  expect(findPlace(await readPublicApi("/places"), "Keyboard Café").position).toEqual({
    x: 50,
    y: -10,
  });
});

test("sets the position where the diagram is clicked", async ({ page }) => {
  await openForm(page, "/portal/places/new");

  await page.getByRole("application").getByText("E", { exact: true }).click();

  await expect(page.getByText(/^2[12]\d m east and 2[45]\d m north/)).toBeVisible();
});

test("refuses a position far from the terminal", async ({ page }) => {
  await startNewPlace(page, "Runway Café");

  await page.getByRole("application").click({ position: { x: 15, y: 15 } });
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Choose a position in or next to the terminal.")).toBeVisible();
});

test("a saved 24-hour day reads as 24h", async ({ page }) => {
  await startNewPlace(page, "Monday Café");
  await page.getByLabel("By day").check();

  await page.getByLabel("24h on Monday").check();
  await saveForm(page);
  await page.waitForURL(/edit$/);

  await expect(page.getByLabel("24h on Monday")).toBeChecked();
});

test("stops serving a hidden place", async ({ page, readPublicApi }) => {
  await openForm(page, "/portal/places/ptt/edit");

  await page.getByLabel("Hide from the app").check();
  await saveForm(page);

  const { places } = await readPublicApi("/places");
  expect(places.map(({ id }) => id)).not.toContain("ptt");
});

test("features a place at the chosen rank", async ({ page, readPublicApi }) => {
  await openForm(page, "/portal/places/featured");

  await page.getByLabel("Place to add").selectOption("vivanda-burger");
  await page.getByRole("button", { name: "Add to the end" }).click();
  await page.getByRole("button", { name: "Move Vivanda Burger up" }).press("Enter");
  await page.keyboard.press("Enter");
  await saveForm(page);

  expect(findPlace(await readPublicApi("/places"), "Vivanda Burger").featuredRank).toBe(7);
});

test("shows a saved change on going back to the list", async ({ page }) => {
  await page.goto("/portal/places?search=enzo");
  await page.getByRole("link", { name: "Pizzeria Enzo" }).click();
  await page.getByLabel("Name (English)").fill("Enzo Trattoria");
  await saveForm(page);

  await page.goBack();

  await expect(page.getByRole("table")).toContainText("Enzo Trattoria");
});

test("lists a change in the audit log", async ({ page }) => {
  await openForm(page, "/portal/places/pasabahce/edit");
  await page.getByLabel("Nearest gate").fill("d5");
  await saveForm(page);

  await page.getByRole("link", { name: "Audit log" }).click();

  await expect(page.getByRole("row").nth(1)).toHaveText(
    /Paşabahçe.*Edited.*Nearest gate.*Deniz Yılmaz/,
  );
});
