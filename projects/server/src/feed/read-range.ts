import {
  getAirportDate,
  getAirportMidnight,
  getEffectiveTime,
  isFlightPending,
} from "@leylek/shared";
import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { subHours } from "date-fns/subHours";
import { sql } from "kysely";

import type { Database } from "../db/database";
import { readStoredFlights } from "../flights/flight-store";
import type { StoredFlight } from "../flights/stored-flight";
import type { Board } from "./boards";

const NEAR_READ_PAST_HOURS = 2;
const NEAR_READ_FUTURE_HOURS = 4;

export interface TimeRange {
  start: Date;
  /** Exclusive. */
  end: Date;
}

export function getNearReadEnd(now: Date): Date {
  return addHours(now, NEAR_READ_FUTURE_HOURS);
}

/** Starts 2 h ago, or earlier when a flight of `board` from before then is still pending. */
export async function getNearReadRange(
  database: Database,
  board: Board,
  now: Date,
): Promise<TimeRange> {
  const defaultStart = subHours(now, NEAR_READ_PAST_HOURS);
  const delayedFlights = await readStoredFlights(
    database,
    sql`direction = ${board.direction} and scope = ${board.scope}
      and scheduled_time < ${defaultStart} and latest_time >= ${defaultStart}`,
  );
  const pendingTimes = delayedFlights
    .filter((flight) => isFlightPending(flight, now))
    .map((flight) => flight.scheduledTime);
  return {
    start: min([defaultStart, ...pendingTimes]),
    end: getNearReadEnd(now),
  };
}

/** Extends `nearRange` over today and tomorrow, and back to each of `flightsToCover`. */
export function getFullReadRange(
  nearRange: TimeRange,
  flightsToCover: StoredFlight[],
  now: Date,
): TimeRange {
  const midnight = getAirportMidnight(getAirportDate(now));
  return {
    start: min([nearRange.start, midnight, ...flightsToCover.map(getEarliestTime)]),
    end: getAirportMidnight(getAirportDate(now, 2)),
  };
}

/** The feed sorts rows by schedule but selects them by estimate, so a read must span both. */
export function getEarliestTime(flight: StoredFlight): Date {
  return min([flight.scheduledTime, getEffectiveTime(flight)]);
}

/** The feed's lists may stop at midnight, so each Istanbul date is requested separately. */
export function splitRangeByDate({ start, end }: TimeRange): TimeRange[] {
  const nextMidnight = getAirportMidnight(getAirportDate(start, 1));
  if (end <= nextMidnight) return [{ start, end }];
  return [{ start, end: nextMidnight }, ...splitRangeByDate({ start: nextMidnight, end })];
}
