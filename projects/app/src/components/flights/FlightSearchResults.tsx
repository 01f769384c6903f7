import {
  createFlightSearchIndex,
  type Flight,
  formatAirportDate,
  getAirportDate,
  getAirportMidnight,
  isFlightInScope,
  type ScopeFilter,
  searchFlights,
  selectSearchableFlights,
} from "@leylek/shared";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useMemo } from "react";

import { useNow } from "../../context/NowContext";
import { useAirlines } from "../../hooks/useAirlines";
import type { SearchFilters } from "../../hooks/useFlightSearch";
import { useStableArray } from "../../hooks/useStableArray";
import { useLocalization } from "../../i18n/useLocalization";
import { buildSearchItems, DAY_SELECTORS } from "../../lib/flightListItems";
import { preventLineBreaks } from "../../lib/joinText";
import StateView from "../ui/StateView";
import FlightItemList from "./FlightItemList";

interface FlightSearchResultsProps {
  /** The flights of both directions. */
  flights: Flight[];
  query: string;
  filters: SearchFilters;
  scope: ScopeFilter;
  /** Replaces "No flights found" while a list that might hold the flight is missing. */
  incompleteView: ReactElement | null;
  onRefresh: () => Promise<unknown>;
  onClearFilters: () => void;
  onOpenFlight: (flightId: string, flightNumber: string) => void;
}

export default function FlightSearchResults({
  flights,
  query,
  filters: { direction, day },
  scope,
  incompleteView,
  onRefresh,
  onClearFilters,
  onOpenFlight,
}: FlightSearchResultsProps): ReactElement {
  const { t, language } = useLocalization();
  const now = useNow();
  const airlines = useAirlines();

  // The selection seldom changes with `now`, so the index outlives a clock tick.
  const searchableFlights = useStableArray(
    useMemo(() => {
      const selectFlights = day ? DAY_SELECTORS[day] : selectSearchableFlights;
      return selectFlights(flights, now).filter(
        (flight) => !direction || flight.direction === direction,
      );
    }, [flights, direction, day, now]),
  );
  const searchIndex = useMemo(
    () => createFlightSearchIndex(searchableFlights, airlines),
    [searchableFlights, airlines],
  );
  const results = useMemo(() => searchFlights(searchIndex, query, now), [searchIndex, query, now]);
  const items = useMemo(
    () => buildSearchItems(results.filter(({ flight }) => isFlightInScope(flight, scope))),
    [results, scope],
  );

  if (items.length > 0) {
    // The key returns the list to its best match when a filter changes.
    return (
      <FlightItemList
        key={[direction, day, scope].join()}
        items={items}
        query={query}
        onRefresh={onRefresh}
        onOpenFlight={onOpenFlight}
      />
    );
  }
  if (incompleteView) return incompleteView;

  const [today, tomorrow] = [now, getAirportMidnight(getAirportDate(now, 1))].map((time) =>
    preventLineBreaks(formatAirportDate(time, language, "dayMonth")),
  );
  const isNarrowed = direction !== null || day !== null;

  function formatEmptyMessage(): string {
    if (scope !== "all" && results.length > 0) return t(`flightList.${scope}OnlyMessage`);
    if (isNarrowed) return t("flightList.noNarrowedResultsMessage");
    return t("flightList.noResultsMessage", { today, tomorrow });
  }

  return (
    <StateView
      icon={SearchX}
      title={t("flightList.noResultsTitle")}
      message={formatEmptyMessage()}
      action={
        isNarrowed || scope !== "all"
          ? { label: t("flightList.searchAllFlights"), onPress: onClearFilters }
          : undefined
      }
    />
  );
}
