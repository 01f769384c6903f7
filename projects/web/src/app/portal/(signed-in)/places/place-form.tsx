"use client";

import {
  CATEGORY_LABELS,
  PLACE_CATEGORIES,
  PLACE_TYPE_LABELS,
  placeTypeSchema,
} from "@leylek/shared";
import { placeUpdateSchema, type StaffPlace } from "@leylek/shared/staff";
import type { ReactElement } from "react";

import { CheckboxField, SelectField } from "@/components/form/choice-fields";
import { PhotosSection } from "@/components/form/photos-section";
import { StaffForm } from "@/components/form/staff-form";
import { LocalizedFields, TextAreaField } from "@/components/form/text-fields";
import { useSaveTarget } from "@/components/form/use-save-target";
import { SectionCard } from "@/components/portal/section-card";
import { getEditPath } from "@/lib/portal-paths";
import { INITIAL_VERSION } from "@/lib/save-target";

import { savePlace } from "./actions";
import { HoursSection } from "./hours-section";
import { LocationSection } from "./location-section";

const EMPTY_PLACE = {
  version: INITIAL_VERSION,
  name: { en: "", tr: "" },
  description: { en: "", tr: "" },
  category: "",
  zone: "",
  floor: null,
  nearestGate: null,
  position: null,
  hours: null,
  open24: false,
  dutyFree: false,
  isHidden: false,
  photos: [],
};

/** Creates a place when `place` is absent. */
export function PlaceForm({ place }: { place?: StaffPlace }): ReactElement {
  const target = useSaveTarget(place);
  return (
    <StaffForm
      schema={placeUpdateSchema}
      storedValues={place ?? EMPTY_PLACE}
      saveAction={(input) => savePlace(target, input)}
      getPathAfterSave={place ? undefined : ({ id }) => getEditPath("places", id)}
    >
      <div className="grid gap-4 lg:grid-cols-[1fr_26rem]">
        <SectionCard
          title="Name and description"
          description="Where one language is empty, the app shows the other."
        >
          <LocalizedFields name="name" label="Name" />
          <LocalizedFields name="description" label="Description" component={TextAreaField} />
        </SectionCard>
        <SectionCard title="Listing" description="How it appears in Shop & Dine.">
          <SelectField name="category" label="Category">
            {placeTypeSchema.options.map((type) => (
              <optgroup key={type} label={PLACE_TYPE_LABELS[type].en}>
                {PLACE_CATEGORIES[type].map((category) => (
                  <option key={category} value={category}>
                    {CATEGORY_LABELS[category].en}
                  </option>
                ))}
              </optgroup>
            ))}
          </SelectField>
          <CheckboxField name="dutyFree" label="Duty-free" hint="Adds the duty-free badge." />
          <CheckboxField
            name="isHidden"
            label="Hide from the app"
            hint="For a place that has closed or isn’t open yet. You can show it again at any time."
          />
        </SectionCard>
        <LocationSection />
        <HoursSection />
      </div>
      <PhotosSection />
    </StaffForm>
  );
}
