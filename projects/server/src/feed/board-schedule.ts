import { getAirportDate } from "@leylek/shared";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { parseRetryAfterMs } from "../http/retry-after";
import { IncompleteBoardError } from "./board-paging";
import type { BoardRead } from "./board-reader";
import { hasMissingRow, selectExpectedRows } from "./expected-rows";
import { FeedStatusError } from "./feed-client";
import type { FeedRow } from "./feed-row";

const FULL_READ_INTERVAL_MS = 10 * millisecondsInMinute;
const MAX_BACKOFF_FACTOR = 8;
const MAX_BACKOFF_MS = 10 * millisecondsInMinute;
const MAX_RETRY_AFTER_MS = millisecondsInHour;

interface BoardSchedule {
  /** Call once for each poll. */
  planRead: (now: Date) => "full" | "near" | "none";
  isBackingOff: () => boolean;
  recordRead: (read: BoardRead) => void;
}

function getBackoffMs(error: Error, failureCount: number, intervalMs: number, now: Date): number {
  const factor = Math.min(2 ** failureCount, MAX_BACKOFF_FACTOR);
  const retryAfterHeader = error instanceof FeedStatusError ? error.retryAfterHeader : null;
  return Math.max(
    Math.min(factor * intervalMs, MAX_BACKOFF_MS),
    Math.min(parseRetryAfterMs(retryAfterHeader, now) ?? 0, MAX_RETRY_AFTER_MS),
  );
}

/** Each board backs off by skipping polls, so a failing board does not slow the others. */
export function createBoardSchedule(pollIntervalMs: number): BoardSchedule {
  let lastFullReadAt: Date | null = null;
  let expectedRows: FeedRow[] = [];
  let failureCount = 0;
  let remainingSkipCount = 0;

  function isFullReadDue(now: Date): boolean {
    return (
      lastFullReadAt === null ||
      Math.abs(now.getTime() - lastFullReadAt.getTime()) >= FULL_READ_INTERVAL_MS ||
      getAirportDate(now) !== getAirportDate(lastFullReadAt)
    );
  }

  return {
    planRead(now) {
      if (remainingSkipCount === 0) return isFullReadDue(now) ? "full" : "near";
      remainingSkipCount -= 1;
      return "none";
    },

    isBackingOff: () => remainingSkipCount > 0,

    recordRead({ isFull, startedAt, rows, error }) {
      if (error === null) {
        failureCount = 0;
        // A board that is empty at start-up must not wait 10 min for the rest of its flights.
        if (isFull && rows.length > 0) lastFullReadAt = startedAt;
        // A long delay moves a flight beyond the range of a near read.
        if (!isFull && hasMissingRow(rows, expectedRows)) lastFullReadAt = null;
        expectedRows = selectExpectedRows(rows, startedAt);
      } else if (error instanceof IncompleteBoardError) {
        // The missing flights may have moved beyond the range of a near read.
        lastFullReadAt = null;
      } else {
        failureCount += 1;
        const backoffMs = getBackoffMs(error, failureCount, pollIntervalMs, startedAt);
        remainingSkipCount = Math.ceil(backoffMs / pollIntervalMs) - 1;
      }
    },
  };
}
