import { sql } from "kysely";

import type { Database } from "./database";

// A counter would repeat its values in a database that was recreated or restored from a backup.
const MIN_NEXT_REVISION = sql<number>`(extract(epoch from clock_timestamp()) * 1000)::bigint`;

/** A group of tables that each server process caches as one value. */
export type Dataset = "flights" | "airlines" | "content" | "ads" | "weather";

export interface DatasetRevision {
  revision: number;
  updatedAt: Date;
}

/**
 * Marks `dataset` as changed and returns its new revision. Call it in the transaction of the
 * change: the row lock makes the revisions of a dataset commit in increasing order.
 */
export async function incrementDatasetRevision(
  transaction: Database,
  dataset: Dataset,
  now: Date,
): Promise<number> {
  const { revision } = await transaction
    .insertInto("datasetRevisions")
    .values({ dataset, revision: MIN_NEXT_REVISION, updatedAt: now })
    .onConflict((conflict) =>
      conflict.column("dataset").doUpdateSet({
        revision: sql`greatest(dataset_revisions.revision + 1, ${MIN_NEXT_REVISION})`,
        updatedAt: now,
      }),
    )
    .returning("revision")
    .executeTakeFirstOrThrow();
  return revision;
}

/** Blocks other writers of `dataset` until `transaction` ends, without marking it as changed. */
export async function lockDataset(transaction: Database, dataset: Dataset): Promise<void> {
  await transaction
    .selectFrom("datasetRevisions")
    .select("dataset")
    .where("dataset", "=", dataset)
    .forUpdate()
    .execute();
}

export async function readDatasetRevisions(
  database: Database,
): Promise<Map<string, DatasetRevision>> {
  const rows = await database.selectFrom("datasetRevisions").selectAll().execute();
  return new Map(rows.map((row) => [row.dataset, row]));
}
