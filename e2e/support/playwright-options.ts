import path from "node:path";

import { findChromium } from "@leylek/launcher/chromium";
import { REPOSITORY_DIRECTORY } from "@leylek/launcher/settings";

// Without hinting, text has the same widths as on a phone.
export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ["--disable-gpu", "--font-render-hinting=none"],
};

export const BASE_CONFIG = {
  outputDir: path.join(REPOSITORY_DIRECTORY, "test-results"),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: { actionTimeout: 30_000, launchOptions: LAUNCH_OPTIONS },
};

export const PREVIEW_BUILD_PROJECT = {
  name: "preview-build",
  testDir: import.meta.dirname,
  testMatch: "preview-build.setup.ts",
  timeout: 900_000,
};

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "Europe/Istanbul",
};
