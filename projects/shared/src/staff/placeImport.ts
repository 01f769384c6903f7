import * as z from "zod";

export const MAX_IMPORT_BYTES = 5_000_000;
export const MAX_IMPORT_ROW_COUNT = 5000;

export const sheetFormatSchema = z.enum(["xlsx", "csv"]);
export type SheetFormat = z.infer<typeof sheetFormatSchema>;

const importRowSchema = z.object({
  /** The number that a spreadsheet program shows beside the row. */
  rowNumber: z.int(),
  outcome: z.enum(["added", "changed", "rejected"]),
  /** Null unless the row matches a stored place. */
  placeId: z.string().nullable(),
  name: z.string(),
  changes: z.array(z.object({ column: z.string(), previousValue: z.string(), value: z.string() })),
  errors: z.array(z.object({ column: z.string(), value: z.string(), message: z.string() })),
});
export type PlaceImportRow = z.infer<typeof importRowSchema>;

export const placeImportResultSchema = z.object({
  addedCount: z.int(),
  changedCount: z.int(),
  unchangedCount: z.int(),
});
export type PlaceImportResult = z.infer<typeof placeImportResultSchema>;

export const placeImportPreviewSchema = placeImportResultSchema.extend({
  rejectedCount: z.int(),
  /** In file order. Unchanged rows are left out. */
  rows: z.array(importRowSchema),
  ignoredColumns: z.array(z.string()),
  /** Identifies the file and the state of the places that this preview was made from. */
  previewToken: z.string(),
});
export type PlaceImportPreview = z.infer<typeof placeImportPreviewSchema>;
