import { getEffectiveTime, isFlightPending } from "@leylek/shared";

import { type FeedRow, getRowKey } from "./feed-row";
import { getNearReadEnd } from "./read-range";
import { resolveProgress } from "./remarks";

/** Returns the `rows` that the next near read must list too. The feed may drop a closed flight. */
export function selectExpectedRows(rows: FeedRow[], now: Date): FeedRow[] {
  const nearReadEnd = getNearReadEnd(now);
  return rows.filter((row) => {
    const flight = { ...row, ...resolveProgress(row, undefined), actualTime: null };
    const isInRange = new Date(getEffectiveTime(flight)) < nearReadEnd;
    return isInRange && isFlightPending(flight, now) && flight.status !== "gate_closed";
  });
}

export function hasMissingRow(rows: FeedRow[], expectedRows: FeedRow[]): boolean {
  const keys = new Set(rows.map(getRowKey));
  return expectedRows.some((row) => !keys.has(getRowKey(row)));
}
