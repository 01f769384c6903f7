"use client";

import { cityGuideSectionUpdateSchema, type StaffCityGuideSection } from "@leylek/shared/staff";
import type { ReactElement } from "react";

import { PageSections } from "@/components/form/page-sections";
import { StaffForm } from "@/components/form/staff-form";

import { saveCityGuideSection } from "../../actions";

export function SectionForm({ section }: { section: StaffCityGuideSection }): ReactElement {
  return (
    <StaffForm
      schema={cityGuideSectionUpdateSchema}
      storedValues={section}
      saveAction={(input) => saveCityGuideSection(section.id, input)}
    >
      <PageSections />
    </StaffForm>
  );
}
