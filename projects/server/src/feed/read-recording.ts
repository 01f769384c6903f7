import { subHours } from "date-fns/subHours";
import { uniqBy } from "es-toolkit";
import type { Logger } from "pino";

import type { Database } from "../db/database";
import type { FeedAnomalyTable } from "../db/tables/flights";
import type { BoardRead } from "./board-reader";
import { hasUnknownRemark } from "./remarks";

const ANOMALY_RETENTION_HOURS = 24;
const MAX_STORED_ANOMALY_COUNT = 1000;
const MAX_LOGGED_ANOMALY_COUNT = 10;

type Anomaly = Omit<FeedAnomalyTable, "lastSeenAt">;

function listAnomalies({ rows, skippedRows }: BoardRead): Anomaly[] {
  const anomalies = [
    ...skippedRows.map(({ flightNumber, reason }): Anomaly => ({
      kind: "skipped_row",
      flightNumber,
      detail: reason,
    })),
    ...rows.filter(hasUnknownRemark).map(({ flightNumber, remark }): Anomaly => ({
      kind: "unknown_remark",
      flightNumber,
      detail: remark ?? "",
    })),
  ];
  return uniqBy(anomalies, (anomaly) => JSON.stringify(anomaly));
}

async function storeBoardStatus(transaction: Database, read: BoardRead): Promise<void> {
  const { board, rows, startedAt, error } = read;
  const columns = {
    ...(error
      ? { lastError: error.message, lastErrorAt: startedAt }
      : { lastSuccessAt: startedAt }),
    ...(rows.length > 0 && { lastRowAt: startedAt }),
  };
  await transaction
    .insertInto("feedBoards")
    .values({ ...board, ...columns })
    .onConflict((conflict) => conflict.columns(["direction", "scope"]).doUpdateSet(columns))
    .execute();
}

async function storeAnomalies(
  transaction: Database,
  anomalies: Anomaly[],
  lastSeenAt: Date,
): Promise<void> {
  await transaction
    .deleteFrom("feedAnomalies")
    .where("lastSeenAt", "<", subHours(lastSeenAt, ANOMALY_RETENTION_HOURS))
    .execute();
  if (anomalies.length === 0) return;
  await transaction
    .insertInto("feedAnomalies")
    .values(anomalies.map((anomaly) => ({ ...anomaly, lastSeenAt })))
    .onConflict((conflict) =>
      conflict.columns(["kind", "flightNumber", "detail"]).doUpdateSet({ lastSeenAt }),
    )
    .execute();
}

/** Logs and stores the outcome of `read`: its error, skipped rows and unknown remarks. */
export async function recordBoardRead(
  transaction: Database,
  logger: Logger,
  read: BoardRead,
): Promise<void> {
  const { board, error, startedAt } = read;
  const anomalies = listAnomalies(read);
  if (error) logger.error({ ...board, err: error }, "feed read failed");
  if (anomalies.length > 0) {
    const examples = anomalies.slice(0, MAX_LOGGED_ANOMALY_COUNT);
    logger.warn({ ...board, anomalyCount: anomalies.length, examples }, "feed read has anomalies");
  }
  await storeBoardStatus(transaction, read);
  await storeAnomalies(transaction, anomalies.slice(0, MAX_STORED_ANOMALY_COUNT), startedAt);
}
