import {
  formatAirportDate,
  formatFlightTitle,
  getCarrierByNumber,
  getFlightPhase,
  getTimeDisplay,
} from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useAirlineNames } from "../../hooks/useAirlines";
import { useBookedConnection } from "../../hooks/useConnections";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import type { FlightCopy } from "../../lib/flightCopies";
import { getLeadingFactKind, hasAssignment, listFlightFacts } from "../../lib/flightFacts";
import { joinDetails, joinLabelParts, preventLineBreaks } from "../../lib/joinText";
import { formatChangeNotice } from "../../lib/journeyText";
import { formatPhaseAdvice, formatPhaseTitle, getFlightDayName } from "../../lib/phaseText";
import { omitTransferCarousel } from "../../lib/transferCarousel";
import { SPACING } from "../../theme/layout";
import AirlineLogo from "../flights/AirlineLogo";
import FlightStatusChip from "../flights/FlightStatusChip";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";
import AdviceNote from "./AdviceNote";
import FactRow from "./FactRow";
import LeadingFact from "./LeadingFact";
import { PHASE_APPEARANCES } from "./phaseAppearance";
import PhaseNotes from "./PhaseNotes";
import PhaseStatusLine from "./PhaseStatusLine";
import TimeFact from "./TimeFact";

/** A longer city name may not fit on one line, so it keeps its break opportunities. */
const MAX_UNBROKEN_CITY_LENGTH = 12;

function preventCityBreaks(title: string, city: string): string {
  return city.length > MAX_UNBROKEN_CITY_LENGTH ? title : title.replace(city, preventLineBreaks);
}

interface NextFlightCardProps {
  copy: FlightCopy;
  /** The number that the traveller saved. */
  flightNumber: string;
  onPress: (flightId: string, flightNumber: string) => void;
}

/** The phase card on Home. In large text, the countdown and the warning follow the gate. */
export default function NextFlightCard({
  copy,
  flightNumber,
  onPress,
}: NextFlightCardProps): ReactElement {
  const localization = useLocalization();
  const { t, language, localize } = localization;
  const now = useNow();
  const getAirlineName = useAirlineNames();
  const layoutMode = useLayoutMode();
  const isStacked = layoutMode === "stacked";
  const connection = useBookedConnection(copy.flight.id);

  const flight = omitTransferCarousel(copy.flight, connection);
  const phase = getFlightPhase(copy.flight, now, copy.feedCheckedAt, connection?.departure);
  const { icon, tone } = PHASE_APPEARANCES[phase.kind];
  const phaseTitle = formatPhaseTitle(flight, phase, now, localization);
  const advice = formatPhaseAdvice(flight, phase, localization);
  const carrier = getCarrierByNumber(flight, flightNumber);
  const title = formatFlightTitle(flight, carrier.flightNumber, language);
  const { time } = getTimeDisplay(flight);
  const day = getFlightDayName(flight, now, t) ?? formatAirportDate(time, language);
  const leadingFact = <LeadingFact flight={flight} phase={phase} />;
  // In large text, "Not yet announced" would take a row of its own above the time.
  const isFactLast =
    isStacked &&
    getLeadingFactKind(flight, phase, now) === "assignment" &&
    !hasAssignment(flight, phase);
  const warning = (tone === "danger" || phase.kind === "long_delay") && (
    <AppText variant="heading" color={tone === "danger" ? "danger" : "warning"}>
      {phaseTitle}
    </AppText>
  );

  return (
    <Touchable
      accessibilityLabel={joinLabelParts(title, day, ...listFlightFacts(flight, now, localization))}
      accessibilityHint={joinLabelParts(
        phaseTitle,
        formatChangeNotice(flight, phase, localization),
        advice,
      )}
      onPress={() => onPress(flight.id, carrier.flightNumber)}
    >
      <Card>
        <View style={styles.header}>
          {!isStacked && <AirlineLogo carrier={carrier} />}
          <View style={styles.names}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {preventCityBreaks(title, localize(flight.cityName))}
            </AppText>
            <AppText variant="detail" color="textSecondary" numberOfLines={1}>
              {joinDetails(day, getAirlineName(carrier))}
            </AppText>
          </View>
          {layoutMode === "regular" && <FlightStatusChip flight={flight} />}
        </View>
        {!isStacked && warning}
        <View style={styles.facts}>
          <FactRow isWrapReversed>
            <TimeFact
              flight={flight}
              countdownMinutes={isStacked ? null : phase.countdownMinutes}
            />
            {!isFactLast && leadingFact}
          </FactRow>
          <PhaseStatusLine
            flight={flight}
            hasStatus={layoutMode !== "regular"}
            countdownMinutes={isStacked ? phase.countdownMinutes : null}
          />
        </View>
        {isStacked && warning}
        {isFactLast && leadingFact}
        <View style={styles.notes}>
          <PhaseNotes flight={flight} phase={phase} />
          {advice !== null && (
            <AdviceNote icon={icon} tone={tone}>
              {advice}
            </AdviceNote>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  names: { flex: 1 },
  facts: { gap: SPACING.xs },
  notes: { gap: SPACING.xs },
});
