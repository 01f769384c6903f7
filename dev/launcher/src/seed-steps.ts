import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";

import { renderSampleAds } from "@leylek/fixtures/ads";
import { adStore } from "@leylek/server/ads/ad-store";
import { createDatabase } from "@leylek/server/db/database";
import { createLogger } from "@leylek/server/lib/logger";
import { encodeAdCreative } from "@leylek/server/media/image-pipeline";
import { storeMedia } from "@leylek/server/media/media-store";

import type { Backend } from "./backend";
import { getPhotoLibraryDirectory, REPOSITORY_DIRECTORY } from "./settings";
import { SetupError } from "./setup-error";
import { createTestLogin } from "./test-login";

const COMMAND_RUNNER_PATH = path.join(REPOSITORY_DIRECTORY, "projects/server/run-command.js");

type SeedStep = (backend: Backend, signal?: AbortSignal) => Promise<void>;

async function importPhotoLibrary({ environment }: Backend, signal?: AbortSignal): Promise<void> {
  const directory = getPhotoLibraryDirectory();
  if (!existsSync(directory)) {
    console.log(`No photos are imported: PHOTO_LIBRARY_DIR (${directory}) does not exist.`);
    return;
  }
  const child = spawn(process.execPath, [COMMAND_RUNNER_PATH, "import-photos", directory], {
    env: { ...process.env, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
    signal,
  });
  await once(child, "exit");
  if (child.exitCode) throw new SetupError("The photo import failed: see its output above.");
}

export async function insertSampleAds({ databaseUrl, clock }: Backend): Promise<void> {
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
export const SEED_STEPS: SeedStep[] = [createTestLogin, importPhotoLibrary, insertSampleAds];

/** Runs the steps in the background, since the first photo import takes about a minute. */
export function startSeedSteps(backend: Backend): { stop: () => Promise<void> } {
  const controller = new AbortController();
  const runs = SEED_STEPS.map((runSeedStep) =>
    runSeedStep(backend, controller.signal).catch((error: unknown) => {
      if (controller.signal.aborted) return;
      console.error(error instanceof SetupError ? error.message : error);
    }),
  );
  return {
    async stop() {
      controller.abort();
      await Promise.all(runs);
    },
  };
}
