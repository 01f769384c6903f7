import { type StaffAd, staffAdListSchema } from "@leylek/shared/staff";
import { Megaphone, Plus } from "lucide-react";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { CellLink, CellText, type Column, DataTable } from "@/components/portal/data-table";
import { PageHeader } from "@/components/portal/page-header";
import { Pagination } from "@/components/portal/pagination";
import { ButtonLink } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { getMediaPath } from "@/components/ui/media-image";
import { StateMessage } from "@/components/ui/state-message";
import { formatDateTime } from "@/lib/format";
import { listQuerySchema, paginateRows, type SearchParams } from "@/lib/list-query";
import { getEditPath } from "@/lib/portal-paths";
import { loadStaffData } from "@/lib/staff-api";

export const metadata: Metadata = { title: "Ads" };

const STATE_CHIPS = {
  scheduled: <Chip tone="info">Scheduled</Chip>,
  running: <Chip tone="success">Running</Chip>,
  ended: <Chip tone="neutral">Ended</Chip>,
};

const COLUMNS: Column<StaffAd>[] = [
  {
    header: "Ad",
    className: "min-w-md",
    renderCell: ({ id, altText, linkUrl, creativeFileName }) => (
      <CellLink
        href={getEditPath("ads", id)}
        image={
          <img
            src={getMediaPath(creativeFileName)}
            alt=""
            loading="lazy"
            className="aspect-4/1 w-28 shrink-0 rounded-lg sm:w-48"
          />
        }
        text={altText}
        detail={new URL(linkUrl).host}
      />
    ),
  },
  { header: "Language", renderCell: ({ language }) => (language === "en" ? "English" : "Turkish") },
  {
    header: "Schedule",
    className: "whitespace-nowrap",
    renderCell: ({ startsAt, endsAt }) => (
      <CellText text={formatDateTime(startsAt)} detail={`until ${formatDateTime(endsAt)}`} />
    ),
  },
  { header: "In the app", renderCell: ({ state }) => STATE_CHIPS[state] },
];

export default async function AdsPage({
  searchParams,
}: {
  searchParams: SearchParams;
}): Promise<ReactElement> {
  const query = listQuerySchema.parse(await searchParams);
  const { ads } = await loadStaffData("/staff/ads", staffAdListSchema);
  const { rows, ...position } = paginateRows(ads, query.page);

  return (
    <>
      <PageHeader title="Ads" description="The banner at the foot of the app’s Home screen.">
        <ButtonLink href="/portal/ads/new" icon={Plus} variant="primary">
          New ad
        </ButtonLink>
      </PageHeader>
      <DataTable
        label="Ads"
        columns={COLUMNS}
        rows={rows}
        getRowKey={({ id }) => id}
        footer={<Pagination position={position} query={query} noun="ad" />}
        emptyState={
          <StateMessage
            icon={Megaphone}
            title="No ads yet"
            message="Home shows no banner until an ad is running."
          >
            <ButtonLink href="/portal/ads/new">Create the first ad</ButtonLink>
          </StateMessage>
        }
      />
    </>
  );
}
