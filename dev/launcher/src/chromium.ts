import { existsSync } from "node:fs";
import path from "node:path";

import { readSettings } from "./settings";
import { SetupError } from "./setup-error";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

const INSTALL_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/snap/bin/chromium",
  "/opt/google/chrome/chrome",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

/**
 * Returns CHROMIUM_PATH, or else the Chromium or Chrome on PATH or in a usual install location.
 * @throws SetupError when that executable does not exist.
 */
export function findChromium(settings = readSettings()): string {
  const { CHROMIUM_PATH, PATH = "" } = settings;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new SetupError(`CHROMIUM_PATH must name an existing file, received "${CHROMIUM_PATH}"`);
  }

  const directories = PATH.split(path.delimiter);
  const pathCandidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = [...pathCandidates, ...INSTALL_PATHS].find((file) => existsSync(file));
  if (executablePath) return executablePath;
  throw new SetupError(
    "Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH in .env to its executable.",
  );
}
