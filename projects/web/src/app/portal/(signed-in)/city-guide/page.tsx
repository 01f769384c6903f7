import { staffCityGuideSchema } from "@leylek/shared/staff";
import { Compass } from "lucide-react";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { DataTable } from "@/components/portal/data-table";
import { createPageColumns } from "@/components/portal/page-columns";
import { PageHeader } from "@/components/portal/page-header";
import { StateMessage } from "@/components/ui/state-message";
import { loadStaffData } from "@/lib/staff-api";

import { AttributionForm } from "./attribution-form";

export const metadata: Metadata = { title: "City guide" };

const COLUMNS = createPageColumns("city-guide");

export default async function CityGuidePage(): Promise<ReactElement> {
  const { sections, attribution } = await loadStaffData("/staff/city-guide", staffCityGuideSchema);
  return (
    <>
      <PageHeader title="City guide" description="Istanbul for travellers on a layover." />
      <DataTable
        label="City guide sections"
        columns={COLUMNS}
        rows={sections}
        getRowKey={({ id }) => id}
        emptyState={
          <StateMessage
            icon={Compass}
            title="No sections yet"
            message="The server adds the guide’s sections when it starts. Ask the person who runs it."
          />
        }
      />
      <AttributionForm attribution={attribution} />
    </>
  );
}
