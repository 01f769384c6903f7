import { defineConfig } from "@playwright/test";

import { PORTAL_PROJECT, WEB_BUILD_PROJECT } from "./portal/support/projects";
import { BASE_CONFIG, PHONE_OPTIONS, PREVIEW_BUILD_PROJECT } from "./support/playwright-options";

export default defineConfig({
  ...BASE_CONFIG,
  projects: [
    PREVIEW_BUILD_PROJECT,
    { name: "app", testDir: "app", dependencies: [PREVIEW_BUILD_PROJECT.name], use: PHONE_OPTIONS },
    WEB_BUILD_PROJECT,
    PORTAL_PROJECT,
  ],
});
