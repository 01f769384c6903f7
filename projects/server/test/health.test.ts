import { afterAll, beforeAll, expect, it } from "vitest";

import { startTestServer } from "./support/test-server";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it("answers GET /health with 200", async () => {
  const response = await server.request("/health");

  expect(response.status).toBe(200);
});

it("answers an unknown route with a JSON error", async () => {
  expect(await server.getJson("/unknown")).toEqual({
    error: { code: "route_not_found", message: "No route for GET /unknown" },
  });
});
