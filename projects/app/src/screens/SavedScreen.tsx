import { MAX_SAVED_FLIGHT_COUNT } from "@leylek/shared";
import Bookmark from "lucide-react-native/icons/bookmark";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import EnableAlertsBanner from "../components/alerts/EnableAlertsBanner";
import SavedFlightList from "../components/saved/SavedFlightList";
import FlightDataBanner from "../components/status/FlightDataBanner";
import AppText from "../components/ui/AppText";
import Screen from "../components/ui/Screen";
import ScreenHeader from "../components/ui/ScreenHeader";
import StateView from "../components/ui/StateView";
import { useSavedFlights } from "../context/SavedFlightsContext";
import { useLayoutMode } from "../hooks/useLayoutMode";
import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { useSavedFlightPolling } from "../hooks/useSavedFlightPolling";
import { useTimeZoneNote } from "../hooks/useTimeZoneNote";
import { useLocalization } from "../i18n/useLocalization";
import { useAppNavigation } from "../navigation/useAppNavigation";
import { SCREEN_GUTTER, SPACING } from "../theme/layout";

export default function SavedScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const timeZoneNote = useTimeZoneNote();
  const isStacked = useLayoutMode() === "stacked";
  const savedFlights = useSavedFlights();
  const { isOffline, feedCheckedAt, refresh } = useSavedFlightPolling();
  const refreshControl = usePullToRefresh(refresh);

  if (savedFlights.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={t("saved.title")} />
        <StateView
          icon={Bookmark}
          title={t("saved.emptyTitle")}
          message={t("saved.emptyMessage")}
          action={{
            label: t("flight.findFlight"),
            onPress: () => navigation.navigate("Tabs", { screen: "Flights" }),
          }}
        />
      </Screen>
    );
  }

  // In large text, the count would add a line to the fixed header, so it follows the list.
  const usage = (
    <AppText variant="detail" color="textSecondary" isTabular style={isStacked && styles.note}>
      {t(isStacked ? "saved.usageNote" : "saved.usage", {
        flightCount: savedFlights.length,
        limit: MAX_SAVED_FLIGHT_COUNT,
      })}
    </AppText>
  );

  return (
    <Screen>
      <ScreenHeader title={t("saved.title")} subtitle={timeZoneNote}>
        {!isStacked && usage}
      </ScreenHeader>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <FlightDataBanner isOffline={isOffline} feedCheckedAt={feedCheckedAt} />
        {savedFlights.some(({ alertsOn }) => alertsOn) && <EnableAlertsBanner />}
        <SavedFlightList savedFlights={savedFlights} />
        {isStacked && usage}
        <AppText variant="detail" color="textSecondary" style={styles.note}>
          {t("saved.removalNote")}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.lg },
  note: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, textAlign: "center" },
});
