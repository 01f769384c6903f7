import { randomBytes } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { toAirportIsoTime } from "@leylek/shared";

import type { FeedRow } from "../feed/feed-row";
import { resolveProgress } from "../feed/remarks";
import { describeAirport } from "./airports";
import { listChangeEvents } from "./change-events";
import { isWithinListingPeriod } from "./flight-retention";
import type { StoredFlight } from "./stored-flight";

const ID_BYTE_COUNT = 8;
const MAX_CHANGE_EVENT_COUNT = 100;

/** Returns the gate or carousel that was assigned before the latest one. */
function getPreviousAssignment(
  assignment: string | null,
  lastAssignment: string | null = null,
  previousAssignment: string | null = null,
): string | null {
  const isReassigned = assignment !== null && assignment !== lastAssignment;
  return isReassigned ? lastAssignment : previousAssignment;
}

/** Applies `row` to `stored`, or to a new flight. Returns null when the row changes nothing. */
export function mergeFeedRow(
  row: FeedRow,
  stored: StoredFlight | undefined,
  revision: number,
  now: Date,
): StoredFlight | null {
  const version = { revision, updatedAt: toAirportIsoTime(now) };
  const flight: StoredFlight = {
    id: stored?.id ?? randomBytes(ID_BYTE_COUNT).toString("hex"),
    direction: row.direction,
    scope: row.scope,
    operatingCarrierCode: row.carrierCode,
    operatingFlightNumber: row.flightNumber,
    codeshares: row.codeshares,
    airportCode: row.airportCode,
    ...describeAirport(row.airportCode, row.cityName),
    scheduledTime: row.scheduledTime,
    estimatedTime: row.estimatedTime,
    actualTime: null,
    ...resolveProgress(row, stored),
    checkInCounters: row.checkInCounters,
    gate: row.gate,
    lastAssignedGate: row.gate ?? stored?.lastAssignedGate ?? null,
    previousGate: getPreviousAssignment(row.gate, stored?.lastAssignedGate, stored?.previousGate),
    carousel: row.carousel,
    lastAssignedCarousel: row.carousel ?? stored?.lastAssignedCarousel ?? null,
    previousCarousel: getPreviousAssignment(
      row.carousel,
      stored?.lastAssignedCarousel,
      stored?.previousCarousel,
    ),
    changeEvents: stored?.changeEvents ?? [],
    isListed: isWithinListingPeriod(row, now),
    ...version,
  };
  if (!stored) return flight;
  if (isDeepStrictEqual(flight, { ...stored, ...version })) return null;

  const changeEvents = [...stored.changeEvents, ...listChangeEvents(stored, flight)];
  return { ...flight, changeEvents: changeEvents.slice(-MAX_CHANGE_EVENT_COUNT) };
}
