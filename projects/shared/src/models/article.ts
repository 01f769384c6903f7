import * as z from "zod";

import { isoTimeSchema, localizedTextSchema } from "./common";
import { photoCreditsSchema } from "./photo";

/** The HTML tags that the server keeps, the portal's editor offers and the app renders. */
export const ARTICLE_HTML_TAGS = [
  "h2",
  "h3",
  "p",
  "br",
  "strong",
  "em",
  "a",
  "ul",
  "ol",
  "li",
  "blockquote",
  "table",
  "thead",
  "tbody",
  "tr",
  "th",
  "td",
] as const;

export const SERVICE_SECTIONS = [
  "transport",
  "parking",
  "dutyfree",
  "lounge",
  "facility",
  "terminal",
] as const;
export const INFO_SECTIONS = ["customs", "children", "pets", "disability", "rights"] as const;

export const articleSectionSchema = z.enum([...SERVICE_SECTIONS, ...INFO_SECTIONS]);
export type ArticleSection = z.infer<typeof articleSectionSchema>;

export const mapPointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  label: localizedTextSchema,
});
export type MapPoint = z.infer<typeof mapPointSchema>;

const pageFields = {
  title: localizedTextSchema,
  summary: localizedTextSchema,
  /** HTML limited to ARTICLE_HTML_TAGS. */
  body: localizedTextSchema,
  mapPoints: z.array(mapPointSchema),
  updatedAt: isoTimeSchema,
};

/** An article as it is authored and stored. The server resolves `photoKeys` to `photos`. */
export const articleContentSchema = z.object({
  id: z.string(),
  section: articleSectionSchema,
  ...pageFields,
  photoKeys: z.array(z.string()),
});

export const articleSchema = articleContentSchema
  .omit({ photoKeys: true })
  .extend({ photos: z.array(z.string()) });
export type Article = z.infer<typeof articleSchema>;

export const articleListSchema = z.object({
  /** In display order. */
  articles: z.array(articleSchema),
  photoCredits: photoCreditsSchema,
  updatedAt: isoTimeSchema,
});
export type ArticleList = z.infer<typeof articleListSchema>;

export const cityGuideSectionIdSchema = z.enum(["see", "eat", "getting_to_city", "layover_tips"]);
export type CityGuideSectionId = z.infer<typeof cityGuideSectionIdSchema>;

export const cityGuideSectionContentSchema = z.object({
  id: cityGuideSectionIdSchema,
  ...pageFields,
  photoKeys: z.array(z.string()),
});
export type CityGuideSectionContent = z.infer<typeof cityGuideSectionContentSchema>;

export const cityGuideSectionSchema = cityGuideSectionContentSchema
  .omit({ photoKeys: true })
  .extend({ photos: z.array(z.string()) });
export type CityGuideSection = z.infer<typeof cityGuideSectionSchema>;

export const cityGuideSchema = z.object({
  sections: z.array(cityGuideSectionSchema),
  attribution: localizedTextSchema,
  photoCredits: photoCreditsSchema,
  updatedAt: isoTimeSchema,
});
export type CityGuide = z.infer<typeof cityGuideSchema>;
