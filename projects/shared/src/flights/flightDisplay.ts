import type { Flight } from "../models";
import { getAirportDate } from "../time";
import {
  getDelayMinutes,
  getEffectiveTime,
  isCancelledOrDiverted,
  isFlightLate,
} from "./flightTiming";

interface TimeDisplay {
  /** The time to show large: the effective one, or the scheduled one when `isCancelledOrDiverted`. */
  time: string;
  /** The flight has no time at this airport. */
  isCancelledOrDiverted: boolean;
  isLate: boolean;
  /** `time` differs from the scheduled time. */
  isRetimed: boolean;
  /** `time` falls on another date than the scheduled time. */
  isOnAnotherDate: boolean;
}

export function getTimeDisplay(flight: Flight): TimeDisplay {
  const isOperating = !isCancelledOrDiverted(flight);
  const time = isOperating ? getEffectiveTime(flight) : flight.scheduledTime;
  return {
    time,
    isCancelledOrDiverted: !isOperating,
    isLate: isOperating && isFlightLate(flight),
    isRetimed: isOperating && getDelayMinutes(flight) !== 0,
    isOnAnotherDate: getAirportDate(time) !== getAirportDate(flight.scheduledTime),
  };
}

/** Where the traveller goes: the gate of a departure or the carousel of an arrival. */
export interface FlightAssignment {
  kind: "gate" | "carousel";
  /** Null until it is announced, and for a cancelled or diverted flight. */
  value: string | null;
  /** Set only while `value` replaces a different one. */
  previousValue: string | null;
}

export function getFlightAssignment(flight: Flight): FlightAssignment {
  const kind = flight.direction === "departure" ? "gate" : "carousel";
  const value = isCancelledOrDiverted(flight) ? null : flight[kind];
  const previousValue = kind === "gate" ? flight.previousGate : flight.previousCarousel;
  const isChanged = value !== null && previousValue !== value;
  return { kind, value, previousValue: isChanged ? previousValue : null };
}
