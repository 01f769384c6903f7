import type { Clock } from "@leylek/server/context";

/** A running clock that is `offsetMs` ahead of the system's. */
export function createOffsetClock(offsetMs: number): Clock {
  return { getNow: () => new Date(Date.now() + offsetMs) };
}
