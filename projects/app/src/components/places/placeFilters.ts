import type { PlaceCategory, PlaceType } from "@leylek/shared";

import type { NearGateFilter } from "../../hooks/useNearGateFilter";

export interface PlaceFilters {
  type: PlaceType;
  category: PlaceCategory | null;
  query: string;
  isOpenOnly: boolean;
}

export interface PlaceFilterProps {
  filters: PlaceFilters;
  /** The categories of `filters.type` that get a chip. */
  categories: PlaceCategory[];
  nearGateFilter: NearGateFilter | null;
  onSelectNearFlight: (flightId: string | undefined) => void;
  onChangeFilters: (changes: Partial<PlaceFilters>) => void;
}
