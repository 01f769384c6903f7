import { createTestClock } from "@leylek/fixtures/factories";
import { createTestDatabase } from "@leylek/launcher/database";
import { findFreePort } from "@leylek/launcher/ports";

import { parseConfig } from "../../src/config";
import { createDatabase } from "../../src/db/database";
import { createLogger } from "../../src/lib/logger";
import { startServer } from "../../src/server";

export const WEB_URL = "http://portal.leylek.test";

/** Starts the whole server in this process, on a temporary database that `stop` drops. */
export async function startTestServer({ environment = {}, clock = createTestClock() } = {}) {
  const database = await createTestDatabase();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const config = parseConfig({
    DATABASE_URL: database.url,
    HOST: "127.0.0.1",
    PORT: String(port),
    PUBLIC_URL: url,
    WEB_URL,
    AUTH_SECRET: "test-secret-that-protects-no-real-account",
    // The server's own 404 stands for an unavailable feed.
    FEED_URL: `${url}/unavailable-feed`,
    ...environment,
  });
  const logLines = [];
  const logger = createLogger("debug", { write: (line) => logLines.push(line) });
  let server = await startServer(config, logger, clock);

  return {
    url,
    databaseUrl: database.url,
    clock,
    logLines,
    sendRequest: (path, init) => fetch(url + path, init),
    getJson: async (path) => (await fetch(url + path)).json(),
    async restartServer() {
      await server.stop();
      server = await startServer(config, logger, clock);
    },
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}

/** Starts a test server with `database`, a separate connection pool like that of another process. */
export async function startServerWithDatabase() {
  const server = await startTestServer();
  const database = createDatabase(server.databaseUrl, createLogger("silent"));
  return {
    ...server,
    database,
    async stop() {
      await database.destroy();
      await server.stop();
    },
  };
}
