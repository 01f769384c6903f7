import { createStaffClient } from "@leylek/launcher/staff-client";
import { TEST_LOGIN } from "@leylek/launcher/test-login";
import { afterAll } from "vitest";

import { createStaffAccount } from "../../src/auth/staff-accounts";
import { createDatabase } from "../../src/db/database";
import { createLogger } from "../../src/lib/logger";
import { readError } from "./read-error";
import { startTestServer, WEB_URL } from "./test-server";

/** Starts one server for a test file, and signs in as TEST_LOGIN. */
export async function setUpStaffServer(startServer = startTestServer) {
  const server = await startServer();
  const database = createDatabase(server.databaseUrl, createLogger("silent"));
  afterAll(async () => {
    await database.destroy();
    await server.stop();
  });

  const createClient = () => createStaffClient(server.url, WEB_URL);
  const client = createClient();
  await createStaffAccount(database, TEST_LOGIN);
  await client.signIn(TEST_LOGIN);

  /** Returns the body of the response, which must be a success. */
  async function requestJson(method, path, body) {
    const response = await client.sendRequest(method, `/staff${path}`, body);
    if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  let accountCount = 0;

  return {
    server,
    database,
    client,
    createClient,
    requestJson,
    requestError: async (method, path, body) =>
      readError(await client.sendRequest(method, `/staff${path}`, body)),
    uploadImage: async (kind, image) =>
      requestJson("POST", `/images/${kind}`, await image.toBuffer()),
    getPublicEtag: async (path) => (await server.sendRequest(path)).headers.get("etag"),
    getLatestAuditEntry: async () => (await requestJson("GET", "/audit-log")).entries[0],
    async createAccount() {
      accountCount += 1;
      const account = { ...TEST_LOGIN, name: "Ece Kaya", email: `ece${accountCount}@leylek.test` };
      await createStaffAccount(database, account);
      return account;
    },
  };
}
