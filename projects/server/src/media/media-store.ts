import { hash } from "node:crypto";

import type { Database } from "../db/database";

const FILE_NAME_HASH_LENGTH = 16;

/** One width of an image. */
export interface Rendition {
  width: number;
  content: Buffer;
}

export interface MediaFile {
  contentType: string;
  content: Buffer;
}

/** Stores the renditions of one image and returns its file name, which the content determines. */
export async function storeMedia(
  database: Database,
  format: "png" | "webp",
  renditions: Rendition[],
): Promise<string> {
  const digest = hash("sha256", Buffer.concat(renditions.map(({ content }) => content)));
  const fileName = `${digest.slice(0, FILE_NAME_HASH_LENGTH)}.${format}`;
  const contentType = `image/${format}`;
  await database
    .insertInto("media")
    .values(renditions.map((rendition) => ({ ...rendition, fileName, contentType })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return fileName;
}

/** Returns the rendition of `width` pixels, or the widest one when `width` is undefined. */
export function findMedia(
  database: Database,
  fileName: string,
  width?: number,
): Promise<MediaFile | undefined> {
  const query = database
    .selectFrom("media")
    .select(["contentType", "content"])
    .where("fileName", "=", fileName)
    .orderBy("width", "desc")
    .limit(1);
  return (width === undefined ? query : query.where("width", "=", width)).executeTakeFirst();
}

export function getMediaUrl(publicUrl: string, fileName: string): string {
  return `${publicUrl}/media/${fileName}`;
}
