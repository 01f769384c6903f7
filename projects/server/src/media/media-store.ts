import { hash } from "node:crypto";

import type { Database } from "../db/database";
import { renderPng } from "./image-task";

const FILE_NAME_HASH_LENGTH = 16;
export const SVG_CONTENT_TYPE = "image/svg+xml";

/** One width of an image. */
export interface Rendition {
  width: number;
  content: Buffer;
}

export interface MediaFile {
  contentType: string;
  content: Buffer;
}

interface StoredMediaFile extends MediaFile {
  /** Null while a record uses the file. */
  expiresAt: Date | null;
}

async function insertRenditions(
  database: Database,
  extension: string,
  contentType: string,
  renditions: Rendition[],
  expiresAt: Date | null,
): Promise<string> {
  const digest = hash("sha256", Buffer.concat(renditions.map(({ content }) => content)));
  const fileName = `${digest.slice(0, FILE_NAME_HASH_LENGTH)}.${extension}`;
  await database
    .insertInto("media")
    .values(renditions.map((rendition) => ({ ...rendition, fileName, contentType, expiresAt })))
    .onConflict((conflict) =>
      conflict
        .columns(["fileName", "width"])
        .doUpdateSet({ expiresAt })
        .where("media.expiresAt", "is not", null),
    )
    .execute();
  return fileName;
}

/**
 * Stores the renditions of one image and returns its file name, which the content determines.
 * `expiresAt` does not apply to a file that is already stored without an expiry.
 */
export function storeMedia(
  database: Database,
  format: "png" | "webp",
  renditions: Rendition[],
  expiresAt: Date | null = null,
): Promise<string> {
  return insertRenditions(database, format, `image/${format}`, renditions, expiresAt);
}

/** Stores an SVG that `findMedia` returns as a PNG, so that only a requested one is rendered. */
export function storeDrawing(database: Database, drawing: Rendition): Promise<string> {
  return insertRenditions(database, "png", SVG_CONTENT_TYPE, [drawing], null);
}

export async function clearMediaExpiry(database: Database, fileName: string): Promise<void> {
  await database
    .updateTable("media")
    .set({ expiresAt: null })
    .where("fileName", "=", fileName)
    .execute();
}

/** Returns the rendition of `width` pixels, or the widest one when `width` is undefined. */
export async function findMedia(
  database: Database,
  fileName: string,
  width?: number,
): Promise<StoredMediaFile | undefined> {
  const query = database
    .selectFrom("media")
    .select(["contentType", "content", "expiresAt"])
    .where("fileName", "=", fileName)
    .orderBy("width", "desc")
    .limit(1);
  const widthQuery = width === undefined ? query : query.where("width", "=", width);
  const file = await widthQuery.executeTakeFirst();
  if (file?.contentType !== SVG_CONTENT_TYPE) return file;
  return { ...file, contentType: "image/png", content: await renderPng(file.content) };
}

export function getMediaUrl(publicUrl: string, fileName: string): string {
  return `${publicUrl}/media/${fileName}`;
}
