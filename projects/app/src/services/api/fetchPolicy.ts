import { FEED_CHECKED_AT_HEADER, isoTimeSchema } from "@leylek/shared";
import type { UseQueryOptions } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";
import { millisecondsInHour } from "date-fns/constants";
import * as z from "zod";

import type { Clock, LocalDatabase } from "../../dependencies";
import { reportError } from "../../lib/reportError";
import { readCacheEntry, renewCacheEntry, writeCacheEntry } from "../storage/cacheStore";
import { isFlightNotFoundError } from "./apiErrors";
import type { Resource, ResourceCopy } from "./resource";

export const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 2000;

const responseHeadersSchema = z.object({
  etag: z.string().nullable().catch(null),
  [FEED_CHECKED_AT_HEADER]: isoTimeSchema.nullable().catch(null),
});

interface FetchServices {
  httpClient: AxiosInstance;
  database: LocalDatabase;
  clock: Clock;
}

async function readCachedCopy<Data>(
  resource: Resource<Data>,
  database: LocalDatabase,
): Promise<ResourceCopy<Data> | undefined> {
  try {
    const entry = await readCacheEntry(database, resource.path);
    if (!entry) return undefined;
    const { json, ...metadata } = entry;
    return { ...metadata, data: resource.parseBody(JSON.parse(json)) };
  } catch (error) {
    reportError(error);
    return undefined;
  }
}

async function fetchCopy<Data>(
  resource: Resource<Data>,
  cachedCopy: ResourceCopy<Data> | undefined,
  { httpClient, database, clock }: FetchServices,
): Promise<ResourceCopy<Data>> {
  const baseCopy = cachedCopy?.etag ? cachedCopy : undefined;
  const response = await httpClient.get<unknown>(resource.path, {
    headers: baseCopy && { "If-None-Match": baseCopy.etag },
    params: baseCopy && resource.getDeltaParameters?.(baseCopy.data),
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: (status) => status === 200 || status === 304,
  });

  const headers = responseHeadersSchema.parse(response.headers);
  const times = {
    fetchedAt: clock.getNow().toISOString(),
    feedCheckedAt: headers[FEED_CHECKED_AT_HEADER],
  };

  // A failed cache write, as on a full disk, must not withhold fresh data from the screen.
  if (baseCopy && response.status === 304) {
    const renewedCopy = { ...baseCopy, ...times };
    await renewCacheEntry(database, resource.path, renewedCopy).catch(reportError);
    return renewedCopy;
  }
  const data = resource.parseBody(response.data, baseCopy?.data);
  const metadata = { ...times, etag: headers.etag };
  const json = JSON.stringify(data);
  await writeCacheEntry(database, resource.path, { ...metadata, json }).catch(reportError);
  return { ...metadata, data };
}

/**
 * The fetch policy of every resource: show the SQLite copy first, revalidate it with its ETag
 * within REQUEST_TIMEOUT_MS, retry once after RETRY_DELAY_MS, and store only a valid response.
 */
export function createResourceQuery<Data>(
  resource: Resource<Data>,
  services: FetchServices,
): UseQueryOptions<ResourceCopy<Data>> {
  return {
    queryKey: [resource.path],
    async queryFn({ client, queryKey }) {
      let cachedCopy = client.getQueryData<ResourceCopy<Data>>(queryKey);
      if (!cachedCopy) {
        cachedCopy = await readCachedCopy(resource, services.database);
        // updatedAt 0 keeps the query stale until the server has confirmed the copy.
        client.setQueryData(queryKey, cachedCopy, { updatedAt: 0 });
      }
      return fetchCopy(resource, cachedCopy, services);
    },
    retry: (failureCount, error) => failureCount < 1 && !isFlightNotFoundError(error),
    retryDelay: RETRY_DELAY_MS,
    staleTime: resource.maxAgeMs,
    // After the default 5 min, each return to the app would read and validate every list again.
    gcTime: millisecondsInHour,
    refetchInterval: resource.refreshIntervalMs,
    // "Offline" is derived from failed requests: a captive portal counts as connected.
    networkMode: "always",
    // parseBody keeps the identity of unchanged records; a deep comparison would only cost time.
    structuralSharing: false,
  };
}
