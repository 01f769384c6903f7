import { formatAirportTime } from "@leylek/shared";
import { type StaffStatus, staffStatusSchema } from "@leylek/shared/staff";
import { CircleCheck } from "lucide-react";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { CountList } from "@/components/portal/count-list";
import { type Column, DataTable } from "@/components/portal/data-table";
import { PageHeader } from "@/components/portal/page-header";
import { SectionCard } from "@/components/portal/section-card";
import { formatDateTime, formatNumber } from "@/lib/format";
import { loadStaffData } from "@/lib/staff-api";

import { RefreshButton } from "./refresh-button";
import { StatusCards } from "./status-cards";

export const metadata: Metadata = { title: "Status" };

const REMARK_COLUMNS: Column<StaffStatus["feed"]["unknownRemarks"][number]>[] = [
  { header: "Unknown remark", renderCell: ({ remark }) => remark },
  {
    header: "Flights",
    className: "text-right tabular-nums",
    renderCell: ({ flightCount }) => formatNumber(flightCount),
  },
];

export default async function StatusPage(): Promise<ReactElement> {
  const status = await loadStaffData("/staff/status", staffStatusSchema);
  const { feed, alerts } = status;

  return (
    <>
      <PageHeader
        title="Status"
        description={`As of ${formatAirportTime(status.now)}, Istanbul time.`}
      >
        <RefreshButton />
      </PageHeader>
      <StatusCards status={status} />
      <div className="grid gap-4 md:grid-cols-2">
        <SectionCard
          title="Alerts"
          description="Sent and failed in the last 24 hours, and waiting now."
        >
          <CountList
            counts={[
              { label: "Sent", value: alerts.sentCount },
              { label: "Failed", value: alerts.failedCount, isProblem: true },
              { label: "Queued", value: alerts.queuedCount },
            ]}
          />
        </SectionCard>
        <SectionCard
          title="Feed quality"
          description="What Leylek couldn’t read in the last 24 hours."
        >
          <CountList
            counts={[
              { label: "Skipped rows", value: feed.skippedRowCount, isProblem: true },
              { label: "Unknown remarks", value: feed.unknownRemarks.length, isProblem: true },
            ]}
          />
        </SectionCard>
      </div>
      <SectionCard title="Last feed error">
        {feed.lastError ? (
          <div className="rounded-xl bg-surface-variant px-4 py-3 text-sm">
            <p className="font-medium wrap-anywhere">{feed.lastError.message}</p>
            <p className="text-detail text-secondary">
              {formatDateTime(feed.lastError.occurredAt)} · {feed.lastError.scope}{" "}
              {feed.lastError.direction}s
            </p>
          </div>
        ) : (
          <p className="flex items-center gap-2 text-sm text-secondary">
            <CircleCheck size={18} className="text-success" />
            No read of the feed has failed.
          </p>
        )}
      </SectionCard>
      <DataTable
        label="Unknown remarks"
        columns={REMARK_COLUMNS}
        rows={feed.unknownRemarks}
        getRowKey={({ remark }) => remark}
      />
    </>
  );
}
