import { AD_CREATIVE_SIZE, PHOTO_WIDTHS } from "@leylek/shared";
import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from "@leylek/shared/staff";
import sharp, { type ResizeOptions } from "sharp";

import { HttpError } from "../http/http-error";
import { runImageTask } from "./image-task";
import { LOGO_SIZE, renderLogo } from "./logo-tile";
import type { Rendition } from "./media-store";

const INPUT_FORMATS = ["jpeg", "png", "webp"];

const PHOTO_QUALITY = 72;
const MAX_PHOTO_HEIGHT_RATIO = 2;
const MAX_THUMBNAIL_BYTES = 20_000;
const THUMBNAIL_QUALITY = 65;
const THUMBNAIL_SHRINK_FACTOR = 0.9;
const AD_CREATIVE_QUALITY = 88;
const AD_ASPECT_RATIO_TOLERANCE = 0.03;

type InvalidImageCode =
  | "image_too_large"
  | "image_too_many_pixels"
  | "image_format_unsupported"
  | "image_corrupt"
  | "image_aspect_ratio_invalid";

export class InvalidImageError extends HttpError {
  constructor(code: InvalidImageCode, message: string) {
    super(400, code, message);
  }
}

/** Checks the header of `input` without decoding it, and returns its size after EXIF rotation. */
async function validateImage(input: Buffer): Promise<{ width: number; height: number }> {
  if (input.length > MAX_IMAGE_BYTES) {
    const message = `Image must be at most ${MAX_IMAGE_BYTES} bytes, received ${input.length}`;
    throw new InvalidImageError("image_too_large", message);
  }
  const metadata = await runImageTask(() =>
    sharp(input, { limitInputPixels: false }).metadata(),
  ).catch(() => null);
  if (!metadata || !INPUT_FORMATS.includes(metadata.format)) {
    throw new InvalidImageError("image_format_unsupported", "Image must be JPEG, PNG or WebP");
  }
  const { width, height } = metadata.autoOrient;
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `Image must have at most ${MAX_IMAGE_PIXELS} pixels, received ${width}×${height}`;
    throw new InvalidImageError("image_too_many_pixels", message);
  }
  return { width, height };
}

async function runEncoder(encode: () => Promise<Buffer>): Promise<Buffer> {
  try {
    return await runImageTask(encode);
  } catch (error) {
    const message = `Image cannot be decoded: ${(error as Error).message}`;
    throw new InvalidImageError("image_corrupt", message);
  }
}

/** sharp writes no metadata by default, so the output has no EXIF and no GPS position. */
function encodeWebp(input: Buffer, size: ResizeOptions, quality: number): Promise<Buffer> {
  return runEncoder(() =>
    sharp(input, { autoOrient: true })
      .resize({ ...size, withoutEnlargement: true })
      .flatten({ background: "white" })
      .webp({ quality })
      .toBuffer(),
  );
}

/** Crops a square of `sideLength` pixels, or of fewer when that exceeds MAX_THUMBNAIL_BYTES. */
async function encodeThumbnail(input: Buffer, sideLength: number): Promise<Buffer> {
  const size = { width: sideLength, height: sideLength };
  const content = await encodeWebp(input, size, THUMBNAIL_QUALITY);
  if (content.length <= MAX_THUMBNAIL_BYTES) return content;
  return encodeThumbnail(input, Math.floor(sideLength * THUMBNAIL_SHRINK_FACTOR));
}

/**
 * Encodes `input` as WebP for each of PHOTO_WIDTHS. A narrower photo keeps its own pixel width,
 * and its renditions still carry the nominal widths that clients request.
 * @throws InvalidImageError
 */
export async function encodePhoto(input: Buffer): Promise<Rendition[]> {
  const inputSize = await validateImage(input);
  const sideLength = Math.min(PHOTO_WIDTHS.thumbnail, inputSize.width, inputSize.height);
  const renditions: Rendition[] = [
    { width: PHOTO_WIDTHS.thumbnail, content: await encodeThumbnail(input, sideLength) },
  ];
  for (const width of [PHOTO_WIDTHS.card, PHOTO_WIDTHS.hero]) {
    const size: ResizeOptions = { width, height: width * MAX_PHOTO_HEIGHT_RATIO, fit: "inside" };
    renditions.push({ width, content: await encodeWebp(input, size, PHOTO_QUALITY) });
  }
  return renditions;
}

/**
 * Encodes `input` as WebP of at most AD_CREATIVE_SIZE.
 * @throws InvalidImageError, also for another aspect ratio, since a crop would cut off text.
 */
export async function encodeAdCreative(input: Buffer): Promise<Rendition[]> {
  const { width, height } = await validateImage(input);
  const expectedRatio = AD_CREATIVE_SIZE.width / AD_CREATIVE_SIZE.height;
  if (Math.abs(width / height / expectedRatio - 1) > AD_ASPECT_RATIO_TOLERANCE) {
    const message = `Creative must have the aspect ratio ${expectedRatio}:1, received ${width}×${height}`;
    throw new InvalidImageError("image_aspect_ratio_invalid", message);
  }
  const content = await encodeWebp(input, AD_CREATIVE_SIZE, AD_CREATIVE_QUALITY);
  return [{ width: AD_CREATIVE_SIZE.width, content }];
}

/**
 * Encodes `input` as the PNG tile of an airline.
 * @throws InvalidImageError
 */
export async function encodeLogo(input: Buffer): Promise<Rendition[]> {
  await validateImage(input);
  return [{ width: LOGO_SIZE, content: await runEncoder(() => renderLogo(input)) }];
}
