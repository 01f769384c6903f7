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
import { useStableArray } from "../../hooks/useStableArray";
import { useLocalization } from "../../i18n/useLocalization";
import { buildSearchItems } from "../../lib/flightListItems";
import StateView from "../ui/StateView";
import FlightItemList from "./FlightItemList";

interface FlightSearchResultsProps {
  /** The flights of both directions. */
  flights: Flight[];
  query: string;
  scope: ScopeFilter;
  /** Replaces "No flights found" while a list that might hold the flight is missing. */
  incompleteView: ReactElement | null;
  onRefresh: () => Promise<unknown>;
  onClearScope: () => void;
  onOpenFlight: (flightId: string, flightNumber: string) => void;
}

export default function FlightSearchResults({
  flights,
  query,
  scope,
  incompleteView,
  onRefresh,
  onClearScope,
  onOpenFlight,
}: FlightSearchResultsProps): ReactElement {
  const { t, language } = useLocalization();
  const now = useNow();
  const airlines = useAirlines();

  // The selection seldom changes with `now`, so the index outlives a clock tick.
  const searchableFlights = useStableArray(
    useMemo(() => selectSearchableFlights(flights, now), [flights, now]),
  );
  const searchIndex = useMemo(
    () => createFlightSearchIndex(searchableFlights, airlines),
    [searchableFlights, airlines],
  );
  const items = useMemo(() => {
    const results = searchFlights(searchIndex, query, now);
    return buildSearchItems(results.filter(({ flight }) => isFlightInScope(flight, scope)));
  }, [searchIndex, query, scope, now]);

  if (items.length > 0) {
    // The key returns the list to its best match when the scope changes.
    return (
      <FlightItemList
        key={scope}
        items={items}
        query={query}
        onRefresh={onRefresh}
        onOpenFlight={onOpenFlight}
      />
    );
  }
  if (incompleteView) return incompleteView;

  const today = formatAirportDate(now, language, "dayMonth");
  const tomorrow = formatAirportDate(
    getAirportMidnight(getAirportDate(now, 1)),
    language,
    "dayMonth",
  );
  return (
    <StateView
      icon={SearchX}
      title={t("flightList.noResultsTitle")}
      message={t("flightList.noResultsMessage", { today, tomorrow })}
      action={
        scope === "all"
          ? undefined
          : { label: t("flightList.searchAllScopes"), onPress: onClearScope }
      }
    />
  );
}
