import {
  CATEGORY_LABELS,
  filterPlaces,
  getLocalizedText,
  PLACE_TYPE_LABELS,
  SIDE_LABELS,
  ZONE_LABELS,
  ZONES,
} from "@leylek/shared";
import { type StaffPlace, staffPlaceListSchema } from "@leylek/shared/staff";
import { FileSpreadsheet, Plus, SearchX, Star } from "lucide-react";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { CellLink, CellText, type Column, DataTable } from "@/components/portal/data-table";
import { ListToolbar } from "@/components/portal/list-toolbar";
import { PageHeader } from "@/components/portal/page-header";
import { Pagination } from "@/components/portal/pagination";
import { ButtonLink } from "@/components/ui/button";
import { Chip, VisibilityChip } from "@/components/ui/chip";
import { Thumbnail } from "@/components/ui/media-image";
import { StateMessage } from "@/components/ui/state-message";
import { formatDailyHours, formatDate } from "@/lib/format";
import { listQuerySchema, paginateRows, type SearchParams } from "@/lib/list-query";
import { getEditPath } from "@/lib/portal-paths";
import { loadStaffData } from "@/lib/staff-api";

export const metadata: Metadata = { title: "Places" };

const FILTERS = [
  { value: "", label: "All" },
  { value: "shop", label: PLACE_TYPE_LABELS.shop.en },
  { value: "dining", label: PLACE_TYPE_LABELS.dining.en },
  { value: "no-own-photo", label: "No photo of its own" },
  { value: "hidden", label: "Hidden" },
];

function isFilterMatch(place: StaffPlace, filter: string): boolean {
  if (filter === "hidden") return place.isHidden;
  if (filter === "no-own-photo") return place.photos.every(({ credit }) => credit.isIllustrative);
  return filter === "" || filter === place.type;
}

function describeHours({ open24, hours }: StaffPlace): string {
  if (open24) return "24 hours";
  if (!hours) return "Not listed";
  const [monday, ...otherDays] = hours.map(formatDailyHours);
  return monday && otherDays.every((day) => day === monday) ? monday : "Varies by day";
}

const COLUMNS: Column<StaffPlace>[] = [
  {
    header: "Place",
    className: "w-2/5",
    renderCell: ({ id, name, category, photos }) => (
      <CellLink
        href={getEditPath("places", id)}
        image={<Thumbnail fileName={photos[0]?.fileName} />}
        text={getLocalizedText(name, "en")}
        detail={CATEGORY_LABELS[category].en}
      />
    ),
  },
  {
    header: "Location",
    renderCell: ({ zone, nearestGate }) => (
      <CellText
        text={ZONE_LABELS[zone].en}
        detail={nearestGate ? `Near gate ${nearestGate}` : SIDE_LABELS[ZONES[zone].side].en}
      />
    ),
  },
  { header: "Hours", className: "whitespace-nowrap max-sm:hidden", renderCell: describeHours },
  {
    header: "Updated",
    className: "whitespace-nowrap text-secondary max-sm:hidden",
    renderCell: ({ updatedAt }) => formatDate(updatedAt),
  },
  {
    header: "In the app",
    renderCell: ({ isHidden, featuredRank }) =>
      featuredRank === null || isHidden ? (
        <VisibilityChip isHidden={isHidden} />
      ) : (
        <Chip tone="info">Featured</Chip>
      ),
  },
];

export default async function PlacesPage({
  searchParams,
}: {
  searchParams: SearchParams;
}): Promise<ReactElement> {
  const query = listQuerySchema.parse(await searchParams);
  const { places } = await loadStaffData("/staff/places", staffPlaceListSchema);
  const matches = filterPlaces(places, { query: query.search }, new Date()).filter((place) =>
    isFilterMatch(place, query.filter),
  );
  const { rows, ...position } = paginateRows(matches, query.page);

  return (
    <>
      <PageHeader title="Places" description="The shops and restaurants in Shop & Dine.">
        <ButtonLink href="/portal/places/featured" icon={Star}>
          Featured order
        </ButtonLink>
        <ButtonLink href="/portal/places/import" icon={FileSpreadsheet}>
          Import and export
        </ButtonLink>
        <ButtonLink href="/portal/places/new" icon={Plus} variant="primary">
          New place
        </ButtonLink>
      </PageHeader>
      <ListToolbar query={query} searchLabel="Search by name" filters={FILTERS} />
      <DataTable
        label="Places"
        columns={COLUMNS}
        rows={rows}
        getRowKey={({ id }) => id}
        footer={<Pagination position={position} query={query} noun="place" />}
        emptyState={
          <StateMessage
            icon={SearchX}
            title="No places found"
            message="Try another name or filter, or add the place."
          >
            <ButtonLink href="/portal/places">Show all places</ButtonLink>
          </StateMessage>
        }
      />
    </>
  );
}
