import type { Generated } from "kysely";

/** Records are read and written whole, so each is one JSON document that a zod model defines. */
export type RecordTableName =
  "places" | "articles" | "cityGuideSections" | "attributions" | "photos" | "ads";

interface RecordTable {
  id: string;
  content: object;
  version: Generated<number>;
  updatedAt: Date;
}

export interface ContentTables extends Record<RecordTableName, RecordTable> {
  seededRecords: {
    tableName: RecordTableName;
    recordId: string;
    checksum: string;
    /** The record version that seeding wrote. Null when seeding may no longer update the record. */
    version: number | null;
  };
  /** The last answer of METAR_URL. `metar` is empty when that answer held no report. */
  weatherReport: { isSingleton: Generated<boolean>; metar: string };
}
