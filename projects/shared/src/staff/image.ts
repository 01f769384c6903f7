import * as z from "zod";

import { photoCreditSchema } from "../models";
import { defineText, optionalLinkSchema } from "./fields";

export const MAX_IMAGE_BYTES = 15_000_000;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_PHOTO_COUNT = 12;

export const imageKindSchema = z.enum(["photo", "ad-creative", "logo"]);
export type ImageKind = z.infer<typeof imageKindSchema>;

/** Travellers see an uploaded image only after a form has been saved with its `fileName`. */
export const uploadedImageSchema = z.object({ fileName: z.string(), url: z.string() });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;

export const fileNameSchema = z.string("Upload an image.").regex(/^[\w.-]+$/, "Upload an image.");

const photoInputSchema = z.object({
  fileName: fileNameSchema,
  credit: z.object({
    author: defineText(200).min(1, "Enter who took or owns the photo."),
    license: defineText(100).min(1, "Enter the licence, or “Used with permission”."),
    licenseUrl: optionalLinkSchema,
    sourceUrl: optionalLinkSchema,
    isIllustrative: z.boolean(),
  }),
});
export type PhotoInput = z.infer<typeof photoInputSchema>;

/** In display order. */
export const photoListInputSchema = z
  .array(photoInputSchema)
  .max(MAX_PHOTO_COUNT, `Keep ${MAX_PHOTO_COUNT} photos or fewer.`)
  .refine(
    (photos) => new Set(photos.map(({ fileName }) => fileName)).size === photos.length,
    "The same photo is here twice. Remove one.",
  );

export const staffPhotoSchema = uploadedImageSchema.extend({ credit: photoCreditSchema });
export type StaffPhoto = z.infer<typeof staffPhotoSchema>;
