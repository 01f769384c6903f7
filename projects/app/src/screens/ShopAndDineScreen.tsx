import { filterPlaces, listPlaceCategories } from "@leylek/shared";
import { type ReactElement, useMemo, useState } from "react";

import OfflineListBanner from "../components/content/OfflineListBanner";
import ThumbnailListSkeleton from "../components/content/ThumbnailListSkeleton";
import CompactPlacesHeader from "../components/places/CompactPlacesHeader";
import NoPlacesFoundView from "../components/places/NoPlacesFoundView";
import type { PlaceFilters } from "../components/places/placeFilters";
import PlaceList from "../components/places/PlaceList";
import PlacesHeader from "../components/places/PlacesHeader";
import MissingContentView from "../components/status/MissingContentView";
import Screen from "../components/ui/Screen";
import { useNow } from "../context/NowContext";
import { useIsShortScreen } from "../hooks/useLayoutMode";
import { useNearGateFilter } from "../hooks/useNearGateFilter";
import { useResource } from "../hooks/useResource";
import type { TabScreenProps } from "../navigation/types";
import { useOpenPlace } from "../navigation/useAppNavigation";
import { PLACES_RESOURCE } from "../services/api/contentResources";

const INITIAL_FILTERS: PlaceFilters = {
  type: "shop",
  category: null,
  query: "",
  isOpenOnly: false,
};

export default function ShopAndDineScreen({
  route,
  navigation,
}: TabScreenProps<"ShopAndDine">): ReactElement {
  const now = useNow();
  const openPlace = useOpenPlace();
  const Header = useIsShortScreen() ? CompactPlacesHeader : PlacesHeader;
  const state = useResource(PLACES_RESOURCE);
  const [filters, setFilters] = useState(INITIAL_FILTERS);

  // The screen stays mounted, so a link with `placeType` must replace the filters of the last visit.
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();
  if (route.params?.placeType && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setFilters({ ...INITIAL_FILTERS, type: route.params.placeType });
  }

  const places = useMemo(() => state.data?.places ?? [], [state.data]);
  const nearGateFilter = useNearGateFilter(route.params?.nearFlightId);
  const nearbyPlaces = nearGateFilter?.isSelected ? nearGateFilter.nearbyPlaces : undefined;
  const matches = useMemo(
    () => filterPlaces(nearbyPlaces?.map(({ place }) => place) ?? places, filters, now),
    [nearbyPlaces, places, filters, now],
  );

  function handleSelectNearFlight(nearFlightId: string | undefined): void {
    navigation.setParams({ nearFlightId, placeType: undefined });
  }

  function handleResetFilters(keptFilters: Partial<PlaceFilters>): void {
    setFilters({ ...INITIAL_FILTERS, ...keptFilters });
    handleSelectNearFlight(undefined);
  }

  function renderList(): ReactElement {
    if (!places.some((place) => place.type === filters.type)) {
      return <MissingContentView state={state} skeleton={<ThumbnailListSkeleton />} />;
    }
    if (matches.length === 0) {
      return (
        <NoPlacesFoundView places={places} filters={filters} onResetFilters={handleResetFilters} />
      );
    }
    const { query, ...chipFilters } = filters;
    // The key returns the list to its top when a tab or chip changes.
    return (
      <PlaceList
        key={JSON.stringify([chipFilters, route.params?.nearFlightId])}
        places={matches}
        query={query}
        nearbyPlaces={nearbyPlaces}
        isStaggered={filters === INITIAL_FILTERS && !route.params}
        onRefresh={state.refresh}
        onOpenPlace={openPlace}
      />
    );
  }

  return (
    <Screen>
      <Header
        filters={filters}
        categories={listPlaceCategories(places, filters.type)}
        nearGateFilter={nearGateFilter}
        onSelectNearFlight={handleSelectNearFlight}
        onChangeFilters={(changes) => setFilters({ ...filters, ...changes })}
      />
      {state.isOffline && places.length > 0 && <OfflineListBanner />}
      {renderList()}
    </Screen>
  );
}
