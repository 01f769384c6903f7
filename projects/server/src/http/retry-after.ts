import { millisecondsInSecond } from "date-fns/constants";

/** Reads a Retry-After header, in seconds or as an HTTP date. Returns null for any other value. */
export function parseRetryAfterMs(header: string | null | undefined, now: Date): number | null {
  if (!header) return null;
  if (/^\d+$/.test(header)) return Number(header) * millisecondsInSecond;
  const retryAtMs = Date.parse(header);
  return Number.isNaN(retryAtMs) ? null : Math.max(retryAtMs - now.getTime(), 0);
}
