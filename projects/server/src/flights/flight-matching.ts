import { isFlightFinished } from "@leylek/shared";
import { millisecondsInHour } from "date-fns/constants";

import type { FeedRow } from "../feed/feed-row";
import type { StoredFlight } from "./stored-flight";

const MAX_RETIMING_MS = 18 * millisecondsInHour;

interface RowMatch {
  row: FeedRow;
  /** Undefined when the row is a new flight. */
  flight: StoredFlight | undefined;
}

function getScheduleDistanceMs(row: FeedRow, flight: StoredFlight): number {
  return Math.abs(Date.parse(row.scheduledTime) - Date.parse(flight.scheduledTime));
}

/** True when `row` may be `flight` with a new scheduled time. */
export function isPossibleRetiming(row: FeedRow, flight: StoredFlight): boolean {
  return (
    row.flightNumber === flight.operatingFlightNumber &&
    row.direction === flight.direction &&
    row.airportCode === flight.airportCode &&
    !isFlightFinished(flight) &&
    getScheduleDistanceMs(row, flight) <= MAX_RETIMING_MS
  );
}

function isSameMovement(row: FeedRow, flight: StoredFlight): boolean {
  return row.direction === flight.direction && row.scheduledTime === flight.scheduledTime;
}

/**
 * Pairs the rows of one flight number with its stored flights: first by direction and scheduled
 * time, then the rest as possible retimings, the smallest move first.
 */
export function matchRows(rows: FeedRow[], flights: StoredFlight[]): RowMatch[] {
  const pairs = rows
    .flatMap((row) =>
      flights
        .filter((flight) => isSameMovement(row, flight) || isPossibleRetiming(row, flight))
        .map((flight) => ({ row, flight, distanceMs: getScheduleDistanceMs(row, flight) })),
    )
    .sort((first, second) => first.distanceMs - second.distanceMs);

  const flightsByRow = new Map<FeedRow, StoredFlight>();
  const matchedFlights = new Set<StoredFlight>();
  for (const { row, flight } of pairs) {
    if (flightsByRow.has(row) || matchedFlights.has(flight)) continue;
    flightsByRow.set(row, flight);
    matchedFlights.add(flight);
  }
  return rows.map((row) => ({ row, flight: flightsByRow.get(row) }));
}
