import { buildPlace, buildWeeklyHours } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { filterPlaces, listPlaceCategories, type PlaceFilter } from "./placeFilter";

const NOW = new Date("2027-01-09T13:52:00+03:00");

const PLACES = [
  buildPlace({ id: "simit", category: "bakery", name: { en: "Simit Sarayı", tr: "" } }),
  buildPlace({ id: "nero", zone: "arrivals_hall", name: { en: "Caffè Nero", tr: "" } }),
  buildPlace({
    id: "iskender",
    category: "local_food",
    zone: "pier_g",
    name: { en: "HD İskender", tr: "" },
    hours: buildWeeklyHours("16:00", "23:00"),
  }),
  buildPlace({
    id: "pharmacy",
    type: "shop",
    category: "pharmacy",
    name: { en: "Pharmacy", tr: "Eczane" },
    hours: null,
  }),
];

function listFilteredIds(filter: PlaceFilter) {
  return filterPlaces(PLACES, filter, NOW).map((place) => place.id);
}

describe("filterPlaces", () => {
  it.each<[PlaceFilter, string[]]>([
    [{}, ["simit", "nero", "iskender", "pharmacy"]],
    [{ type: "shop", category: null }, ["pharmacy"]],
    [{ type: "dining", category: "coffee" }, ["nero"]],
    [{ area: "domestic_airside" }, ["iskender"]],
    [{ isOpenOnly: true }, ["simit", "nero"]],
    [{ type: "shop", query: "simit" }, []],
  ])("applies %j", (filter, expectedIds) => {
    expect(listFilteredIds(filter)).toEqual(expectedIds);
  });

  it.each([
    ["SARAYI", ["simit"]],
    ["SİMİT", ["simit"]],
    ["ıskender", ["iskender"]],
    [" caffe  nero ", ["nero"]],
    ["eczane", ["pharmacy"]],
    ["кофе", []],
    ["z", ["simit", "nero", "iskender", "pharmacy"]],
  ])("searches names for %j", (query, expectedIds) => {
    expect(listFilteredIds({ query })).toEqual(expectedIds);
  });
});

describe("listPlaceCategories", () => {
  it("returns the used categories of the type in chip order", () => {
    expect(listPlaceCategories(PLACES, "dining")).toEqual(["coffee", "local_food", "bakery"]);
  });
});
