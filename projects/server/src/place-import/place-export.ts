import { CATEGORY_LABELS, ZONE_LABELS } from "@leylek/shared";
import type { SheetFormat } from "@leylek/shared/staff";

import { placeStore, type StoredPlace } from "../content/content-stores";
import { comparePlaces } from "../content/public-content";
import type { Database } from "../db/database";
import { writeCsv } from "./csv-file";
import { formatDayHours, getDayHours } from "./hours-cells";
import { type Column, WEEKDAY_COLUMNS } from "./sheet-columns";
import type { ExportCell } from "./table";
import { writeXlsx } from "./xlsx-file";

interface ExportColumn<Place> {
  header: Column;
  /** In characters. */
  width: number;
  getValue: (place: Place) => ExportCell;
}

function formatBoolean(value: boolean): string {
  return value ? "Yes" : "No";
}

export const FIELD_COLUMNS: ExportColumn<StoredPlace>[] = [
  { header: "Name (EN)", width: 28, getValue: ({ name }) => name.en },
  { header: "Name (TR)", width: 28, getValue: ({ name }) => name.tr },
  { header: "Category", width: 20, getValue: ({ category }) => CATEGORY_LABELS[category].en },
  { header: "Zone", width: 24, getValue: ({ zone }) => ZONE_LABELS[zone].en },
  { header: "Floor", width: 7, getValue: ({ floor }) => floor },
  { header: "Nearest gate", width: 13, getValue: ({ nearestGate }) => nearestGate },
  { header: "Description (EN)", width: 50, getValue: ({ description }) => description.en },
  { header: "Description (TR)", width: 50, getValue: ({ description }) => description.tr },
  ...WEEKDAY_COLUMNS.map(({ range }, weekdayIndex) => ({
    header: range,
    width: 13,
    getValue: (place: StoredPlace) => formatDayHours(getDayHours(place, weekdayIndex)),
  })),
  { header: "Duty-free", width: 10, getValue: ({ dutyFree }) => formatBoolean(dutyFree) },
  { header: "Hidden", width: 8, getValue: ({ isHidden }) => formatBoolean(isHidden) },
  { header: "X", width: 8, getValue: ({ position }) => position?.x ?? null },
  { header: "Y", width: 8, getValue: ({ position }) => position?.y ?? null },
];

const EXPORT_COLUMNS: ExportColumn<StoredPlace & { version: number }>[] = [
  { header: "ID", width: 38, getValue: ({ id }) => id },
  ...FIELD_COLUMNS,
  { header: "Version", width: 8, getValue: ({ version }) => version },
];

/** Includes hidden places. Photos and the featured order are edited only in the portal. */
export async function exportPlaces(database: Database, format: SheetFormat): Promise<Buffer> {
  const records = await placeStore.listRecords(database);
  const places = records
    .map(({ content, version }) => ({ ...content, version }))
    .sort(comparePlaces);
  const rows = places.map((place) => EXPORT_COLUMNS.map(({ getValue }) => getValue(place)));
  if (format === "xlsx") return writeXlsx(EXPORT_COLUMNS, rows);
  const headers = EXPORT_COLUMNS.map(({ header }) => header);
  return writeCsv(headers, rows);
}
