import { hash } from "node:crypto";

import type { PlaceLocation } from "@leylek/shared";
import sharp from "sharp";

import { runImageTask } from "./image-task";
import { type ColorScheme, drawLocation } from "./location-drawing";
import type { MediaFile } from "./media-store";

const FILE_NAME_HASH_LENGTH = 12;
// Lossless encoding would keep about twice as much memory resident.
const WEBP_QUALITY = 90;

export interface LocationImage {
  location: PlaceLocation;
  colorScheme: ColorScheme;
}

/** The drawing determines the name, so a change of location, layout or style gives a new URL. */
export function getLocationImageFileName({ location, colorScheme }: LocationImage): string {
  const digest = hash("sha256", drawLocation(location, colorScheme));
  return `location-${digest.slice(0, FILE_NAME_HASH_LENGTH)}.webp`;
}

export async function renderLocationImage(image: LocationImage): Promise<MediaFile> {
  const svg = Buffer.from(drawLocation(image.location, image.colorScheme));
  const content = await runImageTask(() =>
    sharp(svg).removeAlpha().webp({ quality: WEBP_QUALITY }).toBuffer(),
  );
  return { contentType: "image/webp", content };
}
