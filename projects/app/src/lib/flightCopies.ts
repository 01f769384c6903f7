import type { Flight } from "@leylek/shared";

/** A flight as one response gave it. */
export interface FlightCopy {
  flight: Flight;
  feedCheckedAt: string | null;
}

// Every API time carries +03:00, so the times compare as text.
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
