import { getDisplayStatus, getEffectiveTime, isFlightDataStale, isFlightPending } from "../flights";
import type { Flight } from "../models";
import { getAirportDate, getAirportMidnight } from "../time";
import { getCheckInDeadline, getGateDeadline } from "./deadlines";
import { getMinutesBetween, JOURNEY_MINUTES } from "./durations";
import { type GateChange, getGateChange } from "./gateChange";

/** The fact that leads the phase card. */
export type FlightPhaseKind =
  /** The date and time: an arrival that has not landed, or a departure before check-in. */
  | "upcoming"
  | "check_in"
  /** Check-in has closed, or passengers are called, and the feed has no gate. */
  | "awaiting_gate"
  | "gate"
  | "gate_changed"
  | "boarding"
  | "last_call"
  | "gate_closed"
  | "departed"
  /** Landed, and the feed has no carousel. */
  | "landed"
  | "carousel"
  | "cancelled"
  | "diverted"
  | "no_recent_update";

/** The two Istanbul dates (`YYYY-MM-DD`) that the night of a departure spans. */
interface DepartureNight {
  eveningDate: string;
  morningDate: string;
}

/** Each nullable field is null whenever the card must not show it. */
export interface FlightPhase {
  kind: FlightPhaseKind;
  /** Minutes until the effective time, at least 1. */
  countdownMinutes: number | null;
  departureNight: DepartureNight | null;
  gateChange: GateChange | null;
  /** ISO time; null from that time on. */
  checkInDeadline: string | null;
  /** ISO time; null from that time on, and from the last call. */
  gateDeadline: string | null;
}

function isBeforeDeadline(deadline: string, now: Date): boolean {
  return now.getTime() < Date.parse(deadline);
}

function getPreBoardingKind(departure: Flight, now: Date): FlightPhaseKind {
  const { gate, checkInCounters, passengerInstruction, scheduledTime } = departure;
  if (gate !== null) return getGateChange(departure) ? "gate_changed" : "gate";
  if (passengerInstruction === "go_to_gate") return "awaiting_gate";
  if (!isBeforeDeadline(getCheckInDeadline(departure), now)) return "awaiting_gate";
  if (passengerInstruction === "check_in_open") return "check_in";
  const isWithinLead = getMinutesBetween(now, scheduledTime) <= JOURNEY_MINUTES.checkInPhaseLead;
  return checkInCounters !== null && isWithinLead ? "check_in" : "upcoming";
}

function getPhaseKind(flight: Flight, now: Date): FlightPhaseKind {
  const status = getDisplayStatus(flight, now);
  switch (status) {
    case "cancelled":
    case "diverted":
    case "no_recent_update":
    case "departed":
    case "gate_closed":
    case "last_call":
    case "boarding":
      return status;
    case "landed":
    case "baggage":
      return flight.carousel === null ? "landed" : "carousel";
    default:
      return flight.direction === "arrival" ? "upcoming" : getPreBoardingKind(flight, now);
  }
}

function getCountdownMinutes(flight: Flight, now: Date): number | null {
  const minutes = getMinutesBetween(now, getEffectiveTime(flight));
  return minutes > 0 && minutes <= JOURNEY_MINUTES.countdownHorizon ? minutes : null;
}

function getDepartureNight(departure: Flight): DepartureNight | null {
  const time = getEffectiveTime(departure);
  const morningDate = getAirportDate(time);
  const minuteOfDay = getMinutesBetween(getAirportMidnight(morningDate), time);
  if (minuteOfDay > JOURNEY_MINUTES.nightEnd) return null;
  return { eveningDate: getAirportDate(time, -1), morningDate };
}

/** True for a pending departure whose boarding has not started. */
export function isBeforeBoarding(flight: Flight, now: Date): boolean {
  return (
    flight.direction === "departure" &&
    isFlightPending(flight, now) &&
    flight.status !== "boarding" &&
    flight.status !== "gate_closed" &&
    flight.passengerInstruction !== "last_call"
  );
}

/** `feedCheckedAt` is the time of the feed read that `flight` reflects. */
export function getFlightPhase(
  flight: Flight,
  now: Date,
  feedCheckedAt: string | null,
): FlightPhase {
  const kind = getPhaseKind(flight, now);
  const isActive = isFlightPending(flight, now) && kind !== "gate_closed";
  const isActiveDeparture = isActive && flight.direction === "departure";
  const checkInDeadline = getCheckInDeadline(flight);
  const gateDeadline = getGateDeadline(flight);

  const hasCountdown = isActive && !isFlightDataStale(feedCheckedAt, now);
  const hasCheckInDeadline =
    isBeforeBoarding(flight, now) && isBeforeDeadline(checkInDeadline, now);
  const hasGateDeadline =
    isActiveDeparture && kind !== "last_call" && isBeforeDeadline(gateDeadline, now);
  return {
    kind,
    countdownMinutes: hasCountdown ? getCountdownMinutes(flight, now) : null,
    departureNight: isActiveDeparture ? getDepartureNight(flight) : null,
    gateChange: isActiveDeparture ? getGateChange(flight) : null,
    checkInDeadline: hasCheckInDeadline ? checkInDeadline : null,
    gateDeadline: hasGateDeadline ? gateDeadline : null,
  };
}
