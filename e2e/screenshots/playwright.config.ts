import { defineConfig } from "@playwright/test";

import { PORTAL_PROJECT, WEB_BUILD_PROJECT } from "../portal/support/projects";
import { BASE_CONFIG, PHONE_OPTIONS, PREVIEW_BUILD_PROJECT } from "../support/playwright-options";

const PHONES = {
  320: { height: 568, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  390: { height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  430: { height: 932, insets: { top: 59, right: 0, bottom: 34, left: 0 } },
};

function createAppProject(colorScheme, language, width, fontScale = 1) {
  const { height, insets } = PHONES[width];
  return {
    name: `${colorScheme}-${language}-${width}${fontScale === 1 ? "" : "-large"}`,
    testDir: "app",
    testMatch: "*.screenshots.ts",
    dependencies: [PREVIEW_BUILD_PROJECT.name],
    use: {
      ...PHONE_OPTIONS,
      viewport: { width, height },
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: "reduce" },
      locale: language,
      colorScheme,
      insets,
      fontScale,
    },
  };
}

export default defineConfig({
  ...BASE_CONFIG,
  projects: [
    PREVIEW_BUILD_PROJECT,
    createAppProject("light", "en", 390),
    createAppProject("dark", "en", 430),
    createAppProject("light", "tr", 320),
    createAppProject("dark", "tr", 320, 2),
    WEB_BUILD_PROJECT,
    { ...PORTAL_PROJECT, testMatch: "*.screenshots.ts" },
  ],
});
