import {
  assessConnection,
  type ConnectionAssessment,
  formatAirportTime,
  formatDuration,
  formatMinuteRange,
  type MinuteRange,
} from "@leylek/shared";

import type { SavedConnection } from "../hooks/useConnections";
import type { Localization } from "../i18n/useLocalization";

/** Lets a line break after the dash of a range, but not inside "9 h 26 min". */
export function preventDurationBreaks(duration: string): string {
  return duration.replace(/(?<!–) /g, "\u00A0");
}

/** Words a negative bound as a shortfall, so that no minus sign is shown. */
function formatBuffer(
  { minMinutes, maxMinutes }: MinuteRange,
  { t, language }: Localization,
): string {
  if (maxMinutes < 0) {
    const deficit = { minMinutes: -maxMinutes, maxMinutes: -minMinutes };
    const duration = preventDurationBreaks(formatMinuteRange(deficit, language));
    return t("connection.deficit", { duration });
  }
  if (maxMinutes === 0) return t("connection.noSurplus");
  if (minMinutes < 0) {
    const duration = preventDurationBreaks(formatDuration(maxMinutes, language));
    return t("connection.possibleSurplus", { duration });
  }
  return t("connection.surplus", {
    duration: preventDurationBreaks(formatMinuteRange({ minMinutes, maxMinutes }, language)),
  });
}

export function formatConnectionHeadline(
  connection: SavedConnection,
  assessment: ConnectionAssessment,
  localization: Localization,
): string {
  const { t } = localization;
  const { warning, layoverMinutes, bufferMinutes, gateDeadline } = assessment;
  if (warning && warning.kind !== "stale") {
    return t(`connection.${warning.kind}`, { flightNumber: connection[warning.leg].savedNumber });
  }
  if (layoverMinutes < 0) {
    return t("connection.landsAfterDeparture", { flightNumber: connection.departure.savedNumber });
  }
  if (assessment.hasTransferTimeElapsed) {
    return t("phase.gateDeadline", { time: formatAirportTime(gateDeadline) });
  }
  return formatBuffer(bufferMinutes, localization);
}

/** Returns why the connection is not comfortable, or what to do about it. */
export function formatConnectionAdvice(
  connection: SavedConnection,
  { warning, bufferMinutes }: ConnectionAssessment,
  { t, language }: Localization,
): string | null {
  if (warning?.kind === "stale") {
    return t("connection.staleAdvice", { flightNumber: connection[warning.leg].savedNumber });
  }
  if (warning?.kind === "gate_closed") return t("phase.missedAdvice");
  if (warning?.kind === "last_call" || warning?.kind === "deadline_passed") {
    return t("connection.boardingAdvice");
  }
  if (warning) return t("connection.rebookingAdvice");
  if (bufferMinutes.maxMinutes < 0) return t("connection.deficitAdvice");
  if (bufferMinutes.minMinutes >= 0) return null;
  return t("connection.possibleDeficit", {
    duration: preventDurationBreaks(formatDuration(-bufferMinutes.minMinutes, language)),
  });
}

/** Returns null unless `connection` is at risk. */
export function formatRiskAdvice(
  connection: SavedConnection,
  now: Date,
  localization: Localization,
): string | null {
  const assessment = assessConnection(connection.arrival, connection.departure, now);
  if (assessment.verdict !== "insufficient") return null;
  return formatConnectionAdvice(connection, assessment, localization);
}
