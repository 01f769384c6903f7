import { type Direction, isSearchQuery } from "@leylek/shared";
import { useCallback, useState } from "react";

import type { FlightDay } from "../lib/flightListItems";

/** Null stands for both directions or both days. */
export interface SearchFilters {
  direction: Direction | null;
  day: FlightDay | null;
}

interface FlightSearch {
  query: string;
  searchFilters: SearchFilters;
  /** Keeps `searchFilters` while the query is extended or shortened; a new search resets them. */
  changeQuery: (query: string) => void;
  changeSearchFilters: (changes: Partial<SearchFilters>) => void;
}

export const NO_SEARCH_FILTERS: SearchFilters = { direction: null, day: null };

function isSameSearch(query: string, nextQuery: string): boolean {
  return isSearchQuery(nextQuery) && (nextQuery.startsWith(query) || query.startsWith(nextQuery));
}

export function useFlightSearch(): FlightSearch {
  const [search, setSearch] = useState({ query: "", filters: NO_SEARCH_FILTERS });

  const changeQuery = useCallback((nextQuery: string) => {
    setSearch(({ query, filters }) => ({
      query: nextQuery,
      filters: isSameSearch(query, nextQuery) ? filters : NO_SEARCH_FILTERS,
    }));
  }, []);

  function changeSearchFilters(changes: Partial<SearchFilters>): void {
    setSearch(({ query, filters }) => ({ query, filters: { ...filters, ...changes } }));
  }

  return {
    query: search.query,
    searchFilters: search.filters,
    changeQuery,
    changeSearchFilters,
  };
}
