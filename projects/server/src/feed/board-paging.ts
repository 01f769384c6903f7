import { toAirportIsoTime } from "@leylek/shared";

import type { Board } from "./boards";
import { fetchPage, PAGE_SIZE } from "./feed-client";
import { type FeedRow, feedTimeSchema, getRowKey, parseFeedRow, type SkippedRow } from "./feed-row";
import type { TimeRange } from "./read-range";

/** For one board and date. The busiest board has about 15 pages. */
const MAX_PAGE_COUNT = 250;

/** The feed answered every request, but omitted rows. The poller does not back off. */
export class IncompleteBoardError extends Error {}

/** The feed offered more pages than a real board has, so its rows are discarded. */
export class PageLimitError extends Error {}

function formatCursor(time: Date): string {
  const localTime = toAirportIsoTime(time).slice(0, "YYYY-MM-DDTHH:mm:ss".length);
  return localTime.replace("T00:00:00", "");
}

function isCursorPast(cursor: string, end: Date): boolean {
  const time = feedTimeSchema.safeParse(cursor).data;
  return time !== undefined && new Date(time) >= end;
}

/** Yields each row of `board` in `range` once. `range` must lie within one Istanbul date. */
export async function* fetchBoardRows(
  feedUrl: string,
  board: Board,
  range: TimeRange,
  signal: AbortSignal,
): AsyncGenerator<FeedRow | SkippedRow> {
  const seenKeys = new Set<string>();
  let cursor = formatCursor(range.start);

  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await fetchPage(feedUrl, { board, cursor, isFirstPage: pageIndex === 0 }, signal);
    const previousRowCount = seenKeys.size;
    for (const value of page.rows) {
      const row = parseFeedRow(value, board);
      const key = "reason" in row ? JSON.stringify(value) : getRowKey(row);
      if (!seenKeys.has(key)) yield row;
      seenKeys.add(key);
    }

    if (page.nextCursor === null || isCursorPast(page.nextCursor, range.end)) return;
    if (seenKeys.size === previousRowCount) {
      // A short page of known rows is the overlap at the end of the list; a full one hides more.
      if (page.rows.length < PAGE_SIZE) return;
      throw new IncompleteBoardError(`Feed paging does not advance after page ${pageIndex}`);
    }
    cursor = page.nextCursor;
  }
  throw new PageLimitError(`Feed paging exceeds ${MAX_PAGE_COUNT} pages for one date`);
}
