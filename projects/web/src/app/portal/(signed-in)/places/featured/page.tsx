import { getLocalizedText, ZONE_LABELS } from "@leylek/shared";
import { type StaffPlace, staffPlaceListSchema } from "@leylek/shared/staff";
import { compact } from "es-toolkit";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PageHeader } from "@/components/portal/page-header";
import { loadStaffData } from "@/lib/staff-api";

import { FeaturedForm, type PlaceSummary } from "./featured-form";

export const metadata: Metadata = { title: "Featured order" };

function summarizePlace(place: StaffPlace): PlaceSummary {
  return {
    id: place.id,
    name: getLocalizedText(place.name, "en"),
    location: compact([ZONE_LABELS[place.zone].en, place.nearestGate]).join(", "),
    photoFileName: place.photos[0]?.fileName,
    isHidden: place.isHidden,
  };
}

export default async function FeaturedOrderPage(): Promise<ReactElement> {
  const { places, featuredPlaceIds } = await loadStaffData("/staff/places", staffPlaceListSchema);
  return (
    <>
      <PageHeader
        title="Featured order"
        description="The places in the carousel on the app’s Home screen."
        parent={{ label: "Places", href: "/portal/places" }}
      />
      <FeaturedForm places={places.map(summarizePlace)} featuredPlaceIds={featuredPlaceIds} />
    </>
  );
}
