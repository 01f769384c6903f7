"use client";

import { attributionUpdateSchema, type StaffAttribution } from "@leylek/shared/staff";
import type { ReactElement } from "react";

import { StaffForm } from "@/components/form/staff-form";
import { LocalizedFields, TextAreaField } from "@/components/form/text-fields";
import { SectionCard } from "@/components/portal/section-card";

import { saveAttribution } from "./actions";

export function AttributionForm({ attribution }: { attribution: StaffAttribution }): ReactElement {
  return (
    <StaffForm
      schema={attributionUpdateSchema}
      storedValues={attribution}
      saveAction={saveAttribution}
    >
      <SectionCard title="Sources" description="The credit at the foot of the city guide.">
        <LocalizedFields name="text" label="Attribution" component={TextAreaField} />
      </SectionCard>
    </StaffForm>
  );
}
