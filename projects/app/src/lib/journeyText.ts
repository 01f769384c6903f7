import {
  estimateTerminalWalkDuration,
  estimateWalkDuration,
  type Flight,
  type FlightPhase,
  formatAirportDate,
  formatAirportTime,
  formatMinuteRange,
  getAirportDate,
  getEffectiveTime,
  getFlightAssignment,
  isFlightLate,
  type PickupWindow,
} from "@leylek/shared";

import type { Localization } from "../i18n/useLocalization";
import { joinDetails } from "./joinText";
import { mayClearCustomsAtTransfer } from "./transferCarousel";

/** The feed writes a range of counters with a hyphen. */
export function formatCounters(counters: string): string {
  return counters.replace(/-/g, "–");
}

export function formatPickupWindow({ startTime, endTime }: PickupWindow): string {
  return `${formatAirportTime(startTime)}–${formatAirportTime(endTime)}`;
}

/** Returns `HH:mm`, with the weekday when `deadline` is not on the date on which `flight` leaves. */
function formatDeadline(deadline: string, flight: Flight, { language }: Localization): string {
  const time = formatAirportTime(deadline);
  if (getAirportDate(deadline) === getAirportDate(getEffectiveTime(flight))) return time;
  return `${time} (${formatAirportDate(deadline, language, "weekday")})`;
}

/** Names the counters too, unless the phase leads with them. Null once check-in has closed. */
export function formatCheckInAdvice(
  flight: Flight,
  { kind, checkInDeadline }: FlightPhase,
  localization: Localization,
): string | null {
  if (checkInDeadline === null) return null;
  const { t } = localization;
  const time = formatDeadline(checkInDeadline, flight, localization);
  const counters = flight.checkInCounters && formatCounters(flight.checkInCounters);
  const advice =
    counters === null || kind === "check_in"
      ? t("phase.checkInDeadline", { time })
      : t("phase.checkInDeadlineAtCounters", { time, counters });
  return isFlightLate(flight) ? `${advice} ${t("phase.checkInNotExtended")}` : advice;
}

/** A null `gateDeadline` means that the traveller must go at once. */
export function formatGateAdvice(
  flight: Flight,
  gateDeadline: string | null,
  localization: Localization,
): string {
  const { t, language } = localization;
  const walkDuration = estimateWalkDuration(flight.gate) ?? estimateTerminalWalkDuration();
  const instruction =
    gateDeadline === null
      ? t(flight.gate === null ? "phase.findGateNow" : "phase.goToGateNow")
      : t("phase.gateDeadline", { time: formatDeadline(gateDeadline, flight, localization) });
  const duration = formatMinuteRange(walkDuration, language);
  return joinDetails(instruction, t("phase.walkEstimate", { duration }));
}

export function formatBaggageAdvice(
  arrival: Flight,
  departure: Flight,
  { t, localize }: Localization,
): string {
  if (!mayClearCustomsAtTransfer(arrival, departure)) {
    return t("phase.throughBaggage", { city: localize(departure.cityName) });
  }
  const { carousel } = arrival;
  const advice = t("phase.customsBaggage");
  return carousel === null ? advice : `${advice} ${t("phase.customsCarousel", { carousel })}`;
}

/** Returns "New gate F7. It was A11." while a changed gate or carousel still matters. */
export function formatChangeNotice(
  flight: Flight,
  { gateChange, onwardLeg }: FlightPhase,
  { t }: Localization,
): string | null {
  if (gateChange) {
    const { gate, previousGate, isOnAnotherPier } = gateChange;
    const previousKey = isOnAnotherPier
      ? "phase.previousGateOnAnotherPier"
      : "flight.previousValue";
    return `${t("flight.newGate", { value: gate })} ${t(previousKey, { value: previousGate })}`;
  }
  const { kind, value, previousValue } = getFlightAssignment(flight);
  if (kind === "gate" || previousValue === null || onwardLeg) return null;
  return `${t("flight.newCarousel", { value })} ${t("flight.previousValue", { value: previousValue })}`;
}
