import {
  getDelayMinutes,
  getDisplayStatus,
  getEffectiveTime,
  isFlightDataStale,
  isFlightPending,
} from "../flights";
import type { Flight } from "../models";
import { getAirportDate, getAirportMidnight } from "../time";
import type { ConnectionLeg } from "./connectionAssessment";
import { getCheckInDeadline, getGateDeadline } from "./deadlines";
import { getMinutesBetween, JOURNEY_MINUTES } from "./durations";
import { type GateChange, getGateChange } from "./gateChange";

/** The fact that leads the phase card. */
export type FlightPhaseKind =
  /** The date and time: an arrival over an hour away, or a departure before check-in. */
  | "upcoming"
  /** A departure that is 2 h or more late, until it is time to go to the gate. */
  | "long_delay"
  | "check_in"
  /** Check-in has closed, or passengers are called, and the feed has no gate. */
  | "awaiting_gate"
  | "gate"
  | "gate_changed"
  | "boarding"
  | "last_call"
  | "gate_closed"
  | "departed"
  /** An arrival that is due within the hour, or overdue. */
  | "approaching"
  /** Landed, and the feed has no carousel. */
  | "landed"
  | "carousel"
  /** Landed, with an onward flight on the same booking. */
  | "transfer"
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
  /** The departure that an arrival connects to. Its gate replaces the carousel. */
  onwardLeg: ConnectionLeg | null;
  /** True for the departure of a connection, whose passengers checked in at their origin. */
  isOnwardLeg: boolean;
}

const INBOUND_PHASE_KINDS = new Set<FlightPhaseKind>(["upcoming", "approaching", "transfer"]);

function isBeforeDeadline(deadline: string, now: Date): boolean {
  return now.getTime() < Date.parse(deadline);
}

export function hasLongDelay(flight: Flight): boolean {
  return getDelayMinutes(flight) >= JOURNEY_MINUTES.disruptionDelay;
}

function getRemainingMinutes(flight: Flight, now: Date): number {
  return getMinutesBetween(now, getEffectiveTime(flight));
}

function getPreLandingKind(arrival: Flight, now: Date): FlightPhaseKind {
  const isWithinLead = getRemainingMinutes(arrival, now) <= JOURNEY_MINUTES.approachPhaseLead;
  return isWithinLead ? "approaching" : "upcoming";
}

function getPreBoardingKind(departure: Flight, now: Date): FlightPhaseKind {
  const { gate, checkInCounters, passengerInstruction, scheduledTime } = departure;
  const isGateDue =
    passengerInstruction === "go_to_gate" ||
    getRemainingMinutes(departure, now) <= JOURNEY_MINUTES.gatePhaseLead;
  if (hasLongDelay(departure) && !isGateDue) return "long_delay";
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
      return flight.direction === "arrival"
        ? getPreLandingKind(flight, now)
        : getPreBoardingKind(flight, now);
  }
}

/** A connecting passenger skips baggage reclaim and check-in. */
function getConnectingPhaseKind(flight: Flight, now: Date): FlightPhaseKind {
  const kind = getPhaseKind(flight, now);
  if (kind === "landed" || kind === "carousel") return "transfer";
  return kind === "check_in" ? "awaiting_gate" : kind;
}

function getCountdownMinutes(flight: Flight, now: Date): number | null {
  const minutes = getRemainingMinutes(flight, now);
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

/**
 * `feedCheckedAt` is the time of the feed read that `flight` reflects. `onwardLeg` is the departure
 * of the connection on one booking that `flight` is either leg of.
 */
export function getFlightPhase(
  flight: Flight,
  now: Date,
  feedCheckedAt: string | null,
  onwardLeg: ConnectionLeg | null = null,
): FlightPhase {
  const kind = onwardLeg ? getConnectingPhaseKind(flight, now) : getPhaseKind(flight, now);
  const isOnwardLeg = onwardLeg?.flight.id === flight.id;
  const isActive = isFlightPending(flight, now) && kind !== "gate_closed";
  const isActiveDeparture = isActive && flight.direction === "departure";
  const checkInDeadline = getCheckInDeadline(flight);
  const gateDeadline = getGateDeadline(flight);

  const hasCountdown = isActive && !isFlightDataStale(feedCheckedAt, now);
  const hasCheckInDeadline =
    !isOnwardLeg && isBeforeBoarding(flight, now) && isBeforeDeadline(checkInDeadline, now);
  const hasGateDeadline =
    isActiveDeparture && kind !== "last_call" && isBeforeDeadline(gateDeadline, now);
  return {
    kind,
    countdownMinutes: hasCountdown ? getCountdownMinutes(flight, now) : null,
    departureNight: isActiveDeparture ? getDepartureNight(flight) : null,
    gateChange: isActiveDeparture ? getGateChange(flight) : null,
    checkInDeadline: hasCheckInDeadline ? checkInDeadline : null,
    gateDeadline: hasGateDeadline ? gateDeadline : null,
    onwardLeg: !isOnwardLeg && INBOUND_PHASE_KINDS.has(kind) ? onwardLeg : null,
    isOnwardLeg,
  };
}
