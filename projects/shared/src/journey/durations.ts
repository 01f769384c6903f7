import { millisecondsInMinute, minutesInHour } from "date-fns/constants";

import type { Language } from "../models";
import { DURATION_UNITS, formatDuration, type Instant, toAirportIsoTime } from "../time";

export interface MinuteRange {
  minMinutes: number;
  maxMinutes: number;
}

/**
 * Every duration of the journey rules, in minutes. They are planning estimates: the boarding pass
 * and the airport's screens override them.
 */
export const JOURNEY_MINUTES = {
  /** A flight further ahead than this has no countdown. */
  countdownHorizon: 24 * minutesInHour,
  /** A departure up to this long after midnight belongs to the night of the previous date. */
  nightEnd: 4 * minutesInHour,
  /** Known check-in counters lead the phase card from this long before the scheduled time. */
  checkInPhaseLead: 6 * minutesInHour,
  /** Counters close this long before the scheduled time. Turkish Airlines' rule; others vary. */
  checkInCloseLead: { international: 60, domestic: 45 },
  /** Be at the gate this long before departure. Turkish Airlines' rule. */
  gateLead: { standard: 20, extraScreening: 30 },
  /** The gate replaces a long delay on the phase card from this long before departure. */
  gatePhaseLead: 90,
  /** The landing replaces the date on the phase card from this long before it. */
  approachPhaseLead: minutesInHour,

  /** The longest scheduled interval between an arrival and a departure that may be a connection. */
  maxConnection: 24 * minutesInHour,
  /** Taxiing, leaving the aircraft and walking to the transfer point. */
  landingToTransfer: { minMinutes: 20, maxMinutes: 40 },
  transferSecurity: { minMinutes: 5, maxMinutes: 15 },
  /** Applies between an international and a domestic flight, in either order. */
  passportControl: { minMinutes: 15, maxMinutes: 40 },
  /** A connection is sufficient when its worst case leaves this buffer. */
  sufficientBuffer: 15,
  /** The interval to advise for separate tickets, which need baggage reclaim and a new check-in. */
  separateTickets: 4 * minutesInHour,
  /** The shortest connection that allows a visit to the city. */
  minCityLayover: 8 * minutesInHour,
  /** 1 h to leave the airport, 1 h 15 min each way by road, and 2 h 30 min back at the airport. */
  cityVisitOverhead: 6 * minutesInHour,
  /** No visit is suggested once less than this remains for the city. */
  minCityVisit: minutesInHour,

  /** From landing until the passengers reach the arrivals hall. */
  landingToArrivalsHall: {
    domestic: { minMinutes: 25, maxMinutes: 45 },
    international: { minMinutes: 40, maxMinutes: 80 },
  },
  /** A departure that is at least this late is disrupted. */
  disruptionDelay: 2 * minutesInHour,
} as const;

/** Ranges that end at or below this value are formatted in minutes alone. */
const MAX_MINUTES_WITHOUT_HOURS = 90;

/** Returns `instant` moved by `minutes`, as an ISO time at +03:00. */
export function shiftByMinutes(instant: Instant, minutes: number): string {
  return toAirportIsoTime(new Date(new Date(instant).getTime() + minutes * millisecondsInMinute));
}

function toEpochMinute(instant: Instant): number {
  return Math.floor(new Date(instant).getTime() / millisecondsInMinute);
}

/** Ignores seconds, so that the result agrees with the two times as shown in `HH:mm`. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return toEpochMinute(end) - toEpochMinute(start);
}

/** Returns "12–18 min" or "2 h 5 min – 2 h 41 min". Neither bound may be negative. */
export function formatMinuteRange(
  { minMinutes, maxMinutes }: MinuteRange,
  language: Language,
): string {
  if (minMinutes === maxMinutes) return formatDuration(minMinutes, language);
  if (maxMinutes <= MAX_MINUTES_WITHOUT_HOURS) {
    return `${minMinutes}–${maxMinutes} ${DURATION_UNITS[language].minute}`;
  }
  return `${formatDuration(minMinutes, language)} – ${formatDuration(maxMinutes, language)}`;
}
