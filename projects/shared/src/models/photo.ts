import * as z from "zod";

import { webUrlSchema } from "./common";

/** The widths in pixels at which the server stores each photo. */
export const PHOTO_WIDTHS = { thumbnail: 320, card: 720, hero: 1280 } as const;
export type PhotoSize = keyof typeof PHOTO_WIDTHS;

export function getSizedPhotoUrl(photoUrl: string, size: PhotoSize): string {
  return `${photoUrl}?width=${PHOTO_WIDTHS[size]}`;
}

export const photoCreditSchema = z.object({
  author: z.string(),
  license: z.string(),
  licenseUrl: webUrlSchema.nullable(),
  sourceUrl: webUrlSchema.nullable(),
  /** True when the photo does not show the venue that it accompanies. */
  isIllustrative: z.boolean(),
});
export type PhotoCredit = z.infer<typeof photoCreditSchema>;

/** Keyed by photo URL, so that a photo used by many records is credited once in a response. */
export const photoCreditsSchema = z.record(z.string(), photoCreditSchema);
export type PhotoCredits = z.infer<typeof photoCreditsSchema>;
