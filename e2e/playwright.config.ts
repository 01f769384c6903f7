import { defineConfig } from "@playwright/test";

import { BASE_CONFIG, PHONE_OPTIONS, PREVIEW_BUILD_PROJECT } from "./support/playwright-options";

export default defineConfig({
  ...BASE_CONFIG,
  projects: [
    PREVIEW_BUILD_PROJECT,
    { name: "app", testDir: "app", dependencies: [PREVIEW_BUILD_PROJECT.name], use: PHONE_OPTIONS },
  ],
});
