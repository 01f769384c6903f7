import { hash } from "node:crypto";

import type { PhotoInput, StaffPhoto } from "@leylek/shared/staff";
import { isEqual, uniq } from "es-toolkit";
import { sql } from "kysely";

import { photoStore, type StoredPhoto } from "../content/content-stores";
import type { Database } from "../db/database";
import { getMediaUrl } from "../media/media-store";
import { retainImage } from "./images";
import type { StaffWrite } from "./staff-write";

const DIGEST_LENGTH = 16;

function selectPhotos(keys: string[], storedPhotos: StoredPhoto[]): PhotoInput[] {
  return keys
    .flatMap((key) => storedPhotos.find(({ id }) => id === key) ?? [])
    .map(({ fileName, credit }) => ({ fileName, credit }));
}

/** Replaces `photoKeys` with the photos that a form edits. */
export function attachPhotos<Content extends { photoKeys: string[] }>(
  { photoKeys, ...content }: Content,
  storedPhotos: StoredPhoto[],
  publicUrl: string,
): Omit<Content, "photoKeys"> & { photos: StaffPhoto[] } {
  const photos = selectPhotos(photoKeys, storedPhotos).map((photo) => ({
    ...photo,
    url: getMediaUrl(publicUrl, photo.fileName),
  }));
  return { ...content, photos };
}

async function copyMedia(database: Database, fileName: string, copyName: string): Promise<void> {
  await sql`
    insert into media (file_name, width, content_type, content)
    select ${copyName}, width, content_type, content from media where file_name = ${fileName}
    on conflict (file_name, width) do update set expires_at = null
  `.execute(database);
}

async function storePhoto(
  { transaction, now }: StaffWrite,
  photo: PhotoInput,
  storedPhotos: StoredPhoto[],
): Promise<string> {
  const photosOfFile = storedPhotos.filter(({ fileName }) => fileName === photo.fileName);
  const identicalPhoto = photosOfFile.find(({ credit }) => isEqual(credit, photo.credit));
  if (identicalPhoto) return identicalPhoto.id;

  const digest = hash("sha256", JSON.stringify(photo)).slice(0, DIGEST_LENGTH);
  const newPhoto = { ...photo, id: `upload-${digest}`, sourceChecksum: null };
  // The public API keys credits by URL, so a second credit for one image needs a second URL.
  if (photosOfFile.length > 0) {
    newPhoto.fileName = `${digest}.webp`;
    await copyMedia(transaction, photo.fileName, newPhoto.fileName);
  }
  await photoStore.insertRecords(transaction, [newPhoto], now);
  return newPhoto.id;
}

/**
 * Stores the photos of a form and returns the record's new `photoKeys`. A previous key whose
 * library photo is not imported yet appears in no form, and is kept.
 */
export async function storePhotos(
  write: StaffWrite,
  photos: PhotoInput[],
  previousKeys: string[],
  storedPhotos: StoredPhoto[],
): Promise<string[]> {
  if (isEqual(photos, selectPhotos(previousKeys, storedPhotos))) return previousKeys;

  const keys: string[] = [];
  for (const [index, photo] of photos.entries()) {
    await retainImage(write.transaction, "photo", photo.fileName, `photos.${index}.fileName`);
    keys.push(await storePhoto(write, photo, storedPhotos));
  }
  const unresolvedKeys = previousKeys.filter((key) => !storedPhotos.some(({ id }) => id === key));
  return uniq([...keys, ...unresolvedKeys]);
}
