import { TEST_LOGIN } from "@leylek/launcher/test-login";
import { expect } from "@playwright/test";

import {
  getAlertElement,
  getSaveButton,
  openForm,
  saveForm,
  submitSignIn,
} from "./support/page-actions";
import { staffTest } from "./support/portal-test";

const FORM_PATH = "/portal/places/hafiz-mustafa/edit";

const test = staffTest.extend({
  /** Unsaved text in the form. It differs for each test. */
  async typedText({ page }, use, { title }) {
    await openForm(page, FORM_PATH);
    await page.getByLabel("Description (English)").fill(title);
    await use(title);
  },
});

async function saveInOtherTab(context, turkishDescription) {
  const otherPage = await context.newPage();
  await openForm(otherPage, FORM_PATH);
  await otherPage.getByLabel("Description (Turkish)").fill(turkishDescription);
  await saveForm(otherPage);
  await otherPage.close();
}

function dismissNextDialog(page) {
  return page.waitForEvent("dialog").then((dialog) => dialog.dismiss());
}

test("an invalid form focuses the field and keeps the typed text", async ({ page, typedText }) => {
  const gateField = page.getByLabel("Nearest gate");
  await gateField.fill("Z99");

  await getSaveButton(page).click();

  await expect(gateField).toHaveAccessibleDescription(
    "Enter one of the terminal’s gates, such as F7.",
  );
  await expect(gateField).toBeFocused();
  await expect(page.getByLabel("Description (English)")).toHaveValue(typedText);
});

test("an edit conflict names the other editor and keeps the typed text", async ({
  page,
  context,
  typedText,
}) => {
  await saveInOtherTab(context, "Baklava.");

  await getSaveButton(page).click();

  await expect(getAlertElement(page)).toContainText("Deniz Yılmaz");
  await expect(page.getByLabel("Description (English)")).toHaveValue(typedText);
});

test("merging after an edit conflict saves both edits", async ({
  page,
  context,
  typedText,
  readPublicApi,
}) => {
  await saveInOtherTab(context, "Lokum.");
  await getSaveButton(page).click();

  await page.getByRole("button", { name: "Merge changes" }).click();
  await saveForm(page);

  const { places } = await readPublicApi("/places");
  expect(places.find(({ id }) => id === "hafiz-mustafa").description).toEqual({
    en: typedText,
    tr: "Lokum.",
  });
});

for (const [choice, expectedText] of [
  ["Use theirs", "Stored: Use theirs"],
  ["Keep mine", "Edited: Keep mine"],
]) {
  test(`${choice} resolves a field that both editors changed`, async ({
    page,
    context,
    typedText,
    readPublicApi,
  }) => {
    await page.getByLabel("Description (Turkish)").fill(`Edited: ${choice}`);
    await saveInOtherTab(context, `Stored: ${choice}`);
    await getSaveButton(page).click();
    await page.getByRole("button", { name: "Merge changes" }).click();

    await page.getByRole("button", { name: choice }).click();
    await saveForm(page);

    const { places } = await readPublicApi("/places");
    expect(places.find(({ id }) => id === "hafiz-mustafa").description).toEqual({
      en: typedText,
      tr: expectedText,
    });
  });
}

test("a form can be saved twice in a row", async ({ page, typedText, readPublicApi }) => {
  await saveForm(page);
  await page.getByLabel("Description (English)").fill(`${typedText} again`);

  await getSaveButton(page).click();

  await expect(page.getByText("No unsaved changes")).toBeVisible();
  const { places } = await readPublicApi("/places");
  expect(places.find(({ id }) => id === "hafiz-mustafa").description.en).toBe(`${typedText} again`);
});

test("the typed text is saved after an expired session is renewed", async ({
  page,
  context,
  typedText,
}) => {
  await context.clearCookies({ name: "leylek.session_token" });
  await getSaveButton(page).click();
  const newPage = context.waitForEvent("page");
  await getAlertElement(page).getByRole("link", { name: "Sign in" }).click();
  const signInPage = await newPage;
  await submitSignIn(signInPage, TEST_LOGIN);
  await signInPage.waitForURL("/portal/status");

  await saveForm(page);

  await expect(page.getByLabel("Description (English)")).toHaveValue(typedText);
});

test("an unreachable server keeps the typed text", async ({ page, typedText, apiProxy }) => {
  apiProxy.setFault("unreachable");

  await getSaveButton(page).click();

  await expect(getAlertElement(page)).toContainText("The server can’t be reached.");
  await expect(page.getByLabel("Description (English)")).toHaveValue(typedText);
});

test("an offline browser keeps the typed text", async ({ page, context, typedText }) => {
  await context.setOffline(true);

  await getSaveButton(page).click();

  await expect(getAlertElement(page)).toContainText("The server can’t be reached.");
  await expect(page.getByLabel("Description (English)")).toHaveValue(typedText);
});

const NAVIGATION_ACTIONS = {
  "a tab": (page) => page.getByRole("link", { name: "Airlines" }).click(),
  "Sign out": (page) => page.getByRole("button", { name: "Sign out" }).click(),
  "a reload": (page) => page.evaluate(() => location.reload()),
};

for (const [actionName, leavePage] of Object.entries(NAVIGATION_ACTIONS)) {
  test(`${actionName} asks before it discards the typed text`, async ({ page, typedText }) => {
    await Promise.all([dismissNextDialog(page), leavePage(page)]);

    await saveForm(page);

    await expect(page.getByLabel("Description (English)")).toHaveValue(typedText);
  });
}

test("Back asks before it discards text typed in a form that a link opened", async ({ page }) => {
  await openForm(page, FORM_PATH);
  await page.getByRole("link", { name: "City guide" }).click();
  await page.getByLabel("Attribution (Turkish)").fill("Kaynaklar.");

  await Promise.all([dismissNextDialog(page), page.evaluate(() => history.back())]);
  await saveForm(page);

  await expect(page.getByLabel("Attribution (Turkish)")).toHaveValue("Kaynaklar.");
});

test("a Turkish name clears the error of the empty English name", async ({ page }) => {
  await openForm(page, "/portal/places/new");
  await getSaveButton(page).click();
  await expect(page.getByText("Enter the name in English or Turkish.")).toBeVisible();

  await page.getByLabel("Name (Turkish)").fill("Simitçi");

  await expect(page.getByText("Enter the name in English or Turkish.")).toBeHidden();
});

test("a page that failed to load recovers on Try again", async ({ page, apiProxy }) => {
  apiProxy.setFault("unreachable");
  await page.goto("/portal/places");
  await expect(page.getByRole("heading", { name: "This page couldn’t load" })).toBeVisible();
  apiProxy.clearFault();

  await page.getByRole("button", { name: "Try again" }).click();

  await expect(page.getByRole("table", { name: "Places" })).toBeVisible();
});
