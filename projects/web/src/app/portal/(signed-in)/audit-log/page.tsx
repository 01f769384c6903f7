import { formatAirportTime } from "@leylek/shared";
import { type AuditEntry, auditLogPageSchema } from "@leylek/shared/staff";
import { History } from "lucide-react";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { CellLink, CellText, type Column, DataTable } from "@/components/portal/data-table";
import { PageHeader } from "@/components/portal/page-header";
import { Pagination } from "@/components/portal/pagination";
import { Chip } from "@/components/ui/chip";
import { StateMessage } from "@/components/ui/state-message";
import { formatDate } from "@/lib/format";
import { listQuerySchema, type SearchParams } from "@/lib/list-query";
import { getEditPath } from "@/lib/portal-paths";
import { loadStaffData } from "@/lib/staff-api";

import { ACTIONS, ENTITY_LABELS, formatChangedFields } from "./audit-labels";

export const metadata: Metadata = { title: "Audit log" };

function getEntityPath({ entityType, entityId }: AuditEntry): string {
  if (entityType === "attribution") return "/portal/city-guide";
  if (entityType === "city_guide_section") return getEditPath("city-guide", entityId);
  return getEditPath(`${entityType}s`, entityId);
}

function renderEntity(entry: AuditEntry): ReactElement {
  const labels = { text: entry.entityLabel, detail: ENTITY_LABELS[entry.entityType] };
  if (entry.action === "delete") return <CellText {...labels} />;
  return <CellLink {...labels} href={getEntityPath(entry)} />;
}

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: "When",
    className: "w-36 whitespace-nowrap",
    renderCell: ({ occurredAt }) => (
      <CellText text={formatDate(occurredAt)} detail={formatAirportTime(occurredAt)} />
    ),
  },
  { header: "What", className: "min-w-56", renderCell: renderEntity },
  {
    header: "Change",
    renderCell: ({ action }) => <Chip tone={ACTIONS[action].tone}>{ACTIONS[action].label}</Chip>,
  },
  {
    header: "Fields",
    className: "w-1/4 text-secondary",
    renderCell: ({ changedFields }) => formatChangedFields(changedFields) || "–",
  },
  {
    header: "Who",
    renderCell: ({ staffName, staffEmail }) => <CellText text={staffName} detail={staffEmail} />,
  },
];

export default async function AuditLogPage({
  searchParams,
}: {
  searchParams: SearchParams;
}): Promise<ReactElement> {
  const query = listQuerySchema.parse(await searchParams);
  const { entries, ...position } = await loadStaffData(
    `/staff/audit-log?page=${query.page}`,
    auditLogPageSchema,
  );

  return (
    <>
      <PageHeader
        title="Audit log"
        description="Who changed what, newest first, in Istanbul time."
      />
      <DataTable
        label="Audit log"
        columns={COLUMNS}
        rows={entries}
        getRowKey={({ id }) => id}
        footer={<Pagination position={position} query={query} noun="change" />}
        emptyState={
          <StateMessage
            icon={History}
            title="No changes yet"
            message="Every edit and import made in the portal will be listed here."
          />
        }
      />
    </>
  );
}
