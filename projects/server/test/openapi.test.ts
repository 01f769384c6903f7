import { readFile } from "node:fs/promises";

import { afterAll, beforeAll, expect, it } from "vitest";

import { DEVICE_OPERATIONS } from "../src/openapi/device-operations";
import { createOpenApiDocument, OPENAPI_FILE_URL } from "../src/openapi/openapi-document";
import { PUBLIC_OPERATIONS } from "../src/openapi/public-operations";
import { startTestServer } from "./support/test-server";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it("has the document of the current models in docs/openapi.json", async () => {
  const storedDocument = JSON.parse(await readFile(OPENAPI_FILE_URL, "utf8"));

  expect(storedDocument, 'Run "npm run openapi"').toEqual(createOpenApiDocument());
});

it.each([...PUBLIC_OPERATIONS, ...DEVICE_OPERATIONS])(
  "has a route for the documented $method $path",
  async ({ method, path, responses }) => {
    const response = await server.sendRequest(path.replace(/{\w+}/, "unknown"), { method });

    expect(await response.text()).not.toContain("route_not_found");
    expect(Object.keys(responses)).toContain(String(response.status));
  },
);
