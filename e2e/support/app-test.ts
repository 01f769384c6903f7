import { test as baseTest } from "@playwright/test";

import { startPreviewServer } from "./preview-server";

export const test = baseTest.extend({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      await server.stop();
    },
    { scope: "worker" },
  ],

  /** Opens the app's dev entry at `path`. The options are those of dev/app/src/previewOptions.ts. */
  async openPreview({ page, previewUrl }, use) {
    // Without its socket, a running Metro cannot reload the page in the middle of a test.
    await page.routeWebSocket(/./, () => {});
    await use(async ({ path = "/", ...previewOptions }) => {
      await page.addInitScript((options) => {
        globalThis.leylekPreviewOptions = options;
      }, previewOptions);
      await page.goto(previewUrl + path);
    });
  },
});
