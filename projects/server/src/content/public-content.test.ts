import { expect, it } from "vitest";

import {
  buildStoredArticle,
  buildStoredPhoto,
  buildStoredPlace,
} from "../../test/support/stored-content";
import { buildPublicContent } from "./public-content";

function buildContent(overrides) {
  const content = {
    places: [],
    articles: [],
    cityGuideSections: [],
    cityGuideAttribution: { en: "", tr: "" },
    photos: [],
    ...overrides,
  };
  return buildPublicContent(content, "https://api.example", new Date("2027-01-09T10:52:00Z"));
}

it("orders places by name, whatever the case, diacritics or language", () => {
  const names = [
    { en: "Zeytin", tr: "" },
    { en: "", tr: "İncir" },
    { en: "defne", tr: "" },
    { en: "Çay", tr: "" },
  ];
  const places = names.map((name) => buildStoredPlace({ id: name.en || name.tr, name }));

  const { placeList } = buildContent({ places });

  expect(placeList.places.map(({ id }) => id)).toEqual(["Çay", "defne", "İncir", "Zeytin"]);
});

it("orders articles by section and then by sortOrder", () => {
  const articles = [
    buildStoredArticle({ id: "fees", section: "parking", sortOrder: 1 }),
    buildStoredArticle({ id: "bus", section: "transport", sortOrder: 10 }),
    buildStoredArticle({ id: "metro", section: "transport", sortOrder: 2 }),
  ];

  const { articleList } = buildContent({ articles });

  expect(articleList.articles.map(({ id }) => id)).toEqual(["metro", "bus", "fees"]);
});

it("omits a hidden place with its photo credits and location images", () => {
  const places = [buildStoredPlace({ isHidden: true, photoKeys: ["latte"] })];

  const { placeList, locationImages } = buildContent({
    places,
    photos: [buildStoredPhoto("latte")],
  });

  expect(placeList).toEqual({
    places: [],
    photoCredits: {},
    updatedAt: "2027-01-09T13:52:00+03:00",
  });
  expect(locationImages.size).toBe(0);
});

it("omits a hidden article", () => {
  const { articleList } = buildContent({ articles: [buildStoredArticle({ isHidden: true })] });

  expect(articleList.articles).toEqual([]);
});

it.each([
  [{ zone: "arrivals_hall" }, { side: "landside" }],
  [{ zone: "pier_g" }, { side: "airside" }],
  [{ featuredRank: 0 }, { featured: true }],
  [{ featuredRank: null }, { featured: false }],
])("derives from %o the field %o", (overrides, expectedFields) => {
  const { placeList } = buildContent({ places: [buildStoredPlace(overrides)] });

  expect(placeList.places).toMatchObject([expectedFields]);
});

it("omits a photo key that has no imported photo", () => {
  const places = [buildStoredPlace({ photoKeys: ["tea", "missing", "latte"] })];
  const photos = [buildStoredPhoto("latte"), buildStoredPhoto("tea")];

  expect(buildContent({ places, photos }).placeList.places[0].photos).toEqual([
    "https://api.example/media/tea.webp",
    "https://api.example/media/latte.webp",
  ]);
});

it("credits a photo of the airport as illustrative for a place but not for an article", () => {
  const photoKeys = ["airport-hall"];
  const photoUrl = "https://api.example/media/airport-hall.webp";

  const { placeList, articleList } = buildContent({
    places: [buildStoredPlace({ photoKeys })],
    articles: [buildStoredArticle({ photoKeys })],
    photos: [buildStoredPhoto("airport-hall", { isIllustrative: false })],
  });

  expect(placeList.photoCredits[photoUrl].isIllustrative).toBe(true);
  expect(articleList.photoCredits[photoUrl].isIllustrative).toBe(false);
});
