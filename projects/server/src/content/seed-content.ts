import { hash } from "node:crypto";

import { sql } from "kysely";

import type { Database } from "../db/database";
import {
  articleStore,
  attributionStore,
  CITY_GUIDE_ATTRIBUTION_ID,
  cityGuideSectionStore,
  placeStore,
} from "./content-stores";
import type { InitialContent } from "./initial-content";
import type { RecordStore } from "./record-store";

function computeChecksum(content: object): string {
  return hash("sha256", JSON.stringify(content));
}

async function deleteRemovedRecords<Content extends { id: string }>(
  transaction: Database,
  store: RecordStore<Content>,
  contents: Content[],
  now: Date,
): Promise<void> {
  const removedRows = await transaction
    .selectFrom("seededRecords")
    .select(["recordId", "version"])
    .where("tableName", "=", store.tableName)
    .where("recordId", "!=", sql<string>`all(${contents.map(({ id }) => id)})`)
    .execute();
  for (const { recordId, version } of removedRows) {
    if (version === null) continue;
    const deletedRecord = await store.deleteRecord(transaction, recordId, version, now);
    if (!deletedRecord) continue;
    // Without its row, the record is inserted again when it returns to the content.
    await transaction
      .deleteFrom("seededRecords")
      .where("tableName", "=", store.tableName)
      .where("recordId", "=", recordId)
      .execute();
  }
}

async function seedRecords<Content extends { id: string }>(
  transaction: Database,
  store: RecordStore<Content>,
  contents: Content[],
  now: Date,
): Promise<void> {
  await deleteRemovedRecords(transaction, store, contents, now);
  const seededRows = await transaction
    .selectFrom("seededRecords")
    .selectAll()
    .where("tableName", "=", store.tableName)
    .execute();
  const seededRowsById = new Map(seededRows.map((row) => [row.recordId, row]));
  const changedContents = contents.filter(
    (content) => seededRowsById.get(content.id)?.checksum !== computeChecksum(content),
  );
  if (changedContents.length === 0) return;

  const newContents = changedContents.filter(({ id }) => !seededRowsById.has(id));
  const writtenRecords = await store.insertRecords(transaction, newContents, now);
  for (const content of changedContents) {
    const seededVersion = seededRowsById.get(content.id)?.version;
    if (!seededVersion) continue;
    const updatedRecord = await store.updateRecord(transaction, content, seededVersion, now);
    if (updatedRecord) writtenRecords.push(updatedRecord);
  }

  const writtenVersions = new Map(writtenRecords.map(({ id, version }) => [id, version]));
  await transaction
    .insertInto("seededRecords")
    .values(
      changedContents.map((content) => ({
        tableName: store.tableName,
        recordId: content.id,
        checksum: computeChecksum(content),
        version: writtenVersions.get(content.id) ?? null,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(["tableName", "recordId"]).doUpdateSet((expression) => ({
        checksum: expression.ref("excluded.checksum"),
        version: expression.ref("excluded.version"),
      })),
    )
    .execute();
}

/**
 * Inserts each record of `content` once. A later change or removal is applied only while the
 * record has the version that seeding wrote, so whatever staff edited, hid or deleted stays so.
 */
export async function seedContent(
  database: Database,
  content: InitialContent,
  now: Date,
): Promise<void> {
  const attribution = { id: CITY_GUIDE_ATTRIBUTION_ID, text: content.cityGuideAttribution };
  await database.transaction().execute(async (transaction) => {
    // A server that starts at the same time waits here and then finds no change.
    await sql`select pg_advisory_xact_lock(hashtext('content seeding'))`.execute(transaction);
    await seedRecords(transaction, placeStore, content.places, now);
    await seedRecords(transaction, articleStore, content.articles, now);
    await seedRecords(transaction, cityGuideSectionStore, content.cityGuideSections, now);
    await seedRecords(transaction, attributionStore, [attribution], now);
  });
}
