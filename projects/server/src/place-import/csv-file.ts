import { isUtf8 } from "node:buffer";

import { MAX_IMPORT_ROW_COUNT } from "@leylek/shared/staff";
import Papa from "papaparse";

import {
  type ExportCell,
  hasText,
  HEADER_SEARCH_ROW_COUNT,
  SAVE_ADVICE,
  SheetError,
  type TableRow,
} from "./table";

// An apostrophe is put before text that a spreadsheet would run as a formula. Text that already
// looks escaped gets one too, so that reading always removes exactly one. Excel with Turkish
// regional settings also starts a cell after a semicolon or a line break inside a value.
const FORMULA_START_PATTERN = /(?<=^|[;\n])(?=['"]*[=+\-@])/g;
const ESCAPE_PATTERN = /(?<=^|[;\n])'(?=['"]*[=+\-@])/g;

function escapeFormulas(cell: ExportCell): ExportCell {
  return typeof cell === "string" ? cell.replace(FORMULA_START_PATTERN, "'") : cell;
}

/** @throws SheetError for any encoding but UTF-8. */
export function decodeCsv(file: Buffer): string {
  // UTF-16 text of ASCII letters is also valid UTF-8, in which every second character is NUL.
  if (!isUtf8(file) || file.includes(0)) {
    throw new SheetError(`This file is neither XLSX nor CSV in UTF-8. ${SAVE_ADVICE}`);
  }
  return new TextDecoder().decode(file).replace(/\r\n?/g, "\n");
}

/** Stops as soon as the text is certain to exceed the row limit. */
export function parseCsv(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map((cell) => cell.trim().replace(ESCAPE_PATTERN, ""));
      if (hasText(cells)) rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length > HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT) parser.abort();
    },
  });
  return rows;
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function writeCsv(headers: string[], rows: ExportCell[][]): Buffer {
  const text = Papa.unparse([headers, ...rows.map((row) => row.map(escapeFormulas))]);
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}
