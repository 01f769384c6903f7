import { buildPlace } from "@leylek/fixtures/factories";

import {
  clickBack,
  clickButton,
  clickPlaceFilter,
  scrollToCenter,
  testWithAndWithoutPhotos,
  testWithPhotos,
} from "./content-test";
import { test } from "./screenshot-test";

const ZONE_LABEL = /^(ZONE|BÖLGE)$/;

testWithAndWithoutPhotos("Home and places", async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  const featuredShop = page.getByText("Unifree Duty Free");
  await featuredShop.waitFor();
  const ad = page.getByRole("link", { name: /^(Advertisement|Reklam)/ });
  await ad.waitFor();
  await captureScreen("home-weather", page.getByText(/^-?\d+°/));

  await scrollToCenter(featuredShop);
  await captureScreen("home-featured", featuredShop);

  await scrollToCenter(ad);
  await captureScreen("home-shortcuts-and-ad", ad);

  await clickButton(page, /^Unifree Duty Free/);
  await captureScreen("place-duty-free", page.getByText(ZONE_LABEL));

  await clickBack(page);
  await page.getByRole("tab", { name: /Shop & Dine|Mağaza & Yemek/ }).click();
  await captureScreen("places-shops", page.getByText(/airside|hava tarafı/));

  await clickPlaceFilter(page, page.getByRole("tab", { name: /Dining|Yeme içme/ }));
  await captureScreen("places-dining", page.getByText("Backhaus"));

  await page.getByRole("searchbox").fill("lego");
  await captureScreen("places-no-results", page.getByText(/No places found|Sonuç bulunamadı/));

  await page.getByRole("searchbox").fill("enzo");
  await clickButton(page, /^Pizzeria Enzo/);
  await captureScreen("place-dining", page.getByText(ZONE_LABEL));

  await clickButton(page, /^(Open now|Şu an açık), /);
  await scrollToCenter(page.getByText(/^(Sunday|Pazar)$/));
  await captureScreen("place-hours", page.getByText(ZONE_LABEL));
});

test("place filters", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/places" });
  await clickPlaceFilter(page, page.getByRole("tab", { name: /Dining|Yeme içme/ }));
  await clickPlaceFilter(page, page.getByRole("button", { name: /^(Restaurant|Restoran)$/ }));
  await captureScreen("places-category", page.getByText(/^(Restaurant|Restoran) · /));

  const filtersButton = page.getByRole("button", { name: /^(Filters|Filtreler)/ });
  if (await filtersButton.isVisible()) {
    await filtersButton.click();
    await captureScreen("places-filters", page.getByRole("tab", { name: /Dining|Yeme içme/ }));
  }
});

test("location diagrams without images", async ({ page, launchApp, captureScreen }) => {
  const places = [
    buildPlace({ id: "gate", nearestGate: "F7" }),
    buildPlace({ id: "zone", zone: "piers_a_b" }),
    buildPlace({ id: "car-park", zone: "landside", side: "landside", position: { x: 0, y: 372 } }),
  ];
  await page.route(/\/media\//, (route) => route.abort());
  await launchApp({ data: { places } });
  for (const { id } of places) {
    await page.goto(new URL(`/places/${id}`, page.url()).href);
    await scrollToCenter(page.getByText(/OpenStreetMap/));
    await captureScreen(`place-diagram-${id}`, page.getByText(ZONE_LABEL));
  }
});

testWithPhotos("photo credit", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/places/bi-coffee" });
  await clickButton(page, /Credits|Künye/);
  await captureScreen("place-credit", page.getByText(/^(Photo|Fotoğraf): /));
});
