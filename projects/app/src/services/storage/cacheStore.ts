import { millisecondsInDay } from "date-fns/constants";

import type { LocalDatabase } from "../../dependencies";
import { APP_VERSION } from "../../lib/appVersion";

const FLIGHT_ENTRY_RETENTION_MS = 3 * millisecondsInDay;

export interface CacheMetadata {
  etag: string | null;
  fetchedAt: string;
  /** The X-Feed-Checked-At header of a flight response. */
  feedCheckedAt: string | null;
}

interface CacheEntry extends CacheMetadata {
  json: string;
}

/**
 * The ETag of another app version's entry reads as null. That version dropped the records it
 * could not parse, so the entry must be fetched in full.
 */
export async function readCacheEntry(
  database: LocalDatabase,
  key: string,
): Promise<CacheEntry | undefined> {
  const [entry] = await database.getAllAsync<CacheEntry>(
    `select json, iif(app_version = ?, etag, null) as etag,
       fetched_at as fetchedAt, feed_checked_at as feedCheckedAt
     from cache_entries where key = ?`,
    [APP_VERSION, key],
  );
  return entry;
}

export async function writeCacheEntry(
  database: LocalDatabase,
  key: string,
  entry: CacheEntry,
): Promise<void> {
  await database.runAsync(
    `replace into cache_entries (key, json, etag, fetched_at, feed_checked_at, app_version)
     values (?, ?, ?, ?, ?, ?)`,
    [key, entry.json, entry.etag, entry.fetchedAt, entry.feedCheckedAt, APP_VERSION],
  );
}

/** Records that the server confirmed the entry with `metadata.etag` as current. */
export async function renewCacheEntry(
  database: LocalDatabase,
  key: string,
  metadata: CacheMetadata,
): Promise<void> {
  await database.runAsync(
    "update cache_entries set fetched_at = ?, feed_checked_at = ? where key = ? and etag = ?",
    [metadata.fetchedAt, metadata.feedCheckedAt, key, metadata.etag],
  );
}

/** Flight entries are keyed by date or id, so they would otherwise accumulate. */
export async function deleteExpiredFlightEntries(
  database: LocalDatabase,
  now: Date,
): Promise<void> {
  const cutoffTime = new Date(now.getTime() - FLIGHT_ENTRY_RETENTION_MS).toISOString();
  await database.runAsync(
    "delete from cache_entries where key like '/flights%' and fetched_at < ?",
    [cutoffTime],
  );
}
