import {
  type Flight,
  formatAirportDate,
  formatAirportTime,
  getFlightAssignment,
  getTimeDisplay,
  isFlightFinished,
} from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTimeZoneNote } from "../../hooks/useTimeZoneNote";
import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails } from "../../lib/joinText";
import { SPACING } from "../../theme/layout";
import FlightStatusChip from "../flights/FlightStatusChip";
import GateBadge from "../flights/GateBadge";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";
import Card from "../ui/Card";
import ChangeHighlight from "../ui/ChangeHighlight";
import Divider from "../ui/Divider";
import FlightRoute from "./FlightRoute";

const NO_VALUE = "–";

export default function FlightSummaryCard({ flight }: { flight: Flight }): ReactElement {
  const { t, language } = useLocalization();
  const timeZoneNote = useTimeZoneNote();
  const { time, isLate, isCancelled, isRetimed, isOnAnotherDate } = getTimeDisplay(flight);
  const { kind, value } = getFlightAssignment(flight);
  const isDeparture = flight.direction === "departure";
  const pendingCaption = t(isDeparture ? "flight.departs" : "flight.arrives");

  return (
    <Card>
      <FlightRoute flight={flight} />
      <Divider />
      <View style={styles.facts}>
        <View>
          <Caption>
            {isFlightFinished(flight) ? t(`flight.${flight.direction}`) : pendingCaption}
          </Caption>
          <AppText
            variant="display"
            color={isLate ? "warning" : "textPrimary"}
            isTabular
            isStruckOut={isCancelled}
          >
            {formatAirportTime(time)}
          </AppText>
        </View>
        {isDeparture && (
          <View style={styles.fact}>
            <Caption>{t("flight.checkIn")}</Caption>
            <AppText variant="title">{flight.checkInCounters ?? NO_VALUE}</AppText>
          </View>
        )}
        <View style={[styles.fact, styles.trailingFact]}>
          <Caption>{t(`flight.${kind}`)}</Caption>
          <ChangeHighlight recordId={flight.id} value={value}>
            {kind === "gate" && value !== null ? (
              <GateBadge gate={value} size="large" />
            ) : (
              <AppText variant="title">{value ?? NO_VALUE}</AppText>
            )}
          </ChangeHighlight>
        </View>
      </View>
      <View style={styles.status}>
        <FlightStatusChip flight={flight} />
        {isRetimed && (
          <AppText variant="detail" color="textSecondary" isTabular isStruckOut>
            {formatAirportTime(flight.scheduledTime)}
          </AppText>
        )}
        <AppText variant="detail" color="textSecondary">
          {joinDetails(isOnAnotherDate && formatAirportDate(time, language), timeZoneNote)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  fact: { gap: SPACING.xs },
  trailingFact: { alignItems: "flex-end" },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
});
