import { TEST_LOGIN } from "@leylek/launcher/test-login";
import { describe, expect, it } from "vitest";

import { createStaffRouter } from "../../src/routes/staff";
import { setUpStaffServer } from "../support/staff-server";
import { WEB_URL } from "../support/test-server";

const OTHER_ORIGIN = { origin: "http://other.leylek.test" };

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return route.stack.map(({ method }) => [method.toUpperCase(), `/staff${route.path}`]);
  });
}

const STAFF_ROUTES = listRoutes(createStaffRouter({ config: { WEB_URL } }));
const { server, client, createClient } = await setUpStaffServer();

it("finds the routes of the nested routers", () => {
  expect(STAFF_ROUTES).toContainEqual(["DELETE", "/staff/ads/:id"]);
});

describe.each([...STAFF_ROUTES, ["POST", "/api/auth/sign-out"]])("%s %s", (method, path) => {
  it("answers 401 without a session", async () => {
    expect((await createClient().sendRequest(method, path)).status).toBe(401);
  });

  it("answers 403 to another origin", async () => {
    expect((await client.sendRequest(method, path, undefined, OTHER_ORIGIN)).status).toBe(403);
  });
});

it("refuses a sign-in from another origin", async () => {
  expect((await createClient().signIn(TEST_LOGIN, OTHER_ORIGIN)).status).toBe(403);
});

it("refuses a write that names no origin", async () => {
  const cookie = `leylek.session_token=${client.cookies.get("leylek.session_token")}`;

  const response = await server.sendRequest("/staff/places", {
    method: "POST",
    headers: { cookie },
  });

  expect(response.status).toBe(403);
});

it("refuses a session token without its signature", async () => {
  const [token] = client.cookies.get("leylek.session_token").split(".");
  const headers = { cookie: `leylek.session_token=${token}` };

  expect((await server.sendRequest("/staff/session", { headers })).status).toBe(401);
});

describe.each([
  ["GET", "/staff/places"],
  ["GET", "/staff/unknown"],
  ["OPTIONS", "/staff/places"],
  ["POST", "/api/auth/sign-in/email"],
  ["GET", "/api/auth/unknown"],
])("the response to %s %s", (method, path) => {
  it("is never cached", async () => {
    const { headers } = await client.sendRequest(method, path);

    expect(headers.get("cache-control")).toBe("no-store");
  });

  it("is not readable from another origin", async () => {
    const { headers } = await client.sendRequest(method, path);

    expect(headers.has("access-control-allow-origin")).toBe(false);
  });
});
