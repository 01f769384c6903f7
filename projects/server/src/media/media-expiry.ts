import { addMilliseconds } from "date-fns/addMilliseconds";
import { millisecondsInMinute, millisecondsInWeek } from "date-fns/constants";

// The sum of the next three durations is the documented limit for serving a removed image.
export const MEDIA_CLEANUP_INTERVAL_MS = millisecondsInMinute;
export const MEDIA_CACHE_TTL_MS = 4 * millisecondsInMinute;
/** Lets a form load the preview of an upload, and a phone the images of the list that it shows. */
const GRACE_PERIOD_MS = 10 * millisecondsInMinute;

/** An open form may still refer to an unused image, and saving it makes the image used again. */
const RETENTION_MS = millisecondsInWeek;

/** Returns the time at which an image is deleted if it stays unused from `unusedSince`. */
export function getExpiryTime(unusedSince: Date): Date {
  return addMilliseconds(unusedSince, RETENTION_MS);
}

/** An image is served while it is in use, which a null `expiresAt` marks, and for a grace period. */
export function isMediaServed(expiresAt: Date | null, now: Date): boolean {
  if (expiresAt === null) return true;
  const unusedSinceMs = expiresAt.getTime() - RETENTION_MS;
  return now.getTime() < unusedSinceMs + GRACE_PERIOD_MS;
}
