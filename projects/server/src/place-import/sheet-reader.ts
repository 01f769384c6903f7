import { MAX_IMPORT_ROW_COUNT } from "@leylek/shared/staff";
import { compact, isEqual, maxBy } from "es-toolkit";

import { decodeCsv, parseCsv } from "./csv-file";
import { type Column, findColumn, NAME_COLUMNS } from "./sheet-columns";
import {
  hasText,
  HEADER_SEARCH_ROW_COUNT,
  SheetError,
  SheetLimitError,
  type TableRow,
} from "./table";
import { isZipArchive, readWorksheets } from "./xlsx-file";

const CSV_DELIMITERS = [",", ";", "\t", "|"];
const IDENTIFYING_COLUMNS: Column[] = ["ID", ...NAME_COLUMNS];

export interface SheetRow {
  rowNumber: number;
  /** A column without an entry leaves its field as it is. An empty text clears the field. */
  cells: Map<Column, string>;
}

export interface PlaceSheet {
  /** Each column's header as the file spells it. */
  headers: Map<Column, string>;
  ignoredColumns: string[];
  rows: SheetRow[];
}

interface PlaceTable {
  headerCells: string[];
  /** Undefined at the index of a header that names no column. */
  columns: (Column | undefined)[];
  dataRows: TableRow[];
}

function countColumns({ columns }: PlaceTable): number {
  return compact(columns).length;
}

/** The header is the row that names the most columns, among them an ID or a name. */
function findPlaceTable(rows: TableRow[]): PlaceTable | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }, index) => ({
      headerCells: cells,
      columns: cells.map(findColumn),
      dataRows: rows.slice(index + 1),
    }))
    .filter(({ columns }) => IDENTIFYING_COLUMNS.some((column) => columns.includes(column)));
  return maxBy(candidates, countColumns);
}

// The header decides the delimiter: a title row or decimal commas mislead a guess from the data.
function readCsvTable(file: Buffer): PlaceTable | undefined {
  const text = decodeCsv(file);
  const tables = CSV_DELIMITERS.map((delimiter) => findPlaceTable(parseCsv(text, delimiter)));
  return maxBy(compact(tables), countColumns);
}

async function readXlsxTable(file: Buffer): Promise<PlaceTable | undefined> {
  const tables = (await readWorksheets(file)).flatMap(({ name, rows }) => {
    const table = findPlaceTable(rows);
    return table ? { ...table, name } : [];
  });
  if (tables.length > 1) {
    const names = tables.map(({ name }) => `“${name}”`).join(", ");
    throw new SheetError(`Several sheets list places: ${names}. Put all the rows on one sheet.`);
  }
  return tables[0];
}

function mapHeaders({ headerCells, columns }: PlaceTable): Map<Column, string> {
  const headers = new Map<Column, string>();
  for (const [index, header] of headerCells.entries()) {
    const column = columns[index];
    if (!column) continue;
    const earlierHeader = headers.get(column);
    if (earlierHeader !== undefined) {
      throw new SheetError(
        `The columns “${earlierHeader}” and “${header}” mean the same. Remove or rename one.`,
      );
    }
    headers.set(column, header);
  }
  return headers;
}

function checkRowShape({ rowNumber, cells, hasQuoteError }: TableRow, columnCount: number): void {
  if (hasQuoteError) {
    throw new SheetError(`Row ${rowNumber} has a quotation mark (") without its pair.`);
  }
  if (hasText(cells.slice(columnCount))) {
    throw new SheetError(
      `Row ${rowNumber} has more cells than the header. Put a value that contains the separator in quotation marks.`,
    );
  }
}

/** A row without an ID is not from an export, so its empty cells mean "not given". */
function toSheetRow({ rowNumber, cells }: TableRow, { columns }: PlaceTable): SheetRow {
  const hasId = Boolean(cells[columns.indexOf("ID")]);
  const entries = cells.flatMap((text, index): [Column, string][] => {
    const column = columns[index];
    return column && (hasId || text !== "") ? [[column, text]] : [];
  });
  return { rowNumber, cells: new Map(entries) };
}

/** @throws SheetError or SheetLimitError when the file as a whole cannot be imported. */
export async function readPlaceSheet(file: Buffer): Promise<PlaceSheet> {
  const table = isZipArchive(file) ? await readXlsxTable(file) : readCsvTable(file);
  if (!table) {
    throw new SheetError(
      "No header row with a “Name” or “ID” column was found. Export the places to see the columns.",
    );
  }
  const { headerCells, columns, dataRows } = table;
  if (dataRows.length > MAX_IMPORT_ROW_COUNT)
    throw new SheetLimitError("This file has too many rows.");
  if (dataRows.length === 0) throw new SheetError("This file has no rows below its header.");
  for (const row of dataRows) checkRowShape(row, columns.length);

  return {
    headers: mapHeaders(table),
    ignoredColumns: headerCells.filter((header, index) => header !== "" && !columns[index]),
    rows: dataRows
      .filter(({ cells }) => !isEqual(cells, headerCells))
      .map((row) => toSheetRow(row, table))
      .filter(({ cells }) => cells.size > 0),
  };
}
