import { CATEGORY_LABELS, type LocalizedText, ZONE_LABELS } from "@leylek/shared";
import type { ReactElement } from "react";

import { type Column, DataTable } from "@/components/portal/data-table";

function listLabels(labels: Record<string, LocalizedText>): string {
  return Object.values(labels)
    .map(({ en }) => en)
    .join(", ");
}

const SHEET_COLUMNS = [
  { name: "ID", content: "From an export. Without it, a row is matched by name, zone and gate." },
  { name: "Name (EN), Name (TR)", content: "A new place needs at least one." },
  { name: "Category", content: `A new place needs one of: ${listLabels(CATEGORY_LABELS)}.` },
  { name: "Zone", content: `A new place needs one of: ${listLabels(ZONE_LABELS)}.` },
  { name: "Floor, Nearest gate", content: "Such as 2 and F7." },
  { name: "Description (EN), Description (TR)", content: "A sentence or two." },
  { name: "Monday to Sunday, or Hours", content: "06:00-22:00, 24h or Closed." },
  { name: "Opens, Closes", content: "In place of Hours: two times, such as 06:00 and 22:00." },
  { name: "Duty-free, Hidden", content: "Yes or No." },
  { name: "X, Y", content: "Metres east and south of passport control." },
  { name: "Version", content: "From an export. It stops an old sheet from undoing a newer edit." },
  {
    name: "Any blank cell",
    content: "Clears the field in a row with an ID. Otherwise it changes nothing.",
  },
];

const COLUMNS: Column<(typeof SHEET_COLUMNS)[number]>[] = [
  { header: "Column", className: "w-80 font-bold", renderCell: ({ name }) => name },
  { header: "What goes in it", className: "text-secondary", renderCell: ({ content }) => content },
];

export function ColumnGuide(): ReactElement {
  return (
    <DataTable
      label="Sheet columns"
      columns={COLUMNS}
      rows={SHEET_COLUMNS}
      getRowKey={({ name }) => name}
    />
  );
}
