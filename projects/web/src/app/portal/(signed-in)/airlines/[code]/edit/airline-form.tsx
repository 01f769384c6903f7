"use client";

import { airlineUpdateSchema, type StaffAirline } from "@leylek/shared/staff";
import type { ReactElement } from "react";

import { ImageField } from "@/components/form/image-field";
import { StaffForm } from "@/components/form/staff-form";
import { LocalizedFields } from "@/components/form/text-fields";
import { SectionCard } from "@/components/portal/section-card";

import { saveAirline } from "./actions";

export function AirlineForm({ airline }: { airline: StaffAirline }): ReactElement {
  return (
    <StaffForm
      schema={airlineUpdateSchema}
      storedValues={airline}
      saveAction={(input) => saveAirline(airline.code, input)}
    >
      <SectionCard title="Name" description="Travellers can search by the name in either language.">
        <LocalizedFields name="name" label="Name" />
      </SectionCard>
      <SectionCard
        title="Logo"
        description="The app shows it on a small white tile, so the airline’s symbol works better than its full name."
      >
        <ImageField name="logoFileName" kind="logo" noun="logo" previewClassName="size-24" />
      </SectionCard>
    </StaffForm>
  );
}
