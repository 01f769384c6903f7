import path from "node:path";

import { type PhotoCredit, webUrlSchema } from "@leylek/shared";
import * as z from "zod";

import { DataFileError, readDataFile } from "./data-file";

const SIGHT_KEY_PATTERN = /^(city|airport)-/;

const creditEntrySchema = z.object({
  file: z.string().regex(/^[^/\\]+$/, "expected a file name without a directory"),
  author: z.string().nullable().default(null),
  license: z.string().min(1),
  licenseUrl: webUrlSchema.nullable().default(null),
  sourceUrl: webUrlSchema.nullable().default(null),
  isIllustrative: z.boolean().optional(),
});

export interface LibraryPhoto {
  /** The file name without its extension. */
  key: string;
  filePath: string;
  credit: PhotoCredit;
}

/** A key that starts with `city-` or `airport-` names a photo of that sight itself. */
export function isSightPhotoKey(key: string): boolean {
  return SIGHT_KEY_PATTERN.test(key);
}

function toLibraryPhoto(directory: string, entry: z.infer<typeof creditEntrySchema>): LibraryPhoto {
  const { file, author, isIllustrative, ...licensing } = entry;
  const key = path.parse(file).name;
  const sourceHost = licensing.sourceUrl === null ? "" : new URL(licensing.sourceUrl).hostname;
  return {
    key,
    filePath: path.join(directory, file),
    credit: {
      ...licensing,
      author: author ?? sourceHost,
      isIllustrative: isIllustrative ?? !isSightPhotoKey(key),
    },
  };
}

/**
 * Lists the photos that `directory`/credits.json names. A photo is illustrative unless it shows a
 * sight or its entry sets `isIllustrative` to false. One without an author credits its source.
 * @throws DataFileError
 */
export async function readPhotoLibrary(directory: string): Promise<LibraryPhoto[]> {
  const creditsPath = path.join(directory, "credits.json");
  const entries = await readDataFile(creditsPath, JSON.parse, z.array(creditEntrySchema));
  const photos = entries.map((entry) => toLibraryPhoto(directory, entry));
  for (const [key, photosWithKey] of Map.groupBy(photos, (photo) => photo.key)) {
    if (photosWithKey.length > 1) throw new DataFileError(creditsPath, `duplicate key "${key}"`);
  }
  return photos;
}
