import { existsSync } from "node:fs";
import path from "node:path";

import { renderSampleAds } from "@leylek/fixtures/ads";
import { adStore } from "@leylek/server/ads/ad-store";
import { createDatabase } from "@leylek/server/db/database";
import { createLogger } from "@leylek/server/lib/logger";
import { encodeAdCreative } from "@leylek/server/media/image-pipeline";
import { storeMedia } from "@leylek/server/media/media-store";

import type { Backend } from "./backend";
import { runCommands } from "./commands";
import { readSettings, REPOSITORY_DIRECTORY } from "./settings";

const DEFAULT_PHOTO_LIBRARY_DIRECTORY = "../shared/data/photos";

async function importPhotoLibrary({ environment }: Backend): Promise<void> {
  const { PHOTO_LIBRARY_DIR = DEFAULT_PHOTO_LIBRARY_DIRECTORY } = readSettings();
  const directory = path.resolve(REPOSITORY_DIRECTORY, PHOTO_LIBRARY_DIR);
  if (!existsSync(directory)) {
    console.log(`No photos are imported: PHOTO_LIBRARY_DIR (${directory}) does not exist.`);
    return;
  }
  const command = `npm run --silent photos:import -- "${directory}"`;
  await runCommands([{ name: "photos", command, env: environment }]);
}

async function insertSampleAds({ databaseUrl, clock }: Backend): Promise<void> {
  const database = createDatabase(databaseUrl, createLogger("warn"));
  try {
    if ((await adStore.listRecords(database)).length > 0) return;
    const ads = await Promise.all(
      (await renderSampleAds()).map(async ({ creative, ...ad }) => ({
        ...ad,
        creativeFileName: await storeMedia(database, "webp", await encodeAdCreative(creative)),
      })),
    );
    await database
      .transaction()
      .execute((transaction) => adStore.insertRecords(transaction, ads, clock.getNow()));
  } finally {
    await database.destroy();
  }
}

/** The steps that fill a development database. Running one again changes nothing. */
export const SEED_STEPS = [importPhotoLibrary, insertSampleAds];
