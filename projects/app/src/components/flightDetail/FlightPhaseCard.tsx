import { formatAirportDate, formatAirportTime } from "@leylek/shared";
import Clock from "lucide-react-native/icons/clock";
import Luggage from "lucide-react-native/icons/luggage";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { hasAssignment } from "../../lib/flightFacts";
import { preventLineBreaks } from "../../lib/joinText";
import { formatBaggageAdvice } from "../../lib/journeyText";
import { mayClearCustomsAtTransfer } from "../../lib/transferCarousel";
import { SPACING } from "../../theme/layout";
import AdviceNote from "../journey/AdviceNote";
import AssignmentFact from "../journey/AssignmentFact";
import CheckInFact from "../journey/CheckInFact";
import FactRow from "../journey/FactRow";
import OnwardGateFact from "../journey/OnwardGateFact";
import type { PhaseProps } from "../journey/phaseAppearance";
import PhaseHeadline from "../journey/PhaseHeadline";
import PhaseNotes from "../journey/PhaseNotes";
import PhaseProgress from "../journey/PhaseProgress";
import PhaseStatusLine from "../journey/PhaseStatusLine";
import TimeFact from "../journey/TimeFact";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import FlightRoute from "./FlightRoute";

interface FlightPhaseCardProps extends PhaseProps {
  /** What to do about the flight's connection. Null unless it is at risk. */
  riskAdvice: string | null;
  /** Null unless the flight is pending and was rescheduled. */
  originalScheduledTime: string | null;
}

/**
 * Keeps the time, the gate and the status on the first screen. The route and the counters move below
 * them on a small phone, and in large text so does the headline, which can fill the screen.
 */
export default function FlightPhaseCard({
  flight,
  phase,
  riskAdvice,
  originalScheduledTime,
}: FlightPhaseCardProps): ReactElement {
  const localization = useLocalization();
  const { t, language } = localization;
  const layoutMode = useLayoutMode();
  const isRegular = layoutMode === "regular";
  const isStacked = layoutMode === "stacked";
  const { kind, onwardLeg } = phase;
  // The headline of an approaching arrival is its countdown.
  const countdownMinutes = kind === "approaching" ? null : phase.countdownMinutes;
  // In large text, "Not yet announced" would take a row of its own above the headline.
  const isAssignmentLast = isStacked && !hasAssignment(flight, phase);

  const route = <FlightRoute flight={flight} />;
  const assignment = onwardLeg ? (
    <OnwardGateFact leg={onwardLeg} />
  ) : (
    <AssignmentFact flight={flight} phase={phase} />
  );
  const keyFacts = (
    <View style={styles.facts}>
      <FactRow isWrapReversed={isStacked}>
        <TimeFact flight={flight} />
        {isRegular && <CheckInFact flight={flight} phase={phase} />}
        {!isAssignmentLast && assignment}
      </FactRow>
      <PhaseStatusLine flight={flight} countdownMinutes={countdownMinutes} />
    </View>
  );

  return (
    <Card isPadded={false}>
      {isStacked && <View style={styles.body}>{keyFacts}</View>}
      <PhaseHeadline flight={flight} phase={phase} />
      <View style={styles.body}>
        {isRegular && (
          <>
            {route}
            <Divider />
          </>
        )}
        {!isStacked && keyFacts}
        {riskAdvice !== null && (
          <AdviceNote icon={TriangleAlert} tone="danger">
            {t("connection.riskNotice", { advice: riskAdvice })}
          </AdviceNote>
        )}
        {originalScheduledTime !== null && (
          <AdviceNote icon={Clock} tone="warning">
            {t("phase.rescheduled", {
              date: preventLineBreaks(formatAirportDate(originalScheduledTime, language)),
              time: formatAirportTime(originalScheduledTime),
            })}
          </AdviceNote>
        )}
        <PhaseNotes flight={flight} phase={phase} />
        {onwardLeg &&
          (riskAdvice === null || mayClearCustomsAtTransfer(flight, onwardLeg.flight)) && (
            <AdviceNote icon={Luggage}>
              {formatBaggageAdvice(flight, onwardLeg.flight, localization)}
            </AdviceNote>
          )}
        <PhaseProgress flight={flight} phase={phase} />
        {!isRegular && (
          <>
            {!isStacked && <Divider />}
            {route}
            <CheckInFact flight={flight} phase={phase} layout="inline" />
            {isAssignmentLast && assignment}
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  facts: { gap: SPACING.xs },
});
