import { type Direction, type ScopeFilter, toAirportIsoTime } from "@leylek/shared";

import type { Database } from "../db/database";
import type { FeedBoardTable } from "../db/tables/flights";
import { type Board, BOARDS, isOnBoard } from "./boards";

/** The time of the last successful read behind each flight list; null before the first one. */
export type FeedCheckTimes = Record<Direction, Record<ScopeFilter, string | null>>;

interface FeedStatus {
  /** The time since which all four boards have been read successfully. */
  checkedAt: string | null;
  lastError: (Board & { message: string; occurredAt: string }) | null;
  /** This and `unknownRemarks` cover the last 24 h and count a repeated row once. */
  skippedRowCount: number;
  unknownRemarks: { remark: string; flightCount: number }[];
}

/**
 * Data from several boards is as old as the oldest of them. A board may rightly be empty, but not
 * all four at once, so the time never passes that of the last row received on any board.
 */
function getCheckedAt(statuses: FeedBoardTable[], boards: Board[]): string | null {
  const lastRowMs = Math.max(0, ...statuses.map(({ lastRowAt }) => lastRowAt?.getTime() ?? 0));
  const successTimesMs = boards.map(
    (board) => statuses.find((status) => isOnBoard(status, board))?.lastSuccessAt?.getTime() ?? 0,
  );
  const checkedAtMs = Math.min(lastRowMs, ...successTimesMs);
  return checkedAtMs === 0 ? null : toAirportIsoTime(new Date(checkedAtMs));
}

/** The board with the most recent error comes first. */
function readBoardStatuses(database: Database): Promise<FeedBoardTable[]> {
  return database
    .selectFrom("feedBoards")
    .selectAll()
    .orderBy("lastErrorAt", (order) => order.desc().nullsLast())
    .execute();
}

export async function readFeedCheckTimes(database: Database): Promise<FeedCheckTimes> {
  const statuses = await readBoardStatuses(database);

  function getDirectionTimes(direction: Direction): FeedCheckTimes[Direction] {
    const international: Board = { direction, scope: "international" };
    const domestic: Board = { direction, scope: "domestic" };
    return {
      all: getCheckedAt(statuses, [international, domestic]),
      international: getCheckedAt(statuses, [international]),
      domestic: getCheckedAt(statuses, [domestic]),
    };
  }
  return { departure: getDirectionTimes("departure"), arrival: getDirectionTimes("arrival") };
}

function describeError(status: FeedBoardTable | undefined): FeedStatus["lastError"] {
  if (!status?.lastError || !status.lastErrorAt) return null;
  const { direction, scope, lastError, lastErrorAt } = status;
  return { direction, scope, message: lastError, occurredAt: toAirportIsoTime(lastErrorAt) };
}

export async function readFeedStatus(database: Database): Promise<FeedStatus> {
  const statuses = await readBoardStatuses(database);
  const { skippedRowCount } = await database
    .selectFrom("feedAnomalies")
    .select(({ fn }) => fn.countAll<number>().as("skippedRowCount"))
    .where("kind", "=", "skipped_row")
    .executeTakeFirstOrThrow();
  const unknownRemarks = await database
    .selectFrom("feedAnomalies")
    .select(({ fn }) => ["detail as remark", fn.countAll<number>().as("flightCount")])
    .where("kind", "=", "unknown_remark")
    .groupBy("detail")
    .orderBy("flightCount", "desc")
    .orderBy("detail")
    .execute();
  return {
    checkedAt: getCheckedAt(statuses, BOARDS),
    lastError: describeError(statuses[0]),
    skippedRowCount,
    unknownRemarks,
  };
}
