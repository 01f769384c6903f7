import { clsx } from "clsx";
import Link from "next/link";
import type { Key, ReactElement, ReactNode } from "react";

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
        <table aria-label={label} className="w-full min-w-2xl text-left text-sm">
          <thead className="bg-surface-variant/60">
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
              <tr key={getRowKey(row)} className="border-t has-[a:hover]:bg-surface-variant/60">
                {columns.map(({ header, renderCell, className }) => (
                  <td key={header} className={clsx("px-5 py-2.5", className)}>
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
