import { directionSchema, getAirportDate, isSearchQuery } from "@leylek/shared";
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, type TextInput } from "react-native";

import CompactFlightsHeader from "../components/flights/CompactFlightsHeader";
import type { FlightFilters } from "../components/flights/flightFilters";
import FlightListSkeleton from "../components/flights/FlightListSkeleton";
import FlightSchedule from "../components/flights/FlightSchedule";
import FlightSearchResults from "../components/flights/FlightSearchResults";
import FlightsHeader from "../components/flights/FlightsHeader";
import FlightDataBanner from "../components/status/FlightDataBanner";
import NoConnectionView from "../components/status/NoConnectionView";
import Screen from "../components/ui/Screen";
import { useNow } from "../context/NowContext";
import { useFlightLists } from "../hooks/useFlightLists";
import { NO_SEARCH_FILTERS, useFlightSearch } from "../hooks/useFlightSearch";
import { useIsShortScreen } from "../hooks/useLayoutMode";
import type { TabScreenProps } from "../navigation/types";
import { useOpenFlight } from "../navigation/useAppNavigation";
import { SCREEN_GUTTER, SPACING } from "../theme/layout";

const INITIAL_FILTERS: FlightFilters = { direction: "departure", day: "today", scope: "all" };

export default function FlightsScreen({
  route,
  navigation,
}: TabScreenProps<"Flights">): ReactElement {
  const now = useNow();
  const openFlight = useOpenFlight();
  const isShortScreen = useIsShortScreen();
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const { query, searchFilters, changeQuery, changeSearchFilters } = useFlightSearch();

  const isSearching = isSearchQuery(query);
  const lists = useFlightLists(isSearching ? directionSchema.options : [filters.direction]);
  const date = getAirportDate(now, filters.day === "tomorrow" ? 1 : 0);
  const hasData = isSearching ? lists.flights.length > 0 : lists.hasList(filters.direction, date);

  const searchFieldRef = useRef<ComponentRef<typeof TextInput>>(null);
  const shouldStartSearch = route.params?.shouldStartSearch;
  useEffect(() => {
    if (!shouldStartSearch) return;
    // The field can take the focus only after the tab has been attached.
    const frameId = requestAnimationFrame(() => {
      changeQuery("");
      searchFieldRef.current?.focus();
      navigation.setParams({ shouldStartSearch: undefined });
    });
    return () => cancelAnimationFrame(frameId);
  }, [shouldStartSearch, navigation, changeQuery]);

  function handleChangeFilters(changes: Partial<FlightFilters>): void {
    setFilters({ ...filters, ...changes });
    if (!isSearching) return;
    // A direction or day narrows the search, and a second tap on it widens the search again.
    const { direction, day } = changes;
    if (direction) {
      changeSearchFilters({ direction: direction === searchFilters.direction ? null : direction });
    }
    if (day) changeSearchFilters({ day: day === searchFilters.day ? null : day });
  }

  function handleClearFilters(): void {
    setFilters({ ...filters, scope: "all" });
    changeSearchFilters(NO_SEARCH_FILTERS);
  }

  function renderList(): ReactElement {
    const incompleteView = lists.isOffline ? (
      <NoConnectionView onRetry={lists.refresh} />
    ) : (
      <FlightListSkeleton />
    );
    if (isSearching) {
      return (
        <FlightSearchResults
          flights={lists.flights}
          query={query}
          filters={searchFilters}
          scope={filters.scope}
          incompleteView={lists.hasAllLists ? null : incompleteView}
          onRefresh={lists.refresh}
          onClearFilters={handleClearFilters}
          onOpenFlight={openFlight}
        />
      );
    }
    if (!hasData) return incompleteView;
    return (
      <FlightSchedule
        key={[filters.direction, filters.day, filters.scope, date].join()}
        flights={lists.flights}
        filters={filters}
        date={date}
        isFirstLoad={filters === INITIAL_FILTERS}
        onRefresh={lists.refresh}
        onOpenFlight={openFlight}
      />
    );
  }

  const Header = isShortScreen ? CompactFlightsHeader : FlightsHeader;
  return (
    <Screen>
      <Header
        selection={isSearching ? { ...filters, ...searchFilters } : filters}
        query={query}
        searchFieldRef={searchFieldRef}
        onChangeFilters={handleChangeFilters}
        onChangeQuery={changeQuery}
      />
      {hasData && (
        <FlightDataBanner
          isOffline={lists.isOffline}
          feedCheckedAt={lists.feedCheckedAt}
          shape={isShortScreen ? "strip" : "card"}
          style={!isShortScreen && styles.banner}
        />
      )}
      {renderList()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
});
