import { formatAirportDate } from "@leylek/shared";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import ConnectionLink from "../components/connection/ConnectionLink";
import VerdictLink from "../components/connection/VerdictLink";
import AdBanner from "../components/home/AdBanner";
import FeaturedShops from "../components/home/FeaturedShops";
import FlightSearchButton from "../components/home/FlightSearchButton";
import HomeFlights from "../components/home/HomeFlights";
import Shortcuts from "../components/home/Shortcuts";
import WeatherCard from "../components/home/WeatherCard";
import FlightDataBanner from "../components/status/FlightDataBanner";
import OfflineContentBanner from "../components/status/OfflineContentBanner";
import Screen from "../components/ui/Screen";
import ScreenHeader from "../components/ui/ScreenHeader";
import { useNow } from "../context/NowContext";
import { useSavedFlights } from "../context/SavedFlightsContext";
import { useAtRiskConnection } from "../hooks/useConnections";
import { useLayoutMode } from "../hooks/useLayoutMode";
import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { useResource } from "../hooks/useResource";
import { useSavedFlightPolling } from "../hooks/useSavedFlightPolling";
import { useTimeZoneNote } from "../hooks/useTimeZoneNote";
import { useLocalization } from "../i18n/useLocalization";
import { APP_NAME } from "../lib/appVersion";
import { joinDetails } from "../lib/joinText";
import { useAppNavigation } from "../navigation/useAppNavigation";
import { PLACES_RESOURCE } from "../services/api/contentResources";
import { SCREEN_GUTTER, SPACING } from "../theme/layout";

export default function HomeScreen(): ReactElement {
  const { t, language } = useLocalization();
  const navigation = useAppNavigation();
  const date = formatAirportDate(useNow(), language);
  const subtitle = joinDetails(useTimeZoneNote() ?? t("homeFlights.airport"), date);
  const savedFlights = useSavedFlights();
  const atRiskConnection = useAtRiskConnection();
  const { isOffline, feedCheckedAt } = useSavedFlightPolling();
  const isContentOffline = useResource(PLACES_RESOURCE).isOffline;
  const queryClient = useQueryClient();
  const refreshControl = usePullToRefresh(() => queryClient.refetchQueries({ type: "active" }));
  // In large text, the search button would push the gate of the next flight below the fold.
  const areFlightsFirst = useLayoutMode() === "stacked" && savedFlights.length > 0;

  function handleSearch(): void {
    navigation.navigate("Tabs", { screen: "Flights", params: { shouldStartSearch: true } });
  }

  function openSavedFlights(): void {
    navigation.navigate("Tabs", { screen: "Saved" });
  }

  return (
    <Screen>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <ScreenHeader title={APP_NAME} titleColor="accent" subtitle={subtitle}>
          <WeatherCard />
        </ScreenHeader>
        <View style={styles.section}>
          {!areFlightsFirst && <FlightSearchButton onPress={handleSearch} />}
          {savedFlights.length > 0 && (
            <FlightDataBanner isOffline={isOffline} feedCheckedAt={feedCheckedAt} />
          )}
          {savedFlights.length === 0 && isContentOffline && <OfflineContentBanner />}
          {atRiskConnection && (
            <VerdictLink connection={atRiskConnection} onPress={openSavedFlights} />
          )}
          <HomeFlights
            savedFlights={savedFlights}
            onFindFlight={() => navigation.navigate("Tabs", { screen: "Flights" })}
            onSeeAll={openSavedFlights}
          />
          {!atRiskConnection && <ConnectionLink onPress={openSavedFlights} />}
          {areFlightsFirst && <FlightSearchButton onPress={handleSearch} />}
          <FeaturedShops />
          <Shortcuts />
          <AdBanner />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  section: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
