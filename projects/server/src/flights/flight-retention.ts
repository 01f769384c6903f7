import { type Flight, getAirportDate } from "@leylek/shared";
import { subHours } from "date-fns/subHours";

import type { Database } from "../db/database";
import { incrementDatasetRevision } from "../db/dataset-revisions";
import { recordListChanges } from "./flight-lists";
import { toStoredFlight } from "./stored-flight";

// Both count from the later of a flight's scheduled and estimated time.
const LISTING_HOURS = 24;
const RETENTION_HOURS = 48;

type FlightTimes = Pick<Flight, "scheduledTime" | "estimatedTime">;

function getLatestTimeMs({ scheduledTime, estimatedTime }: FlightTimes): number {
  return Math.max(Date.parse(scheduledTime), Date.parse(estimatedTime ?? scheduledTime));
}

export function isWithinListingPeriod(times: FlightTimes, now: Date): boolean {
  return getLatestTimeMs(times) >= subHours(now, LISTING_HOURS).getTime();
}

export function isWithinRetentionPeriod(times: FlightTimes, now: Date): boolean {
  return getLatestTimeMs(times) >= subHours(now, RETENTION_HOURS).getTime();
}

async function unlistPastFlights(
  transaction: Database,
  revision: number,
  now: Date,
): Promise<void> {
  const rows = await transaction
    .updateTable("flights")
    .set({ isListed: false, revision })
    .where("isListed", "=", true)
    .where("latestTime", "<", subHours(now, LISTING_HOURS))
    .returningAll()
    .execute();
  const changes = rows
    .map(toStoredFlight)
    .map((current) => ({ previous: { ...current, isListed: true }, current }));
  await recordListChanges(transaction, changes, revision, now);
}

async function deleteExpiredFlights(transaction: Database, now: Date): Promise<void> {
  const expiryTime = subHours(now, RETENTION_HOURS);
  await transaction.deleteFrom("flights").where("latestTime", "<", expiryTime).execute();

  // A long delay keeps a flight, and so its list, beyond the retention of its scheduled date.
  const { oldestTime } = await transaction
    .selectFrom("flights")
    .select(({ fn }) => fn.min<Date | null>("scheduledTime").as("oldestTime"))
    .where("scheduledTime", "<", expiryTime)
    .executeTakeFirstOrThrow();
  await transaction
    .deleteFrom("flightLists")
    .where("day", "<", getAirportDate(oldestTime ?? expiryTime))
    .execute();
}

/**
 * Removes old flights from the lists, and later from the database. Leaving a list is a stored
 * change rather than a filter by each server's clock, so that all servers give the same list.
 */
export async function applyFlightRetention(transaction: Database, now: Date): Promise<void> {
  const revision = await incrementDatasetRevision(transaction, "flights", now);
  await unlistPastFlights(transaction, revision, now);
  await deleteExpiredFlights(transaction, now);
}
