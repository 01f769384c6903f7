import {
  articleContentSchema,
  cityGuideSectionContentSchema,
  localizedTextSchema,
  photoCreditSchema,
  placeContentSchema,
} from "@leylek/shared";
import * as z from "zod";

import { sanitizeArticleHtml } from "./article-html";
import { createRecordStore } from "./record-store";

export const CITY_GUIDE_ATTRIBUTION_ID = "city_guide";

const sanitizedBodySchema = localizedTextSchema.transform(({ en, tr }) => ({
  en: sanitizeArticleHtml(en),
  tr: sanitizeArticleHtml(tr),
}));

const storedPlaceSchema = placeContentSchema.extend({ isHidden: z.boolean() });
export type StoredPlace = z.infer<typeof storedPlaceSchema>;

const storedArticleSchema = articleContentSchema.extend({
  body: sanitizedBodySchema,
  isHidden: z.boolean(),
  /** Ascending within the section. */
  sortOrder: z.int(),
});
export type StoredArticle = z.infer<typeof storedArticleSchema>;

const storedPhotoSchema = z.object({
  /** The key that `photoKeys` refer to. */
  id: z.string(),
  fileName: z.string(),
  credit: photoCreditSchema,
  /** Identifies the library file and credit that the photo was imported from. Null for an upload. */
  sourceChecksum: z.string().nullable(),
});
export type StoredPhoto = z.infer<typeof storedPhotoSchema>;

export const placeStore = createRecordStore("places", "content", storedPlaceSchema);

export const articleStore = createRecordStore("articles", "content", storedArticleSchema);

export const cityGuideSectionStore = createRecordStore(
  "cityGuideSections",
  "content",
  cityGuideSectionContentSchema.extend({ body: sanitizedBodySchema }),
);

export const attributionStore = createRecordStore(
  "attributions",
  "content",
  z.object({ id: z.string(), text: localizedTextSchema }),
);

export const photoStore = createRecordStore("photos", "content", storedPhotoSchema);
