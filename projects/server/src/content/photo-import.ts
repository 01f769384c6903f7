import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { Database } from "../db/database";
import { lockDataset } from "../db/dataset-revisions";
import { encodePhoto } from "../media/image-pipeline";
import { storeMedia } from "../media/media-store";
import { photoStore } from "./content-stores";
import type { LibraryPhoto } from "./photo-library";

/** Stores `photo` under its key, unless the same file and credit were imported before. */
export async function importLibraryPhoto(
  database: Database,
  { key, filePath, credit }: LibraryPhoto,
  now: Date,
): Promise<"added" | "updated" | "unchanged"> {
  const input = await readFile(filePath);
  const sourceChecksum = createHash("sha256")
    .update(input)
    .update(JSON.stringify(credit))
    .digest("hex");
  const storedPhoto = await photoStore.findRecord(database, key);
  if (storedPhoto?.content.sourceChecksum === sourceChecksum) return "unchanged";

  const renditions = await encodePhoto(input);
  await database.transaction().execute(async (transaction) => {
    // Staff writes and the media cleanup also lock the dataset before any media row.
    await lockDataset(transaction, "content");
    const fileName = await storeMedia(transaction, "webp", renditions);
    const photo = { id: key, fileName, credit, sourceChecksum };
    if (storedPhoto) await photoStore.updateRecord(transaction, photo, storedPhoto.version, now);
    else await photoStore.insertRecords(transaction, [photo], now);
  });
  return storedPhoto ? "updated" : "added";
}
