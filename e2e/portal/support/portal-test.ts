import { startBackend } from "@leylek/launcher/backend";
import { findFreePort } from "@leylek/launcher/ports";
import { createTestLogin, TEST_LOGIN } from "@leylek/launcher/test-login";
import { expect, test as baseTest } from "@playwright/test";

import { startApiProxy } from "./api-proxy";
import { submitSignIn } from "./page-actions";
import { spawnWebServer } from "./web-server";

const WORKER_FIXTURE = { scope: "worker", timeout: 180_000 };

/** A visitor without a session. The tests of a worker share one database. */
export const visitorTest = baseTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const environment = {
        WEB_URL: `http://127.0.0.1:${await findFreePort()}`,
        LOG_LEVEL: "error",
      };
      const backend = await startBackend({ feed: { rows: [] }, environment });
      await createTestLogin(backend);
      await use(backend);
      await backend.stop();
    },
    WORKER_FIXTURE,
  ],

  web: [
    async ({ backend }, use) => {
      const url = backend.environment.WEB_URL;
      const apiProxy = await startApiProxy(backend.url);
      const server = spawnWebServer({ webUrl: url, apiUrl: apiProxy.url });
      try {
        await expect(() => fetch(`${url}/portal/sign-in`)).toPass({ timeout: 120_000 });
        await use({ url, apiProxy, server });
      } finally {
        await server.stop();
        await apiProxy.stop();
      }
    },
    WORKER_FIXTURE,
  ],

  sessionState: [
    async ({ browser, web }, use) => {
      const page = await browser.newPage({ storageState: undefined });
      await page.goto(`${web.url}/portal/sign-in`);
      await submitSignIn(page, TEST_LOGIN);
      await page.waitForURL("**/portal/status");
      const sessionState = await page.context().storageState();
      await page.close();
      await use(sessionState);
    },
    WORKER_FIXTURE,
  ],

  async baseURL({ web }, use, testInfo) {
    await use(web.url);
    const errorLog = web.server.takeErrorLog();
    if (testInfo.status !== "passed") console.error(errorLog);
  },

  async apiProxy({ web }, use) {
    await use(web.apiProxy);
    web.apiProxy.clearFault();
  },

  /** Reads a path of the API that the app uses. */
  async readPublicApi({ backend }, use) {
    await use(async (path) => {
      const response = await fetch(backend.url + path);
      return { etag: response.headers.get("etag"), ...(await response.json()) };
    });
  },
});

/** A member of staff who has signed in. */
export const staffTest = visitorTest.extend({
  storageState: ({ sessionState }, use) => use(sessionState),
});
