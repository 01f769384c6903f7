import type { CellType } from "./cell-types";
import type { Column } from "./sheet-columns";
import type { SheetRow } from "./sheet-reader";

/** #N/A, #REF!, #NAME? and #DIV/0!, also as Excel writes them in Turkish. */
const FORMULA_ERROR_PATTERN = /^#(N\/A|YOK|\p{Lu}+(\/0)?[!?])$/u;
const FORMULA_ERROR_MESSAGE =
  "The formula in this cell has an error. Correct it, or type the value.";

/** The first message for each invalid column of a row. */
export type RowErrors = Map<Column, string>;

export interface RowReader {
  errors: RowErrors;
  /** Returns `fallback` when the row lacks the cell, or when the cell is invalid. */
  readCell: <Value, Fallback>(
    column: Column,
    cellType: CellType<Value>,
    fallback: Fallback,
  ) => Value | Fallback;
  rejectCell: (column: Column, message: string) => void;
}

/** Collects errors instead of throwing, so that a preview lists every invalid cell of the row. */
export function createRowReader({ cells }: SheetRow): RowReader {
  const errors: RowErrors = new Map();

  function rejectCell(column: Column, message: string): void {
    if (!errors.has(column)) errors.set(column, message);
  }

  for (const [column, text] of cells) {
    if (FORMULA_ERROR_PATTERN.test(text)) rejectCell(column, FORMULA_ERROR_MESSAGE);
  }

  return {
    errors,
    rejectCell,
    readCell(column, { parseText, message }, fallback) {
      const text = cells.get(column);
      if (text === undefined) return fallback;
      const value = parseText(text);
      if (value !== undefined) return value;
      rejectCell(column, message);
      return fallback;
    },
  };
}
