import {
  type Flight,
  type FlightPhase,
  formatAirportDate,
  formatAirportTime,
  formatDelay,
  formatFlightStatus,
  formatFlightTitle,
  formatTimeWithDate,
  getAirportDate,
  getDelayMinutes,
  getDisplayStatus,
  getEffectiveTime,
  getFlightAssignment,
  getFlightPath,
  getTimeDisplay,
  type Language,
} from "@leylek/shared";

import type { Localization } from "../i18n/useLocalization";
import type { FlightCopy } from "./flightCopies";
import { joinDetails } from "./joinText";

/** Whether the gate or carousel on the phase card is announced. A transfer shows the onward gate. */
export function hasAssignment(flight: Flight, { onwardLeg }: FlightPhase): boolean {
  return getFlightAssignment(onwardLeg?.flight ?? flight).value !== null;
}

/** Selects the one fact beside the time on Home. */
export function getLeadingFactKind(
  flight: Flight,
  { kind }: FlightPhase,
  now: Date,
): "counters" | "date" | "assignment" {
  if (kind === "check_in") return "counters";
  const isToday = getAirportDate(getEffectiveTime(flight)) === getAirportDate(now);
  return kind === "upcoming" && !isToday ? "date" : "assignment";
}

/** Returns "45 min late" for a late flight whose status text omits the delay, or else null. */
export function formatDelayNote(flight: Flight, now: Date, language: Language): string | null {
  if (!getTimeDisplay(flight).isLate || getDisplayStatus(flight, now) === "delayed") return null;
  return formatDelay(getDelayMinutes(flight), language);
}

function listStatusFacts(flight: Flight, now: Date, { t, language }: Localization): string[] {
  const { kind, value } = getFlightAssignment(flight);
  const scheduledTime = formatTimeWithDate(flight.scheduledTime, now, language);
  return [
    getTimeDisplay(flight).isRetimed && t("flight.scheduledAt", { time: scheduledTime }),
    formatFlightStatus(flight, now, language),
    value !== null && `${t(`flight.${kind}`)} ${value}`,
  ].filter((fact) => fact !== false);
}

/** Returns the time, status and gate or carousel of a flight, as phrases for a screen reader. */
export function listFlightFacts(flight: Flight, now: Date, localization: Localization): string[] {
  const time = formatTimeWithDate(getTimeDisplay(flight).time, now, localization.language);
  return [time, ...listStatusFacts(flight, now, localization)];
}

interface ShareTextOptions extends FlightCopy {
  flightNumber: string;
  webUrl: string;
  now: Date;
}

export function formatShareText(options: ShareTextOptions, localization: Localization): string {
  const { flight, feedCheckedAt, flightNumber, webUrl, now } = options;
  const { t, language } = localization;
  const { time } = getTimeDisplay(flight);
  const dataTime = formatTimeWithDate(feedCheckedAt ?? flight.updatedAt, now, language);
  return [
    formatFlightTitle(flight, flightNumber, language),
    `${formatAirportDate(time, language)}, ${formatAirportTime(time)} (${t("common.istanbulTime")})`,
    joinDetails(
      formatDelayNote(flight, now, language),
      ...listStatusFacts(flight, now, localization),
    ),
    t("common.lastUpdated", { time: dataTime }),
    `${webUrl}/${language}/${getFlightPath(flight.id, flightNumber)}`,
  ].join("\n");
}
