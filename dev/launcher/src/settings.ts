import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";

import type { Environment } from "@leylek/server/config";

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, "../../..");

const DEFAULT_PHOTO_LIBRARY_DIRECTORY = "../shared/data/photos";

/** Returns the process's variables over those of .env. An empty value counts as unset. */
export function readSettings(filePath = path.join(REPOSITORY_DIRECTORY, ".env")): Environment {
  const fileSettings = existsSync(filePath) ? parseEnv(readFileSync(filePath, "utf8")) : {};
  const entries = [...Object.entries(fileSettings), ...Object.entries(process.env)];
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** The directory does not have to exist. */
export function getPhotoLibraryDirectory(): string {
  const { PHOTO_LIBRARY_DIR = DEFAULT_PHOTO_LIBRARY_DIRECTORY } = readSettings();
  return path.resolve(REPOSITORY_DIRECTORY, PHOTO_LIBRARY_DIR);
}
