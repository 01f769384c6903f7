import {
  type ConnectionAssessment,
  formatDuration,
  getDisplayVerdict,
  isBlockingWarning,
  JOURNEY_MINUTES,
} from "@leylek/shared";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useChangeAnnouncement } from "../../hooks/useChangeAnnouncement";
import type { SavedConnection } from "../../hooks/useConnections";
import { useLocalization } from "../../i18n/useLocalization";
import {
  formatConnectionAdvice,
  formatConnectionHeadline,
  preventDurationBreaks,
} from "../../lib/connectionText";
import { joinDetails } from "../../lib/joinText";
import { SPACING } from "../../theme/layout";
import AdviceNote from "../journey/AdviceNote";
import FactRow from "../journey/FactRow";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";
import ConnectionBreakdown from "./ConnectionBreakdown";
import VerdictChip, { VERDICT_TONES } from "./VerdictChip";

interface ConnectionSummaryProps {
  connection: SavedConnection;
  assessment: ConnectionAssessment;
}

export default function ConnectionSummary({
  connection,
  assessment,
}: ConnectionSummaryProps): ReactElement {
  const localization = useLocalization();
  const { t, language } = localization;
  const { warning, layoverMinutes } = assessment;
  const verdict = getDisplayVerdict(assessment);
  const hasLayover = layoverMinutes >= 0 && !isBlockingWarning(warning);
  const layover = preventDurationBreaks(formatDuration(layoverMinutes, language));
  const caption = joinDetails(t("connection.title"), hasLayover && layover);
  const headline = formatConnectionHeadline(connection, assessment, localization);
  useChangeAnnouncement(headline);

  if (connection.answer === "separate_tickets") {
    const duration = formatDuration(JOURNEY_MINUTES.separateTickets, language);
    return (
      <View style={styles.summary}>
        <Caption>{caption}</Caption>
        <AppText role="heading" variant="title">
          {hasLayover ? t("connection.separateTicketsTitle", { duration }) : headline}
        </AppText>
        {hasLayover && layoverMinutes < JOURNEY_MINUTES.separateTickets && (
          <AdviceNote icon={TriangleAlert} tone="warning">
            {t("connection.separateTicketsWarning", { duration: layover })}
          </AdviceNote>
        )}
        <AppText variant="bodyMedium" color="textSecondary">
          {t("connection.separateTicketsAdvice")}
        </AppText>
      </View>
    );
  }

  const advice = formatConnectionAdvice(connection, assessment, localization);
  return (
    <View style={styles.summary}>
      <FactRow>
        <Caption>{caption}</Caption>
        <VerdictChip verdict={verdict} />
      </FactRow>
      <AppText role="heading" aria-live="polite" variant="title">
        {headline}
      </AppText>
      {advice !== null && (
        <AdviceNote icon={TriangleAlert} tone={VERDICT_TONES[verdict]}>
          {advice}
        </AdviceNote>
      )}
      {hasLayover && (
        <>
          <ConnectionBreakdown assessment={assessment} gate={connection.departure.flight.gate} />
          <AppText variant="detail" color="textSecondary">
            {t("journey.estimateNotice")}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, padding: SPACING.lg },
});
