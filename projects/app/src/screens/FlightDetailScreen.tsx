import {
  findSavedFlight,
  getCarrierByNumber,
  getFlightPhase,
  getOriginalScheduledTime,
  isDepartureDisrupted,
  type PlaceType,
} from "@leylek/shared";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import FlightAlertsCard from "../components/alerts/FlightAlertsCard";
import VerdictLink from "../components/connection/VerdictLink";
import CodeshareCard from "../components/flightDetail/CodeshareCard";
import DepartureTips from "../components/flightDetail/DepartureTips";
import DisruptionHelp from "../components/flightDetail/DisruptionHelp";
import FlightDetailFooter from "../components/flightDetail/FlightDetailFooter";
import FlightDetailHeader from "../components/flightDetail/FlightDetailHeader";
import FlightPhaseCard from "../components/flightDetail/FlightPhaseCard";
import FlightTimeline from "../components/flightDetail/FlightTimeline";
import FlightUnavailableView from "../components/flightDetail/FlightUnavailableView";
import GateRouteCard from "../components/flightDetail/GateRouteCard";
import NearGateSection from "../components/flightDetail/NearGateSection";
import PickupCard from "../components/flightDetail/PickupCard";
import SaveFlightButton from "../components/saved/SaveFlightButton";
import FlightDataBanner from "../components/status/FlightDataBanner";
import ActionBar from "../components/ui/ActionBar";
import Button from "../components/ui/Button";
import DetailHeader from "../components/ui/DetailHeader";
import Screen from "../components/ui/Screen";
import { useNow } from "../context/NowContext";
import { useSavedFlights } from "../context/SavedFlightsContext";
import { useServices } from "../context/ServicesContext";
import { useBookedConnection } from "../hooks/useConnections";
import { useFlight } from "../hooks/useFlight";
import { useLayoutMode } from "../hooks/useLayoutMode";
import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { useLocalization } from "../i18n/useLocalization";
import { formatRiskAdvice } from "../lib/connectionText";
import { formatShareText } from "../lib/flightFacts";
import { reportError } from "../lib/reportError";
import { omitTransferCarousel } from "../lib/transferCarousel";
import type { StackScreenProps } from "../navigation/types";
import { useOpenPlace } from "../navigation/useAppNavigation";
import { SCREEN_GUTTER, SPACING } from "../theme/layout";

const MEETING_ARTICLE_ID = "meeting-passengers";
const RIGHTS_ARTICLE_ID = "passenger-rights";

export default function FlightDetailScreen({
  route,
  navigation,
}: StackScreenProps<"FlightDetail">): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const now = useNow();
  const openPlace = useOpenPlace();
  const { shareText, webUrl } = useServices();
  const { copy, changeEvents, isOffline, isNotFound, isUpdating, refresh } = useFlight(
    route.params.flightId,
  );
  const refreshControl = usePullToRefresh(refresh);
  const savedFlight = findSavedFlight(useSavedFlights(), route.params.flightId);
  const connection = useBookedConnection(route.params.flightId);
  // In large text, both actions fit on one line only without their icons.
  const hasActionIcons = useLayoutMode() !== "stacked";

  if (!copy) {
    return (
      <Screen>
        <DetailHeader title={t("flight.screenTitle")} />
        <FlightUnavailableView
          isOffline={isOffline}
          isNotFound={isNotFound}
          onRetry={refresh}
          onFindFlight={() => navigation.popTo("Tabs", { screen: "Flights" })}
        />
      </Screen>
    );
  }

  const { flight, feedCheckedAt } = copy;
  const carrier = getCarrierByNumber(flight, route.params.flightNumber);
  const phase = getFlightPhase(flight, now, feedCheckedAt, connection?.departure);
  const riskAdvice = connection ? formatRiskAdvice(connection, now, localization) : null;
  const displayedFlight = omitTransferCarousel(flight, connection);
  // While boarding, the route to the gate matters more than another flight.
  const isBoarding = phase.kind === "boarding" || phase.kind === "last_call";

  function openArticle(articleId: string): void {
    navigation.navigate("Article", { articleId });
  }

  function handleSeeAllPlaces(placeType: PlaceType): void {
    navigation.popTo("Tabs", {
      screen: "ShopAndDine",
      params: { nearFlightId: flight.id, placeType },
    });
  }

  function handleShare(): void {
    const options = {
      flight: displayedFlight,
      feedCheckedAt,
      flightNumber: carrier.flightNumber,
      webUrl,
      now,
    };
    shareText(formatShareText(options, localization)).catch(reportError);
  }

  const disruptionHelp = (isDepartureDisrupted(flight) || riskAdvice !== null) && (
    <DisruptionHelp
      flight={connection?.departure.flight ?? flight}
      inboundLeg={connection?.arrival}
      onOpenFlight={(flightId) => navigation.push("FlightDetail", { flightId })}
      onOpenRights={() => openArticle(RIGHTS_ARTICLE_ID)}
    />
  );

  return (
    <Screen>
      <FlightDetailHeader flight={flight} carrier={carrier} isUpdating={isUpdating} />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <FlightDataBanner isOffline={isOffline} feedCheckedAt={feedCheckedAt} />
        <FlightPhaseCard
          flight={displayedFlight}
          phase={phase}
          riskAdvice={riskAdvice}
          originalScheduledTime={getOriginalScheduledTime(flight, changeEvents, now)}
        />
        {connection && (
          <VerdictLink
            connection={connection}
            onPress={() => navigation.popTo("Tabs", { screen: "Saved" })}
          />
        )}
        {!isBoarding && disruptionHelp}
        {savedFlight && <FlightAlertsCard savedFlight={savedFlight} />}
        <GateRouteCard flight={flight} phase={phase} />
        <PickupCard
          flight={flight}
          phase={phase}
          onOpenParking={() => openArticle(MEETING_ARTICLE_ID)}
          onOpenTransport={() => navigation.navigate("Services", { section: "transport" })}
        />
        {isBoarding && disruptionHelp}
        <CodeshareCard flight={flight} leadingNumber={carrier.flightNumber} />
        <DepartureTips flight={flight} phase={phase} onOpenArticle={openArticle} />
        <NearGateSection
          flight={flight}
          onOpenPlace={openPlace}
          onSeeAll={savedFlight && handleSeeAllPlaces}
        />
        <FlightTimeline changeEvents={changeEvents} />
        <FlightDetailFooter updatedAt={feedCheckedAt ?? flight.updatedAt} />
      </ScrollView>
      <ActionBar>
        <SaveFlightButton
          copy={copy}
          flightNumber={carrier.flightNumber}
          hasIcon={hasActionIcons}
          style={styles.action}
        />
        <Button
          label={t("flight.share")}
          icon={hasActionIcons ? Share : undefined}
          variant={savedFlight ? "primary" : "secondary"}
          style={styles.action}
          onPress={handleShare}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.lg },
  action: { flexGrow: 1 },
});
