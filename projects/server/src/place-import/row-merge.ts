import { type LocalizedText, normalizeSearchText, type TerminalPoint } from "@leylek/shared";
import { getFieldErrors, placeInputSchema } from "@leylek/shared/staff";
import type * as z from "zod";

import {
  BOOLEAN_CELL,
  CATEGORY_CELL,
  COORDINATE_CELL,
  FLOOR_CELL,
  parseGate,
  ZONE_CELL,
} from "./cell-types";
import { readWeeklyHours } from "./row-hours";
import { createRowReader, type RowErrors, type RowReader } from "./row-reader";
import { findColumn } from "./sheet-columns";
import type { SheetRow } from "./sheet-reader";

const sheetFieldsSchema = placeInputSchema.omit({ photos: true });
/** The fields of a place that a sheet holds. */
type SheetFields = z.infer<typeof sheetFieldsSchema>;

type MergeResult = { fields: SheetFields; errors?: never } | { fields?: never; errors: RowErrors };

const NO_TEXT: LocalizedText = { en: "", tr: "" };

/** Names that differ only in case, spaces, punctuation or diacritics have the same key. */
export function getNameKey(name: string): string {
  // normalizeSearchText leaves nothing of a name in another alphabet.
  return normalizeSearchText(name) || name.normalize().toLowerCase();
}

/** Keeps a Turkish name that differs from the English one. */
function replaceName(stored: LocalizedText, name: string): LocalizedText {
  const hasSingleName = stored.en === "" || stored.en === stored.tr;
  return { en: name, tr: hasSingleName ? name : stored.tr };
}

/** A "Name" column renames the place, unless it only spells a stored name in another way. */
function readName({ cells }: SheetRow, stored: LocalizedText): LocalizedText {
  const name = cells.get("Name");
  const isNewName = name && ![stored.en, stored.tr].map(getNameKey).includes(getNameKey(name));
  const { en, tr } = isNewName ? replaceName(stored, name) : stored;
  return { en: cells.get("Name (EN)") ?? en, tr: cells.get("Name (TR)") ?? tr };
}

function readPosition(reader: RowReader, stored: TerminalPoint | null): TerminalPoint | null {
  const x = reader.readCell("X", COORDINATE_CELL, stored?.x ?? null);
  const y = reader.readCell("Y", COORDINATE_CELL, stored?.y ?? null);
  if (x !== null && y !== null) return { x, y };
  if (x !== y) reader.rejectCell(x === null ? "X" : "Y", "Enter both X and Y, or neither.");
  return null;
}

/** Lays the cells of `row` over `stored`, and validates the result as the place form does. */
export function mergeRow(row: SheetRow, stored?: SheetFields): MergeResult {
  const { cells } = row;
  const reader = createRowReader(row);
  const description = stored?.description ?? NO_TEXT;
  const result = sheetFieldsSchema.safeParse({
    name: readName(row, stored?.name ?? NO_TEXT),
    description: {
      en: cells.get("Description (EN)") ?? description.en,
      tr: cells.get("Description (TR)") ?? description.tr,
    },
    category: reader.readCell("Category", CATEGORY_CELL, stored?.category),
    zone: reader.readCell("Zone", ZONE_CELL, stored?.zone),
    floor: reader.readCell("Floor", FLOOR_CELL, stored?.floor ?? null),
    nearestGate: parseGate(cells.get("Nearest gate") ?? stored?.nearestGate ?? ""),
    position: readPosition(reader, stored?.position ?? null),
    ...readWeeklyHours(reader, stored ?? { hours: null, open24: false }),
    dutyFree: reader.readCell("Duty-free", BOOLEAN_CELL, stored?.dutyFree ?? false),
    isHidden: reader.readCell("Hidden", BOOLEAN_CELL, stored?.isHidden ?? false),
  });

  if (result.error) {
    // A field's path, such as name.en or nearestGate, is one of its column's headers.
    for (const [path, message] of Object.entries(getFieldErrors(result.error))) {
      const isFromNameColumn = path.startsWith("name.") && cells.has("Name");
      reader.rejectCell(isFromNameColumn ? "Name" : (findColumn(path) ?? "Hours"), message);
    }
  }
  const { errors } = reader;
  return result.success && errors.size === 0 ? { fields: result.data } : { errors };
}
