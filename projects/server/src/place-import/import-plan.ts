import { randomUUID } from "node:crypto";

import { getLocalizedText } from "@leylek/shared";
import { getPlaceType, type PlaceImportPreview, type PlaceImportRow } from "@leylek/shared/staff";

import type { StoredPlace } from "../content/content-stores";
import type { StoredRecord } from "../content/record-store";
import { FIELD_COLUMNS } from "./place-export";
import { matchRows, type RowMatch } from "./row-matching";
import { mergeRow } from "./row-merge";
import type { RowErrors } from "./row-reader";
import { type Column, NAME_COLUMNS } from "./sheet-columns";
import type { PlaceSheet, SheetRow } from "./sheet-reader";

const OUTDATED_ROW_MESSAGE =
  "This place was changed after the sheet was exported. Export it again, or empty this cell to replace that change.";

export interface PlaceWrite {
  /** Undefined for a new place. */
  previous: StoredPlace | undefined;
  current: StoredPlace;
}

interface ImportPlan {
  preview: Omit<PlaceImportPreview, "previewToken">;
  writes: PlaceWrite[];
}

/** Returns the header as the file spells it. Any of the file's name columns stands for the name. */
function getHeader({ headers }: PlaceSheet, column: Column): string {
  const candidates = NAME_COLUMNS.includes(column) ? [column, ...NAME_COLUMNS] : [column];
  return candidates.map((candidate) => headers.get(candidate)).find(Boolean) ?? column;
}

function getRowName({ cells }: SheetRow): string | undefined {
  return NAME_COLUMNS.map((column) => cells.get(column)).find(Boolean);
}

function listChanges({ previous, current }: PlaceWrite): PlaceImportRow["changes"] {
  return FIELD_COLUMNS.map(({ header, getValue }) => ({
    column: header,
    previousValue: String((previous && getValue(previous)) ?? ""),
    value: String(getValue(current) ?? ""),
  })).filter(({ previousValue, value }) => previousValue !== value);
}

function listErrors(sheet: PlaceSheet, row: SheetRow, errors: RowErrors): PlaceImportRow["errors"] {
  return [...errors].map(([column, message]) => ({
    column: getHeader(sheet, column),
    value: (column === "Name" ? getRowName(row) : row.cells.get(column)) ?? "",
    message,
  }));
}

/** Whether the row was exported from another version of its place than `storedVersion`. */
function isOutdated({ cells }: SheetRow, storedVersion: number | undefined): boolean {
  const exportedVersion = cells.get("Version");
  if (!cells.has("ID") || !exportedVersion || storedVersion === undefined) return false;
  return Number(exportedVersion) !== storedVersion;
}

function planWrite(
  row: SheetRow,
  match: RowMatch,
  storedVersion: number | undefined,
): PlaceWrite | RowErrors {
  if (match.kind === "rejected") return new Map([[match.column, match.message]]);
  const previous = match.kind === "stored" ? match.place : undefined;
  const { fields, errors } = mergeRow(row, previous);
  if (errors) return errors;

  const otherFields =
    match.kind === "stored"
      ? match.place
      : { id: match.id ?? randomUUID(), featuredRank: null, photoKeys: [] };
  const current = { ...otherFields, ...fields, type: getPlaceType(fields.category) };
  if (isOutdated(row, storedVersion) && listChanges({ previous, current }).length > 0) {
    return new Map([["Version", OUTDATED_ROW_MESSAGE]]);
  }
  return { previous, current };
}

/** A stored place that the sheet does not list stays as it is. */
export function planImport(sheet: PlaceSheet, records: StoredRecord<StoredPlace>[]): ImportPlan {
  const places = records.map(({ content }) => content);
  const versionsById = new Map(records.map(({ id, version }) => [id, version]));
  const rows: PlaceImportRow[] = [];
  const writes: PlaceWrite[] = [];

  for (const [row, match] of matchRows(sheet.rows, places)) {
    const place = match.kind === "stored" ? match.place : undefined;
    const summary = { rowNumber: row.rowNumber, placeId: place?.id ?? null };
    const result = planWrite(row, match, place && versionsById.get(place.id));
    if (result instanceof Map) {
      const name = place ? getLocalizedText(place.name, "en") : (getRowName(row) ?? "");
      const errors = listErrors(sheet, row, result);
      rows.push({ ...summary, name, outcome: "rejected", changes: [], errors });
      continue;
    }
    const changes = listChanges(result);
    if (changes.length === 0) continue;
    const name = getLocalizedText(result.current.name, "en");
    rows.push({ ...summary, name, outcome: place ? "changed" : "added", changes, errors: [] });
    writes.push(result);
  }

  const countRows = (outcome: PlaceImportRow["outcome"]): number =>
    rows.filter((row) => row.outcome === outcome).length;
  return {
    writes,
    preview: {
      addedCount: countRows("added"),
      changedCount: countRows("changed"),
      rejectedCount: countRows("rejected"),
      unchangedCount: sheet.rows.length - rows.length,
      rows,
      ignoredColumns: sheet.ignoredColumns,
    },
  };
}
