import type * as z from "zod";

import type { LocalDatabase } from "../../dependencies";
import { keepValidRecords } from "../api/resource";

/** Returns the `json` column of the rows of `table` that match `rowSchema`. */
export async function readJsonRows<Row>(
  database: LocalDatabase,
  table: "saved_flights" | "tags",
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const rows = await database.getAllAsync<{ json: string }>(`select json from ${table}`, []);
  return keepValidRecords(rowSchema).parse(rows.map((row): unknown => JSON.parse(row.json)));
}
