import { millisecondsInMinute } from "date-fns/constants";
import readExcelFile, { type Row } from "read-excel-file/node";
import writeExcelFile, { type Cell } from "write-excel-file/node";

import {
  type ExportCell,
  hasText,
  SAVE_ADVICE,
  SheetError,
  SheetLimitError,
  type TableRow,
} from "./table";
import { repackWorkbook } from "./xlsx-archive";

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
/** A time without a date is read as a time on the first day of Excel's 1900 or 1904 calendar. */
const LAST_EPOCH_YEAR = 1904;
const TEXT_FORMAT = "@";

interface Worksheet {
  name: string;
  rows: TableRow[];
}

export function isZipArchive(file: Buffer): boolean {
  return file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

// Excel stores a time as a fraction of a day, so 06:05 is read as 06:04:59.999.
function formatDateCell(date: Date): string {
  const minuteCount = Math.round(date.getTime() / millisecondsInMinute);
  const isoTime = new Date(minuteCount * millisecondsInMinute).toISOString();
  return date.getUTCFullYear() <= LAST_EPOCH_YEAR ? isoTime.slice(11, 16) : isoTime.slice(0, 10);
}

function formatCell(value: Row[number]): string {
  return value instanceof Date ? formatDateCell(value) : String(value ?? "").trim();
}

/** @throws SheetError or SheetLimitError */
export async function readWorksheets(file: Buffer): Promise<Worksheet[]> {
  try {
    const worksheets = await readExcelFile(repackWorkbook(file));
    return worksheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
        .filter(({ cells }) => hasText(cells)),
    }));
  } catch (error) {
    if (error instanceof SheetLimitError) throw error;
    throw new SheetError(`This file is damaged or is not an XLSX workbook. ${SAVE_ADVICE}`);
  }
}

/** The text format keeps a value such as `=1+1` text, also after the cell is edited. */
function toExcelCell(value: ExportCell): Cell {
  return typeof value === "string" ? { value, type: String, format: TEXT_FORMAT } : value;
}

export function writeXlsx(
  columns: { header: string; width: number }[],
  rows: ExportCell[][],
): Promise<Buffer> {
  const headerRow = columns.map(({ header }): Cell => ({ value: header, fontWeight: "bold" }));
  return writeExcelFile([headerRow, ...rows.map((row) => row.map(toExcelCell))], {
    sheet: "Places",
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}
