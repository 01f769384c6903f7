import { buildPlace, buildWeeklyHours } from "@leylek/fixtures/factories";
import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressTab, typeSearch } from "./support/actions";
import { failImage, failImageRequest, listImageUrls, loadImage } from "./support/images";
import { waitForIdleNetwork } from "./support/network";
import { renderApp } from "./support/renderApp";

const PHOTO_URL = "http://localhost/media/coffee.webp";
const THUMBNAIL_URL = "http://localhost/media/coffee.webp?width=320";

function buildNamedPlace(name, overrides) {
  return buildPlace({ id: name, name: { en: name, tr: name }, ...overrides });
}

const CAFE = buildNamedPlace("Bean Bar");
const BAKERY = buildNamedPlace("Simit Sarayı", { category: "bakery" });
const SHOP = buildNamedPlace("Coffee Gifts", { type: "shop", category: "local_gifts" });

async function renderDining(places, options) {
  const app = await renderApp({ data: { places }, ...options });
  await pressTab("Shop & Dine");
  await pressTab("Dining");
  return app;
}

function expectPlaceNames(expectedNames) {
  return waitFor(() => {
    const rows = screen.queryAllByRole("button", { name: /side$/ });
    expect(rows.map((row) => row.props.accessibilityLabel.split(",")[0])).toEqual(expectedNames);
  });
}

describe("Shop & Dine", () => {
  it("lists only dining places of the chosen category (acceptance check 12)", async () => {
    await renderDining([CAFE, BAKERY, SHOP]);

    await pressButton("Coffee");

    await expectPlaceNames(["Bean Bar"]);
  });

  it("clears the category on the other tab", async () => {
    await renderDining([CAFE, SHOP]);
    await pressButton("Coffee");

    await pressTab("Shops");

    await expectPlaceNames(["Coffee Gifts"]);
  });

  it("tells outlets of one brand apart", async () => {
    await renderDining([
      { ...CAFE, nearestGate: "F4" },
      { ...CAFE, id: "domestic", zone: "domestic" },
      { ...CAFE, id: "arrivals", zone: "arrivals_hall", side: "landside" },
    ]);

    const rows = await screen.findAllByRole("button", { name: /^Bean Bar/ });

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      "Bean Bar, Coffee, Pier F, Near F4, Open 24 hours, International airside",
      "Bean Bar, Coffee, Domestic departures, Open 24 hours, Domestic airside",
      "Bean Bar, Coffee, Arrivals hall, Open 24 hours, Landside",
    ]);
  });

  it("opens Place detail from a row, with the description and the duty-free badge", async () => {
    await renderDining([{ ...CAFE, dutyFree: true }]);

    await pressButton(/^Bean Bar/);

    expect(await screen.findByText("Espresso and pastries.")).toBeOnTheScreen();
    expect(screen.getByText("Duty-free")).toBeOnTheScreen();
  });

  it("finds a name typed without Turkish letters", async () => {
    await renderDining([CAFE, BAKERY]);

    await typeSearch("SARAYI");

    await expectPlaceNames(["Simit Sarayı"]);
  });

  it("leads to a name that the other tab lists", async () => {
    await renderDining([CAFE, SHOP]);
    await typeSearch("gifts");

    await pressButton("Show in Shops");

    await expectPlaceNames(["Coffee Gifts"]);
  });

  it("clears a search that has no results", async () => {
    await renderDining([CAFE]);
    await typeSearch("sushi");

    await pressButton("Clear filters");

    await expectPlaceNames(["Bean Bar"]);
  });

  it("leaves closed places and unknown hours out of Open now", async () => {
    await renderDining([
      CAFE,
      buildNamedPlace("Night Bar", { hours: buildWeeklyHours("18:00", "03:00") }),
      buildNamedPlace("Kiosk", { hours: null }),
    ]);

    await pressButton("Open now");

    await expectPlaceNames(["Bean Bar"]);
  });

  it("skips a place whose category this app version does not know", async () => {
    await renderDining([CAFE, buildNamedPlace("Noodles", { category: "ramen" })]);

    await expectPlaceNames(["Bean Bar"]);
  });

  it("says so when the server lists no places", async () => {
    await renderDining([]);

    expect(await screen.findByText("Nothing listed yet")).toBeOnTheScreen();
  });

  it("shows cached places with the banner after going offline", async () => {
    const app = await renderApp({ data: { places: [SHOP] } });
    await waitForIdleNetwork();
    app.disconnectNetwork();

    await pressTab("Shop & Dine");

    expect(await screen.findByText("You’re offline.")).toBeOnTheScreen();
    await expectPlaceNames(["Coffee Gifts"]);
  });

  it("loads the places on Retry after No connection", async () => {
    const { server } = await renderDining([CAFE], { scenario: { isUnavailable: true } });
    await screen.findByText("No connection");
    server.setScenario({});

    await pressButton("Retry");

    await expectPlaceNames(["Bean Bar"]);
  });
});

describe.each([
  ["Los Angeles", -480],
  ["Tokyo", 540],
])("on a phone set to %s time", (_city, utcOffsetMinutes) => {
  const DAYTIME_HOURS = buildWeeklyHours("06:00", "22:00");

  it("shows a place open 06:00–22:00 as open at 21:30 in Istanbul (acceptance check 11)", async () => {
    await renderDining([buildPlace({ hours: DAYTIME_HOURS })], {
      now: "2027-01-09T21:30:00+03:00",
      utcOffsetMinutes,
    });

    expect(await screen.findByText("Open until 22:00")).toBeOnTheScreen();
    expect(screen.getByText("Istanbul time")).toBeOnTheScreen();
  });

  it.each([
    ["overnight hours", buildWeeklyHours("18:00", "03:00"), "Open until 03:00"],
    ["a closed day", [...DAYTIME_HOURS.slice(0, 6), null], "Opens Mon 06:00"],
    ["unknown hours", null, "Hours not listed"],
  ])("marks %s on Sunday at 01:00 in Istanbul", async (_case, hours, expectedLabel) => {
    await renderDining([buildPlace({ hours })], {
      now: "2027-01-10T01:00:00+03:00",
      utcOffsetMinutes,
    });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe("images", () => {
  async function renderPhotoRow() {
    await renderDining([{ ...CAFE, photos: [PHOTO_URL] }]);
    await expectPlaceNames(["Bean Bar"]);
  }

  it("requests no photo for a row far below the screen", async () => {
    const places = Array.from({ length: 100 }, (_item, index) =>
      buildNamedPlace(`Café ${index}`, { photos: [`http://localhost/media/${index}.webp`] }),
    );
    await renderDining(places);
    await screen.findByText("Café 0");

    expect(listImageUrls()).toContain("http://localhost/media/0.webp?width=320");
    expect(listImageUrls()).not.toContain("http://localhost/media/99.webp?width=320");
  });

  it("shows the placeholder until the photo has loaded", async () => {
    await renderPhotoRow();
    const placeholder = screen.getByTestId("category-placeholder", { hidden: true });

    await loadImage(THUMBNAIL_URL);

    expect(placeholder).not.toBeOnTheScreen();
  });

  it("requests a failed photo once more", async () => {
    await renderPhotoRow();

    await failImageRequest(THUMBNAIL_URL);

    expect(listImageUrls()).toEqual([THUMBNAIL_URL]);
  });

  it("keeps the row and its placeholder when the retry fails too", async () => {
    await renderPhotoRow();

    await failImage(THUMBNAIL_URL);

    expect(listImageUrls()).toEqual([]);
    expect(screen.getByTestId("category-placeholder", { hidden: true })).toBeOnTheScreen();
    await expectPlaceNames(["Bean Bar"]);
  });
});
