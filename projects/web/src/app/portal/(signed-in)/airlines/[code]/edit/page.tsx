import { getLocalizedText } from "@leylek/shared";
import { staffAirlineSchema } from "@leylek/shared/staff";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PageHeader } from "@/components/portal/page-header";
import { formatCount } from "@/lib/format";
import { getRecordPath, loadStaffData } from "@/lib/staff-api";

import { AirlineForm } from "./airline-form";

export const metadata: Metadata = { title: "Edit airline" };

export default async function EditAirlinePage({
  params,
}: {
  params: Promise<{ code: string }>;
}): Promise<ReactElement> {
  const { code } = await params;
  const airline = await loadStaffData(getRecordPath("airlines", code), staffAirlineSchema);
  return (
    <>
      <PageHeader
        title={getLocalizedText(airline.name, "en")}
        description={`${airline.code} · ${formatCount(airline.flightCount, "listed flight")}`}
        parent={{ label: "Airlines", href: "/portal/airlines" }}
      />
      <AirlineForm airline={airline} />
    </>
  );
}
