import * as z from "zod";

import type { CacheMetadata } from "../storage/cacheStore";

/** One GET endpoint of the server. */
export interface Resource<Data> {
  /** The path with its query. It is also the cache key. */
  path: string;
  /** Validates a response body or a cached copy of `Data`, and throws when it is invalid. */
  parseBody: (body: unknown, cachedData?: Data) => Data;
  /** Query parameters that let the server answer with only what changed since `cachedData`. */
  getDeltaParameters?: (cachedData: Data) => Record<string, string | number>;
  /** How long a response counts as current when a screen opens or the app returns. */
  maxAgeMs: number;
  /** The polling interval while a screen that shows the resource is visible. */
  refreshIntervalMs?: number;
}

export interface ResourceCopy<Data> extends CacheMetadata {
  data: Data;
}

/** An array schema that drops the records which this app version cannot parse. */
export function keepValidRecords<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((records) =>
    records.flatMap((record) => {
      const result = itemSchema.safeParse(record);
      return result.success ? [result.data] : [];
    }),
  );
}
