import { sql } from "kysely";
import type * as z from "zod";

import type { Database } from "../db/database";
import { type Dataset, incrementDatasetRevision } from "../db/dataset-revisions";
import type { RecordTableName } from "../db/tables/content";

export interface StoredRecord<Content> {
  id: string;
  content: Content;
  /** Starts at 1 and increases with each update. */
  version: number;
  updatedAt: Date;
}

/** Each write validates the content and increments the dataset revision, in `transaction`. */
export interface RecordStore<Content> {
  tableName: RecordTableName;
  /** In id order. */
  listRecords: (database: Database) => Promise<StoredRecord<Content>[]>;
  findRecord: (database: Database, id: string) => Promise<StoredRecord<Content> | undefined>;
  /** Returns the inserted records. A content whose id already exists is skipped. */
  insertRecords: (
    transaction: Database,
    contents: Content[],
    now: Date,
  ) => Promise<StoredRecord<Content>[]>;
  /** Inserts or replaces in one statement. No version is checked: hold the dataset's lock. */
  upsertRecords: (transaction: Database, contents: Content[], now: Date) => Promise<void>;
  /** Returns undefined when no record has `content.id` and `expectedVersion`. */
  updateRecord: (
    transaction: Database,
    content: Content,
    expectedVersion: number,
    now: Date,
  ) => Promise<StoredRecord<Content> | undefined>;
  /** Returns the deleted record, or undefined when no record has `id` and `expectedVersion`. */
  deleteRecord: (
    transaction: Database,
    id: string,
    expectedVersion: number,
    now: Date,
  ) => Promise<StoredRecord<Content> | undefined>;
}

// Each write increments the revision first: its row lock orders the writers, so none can deadlock.
export function createRecordStore<Content extends { id: string }>(
  tableName: RecordTableName,
  dataset: Dataset,
  schema: z.ZodType<Content>,
): RecordStore<Content> {
  function toRows(contents: Content[], now: Date): Omit<StoredRecord<Content>, "version">[] {
    return contents.map((content) => ({
      id: content.id,
      content: schema.parse(content),
      updatedAt: now,
    }));
  }

  return {
    tableName,

    listRecords(database) {
      return database
        .selectFrom(tableName)
        .selectAll()
        .orderBy("id")
        .$castTo<StoredRecord<Content>>()
        .execute();
    },

    findRecord(database, id) {
      return database
        .selectFrom(tableName)
        .selectAll()
        .where("id", "=", id)
        .$castTo<StoredRecord<Content>>()
        .executeTakeFirst();
    },

    async insertRecords(transaction, contents, now) {
      if (contents.length === 0) return [];
      const rows = toRows(contents, now);
      await incrementDatasetRevision(transaction, dataset, now);
      return transaction
        .insertInto(tableName)
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .$castTo<StoredRecord<Content>>()
        .execute();
    },

    async upsertRecords(transaction, contents, now) {
      if (contents.length === 0) return;
      await incrementDatasetRevision(transaction, dataset, now);
      await transaction
        .insertInto(tableName)
        .values(toRows(contents, now))
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet({
            content: sql`excluded.content`,
            version: sql`${sql.table(tableName)}.version + 1`,
            updatedAt: now,
          }),
        )
        .execute();
    },

    async updateRecord(transaction, content, expectedVersion, now) {
      await incrementDatasetRevision(transaction, dataset, now);
      return transaction
        .updateTable(tableName)
        .set({ content: schema.parse(content), version: expectedVersion + 1, updatedAt: now })
        .where("id", "=", content.id)
        .where("version", "=", expectedVersion)
        .returningAll()
        .$castTo<StoredRecord<Content>>()
        .executeTakeFirst();
    },

    async deleteRecord(transaction, id, expectedVersion, now) {
      await incrementDatasetRevision(transaction, dataset, now);
      // A later record with this id starts at version 1 again, and seeding must not update it.
      await transaction
        .updateTable("seededRecords")
        .set({ version: null })
        .where("tableName", "=", tableName)
        .where("recordId", "=", id)
        .execute();
      return transaction
        .deleteFrom(tableName)
        .where("id", "=", id)
        .where("version", "=", expectedVersion)
        .returningAll()
        .$castTo<StoredRecord<Content>>()
        .executeTakeFirst();
    },
  };
}

export async function listContents<Content>(
  database: Database,
  store: RecordStore<Content>,
): Promise<Content[]> {
  const records = await store.listRecords(database);
  return records.map(({ content }) => content);
}
