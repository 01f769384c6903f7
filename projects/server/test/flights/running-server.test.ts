import { buildFeedRow } from "@leylek/simulators/feed";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import { DEPARTURES_PATH } from "../support/api-paths";
import { startFeedTestServer } from "../support/feed-test-server";

let server;
beforeAll(async () => {
  server = await startFeedTestServer({ rows: [buildFeedRow({ gate: "A11" })] });
  await server.waitForFlight("TK0001");
});
afterAll(() => server.stop());

it("follows a gate change in the feed", async () => {
  server.feed.updateFlight("TK0001", { gate: "F7", remark: "Yeni Kapı Kodu" });

  const flight = await server.waitForFlight("TK0001", { gate: "F7" });

  expect(flight.previousGate).toBe("A11");
});

it("serves the logo of a flight from its own storage", async () => {
  const { logoUrl } = await server.waitForFlight("TK0001");

  const response = await server.sendRequest(logoUrl.replace(server.url, ""));

  expect(response.headers.get("content-type")).toBe("image/png");
});

it("gives a list the same ETag after a restart", async () => {
  const etag = (await server.sendRequest(DEPARTURES_PATH)).headers.get("etag");
  await server.restartServer();

  const response = await server.sendRequest(DEPARTURES_PATH, {
    headers: { "If-None-Match": etag },
  });

  expect(response.status).toBe(304);
});

it("times out a slow feed and keeps serving the stored flights", async () => {
  server.feed.setFailure({ mode: "slow", delayMs: 600_000 });
  onTestFinished(() => server.feed.setFailure(null));

  await expect
    .poll(() => server.logLines.join())
    .toContain("Feed request timed out after 10000 ms");

  expect((await server.getJson(DEPARTURES_PATH)).flights).toHaveLength(1);
});
