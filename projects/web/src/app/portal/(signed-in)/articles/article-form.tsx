"use client";

import { ARTICLE_SECTION_LABELS, articleSectionSchema } from "@leylek/shared";
import { articleUpdateSchema, type StaffArticle } from "@leylek/shared/staff";
import type { ReactElement } from "react";

import { CheckboxField, SelectField } from "@/components/form/choice-fields";
import { PageSections } from "@/components/form/page-sections";
import { StaffForm } from "@/components/form/staff-form";
import { NumberField } from "@/components/form/text-fields";
import { useSaveTarget } from "@/components/form/use-save-target";
import { SectionCard } from "@/components/portal/section-card";
import { getEditPath } from "@/lib/portal-paths";
import { INITIAL_VERSION } from "@/lib/save-target";

import { saveArticle } from "./actions";

const EMPTY_ARTICLE = {
  version: INITIAL_VERSION,
  section: "",
  sortOrder: 99,
  isHidden: false,
  title: { en: "", tr: "" },
  summary: { en: "", tr: "" },
  body: { en: "", tr: "" },
  mapPoints: [],
  photos: [],
};

/** Creates an article when `article` is absent. */
export function ArticleForm({ article }: { article?: StaffArticle }): ReactElement {
  const target = useSaveTarget(article);
  return (
    <StaffForm
      schema={articleUpdateSchema}
      storedValues={article ?? EMPTY_ARTICLE}
      saveAction={(input) => saveArticle(target, input)}
      getPathAfterSave={article ? undefined : ({ id }) => getEditPath("articles", id)}
    >
      <SectionCard title="Listing">
        <div className="grid items-center gap-4 md:grid-cols-2">
          <div className="grid gap-4 sm:grid-cols-2">
            <SelectField name="section" label="Section">
              {articleSectionSchema.options.map((section) => (
                <option key={section} value={section}>
                  {ARTICLE_SECTION_LABELS[section].en}
                </option>
              ))}
            </SelectField>
            <NumberField name="sortOrder" label="Order" hint="The lowest number comes first." />
          </div>
          <CheckboxField
            name="isHidden"
            label="Hide from the app"
            hint="For a draft, or an article that no longer applies."
          />
        </div>
      </SectionCard>
      <PageSections />
    </StaffForm>
  );
}
