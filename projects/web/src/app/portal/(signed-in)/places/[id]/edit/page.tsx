import { getLocalizedText } from "@leylek/shared";
import { staffPlaceSchema } from "@leylek/shared/staff";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PageHeader } from "@/components/portal/page-header";
import { formatDateTime } from "@/lib/format";
import { getRecordPath, loadStaffData } from "@/lib/staff-api";

import { PlaceForm } from "../../place-form";

export const metadata: Metadata = { title: "Edit place" };

export default async function EditPlacePage({
  params,
}: {
  params: Promise<{ id: string }>;
}): Promise<ReactElement> {
  const { id } = await params;
  const place = await loadStaffData(getRecordPath("places", id), staffPlaceSchema);
  return (
    <>
      <PageHeader
        title={getLocalizedText(place.name, "en")}
        description={`Last updated ${formatDateTime(place.updatedAt)}`}
        parent={{ label: "Places", href: "/portal/places" }}
      />
      <PlaceForm place={place} />
    </>
  );
}
