import { clickBack, clickButton, scrollToCenter, testWithAndWithoutPhotos } from "./content-test";
import { test } from "./screenshot-test";

const LAST_UPDATED = /^(Last updated|Son güncelleme) /;
const SHOW_ON_MAP = /Show on map|Haritada göster/;
const MAP_NOTE = /^(Positions are|Konumlar yaklaşıktır)/;

testWithAndWithoutPhotos("guide", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/guide" });
  await clickButton(page, /^(Istanbul on a layover|Aktarmada İstanbul)/);
  await captureScreen("city-guide", page.getByText(/^(Layover tips|Aktarma önerileri)$/));

  await clickButton(page, /^(See|Gezilecek yerler), /);
  await captureScreen("city-guide-section", page.getByText(LAST_UPDATED));

  await clickBack(page);
  await clickBack(page);
  await captureScreen("guide", page.getByRole("heading", { name: /^(Guide|Rehber)$/ }));

  await clickButton(page, /, (Info|Bilgi)$/);
  await captureScreen("info", page.getByText(/^(Customs allowances|Gümrük muafiyetleri)$/));

  await clickBack(page);
  await clickButton(page, /, (Services|Hizmetler)$/);
  await captureScreen("services", page.getByText(/^M11 metro/));

  await clickButton(page, /^M11 metro/);
  await captureScreen("article", page.getByText(LAST_UPDATED));
});

test("tables and maps", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/guide" });
  const petsRow = page.getByRole("button", { name: /^(Pets|Evcil hayvanlar), / });
  await scrollToCenter(petsRow);
  await captureScreen("guide-info", petsRow);

  await clickButton(page, /^(Parking|Otopark)$/);
  await captureScreen("services-parking", page.getByText(/^(Valet parking|Vale hizmeti)$/));

  await clickButton(page, /^(Where to park|Nereye park)/);
  await clickButton(page, SHOW_ON_MAP);
  await captureScreen("map-car-parks", page.getByText(MAP_NOTE));

  await page.goto(new URL("/articles/ways-into-the-city", page.url()).href);
  await scrollToCenter(page.getByText("45–75"));
  await captureScreen("article-table", page.getByText("45–75"));

  const link = page.getByRole("link", { name: /Havaist/ });
  await scrollToCenter(link);
  await captureScreen("article-list-and-link", link);

  await clickButton(page, SHOW_ON_MAP);
  await captureScreen("map-transport", page.getByText(MAP_NOTE));
});
