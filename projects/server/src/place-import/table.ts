import { MAX_IMPORT_ROW_COUNT } from "@leylek/shared/staff";

import { HttpError } from "../http/http-error";

/** The header is looked for in this many non-empty rows at the top of a table. */
export const HEADER_SEARCH_ROW_COUNT = 20;

export const SAVE_ADVICE =
  "In Excel, choose File > Save As, then “Excel Workbook (.xlsx)” or “CSV UTF-8”.";

export type ExportCell = string | number | null;

/** A row with at least one non-empty cell. The cells are trimmed. */
export interface TableRow {
  rowNumber: number;
  cells: string[];
  /** Set for a CSV row with an unbalanced quotation mark, which can hide the rows after it. */
  hasQuoteError?: boolean;
}

/** Refuses the whole file. The message is shown to staff. */
export class SheetError extends HttpError {
  constructor(message: string) {
    super(400, "sheet_unreadable", message);
  }
}

export class SheetLimitError extends HttpError {
  constructor(cause: string) {
    const limit = MAX_IMPORT_ROW_COUNT.toLocaleString("en");
    super(413, "file_too_large", `${cause} Import one table of up to ${limit} rows at a time.`);
  }
}

export function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell !== "");
}
