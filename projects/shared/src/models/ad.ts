import * as z from "zod";

import { isoTimeSchema, languageSchema, webUrlSchema } from "./common";

/** The size in pixels at which the server stores a creative. */
export const AD_CREATIVE_SIZE = { width: 1200, height: 300 } as const;

export const adSchema = z.object({
  id: z.string(),
  language: languageSchema,
  imageUrl: z.string(),
  /** What the creative says, for screen readers. */
  altText: z.string(),
  linkUrl: webUrlSchema,
  startsAt: isoTimeSchema,
  endsAt: isoTimeSchema,
});
export type Ad = z.infer<typeof adSchema>;

export const adListSchema = z.object({ ads: z.array(adSchema), updatedAt: isoTimeSchema });
export type AdList = z.infer<typeof adListSchema>;
