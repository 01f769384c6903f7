import * as z from "zod";

import {
  articleContentSchema,
  articleSectionSchema,
  cityGuideSectionContentSchema,
  localizedTextSchema,
} from "../models";
import {
  defineLocalizedText,
  defineMultilineText,
  defineRequiredLocalizedText,
  defineText,
  versionSchema,
} from "./fields";
import { photoListInputSchema, staffPhotoSchema } from "./image";

const MAX_MAP_POINT_COUNT = 30;
const LATITUDE_MESSAGE = "Enter a latitude near Istanbul, from 40 to 42, such as 41.2611.";
const LONGITUDE_MESSAGE = "Enter a longitude near Istanbul, from 27 to 31, such as 28.7426.";
const SORT_ORDER_MESSAGE = "Enter a whole number from 1 to 999.";

// An empty editor holds `<p></p>`.
function hasVisibleText(html: string): boolean {
  return html.replace(/<[^<>]*>|&nbsp;/g, "").trim() !== "";
}

const htmlSchema = defineMultilineText(50_000).overwrite((html) =>
  hasVisibleText(html) ? html : "",
);

const mapPointInputSchema = z.object({
  lat: z.number(LATITUDE_MESSAGE).min(40, LATITUDE_MESSAGE).max(42, LATITUDE_MESSAGE),
  lng: z.number(LONGITUDE_MESSAGE).min(27, LONGITUDE_MESSAGE).max(31, LONGITUDE_MESSAGE),
  label: defineRequiredLocalizedText(defineText(80), "label"),
});

/** The fields that an article and a city guide section have in common. */
export const pageInputSchema = z.object({
  title: defineRequiredLocalizedText(defineText(80), "title"),
  summary: defineLocalizedText(defineText(160)),
  body: defineRequiredLocalizedText(htmlSchema, "text"),
  mapPoints: z
    .array(mapPointInputSchema)
    .max(MAX_MAP_POINT_COUNT, `Keep ${MAX_MAP_POINT_COUNT} map points or fewer.`),
  photos: photoListInputSchema,
});
export type PageInput = z.infer<typeof pageInputSchema>;

export const articleInputSchema = pageInputSchema.extend({
  section: z.enum(articleSectionSchema.options, "Choose a section."),
  /** Ascending within the section. */
  sortOrder: z.int(SORT_ORDER_MESSAGE).min(1, SORT_ORDER_MESSAGE).max(999, SORT_ORDER_MESSAGE),
  isHidden: z.boolean(),
});
export type ArticleInput = z.infer<typeof articleInputSchema>;

export const articleUpdateSchema = articleInputSchema.extend({ version: versionSchema });
export type ArticleUpdate = z.infer<typeof articleUpdateSchema>;

export const cityGuideSectionUpdateSchema = pageInputSchema.extend({ version: versionSchema });
export type CityGuideSectionUpdate = z.infer<typeof cityGuideSectionUpdateSchema>;

export const attributionUpdateSchema = z.object({
  text: defineRequiredLocalizedText(defineText(600), "attribution"),
  version: versionSchema,
});
export type AttributionUpdate = z.infer<typeof attributionUpdateSchema>;

const staffPageFields = { version: z.int(), photos: z.array(staffPhotoSchema) };

export const staffArticleSchema = articleContentSchema
  .omit({ photoKeys: true })
  .extend({ ...staffPageFields, sortOrder: z.int(), isHidden: z.boolean() });
export type StaffArticle = z.infer<typeof staffArticleSchema>;

/** In display order, hidden articles included. */
export const staffArticleListSchema = z.object({ articles: z.array(staffArticleSchema) });
export type StaffArticleList = z.infer<typeof staffArticleListSchema>;

export const staffCityGuideSectionSchema = cityGuideSectionContentSchema
  .omit({ photoKeys: true })
  .extend(staffPageFields);
export type StaffCityGuideSection = z.infer<typeof staffCityGuideSectionSchema>;

export const staffAttributionSchema = z.object({ text: localizedTextSchema, version: z.int() });
export type StaffAttribution = z.infer<typeof staffAttributionSchema>;

export const staffCityGuideSchema = z.object({
  sections: z.array(staffCityGuideSectionSchema),
  attribution: staffAttributionSchema,
});
export type StaffCityGuide = z.infer<typeof staffCityGuideSchema>;
