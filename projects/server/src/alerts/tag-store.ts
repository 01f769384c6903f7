import {
  detectAlertChanges,
  getNotifiedState,
  MAX_SAVED_FLIGHT_COUNT,
  type PushPlatform,
  type TagRequest,
} from "@leylek/shared";
import { subHours } from "date-fns/subHours";

import type { Database } from "../db/database";
import { type StoredFlight, toStoredFlight } from "../flights/stored-flight";
import type { AlertQueue } from "./alert-queue";
import { toAlertFlight } from "./delivery-rules";
import { DeviceError } from "./device-error";

const TAG_RETENTION_HOURS = 24;

interface TagKey {
  deviceId: string;
  flightId: string;
}

/** The row lock serializes a device's requests, and the new time keeps it from expiring meanwhile. */
async function lockDevice(
  transaction: Database,
  deviceId: string,
  now: Date,
): Promise<{ platform: PushPlatform }> {
  const device = await transaction
    .updateTable("devices")
    .set({ lastActiveAt: now })
    .where("id", "=", deviceId)
    .returning("platform")
    .executeTakeFirst();
  if (device) return device;
  throw new DeviceError("device_not_registered", "The device is unknown; call PUT /device first");
}

/** With the lock, a concurrent ingest either commits before this read or finds the new tag. */
async function lockFlight(transaction: Database, flightId: string): Promise<StoredFlight> {
  const row = await transaction
    .selectFrom("flights")
    .selectAll()
    .where("id", "=", flightId)
    .forShare()
    .executeTakeFirst();
  if (row) return toStoredFlight(row);
  throw new DeviceError("flight_not_found", `No flight with flightId "${flightId}"`);
}

async function assertTagCapacity(transaction: Database, key: TagKey): Promise<void> {
  const otherTags = await transaction
    .selectFrom("tags")
    .select("id")
    .where("deviceId", "=", key.deviceId)
    .where("flightId", "!=", key.flightId)
    .execute();
  if (otherTags.length < MAX_SAVED_FLIGHT_COUNT) return;
  throw new DeviceError("tag_limit_reached", `A device has at most ${MAX_SAVED_FLIGHT_COUNT} tags`);
}

function resolveSavedNumber(flight: StoredFlight, savedNumber: string): string {
  const isCodeshare = flight.codeshares.some(({ flightNumber }) => flightNumber === savedNumber);
  return isCodeshare ? savedNumber : flight.operatingFlightNumber;
}

/**
 * A new tag starts from `lastSeenState` and is compared at once. An existing one keeps its state.
 * @throws DeviceError for an unknown device or flight, or when the device has too many tags.
 */
export function addTag(
  database: Database,
  queue: AlertQueue,
  request: TagKey & TagRequest,
  now: Date,
): Promise<void> {
  const { deviceId, flightId } = request;
  return database.transaction().execute(async (transaction) => {
    const { platform } = await lockDevice(transaction, deviceId, now);
    const flight = await lockFlight(transaction, flightId);
    await assertTagCapacity(transaction, request);

    const savedNumber = resolveSavedNumber(flight, request.savedNumber);
    const initialState = getNotifiedState({ ...flight, ...request.lastSeenState });
    const { lastNotifiedState } = await transaction
      .insertInto("tags")
      .values({ deviceId, flightId, savedNumber, lastNotifiedState: initialState })
      .onConflict((conflict) =>
        conflict.columns(["deviceId", "flightId"]).doUpdateSet({ savedNumber }),
      )
      .returning("lastNotifiedState")
      .executeTakeFirstOrThrow();

    const changes = detectAlertChanges(lastNotifiedState, toAlertFlight(flight, lastNotifiedState));
    if (changes.length > 0) await queue.enqueueJobs(transaction, [{ flightId, platform }]);
  });
}

export async function removeTag(database: Database, key: TagKey): Promise<void> {
  await database
    .deleteFrom("tags")
    .where("deviceId", "=", key.deviceId)
    .where("flightId", "=", key.flightId)
    .execute();
}

export async function deleteExpiredTags(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom("tags")
    .using("flights")
    .whereRef("flights.id", "=", "tags.flightId")
    .where("flights.latestTime", "<", subHours(now, TAG_RETENTION_HOURS))
    .execute();
}
