import { getAirportDate, getEffectiveTime, isFlightFinished } from "@leylek/shared";
import { sql } from "kysely";

import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import { isPossibleRetiming } from "../flights/flight-matching";
import { readStoredFlights } from "../flights/flight-store";
import type { StoredFlight } from "../flights/stored-flight";
import { fetchBoardRows, IncompleteBoardError, PageLimitError } from "./board-paging";
import { type Board, isOnBoard } from "./boards";
import type { FeedRow, SkippedRow } from "./feed-row";
import {
  getEarliestTime,
  getFullReadRange,
  getNearReadRange,
  splitRangeByDate,
  type TimeRange,
} from "./read-range";

/** Limits the time for which one slow board delays the other three. */
const READ_TIMEOUT_MS = 120_000;
/** The number of upcoming flights that a working board may stop listing without a remark. */
const MAX_DROPPED_FLIGHT_COUNT = 2;

export interface ReadRequest {
  board: Board;
  isFull: boolean;
  /** A full read reaches back to these flights. */
  flightsToCover?: StoredFlight[];
}

export interface BoardRead {
  board: Board;
  isFull: boolean;
  range: TimeRange;
  startedAt: Date;
  /** After an error, the rows that arrived before it. */
  rows: FeedRow[];
  skippedRows: SkippedRow[];
  /** Null when the read is complete. */
  error: Error | null;
}

/**
 * @throws IncompleteBoardError when the stored flights show that `emptyRange` should have rows.
 * A flight whose time has passed is not counted: the feed can drop it without a final status.
 */
async function verifyEmptyRange(
  database: Database,
  { board, rows, startedAt }: BoardRead,
  emptyRange: TimeRange,
): Promise<void> {
  const flights = await readStoredFlights(
    database,
    sql`direction = ${board.direction} and scope = ${board.scope}
      and least(scheduled_time, estimated_time) >= ${emptyRange.start}
      and latest_time < ${emptyRange.end}`,
  );
  const missingFlights = flights
    .filter((flight) => !isFlightFinished(flight) && new Date(getEffectiveTime(flight)) > startedAt)
    .filter((flight) => !rows.some((row) => isPossibleRetiming(row, flight)));
  const maxMissingCount = rows.length === 0 ? 0 : MAX_DROPPED_FLIGHT_COUNT;
  if (missingFlights.length > maxMissingCount) {
    const date = getAirportDate(emptyRange.start);
    throw new IncompleteBoardError(`Feed has no valid row for ${date}, but flights are pending`);
  }
}

async function collectRows(
  { config, database }: ServerContext,
  read: BoardRead,
  signal: AbortSignal,
): Promise<void> {
  const emptyRanges: TimeRange[] = [];
  for (const dateRange of splitRangeByDate(read.range)) {
    const previousRowCount = read.rows.length;
    try {
      for await (const row of fetchBoardRows(config.FEED_URL, read.board, dateRange, signal)) {
        if ("reason" in row) read.skippedRows.push(row);
        else read.rows.push(row);
      }
    } catch (error) {
      if (!(error instanceof IncompleteBoardError)) throw error;
      // The feed still answers, so the remaining dates are read.
      read.error = error;
    }
    if (read.rows.length === previousRowCount) emptyRanges.push(dateRange);
  }
  for (const emptyRange of emptyRanges) await verifyEmptyRange(database, read, emptyRange);
}

/** A failure of the feed is returned in `error`, not thrown. */
export async function readBoard(
  context: ServerContext,
  { board, isFull, flightsToCover = [] }: ReadRequest,
  signal: AbortSignal,
): Promise<BoardRead> {
  const startedAt = context.clock.getNow();
  const nearRange = await getNearReadRange(context.database, board, startedAt);
  const range = isFull ? getFullReadRange(nearRange, flightsToCover, startedAt) : nearRange;
  const read: BoardRead = {
    board,
    isFull,
    range,
    startedAt,
    rows: [],
    skippedRows: [],
    error: null,
  };

  const timeoutSignal = AbortSignal.timeout(READ_TIMEOUT_MS);
  try {
    await collectRows(context, read, AbortSignal.any([signal, timeoutSignal]));
  } catch (error) {
    if (signal.aborted || !(error instanceof Error)) throw error;
    if (error instanceof PageLimitError) read.rows = [];
    read.error = timeoutSignal.aborted
      ? new Error(`Feed read timed out after ${READ_TIMEOUT_MS} ms`)
      : error;
  }
  return read;
}

/** True when `read` would have the scheduled time of `flight` if the feed still listed it. */
export function isFlightCovered(read: BoardRead, flight: StoredFlight): boolean {
  return (
    read.isFull &&
    read.error === null &&
    isOnBoard(flight, read.board) &&
    read.range.start <= getEarliestTime(flight) &&
    !read.skippedRows.some((row) => row.flightNumber === flight.operatingFlightNumber)
  );
}
