import { clsx } from "clsx";
import Link from "next/link";
import type { Key, ReactElement, ReactNode } from "react";

// On a phone, a row is a grid of two columns, and each cell but the first repeats its header.
const PHONE_ROW_CLASS_NAME =
  "grid-cols-2 gap-x-4 gap-y-2.5 p-4 max-sm:grid max-sm:first:border-t-0";
const PHONE_CELL_CLASS_NAME =
  "first:col-span-2 last:even:col-span-2 max-sm:w-auto max-sm:min-w-0 max-sm:p-0 max-sm:text-left";

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Applies to the header and to every cell. */
  className?: string;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => Key;
  /** Without it, a table with no rows renders nothing. */
  emptyState?: ReactElement;
  footer?: ReactNode;
}

export function DataTable<Row>(props: DataTableProps<Row>): ReactNode {
  const { label, columns, rows, getRowKey, emptyState, footer } = props;
  if (rows.length === 0) return emptyState && <div className="card">{emptyState}</div>;

  return (
    <div className="card overflow-hidden">
      <div className="relative overflow-x-auto">
        <table aria-label={label} className="w-full text-left text-sm sm:min-w-2xl">
          <thead className="bg-surface-variant/60 max-sm:hidden">
            <tr>
              {columns.map(({ header, className }) => (
                <th key={header} scope="col" className={clsx("caption px-5 py-3", className)}>
                  {header}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map((row) => (
              <tr
                key={getRowKey(row)}
                className={clsx(
                  "border-t has-[a:hover]:bg-surface-variant/60",
                  PHONE_ROW_CLASS_NAME,
                )}
              >
                {columns.map(({ header, renderCell, className }) => (
                  <td
                    key={header}
                    data-header={header}
                    className={clsx("px-5 py-2.5", PHONE_CELL_CLASS_NAME, className)}
                  >
                    {renderCell(row)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {footer && (
        <div className="flex min-h-14 items-center justify-between gap-3 border-t px-5 py-2 text-sm text-secondary">
          {footer}
        </div>
      )}
    </div>
  );
}

interface CellTextProps {
  text: ReactNode;
  detail?: string | null;
}

export function CellText({ text, detail }: CellTextProps): ReactElement {
  return (
    <div className="min-w-0 wrap-break-word">
      <div className="font-medium">{text}</div>
      {detail && <div className="text-detail text-secondary">{detail}</div>}
    </div>
  );
}

interface CellLinkProps extends CellTextProps {
  href: string;
  image?: ReactNode;
}

/** The cell that opens the row's record. */
export function CellLink({ href, image, text, detail }: CellLinkProps): ReactElement {
  return (
    <Link
      href={href}
      prefetch={false}
      className="group flex min-h-11 items-center gap-3 rounded-xl"
    >
      {image}
      <CellText
        text={
          <span className="text-body font-bold wrap-anywhere group-hover:text-accent">{text}</span>
        }
        detail={detail}
      />
    </Link>
  );
}
