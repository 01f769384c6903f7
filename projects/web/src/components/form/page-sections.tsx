import type { ReactElement } from "react";

import { RichTextField } from "@/components/editor/rich-text-field";
import { SectionCard } from "@/components/portal/section-card";

import { MapPointsSection } from "./map-points-section";
import { PhotosSection } from "./photos-section";
import { LocalizedFields } from "./text-fields";

/** The fields of PageInput, which an article and a city guide section have in common. */
export function PageSections(): ReactElement {
  return (
    <>
      <SectionCard
        title="Content"
        description="Where one language is empty, the app shows the other. Give every price its date."
      >
        <LocalizedFields name="title" label="Title" />
        <LocalizedFields name="summary" label="Summary" />
        <LocalizedFields name="body" label="Text" component={RichTextField} />
      </SectionCard>
      <MapPointsSection />
      <PhotosSection />
    </>
  );
}
