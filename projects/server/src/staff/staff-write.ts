import type { StaffSession } from "@leylek/shared/staff";

import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import { type Dataset, lockDataset } from "../db/dataset-revisions";

export interface StaffContext extends ServerContext {
  staff: StaffSession;
}

export interface StaffWrite {
  transaction: Database;
  staff: StaffSession;
  now: Date;
}

/**
 * Runs `applyChange` in a transaction that holds the lock of `dataset`, so what it reads is still
 * current when it writes. This process serves the change by the time the promise resolves.
 */
export async function runStaffWrite<Result>(
  { database, datasetWatcher, clock, logger, staff }: StaffContext,
  dataset: Dataset,
  applyChange: (write: StaffWrite) => Promise<Result>,
): Promise<Result> {
  const result = await database.transaction().execute(async (transaction) => {
    await lockDataset(transaction, dataset);
    return applyChange({ transaction, staff, now: clock.getNow() });
  });
  // The change is committed, so the request must succeed. The periodic refresh tries again.
  await datasetWatcher.refreshCaches().catch((error: unknown) => {
    logger.error({ err: error }, "cache refresh after a staff write failed");
  });
  return result;
}
