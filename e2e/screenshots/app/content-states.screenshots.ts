import { clickBack, clickButton, scrollToCenter } from "./content-test";
import { test } from "./screenshot-test";

const GUIDE_TAB = { name: /^(Guide|Rehber)$/ };
const PLACES_TAB = { name: /Shop & Dine|Mağaza & Yemek/ };
const ZONE_LABEL = /^(ZONE|BÖLGE)$/;
const OFFLINE = /offline|Çevrimdışı/;

/** Starts on a stack screen and captures each content list once `locator` shows. */
async function captureLists({ page, captureScreen }, stateName, locator) {
  await clickBack(page);
  await page.getByRole("tab", GUIDE_TAB).click();
  await clickButton(page, /, (Services|Hizmetler)$/);
  await captureScreen(`services-${stateName}`, locator);

  await clickBack(page);
  await clickButton(page, /^(Istanbul on a layover|Aktarmada İstanbul)/);
  await captureScreen(`city-guide-${stateName}`, locator);

  await clickBack(page);
  await page.getByRole("tab", PLACES_TAB).click();
  await captureScreen(`places-${stateName}`, locator);
}

test("loading", async ({ page, launchApp, captureScreen }) => {
  // A route that is never fulfilled leaves the request pending.
  await page.route(/\/(places|articles|cityguide)$/, () => {});
  await launchApp({ path: "/articles/metro-m11" });
  await captureScreen("article-loading", page.getByRole("progressbar"));
  await captureLists({ page, captureScreen }, "loading", page.getByRole("progressbar"));

  await page.getByRole("tab", { name: /^(Home|Ana sayfa)$/ }).click();
  await captureScreen("home-featured-loading", page.getByRole("progressbar"));
});

test("no connection", async ({ page, launchApp, captureScreen }) => {
  const title = page.getByRole("heading", { name: /No connection|Bağlantı yok/ });
  await launchApp({ path: "/places/bi-coffee", scenario: { isUnavailable: true } });
  await captureScreen("place-no-connection", title);
  await captureLists({ page, captureScreen }, "no-connection", title);
});

test("not found and empty", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/places/bi-coffee", scenario: { isEmpty: true } });
  await captureScreen("place-not-found", page.getByText(/not found|bulunamadı/));

  await page.goto(new URL("/articles/metro-m11", page.url()).href);
  await captureScreen("article-not-found", page.getByText(/not found|bulunamadı/));
  await captureLists({ page, captureScreen }, "empty", page.getByText(/Nothing listed|içerik yok/));
});

test("offline", async ({ page, launchApp, captureScreen }) => {
  const server = await launchApp({ path: "/articles/metro-m11" });
  await page.waitForResponse(/\/cityguide$/);
  await page.waitForLoadState("networkidle");
  server.setScenario({ isUnavailable: true });
  await page.route(/\/media\//, (route) => route.abort());
  await page.reload();
  await captureScreen("article-offline", page.getByText(OFFLINE));
  await captureLists({ page, captureScreen }, "offline", page.getByText(OFFLINE));

  await clickButton(page, /(airside|hava tarafı)$/);
  await captureScreen("place-offline", page.getByText(ZONE_LABEL));

  await scrollToCenter(page.getByText(ZONE_LABEL));
  await captureScreen("place-offline-location", page.getByText(ZONE_LABEL));
});
