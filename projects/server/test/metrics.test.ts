import { createTestDatabase } from "@leylek/launcher/database";
import { findFreePort } from "@leylek/launcher/ports";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";

import { startAlertStack } from "./support/alert-stack";
import { startDatabaseProxy } from "./support/database-proxy";
import { startTestServer } from "./support/test-server";

const FEED_AGE_SERIES = 'leylek_feed_age_seconds{direction="departure",scope="international"}';
const REQUEST_COUNT_METRIC = "leylek_http_request_duration_seconds_count";

async function scrapeMetrics(port) {
  const response = await fetch(`http://127.0.0.1:${port}/metrics`);
  return (await response.text()).split("\n");
}

describe("a running server", () => {
  let port;
  let stack;
  beforeAll(async () => {
    port = String(await findFreePort());
    stack = await startAlertStack({ environment: { METRICS_PORT: port } });
  });
  afterAll(() => stack.stop());

  it("has no metrics on the public port", async () => {
    expect((await stack.server.sendRequest("/metrics")).status).toBe(404);
  });

  it.each([
    ["/flights?direction=departure&day=today", 'route="/flights",status="200"'],
    ["/flights/no-such-id", 'route="/flights/:flightId",status="404"'],
    ["/staff/places/no-such-id", 'route="/staff/*",status="401"'],
    ["/no-such-route", 'route="unknown",status="404"'],
  ])("times GET %s as %s", async (path, expectedLabels) => {
    await stack.server.getJson(path);

    await expect
      .poll(() => scrapeMetrics(port))
      .toContainEqual(
        expect.stringContaining(`${REQUEST_COUNT_METRIC}{method="GET",${expectedLabels}}`),
      );
  });

  it("counts an accepted push", async () => {
    const flight = await stack.addFlight();
    await stack.saveFlight(flight, { platform: "ios" });

    await flight.applyReads({ gate: "F7" });

    expect(await scrapeMetrics(port)).toContain(
      'leylek_push_attempts_total{platform="ios",outcome="accepted"} 1',
    );
  });

  it("reports a push that waits for its retry", async () => {
    const flight = await stack.addFlight();
    const { token } = await stack.saveFlight(flight, { platform: "android" });
    stack.push.android.scriptReply({ status: 503 }, { token });

    await flight.applyReads({ gate: "F7" });

    const lines = await scrapeMetrics(port);
    expect(lines).toContain('leylek_push_attempts_total{platform="android",outcome="retryable"} 1');
    expect(lines).toContain("leylek_alert_queue_depth 1");
  });

  it("reports the time since the last successful feed read", async () => {
    await stack.addFlight();
    stack.feed.setFailure({ mode: "html" });

    await stack.advanceClock({ minutes: 6 });

    await expect.poll(() => scrapeMetrics(port)).toContain(`${FEED_AGE_SERIES} 360`);
  });

  it("lets a second server with the same METRICS_PORT start", async () => {
    const secondServer = await startTestServer({ environment: { METRICS_PORT: port } });
    onTestFinished(secondServer.stop);

    expect((await secondServer.sendRequest("/health")).status).toBe(200);
    expect(secondServer.logLines.join("")).toContain("metrics are off");
  });
});

it("answers a scrape while the database is unreachable", async () => {
  const port = String(await findFreePort());
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.stop);
  const environment = { METRICS_PORT: port, DATABASE_URL: proxy.url };
  onTestFinished((await startTestServer({ environment })).stop);

  proxy.closeConnections();

  const lines = await scrapeMetrics(port);
  expect(lines).toContain(`${FEED_AGE_SERIES} +Inf`);
  expect(lines).toContain("leylek_alert_queue_depth Nan");
});
