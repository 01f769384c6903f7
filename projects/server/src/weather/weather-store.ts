import type { Database } from "../db/database";
import { incrementDatasetRevision } from "../db/dataset-revisions";

/** Replaces the stored report. An unchanged `metar` keeps the revision, and therefore the ETag. */
export async function storeMetar(database: Database, metar: string, now: Date): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const changedRow = await transaction
      .insertInto("weatherReport")
      .values({ metar })
      .onConflict((conflict) =>
        conflict
          .column("isSingleton")
          .doUpdateSet({ metar })
          .where("weatherReport.metar", "!=", metar),
      )
      .returning("metar")
      .executeTakeFirst();
    if (changedRow) await incrementDatasetRevision(transaction, "weather", now);
  });
}

/** Returns "" when no report is stored. */
export async function readMetar(database: Database): Promise<string> {
  const row = await database.selectFrom("weatherReport").select("metar").executeTakeFirst();
  return row?.metar ?? "";
}
