import {
  type Flight,
  type FlightPhase,
  formatAirportDate,
  formatAirportTime,
  formatDuration,
  getAirportDate,
  getDelayMinutes,
  getEffectiveTime,
  getFlightPhase,
  getPickupWindow,
  getTimeDisplay,
  STATUS_LABELS,
} from "@leylek/shared";

import type { Localization } from "../i18n/useLocalization";
import { getRelativeDayName } from "./dayLabels";
import { joinLabelParts, preventLineBreaks } from "./joinText";
import {
  formatCheckInAdvice,
  formatCounters,
  formatGateAdvice,
  formatPickupWindow,
} from "./journeyText";

const FIXED_TITLE_KEYS = {
  awaiting_gate: "phase.awaitingGateTitle",
  gate_changed: "phase.gateChangedTitle",
  gate_closed: "phase.gateClosedTitle",
  departed: "phase.departedTitle",
  landed: "phase.landedTitle",
  transfer: "phase.transferTitle",
  cancelled: "phase.cancelledTitle",
  diverted: "phase.divertedTitle",
  no_recent_update: "phase.noUpdateTitle",
} as const;

const FIXED_ADVICE_KEYS = {
  long_delay: "phase.longDelayAdvice",
  gate_closed: "phase.missedAdvice",
  departed: "phase.missedAdvice",
  cancelled: "phase.cancelledAdvice",
  diverted: "phase.divertedAdvice",
  no_recent_update: "phase.noUpdateAdvice",
} as const;

/** Calling such a departure "tomorrow" makes travellers come a night late. */
function isDepartureTonight({ departureNight }: FlightPhase, now: Date): boolean {
  return departureNight?.eveningDate === getAirportDate(now);
}

/** Names the day of the displayed time, such as "Today" or "Tonight". Null for a distant date. */
export function getFlightDayName(flight: Flight, now: Date, t: Localization["t"]): string | null {
  if (isDepartureTonight(getFlightPhase(flight, now, null), now)) return t("phase.tonight");
  return getRelativeDayName(getTimeDisplay(flight).time, now, t);
}

/** Returns the one fact that matters in the phase. */
export function formatPhaseTitle(
  flight: Flight,
  phase: FlightPhase,
  now: Date,
  { t, language }: Localization,
): string {
  const { gate, carousel, passengerInstruction } = flight;
  switch (phase.kind) {
    case "upcoming": {
      if (isDepartureTonight(phase, now)) return t("phase.tonightTitle");
      const time = getEffectiveTime(flight);
      const date = preventLineBreaks(formatAirportDate(time, language));
      return joinLabelParts(getRelativeDayName(time, now, t), date);
    }
    case "long_delay":
      return t("phase.longDelayTitle", {
        duration: formatDuration(getDelayMinutes(flight), language),
      });
    case "approaching":
      return phase.countdownMinutes === null
        ? t("phase.dueTitle", { time: formatAirportTime(getEffectiveTime(flight)) })
        : t("phase.arrivalCountdown", {
            duration: formatDuration(phase.countdownMinutes, language),
          });
    case "check_in": {
      const counters = flight.checkInCounters && formatCounters(flight.checkInCounters);
      return counters === null
        ? t("phase.checkInOpenTitle")
        : t("phase.checkInTitle", { counters });
    }
    case "gate":
      return t(passengerInstruction === "go_to_gate" ? "phase.goToGateTitle" : "phase.gateTitle", {
        gate,
      });
    case "boarding":
      return gate === null ? STATUS_LABELS.boarding[language] : t("phase.boardingTitle", { gate });
    case "last_call":
      return gate === null ? STATUS_LABELS.last_call[language] : t("phase.lastCallTitle", { gate });
    case "carousel":
      return t("phase.carouselTitle", { carousel });
    default:
      return t(FIXED_TITLE_KEYS[phase.kind]);
  }
}

function formatArrivalAdvice(
  arrival: Flight,
  phase: FlightPhase,
  { t }: Localization,
): string | null {
  if (phase.onwardLeg) return t("phase.inboundAdvice");
  const pickupWindow = getPickupWindow(arrival);
  return pickupWindow && t("phase.pickupEstimate", { window: formatPickupWindow(pickupWindow) });
}

/** Returns what the traveller should do next. */
export function formatPhaseAdvice(
  flight: Flight,
  phase: FlightPhase,
  localization: Localization,
): string | null {
  switch (phase.kind) {
    case "upcoming":
      return flight.direction === "arrival"
        ? formatArrivalAdvice(flight, phase, localization)
        : formatCheckInAdvice(flight, phase, localization);
    case "check_in":
      return formatCheckInAdvice(flight, phase, localization);
    case "awaiting_gate":
    case "gate":
    case "gate_changed":
      return formatGateAdvice(flight, phase.gateDeadline, localization);
    case "boarding":
    case "last_call":
      return formatGateAdvice(flight, null, localization);
    case "approaching":
    case "landed":
    case "carousel":
      return formatArrivalAdvice(flight, phase, localization);
    case "transfer":
      return null;
    default:
      return localization.t(FIXED_ADVICE_KEYS[phase.kind]);
  }
}
