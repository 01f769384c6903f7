import { AD_CREATIVE_SIZE, PHOTO_WIDTHS } from "@leylek/shared";
import { type ImageKind, MAX_IMAGE_PIXELS, type UploadedImage } from "@leylek/shared/staff";

import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import { HttpError } from "../http/http-error";
import {
  encodeAdCreative,
  encodeLogo,
  encodePhoto,
  InvalidImageError,
} from "../media/image-pipeline";
import { LOGO_SIZE } from "../media/logo-tile";
import { getExpiryTime } from "../media/media-expiry";
import { clearMediaExpiry, findMedia, getMediaUrl, storeMedia } from "../media/media-store";
import { InvalidInputError } from "./staff-input";

/** Each kind has a rendition of a `width` that no other kind has. */
const IMAGE_KINDS = {
  photo: { encode: encodePhoto, format: "webp", width: PHOTO_WIDTHS.thumbnail },
  "ad-creative": { encode: encodeAdCreative, format: "webp", width: AD_CREATIVE_SIZE.width },
  logo: { encode: encodeLogo, format: "png", width: LOGO_SIZE },
} as const;

const STAFF_MESSAGES: Record<string, string> = {
  image_format_unsupported: "This file is not a JPEG, PNG or WebP image. Save it as one of those.",
  image_too_many_pixels: `This image has over ${MAX_IMAGE_PIXELS / 1_000_000} megapixels. Save a smaller copy.`,
  image_corrupt: "This image is damaged. Save it again, or choose another.",
  image_aspect_ratio_invalid: `This image has the wrong shape. Use one of ${AD_CREATIVE_SIZE.width} × ${AD_CREATIVE_SIZE.height} pixels, or of the same proportions.`,
};

function rethrowForStaff(error: unknown): never {
  if (!(error instanceof InvalidImageError)) throw error;
  throw new HttpError(error.status, error.code, STAFF_MESSAGES[error.code] ?? error.message);
}

export async function uploadImage(
  { config, clock, database }: ServerContext,
  kind: ImageKind,
  file: Buffer,
): Promise<UploadedImage> {
  const { encode, format } = IMAGE_KINDS[kind];
  const renditions = await encode(file).catch(rethrowForStaff);
  const fileName = await storeMedia(database, format, renditions, getExpiryTime(clock.getNow()));
  return { fileName, url: getMediaUrl(config.PUBLIC_URL, fileName) };
}

/**
 * Marks an image as used. Call it in the transaction that saves the record which uses it.
 * @throws InvalidInputError for `field`, unless `fileName` is a stored image of `kind`.
 */
export async function retainImage(
  transaction: Database,
  kind: ImageKind,
  fileName: string,
  field: string,
): Promise<void> {
  // This comes first because its row locks block a concurrent deletion.
  await clearMediaExpiry(transaction, fileName);
  const image = await findMedia(transaction, fileName, IMAGE_KINDS[kind].width);
  if (!image) throw new InvalidInputError({ [field]: "Upload this image again." });
}
