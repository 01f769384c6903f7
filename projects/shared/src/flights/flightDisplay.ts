import type { Flight } from "../models";
import { getAirportDate } from "../time";
import {
  getDelayMinutes,
  getEffectiveTime,
  isCancelledOrDiverted,
  isFlightLate,
} from "./flightTiming";

interface TimeDisplay {
  /** The time to show large: the effective one, or the scheduled one when `isCancelled`. */
  time: string;
  /** The flight was cancelled or diverted, so it has no time at this airport. */
  isCancelled: boolean;
  isLate: boolean;
  /** `time` differs from the scheduled time. */
  isRetimed: boolean;
  /** `time` falls on another date than the scheduled time. */
  isOnAnotherDate: boolean;
}

export function getTimeDisplay(flight: Flight): TimeDisplay {
  const isCancelled = isCancelledOrDiverted(flight);
  const time = isCancelled ? flight.scheduledTime : getEffectiveTime(flight);
  return {
    time,
    isCancelled,
    isLate: !isCancelled && isFlightLate(flight),
    isRetimed: !isCancelled && getDelayMinutes(flight) !== 0,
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
