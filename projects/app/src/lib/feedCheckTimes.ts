import type { Flight } from "@leylek/shared";

// Every API time carries +03:00, so the times in this module compare as text.

/** A flight as one response gave it. */
export interface FlightCopy {
  flight: Flight;
  feedCheckedAt: string | null;
}

/** The age of data that is composed of several responses is that of the oldest. */
export function getOldestCheckTime(checkTimes: (string | null)[]): string | null {
  return checkTimes.filter((time) => time !== null).sort()[0] ?? null;
}

function isNewerCopy(copy: FlightCopy, other: FlightCopy): boolean {
  if (copy.flight.updatedAt !== other.flight.updatedAt) {
    return copy.flight.updatedAt > other.flight.updatedAt;
  }
  return (copy.feedCheckedAt ?? "") > (other.feedCheckedAt ?? "");
}

/** Returns the newest of `copies`, and the first of several that are equally new. */
export function selectNewestCopy(copies: (FlightCopy | undefined)[]): FlightCopy | undefined {
  return copies.reduce(
    (newest, copy) => (copy && (!newest || isNewerCopy(copy, newest)) ? copy : newest),
    undefined,
  );
}
