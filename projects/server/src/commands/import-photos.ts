import path from "node:path";

import { ConfigError } from "../config";
import { importLibraryPhoto } from "../content/photo-import";
import { type LibraryPhoto, readPhotoLibrary } from "../content/photo-library";
import type { Database } from "../db/database";
import { reportCommandError, runWithDatabase } from "../lib/command";

const USAGE = "Usage: npm run photos:import -- <directory with credits.json>";

/** Prints a line for each photo and returns the number that failed. A failure stops no other photo. */
async function importPhotos(database: Database, photos: LibraryPhoto[]): Promise<number> {
  const counts = { added: 0, updated: 0, unchanged: 0, failed: 0 };
  for (const [index, photo] of photos.entries()) {
    const progress = `[${index + 1}/${photos.length}] ${path.basename(photo.filePath)}`;
    try {
      const outcome = await importLibraryPhoto(database, photo, new Date());
      counts[outcome] += 1;
      if (outcome !== "unchanged") console.log(`${progress} ${outcome}`);
    } catch (error) {
      counts.failed += 1;
      console.error(`${progress} failed: ${(error as Error).message}`);
    }
  }
  const totals = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
  console.log(`Photos: ${totals.join(", ")}`);
  return counts.failed;
}

async function main(): Promise<void> {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (directory === undefined || extraArguments.length > 0) throw new ConfigError(USAGE);
  // npm runs a script in the repository root; INIT_CWD is the directory in which it was called.
  const photos = await readPhotoLibrary(path.resolve(process.env.INIT_CWD ?? ".", directory));

  const failureCount = await runWithDatabase((database) => importPhotos(database, photos));
  if (failureCount > 0) process.exitCode = 1;
}

main().catch(reportCommandError);
