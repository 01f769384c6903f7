import {
  type Flight,
  formatAirportDate,
  formatAirportTime,
  formatDuration,
  getDisplayStatus,
  getTimeDisplay,
  STATUS_LABELS,
} from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useTimeZoneNote } from "../../hooks/useTimeZoneNote";
import { useLocalization } from "../../i18n/useLocalization";
import { formatDelayNote } from "../../lib/flightFacts";
import { joinDetails } from "../../lib/joinText";
import { SPACING } from "../../theme/layout";
import FlightStatusChip from "../flights/FlightStatusChip";
import AppText from "../ui/AppText";

interface PhaseStatusLineProps {
  flight: Flight;
  /** False when the card shows the status elsewhere. */
  hasStatus?: boolean;
  countdownMinutes?: number | null;
}

/** The line under the large time. It adds the punctuality when the chip says something else. */
export default function PhaseStatusLine({
  flight,
  hasStatus = true,
  countdownMinutes = null,
}: PhaseStatusLineProps): ReactElement | null {
  const { t, language } = useLocalization();
  const timeZoneNote = useTimeZoneNote();
  const now = useNow();
  const displayStatus = getDisplayStatus(flight, now);
  const { time, isLate, isRetimed, isOnAnotherDate } = getTimeDisplay(flight);
  const isInstructionShown = displayStatus === flight.passengerInstruction;
  const onTimeLabel =
    hasStatus &&
    isInstructionShown &&
    flight.status === "on_time" &&
    STATUS_LABELS.on_time[language];
  const punctuality = formatDelayNote(flight, now, language) ?? onTimeLabel;
  const separator = useLayoutMode() === "stacked" ? "\n" : " · ";
  const details = joinDetails(
    countdownMinutes !== null &&
      t(`phase.${flight.direction}Countdown`, {
        duration: formatDuration(countdownMinutes, language),
      }),
    isOnAnotherDate && formatAirportDate(time, language),
    timeZoneNote,
  );
  if (!hasStatus && !isRetimed && details === "") return null;

  return (
    <View style={styles.line}>
      {isRetimed && (
        <AppText
          accessibilityLabel={t("flight.scheduledAt", {
            time: formatAirportTime(flight.scheduledTime),
          })}
          variant="bodyMedium"
          color="textSecondary"
          isTabular
          isStruckOut
        >
          {formatAirportTime(flight.scheduledTime)}
        </AppText>
      )}
      {hasStatus && <FlightStatusChip flight={flight} />}
      {(punctuality !== false || details !== "") && (
        <AppText variant="detail" color="textSecondary">
          {punctuality !== false && (
            <AppText variant="detailStrong" color={isLate ? "warning" : "success"}>
              {punctuality}
            </AppText>
          )}
          {punctuality !== false && details !== "" && separator}
          {details}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
