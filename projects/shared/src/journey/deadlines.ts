import { getEffectiveTime } from "../flights";
import type { Flight } from "../models";
import { JOURNEY_MINUTES, shiftByMinutes } from "./durations";

/** Flights to these countries have an additional security check at the gate. */
const EXTRA_SCREENING_COUNTRY_CODES = new Set<string | null>(["US", "GB", "CA", "IL"]);

/** Counts from the scheduled time: a delay does not extend check-in. */
export function getCheckInDeadline(departure: Flight): string {
  return shiftByMinutes(
    departure.scheduledTime,
    -JOURNEY_MINUTES.checkInCloseLead[departure.scope],
  );
}

/** Returns how long before `departure` its passengers must be at the gate. */
export function getGateLeadMinutes(departure: Flight): number {
  const { standard, extraScreening } = JOURNEY_MINUTES.gateLead;
  return EXTRA_SCREENING_COUNTRY_CODES.has(departure.countryCode) ? extraScreening : standard;
}

/** Returns the ISO time by which to be at the gate. It counts from the effective time. */
export function getGateDeadline(departure: Flight): string {
  return shiftByMinutes(getEffectiveTime(departure), -getGateLeadMinutes(departure));
}
