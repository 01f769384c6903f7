import { isSearchQuery } from "../flights";
import { type Place, PLACE_CATEGORIES, type PlaceCategory, type PlaceType } from "../models";
import { type TerminalArea, ZONES } from "../terminal";
import { normalizeSearchText } from "../text";
import { isPlaceOpen } from "./openingHours";

/** An absent or null criterion matches every place. */
export interface PlaceFilter {
  type?: PlaceType | null;
  category?: PlaceCategory | null;
  area?: TerminalArea | null;
  /** Any part of the name, in either language. Ignored when shorter than 2 characters. */
  query?: string;
  /** Excludes places with unknown hours as well as closed ones. */
  isOpenOnly?: boolean;
}

type FilterablePlace = Pick<Place, "type" | "category" | "zone" | "name" | "hours" | "open24">;

function isNameMatch({ name }: FilterablePlace, searchText: string): boolean {
  // A query in another script normalizes to "", which every name would contain.
  if (searchText === "") return false;
  return [name.en, name.tr].some((text) => normalizeSearchText(text).includes(searchText));
}

/** Keeps the order of `places`. */
export function filterPlaces<T extends FilterablePlace>(
  places: readonly T[],
  { type, category, area, query = "", isOpenOnly }: PlaceFilter,
  now: Date,
): T[] {
  const searchText = isSearchQuery(query) ? normalizeSearchText(query) : null;
  return places.filter(
    (place) =>
      (!type || place.type === type) &&
      (!category || place.category === category) &&
      (!area || ZONES[place.zone].area === area) &&
      (searchText === null || isNameMatch(place, searchText)) &&
      (!isOpenOnly || isPlaceOpen(place, now) === true),
  );
}

/** Returns the categories of `type` that have at least one place, in chip order. */
export function listPlaceCategories(
  places: readonly Pick<Place, "category">[],
  type: PlaceType,
): PlaceCategory[] {
  const usedCategories = new Set(places.map((place) => place.category));
  return PLACE_CATEGORIES[type].filter((category) => usedCategories.has(category));
}
