import { subMinutes } from "date-fns/subMinutes";
import type { Response } from "express";

import type { BoardRequest } from "./board-request";
import {
  FEED_TIME_PATTERN,
  getRowDirection,
  getRowScope,
  toFeedTime,
  type WireRow,
} from "./feed-row";

const MAX_PAGE_SIZE = 50;
const DEFAULT_LOOKBACK_MINUTES = 30;

export interface BoardPage {
  rows: WireRow[];
  hasNextPage: boolean;
  nextStartTime: string;
}

export function getStartTime({ date }: BoardRequest, now: Date): string {
  if (date === "") return toFeedTime(subMinutes(now, DEFAULT_LOOKBACK_MINUTES));
  return FEED_TIME_PATTERN.test(date) ? date : `${date}T00:00:00`;
}

function compareTimes(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** A row with no valid time, which a test may serve, belongs to every page. */
function getSelectionTime(row: WireRow, startTime: string): string {
  const times = [row.estimatedDatetime, row.scheduledDatetime];
  return times.find((time) => FEED_TIME_PATTERN.test(time)) ?? startTime;
}

/**
 * Pages as the airport's board does: rows are selected by estimate but sorted by schedule, the next
 * page repeats the rows of the last estimate, and the list stops at midnight whatever `endDate` is.
 */
export function selectBoardPage(
  rows: WireRow[],
  request: BoardRequest,
  startTime: string,
): BoardPage {
  const endTime = `${startTime.slice(0, 10)}T23:59:59`;
  const entries = rows
    .filter((row) => getRowDirection(row) === request.direction)
    .filter((row) => getRowScope(row) === request.scope)
    .map((row) => ({ row, time: getSelectionTime(row, startTime) }))
    .filter(({ time }) => time >= startTime && time <= endTime)
    .sort((first, second) => compareTimes(first.time, second.time));
  const pageEntries = entries.slice(0, Math.min(request.pageSize, MAX_PAGE_SIZE));
  return {
    rows: pageEntries
      .map(({ row }) => row)
      .sort((first, second) => compareTimes(first.scheduledDatetime, second.scheduledDatetime)),
    hasNextPage: entries.length > pageEntries.length,
    nextStartTime: pageEntries.at(-1)?.time ?? startTime,
  };
}

export function sendBoardPage(response: Response, page: BoardPage): void {
  response.json({
    status: true,
    message: 200,
    result: {
      data: { header: {}, flights: page.rows },
      showMoreFlightsBtn: page.hasNextPage,
      newStartDate: page.nextStartTime,
    },
  });
}
