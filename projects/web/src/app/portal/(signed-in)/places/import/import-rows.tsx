import type { PlaceImportRow } from "@leylek/shared/staff";
import { partition } from "es-toolkit";
import { CircleCheck } from "lucide-react";
import { type ReactElement, useState } from "react";

import { type Column, DataTable } from "@/components/portal/data-table";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { StateMessage } from "@/components/ui/state-message";
import { formatCount, formatNumber } from "@/lib/format";
import { mergeWeekdayChanges } from "@/lib/import-changes";

const BATCH_ROW_COUNT = 100;
const EMPTY_VALUE = "(empty)";

const OUTCOME_CHIPS = {
  added: <Chip tone="success">Add</Chip>,
  changed: <Chip tone="info">Change</Chip>,
  rejected: <Chip tone="danger">Rejected</Chip>,
};

function RowDetails({ row }: { row: PlaceImportRow }): ReactElement {
  return (
    <dl className="flex flex-wrap gap-1.5 text-detail wrap-anywhere">
      {row.errors.map(({ column, value, message }) => (
        <div key={column + message} className="w-full">
          <dt className="font-bold">
            {column}: {value || EMPTY_VALUE}
          </dt>
          <dd className="text-danger">{message}</dd>
        </div>
      ))}
      {mergeWeekdayChanges(row.changes).map(({ column, previousValue, value }) => (
        <div key={column} className="flex gap-2 rounded-lg bg-surface-variant px-2 py-1">
          <dt className="shrink-0 text-secondary">{column}</dt>
          <dd>
            {previousValue && <del className="mr-2 text-secondary">{previousValue}</del>}
            <ins className="font-semibold no-underline">{value || EMPTY_VALUE}</ins>
          </dd>
        </div>
      ))}
    </dl>
  );
}

const COLUMNS: Column<PlaceImportRow>[] = [
  {
    header: "Row",
    className: "w-16 align-baseline text-secondary tabular-nums",
    renderCell: ({ rowNumber }) => (
      <span className="max-sm:before:content-['Row_']">{rowNumber}</span>
    ),
  },
  {
    header: "Result",
    className: "w-32 align-baseline",
    renderCell: ({ outcome }) => OUTCOME_CHIPS[outcome],
  },
  {
    header: "Place",
    className: "w-1/5 align-baseline font-bold wrap-anywhere",
    renderCell: ({ name }) => name || EMPTY_VALUE,
  },
  { header: "Details", className: "align-baseline", renderCell: (row) => <RowDetails row={row} /> },
];

/** Lists the rejected rows first, since they block the import. */
export function ImportRows({ rows }: { rows: PlaceImportRow[] }): ReactElement {
  const [shownCount, setShownCount] = useState(BATCH_ROW_COUNT);
  const sortedRows = partition(rows, ({ outcome }) => outcome === "rejected").flat();

  return (
    <DataTable
      label="Rows of the sheet"
      columns={COLUMNS}
      rows={sortedRows.slice(0, shownCount)}
      getRowKey={({ rowNumber }) => rowNumber}
      emptyState={
        <StateMessage
          icon={CircleCheck}
          title="Nothing to import"
          message="Every row matches a place as it is now."
        />
      }
      footer={
        shownCount < rows.length && (
          <>
            <p>
              {formatNumber(shownCount)} of {formatCount(rows.length, "row")}
            </p>
            <Button onClick={() => setShownCount(shownCount + BATCH_ROW_COUNT)}>Show more</Button>
          </>
        )
      }
    />
  );
}
