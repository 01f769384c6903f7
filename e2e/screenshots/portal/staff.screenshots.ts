import { SEED_STEPS } from "@leylek/launcher/seed-steps";
import { TEST_LOGIN } from "@leylek/launcher/test-login";
import { getAirportDate } from "@leylek/shared";
import { buildFeedRow, generateFeedRows } from "@leylek/simulators/feed";
import { expect } from "@playwright/test";

import {
  chooseFile,
  getAlertElement,
  getSaveButton,
  openForm,
  saveForm,
  submitSignIn,
} from "../../portal/support/page-actions";
import { staffTest as test } from "../../portal/support/portal-test";
import { buildCsvFile } from "../../portal/support/test-files";
import { getFeedTime } from "../../portal/support/test-flights";
import { captureFullPage, capturePage } from "./capture-page";

const PHOTO_IMPORT_TIMEOUT_MS = 600_000;

const EMPTY_PAGES = {
  "status-empty": "status",
  "places-no-photos": "places",
  "places-no-results": "places?search=zeppelin",
  "articles-no-results": "articles?filter=hidden",
  "airlines-no-results": "airlines?search=zeppelin",
  "ads-empty": "ads",
  "audit-log-empty": "audit-log",
  "record-not-found": "places/unknown/edit",
};

const FORM_PAGES = {
  "place-edit": "places/pizzeria-enzo/edit",
  "featured-order": "places/featured",
  "city-guide": "city-guide",
  "ad-new": "ads/new",
  "airline-edit": "airlines/TK/edit",
};

function getTitle(page) {
  return page.getByRole("heading", { level: 1 });
}

function reloadUntilVisible(locator) {
  return expect(async () => {
    await locator.page().reload();
    await expect(locator).toBeVisible({ timeout: 2000 });
  }).toPass();
}

test("sign-in", async ({ page, context }) => {
  await context.clearCookies();
  await page.goto("/portal/sign-in");
  await capturePage("sign-in", page.getByRole("button", { disabled: false }));
  await submitSignIn(page, { ...TEST_LOGIN, password: "wrong-password" });
  await capturePage("sign-in-refused", getAlertElement(page));
});

test("empty states", async ({ page }) => {
  for (const [name, path] of Object.entries(EMPTY_PAGES)) {
    await page.goto(`/portal/${path}`);
    await capturePage(name, getTitle(page));
  }
});

test("loading and error states", async ({ page, apiProxy }) => {
  apiProxy.setFault("unresponsive", /^\/staff\/(status|places)/);
  for (const [name, path] of Object.entries({
    status: "status",
    table: "places",
    form: "places/ptt/edit",
  })) {
    await page.goto(`/portal/${path}`, { waitUntil: "commit" });
    await capturePage(`loading-${name}`, page.getByRole("progressbar"));
  }
  apiProxy.setFault("unreachable");
  await page.goto("/portal/articles");
  await capturePage("error", getTitle(page));
});

test("refused forms", async ({ page, context }) => {
  await openForm(page, "/portal/places/new");
  await getSaveButton(page).click();
  await captureFullPage("place-invalid", getAlertElement(page));

  const otherPage = await context.newPage();
  await openForm(page, "/portal/places/hafiz-mustafa/edit");
  await openForm(otherPage, "/portal/places/hafiz-mustafa/edit");
  await otherPage.getByLabel("Nearest gate").fill("D1");
  await saveForm(otherPage);
  await capturePage("place-saved", getTitle(otherPage));

  await page.getByLabel("Description (English)").fill("Baklava and Turkish delight.");
  await getSaveButton(page).click();
  await capturePage("place-conflict", getAlertElement(page));

  await context.clearCookies();
  await getSaveButton(page).click();
  await capturePage("place-session-ended", page.getByText("Your session has ended."));
});

test("import", async ({ page }) => {
  const lines = [
    "Name (EN);Category;Zone;Hours;Rent",
    "Çay Ocağı;Coffee;Pier B;6:00-22:00;1200",
    "Bi Coffee;Bakery;;24h;900",
    "Kitap Köşesi;Books;Pier Z;late;700",
  ];
  await page.goto("/portal/places/import");
  await captureFullPage("import", getTitle(page));
  await chooseFile(page, "Choose a sheet", buildCsvFile(lines, "latin1"));
  await capturePage("import-refused", getAlertElement(page));
  await chooseFile(page, "Choose a sheet", buildCsvFile(lines));
  await captureFullPage("import-rejected", page.getByText("Preview of"));

  await page.getByRole("button", { name: "Choose another sheet" }).click();
  await chooseFile(page, "Choose a sheet", buildCsvFile(lines.slice(0, 2)));
  await capturePage("import-preview", page.getByText("Preview of"));
  await page.getByRole("button", { name: "Apply import" }).click();
  await page.waitForURL("/portal/places");
  await page.goto("/portal/audit-log");
  await capturePage("audit-log", page.getByRole("table"));
});

test("status", async ({ page, backend }) => {
  const now = new Date();
  const unknownRemarkRow = buildFeedRow({
    flightNumber: "TK9001",
    scheduledDatetime: getFeedTime(60),
    remark: "Buz Çözme",
  });
  await page.goto("/portal/status");
  backend.feed.setFailure({ mode: "status", statusCode: 503 });
  await reloadUntilVisible(page.getByText(/503/));
  backend.feed.setRows([...generateFeedRows(getAirportDate(now), now), unknownRemarkRow]);
  backend.feed.setFailure(null);
  await reloadUntilVisible(page.getByText("Buz Çözme"));
  await reloadUntilVisible(page.getByText("Live"));
  await captureFullPage("status", getTitle(page));
});

test.describe("with photos and ads", () => {
  test.beforeAll(async ({ backend }) => {
    test.setTimeout(PHOTO_IMPORT_TIMEOUT_MS);
    await Promise.all(SEED_STEPS.map((runSeedStep) => runSeedStep(backend)));
  });

  test("lists", async ({ page }) => {
    for (const name of ["places", "articles", "airlines", "ads"]) {
      await page.goto(`/portal/${name}`);
      await capturePage(name, page.getByRole("table"));
    }
    await page.getByRole("table").getByRole("link").first().click();
    await captureFullPage("ad-edit", getSaveButton(page));
  });

  test("forms", async ({ page }) => {
    for (const [name, path] of Object.entries(FORM_PAGES)) {
      await openForm(page, `/portal/${path}`);
      await captureFullPage(name, getTitle(page));
    }
  });

  test("editors", async ({ page }) => {
    const editor = page.getByRole("textbox", { name: "Text (English)" });
    await openForm(page, "/portal/city-guide/see/edit");
    await capturePage("city-guide-edit", editor);
    await openForm(page, "/portal/articles/new");
    await captureFullPage("article-new", editor);
    await openForm(page, "/portal/articles/metro-m11/edit");
    await page.getByRole("button", { name: "Link", exact: true }).last().click();
    await editor.getByRole("cell").first().click();
    await captureFullPage("article-edit", editor);
  });

  test("phone", async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    for (const name of ["places", "articles", "ads", "airlines", "audit-log"]) {
      await page.goto(`/portal/${name}`);
      await capturePage(`${name}-phone`, getTitle(page));
    }
    await openForm(page, "/portal/places/pizzeria-enzo/edit");
    await captureFullPage("place-edit-phone", getTitle(page));
  });
});
