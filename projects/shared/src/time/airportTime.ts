import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

/** Türkiye keeps UTC+3 all year. */
export const AIRPORT_UTC_OFFSET = "+03:00";
export const AIRPORT_UTC_OFFSET_MINUTES = 180;
const AIRPORT_UTC_OFFSET_MS = AIRPORT_UTC_OFFSET_MINUTES * millisecondsInMinute;

/** A Date, or an ISO 8601 time with an offset. */
export type Instant = Date | string;

/** Returns `instant` as `YYYY-MM-DDTHH:mm:ss+03:00`. */
export function toAirportIsoTime(instant: Instant): string {
  const shiftedTime = new Date(new Date(instant).getTime() + AIRPORT_UTC_OFFSET_MS);
  return shiftedTime.toISOString().slice(0, 19) + AIRPORT_UTC_OFFSET;
}

/** Returns the Istanbul calendar date of `instant`, moved by `dayOffset` days, as `YYYY-MM-DD`. */
export function getAirportDate(instant: Instant, dayOffset = 0): string {
  const movedTime = new Date(new Date(instant).getTime() + dayOffset * millisecondsInDay);
  return toAirportIsoTime(movedTime).slice(0, 10);
}

/** Returns the instant at which the Istanbul calendar date `date` (`YYYY-MM-DD`) begins. */
export function getAirportMidnight(date: string): Date {
  return new Date(`${date}T00:00:00${AIRPORT_UTC_OFFSET}`);
}
