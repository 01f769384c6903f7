import { getLocalizedText } from "@leylek/shared";
import { type StaffAirline, staffAirlineListSchema } from "@leylek/shared/staff";
import { SearchX } from "lucide-react";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { CellLink, type Column, DataTable } from "@/components/portal/data-table";
import { ListToolbar } from "@/components/portal/list-toolbar";
import { PageHeader } from "@/components/portal/page-header";
import { Pagination } from "@/components/portal/pagination";
import { ButtonLink } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { AirlineLogo } from "@/components/ui/media-image";
import { StateMessage } from "@/components/ui/state-message";
import { formatNumber } from "@/lib/format";
import { listQuerySchema, paginateRows, type SearchParams } from "@/lib/list-query";
import { getEditPath } from "@/lib/portal-paths";
import { isSearchMatch } from "@/lib/search";
import { loadStaffData } from "@/lib/staff-api";

export const metadata: Metadata = { title: "Airlines" };

const COLUMNS: Column<StaffAirline>[] = [
  {
    header: "Airline",
    className: "w-2/5",
    renderCell: ({ code, name, logoFileName }) => (
      <CellLink
        href={getEditPath("airlines", code)}
        image={<AirlineLogo source={logoFileName} />}
        text={getLocalizedText(name, "en")}
        detail={name.tr === getLocalizedText(name, "en") ? null : name.tr}
      />
    ),
  },
  { header: "IATA", className: "max-sm:hidden", renderCell: ({ iataCode }) => iataCode ?? "–" },
  { header: "ICAO", className: "max-sm:hidden", renderCell: ({ icaoCode }) => icaoCode ?? "–" },
  {
    header: "Logo",
    renderCell: ({ hasLogo }) =>
      hasLogo ? <Chip tone="success">Has a logo</Chip> : <Chip tone="warning">No logo</Chip>,
  },
  {
    header: "Listed flights",
    className: "text-right tabular-nums",
    renderCell: ({ flightCount }) => formatNumber(flightCount),
  },
];

export default async function AirlinesPage({
  searchParams,
}: {
  searchParams: SearchParams;
}): Promise<ReactElement> {
  const query = listQuerySchema.parse(await searchParams);
  const { airlines } = await loadStaffData("/staff/airlines", staffAirlineListSchema);
  const matches = airlines.filter(({ name, iataCode, icaoCode }) =>
    isSearchMatch(query.search, [name.en, name.tr, iataCode, icaoCode]),
  );
  const { rows, ...position } = paginateRows(matches, query.page);

  return (
    <>
      <PageHeader
        title="Airlines"
        description="Names and logos. Airlines without a logo come first."
      />
      <ListToolbar query={query} searchLabel="Search by name or code" />
      <DataTable
        label="Airlines"
        columns={COLUMNS}
        rows={rows}
        getRowKey={({ code }) => code}
        footer={<Pagination position={position} query={query} noun="airline" />}
        emptyState={
          <StateMessage
            icon={SearchX}
            title="No airlines found"
            message="A new airline appears here with its first flight in the feed."
          >
            <ButtonLink href="/portal/airlines">Show all airlines</ButtonLink>
          </StateMessage>
        }
      />
    </>
  );
}
