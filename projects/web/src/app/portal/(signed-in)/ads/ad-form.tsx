"use client";

import { AD_CREATIVE_SIZE } from "@leylek/shared";
import { adUpdateSchema, type StaffAd } from "@leylek/shared/staff";
import type { ReactElement } from "react";

import { SelectField } from "@/components/form/choice-fields";
import { ImageField } from "@/components/form/image-field";
import { StaffForm } from "@/components/form/staff-form";
import { DateTimeField, TextField } from "@/components/form/text-fields";
import { useSaveTarget } from "@/components/form/use-save-target";
import { SectionCard } from "@/components/portal/section-card";
import { INITIAL_VERSION } from "@/lib/save-target";

import { saveAd } from "./actions";

const EMPTY_AD = {
  version: INITIAL_VERSION,
  creativeFileName: "",
  altText: "",
  linkUrl: "",
  language: "",
  startsAt: "",
  endsAt: "",
};

/** Creates an ad when `ad` is absent. */
export function AdForm({ ad }: { ad?: StaffAd }): ReactElement {
  const { width, height } = AD_CREATIVE_SIZE;
  const target = useSaveTarget(ad);
  return (
    <StaffForm
      schema={adUpdateSchema}
      storedValues={ad ?? EMPTY_AD}
      saveAction={(input) => saveAd(target, input)}
      getPathAfterSave={ad ? undefined : () => "/portal/ads"}
      submitLabel={ad ? "Save" : "Publish"}
    >
      <div className="grid gap-4 lg:grid-cols-[1fr_26rem]">
        <SectionCard
          title="Banner"
          description={`${width} × ${height} pixels, or another size with the same proportions.`}
        >
          <ImageField
            name="creativeFileName"
            kind="ad-creative"
            noun="banner"
            previewClassName="aspect-4/1 w-full"
          />
          <TextField
            name="altText"
            label="What the banner says"
            hint="Screen readers read this aloud."
          />
          <TextField
            name="linkUrl"
            type="url"
            label="Link"
            hint="Opens when a traveller taps the banner."
          />
        </SectionCard>
        <SectionCard title="Audience and schedule" description="In Istanbul time.">
          <SelectField
            name="language"
            label="Language"
            hint="Shown to everyone who uses the app in it."
          >
            <option value="en">English</option>
            <option value="tr">Turkish</option>
          </SelectField>
          <DateTimeField name="startsAt" label="Start" />
          <DateTimeField name="endsAt" label="End" />
        </SectionCard>
      </div>
    </StaffForm>
  );
}
