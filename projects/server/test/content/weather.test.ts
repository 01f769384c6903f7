import { createTestClock } from "@leylek/fixtures/factories";
import { startMetarSimulator } from "@leylek/simulators/metar";
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";

import { startTestServer } from "../support/test-server";

it("answers 503 weather_unavailable when METAR_URL is unset", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);

  const response = await server.sendRequest("/weather");

  expect(response.status).toBe(503);
  expect(await response.json()).toMatchObject({ error: { code: "weather_unavailable" } });
});

describe("with a stored report from 13:50", () => {
  const clock = createTestClock();
  let simulator;
  let server;

  async function getWeatherStatus() {
    return (await server.sendRequest("/weather")).status;
  }

  /** The server polls at start-up. */
  async function triggerPoll(response) {
    simulator.setResponse(response);
    await server.restartServer();
  }

  beforeAll(async () => {
    simulator = await startMetarSimulator({ clock });
    server = await startTestServer({ clock, environment: { METAR_URL: simulator.url } });
  });
  beforeEach(async () => {
    clock.setNow("2027-01-09T13:52:00+03:00");
    if ((await getWeatherStatus()) !== 200) await triggerPoll(null);
    await expect.poll(getWeatherStatus).toBe(200);
  });
  afterAll(async () => {
    await server.stop();
    await simulator.stop();
  });

  it("serves the observation", async () => {
    expect(await server.getJson("/weather")).toEqual({
      tempC: 14,
      conditionCode: "partly_cloudy",
      observedAt: "2027-01-09T13:50:00+03:00",
      updatedAt: "2027-01-09T13:52:00+03:00",
    });
  });

  it("identifies itself to METAR_URL", () => {
    expect(simulator.requests[0].headers["user-agent"]).toMatch(/^Leylek/);
  });

  it.each([
    ["2027-01-09T15:50:00+03:00", 200],
    ["2027-01-09T15:50:01+03:00", 503],
    ["2027-02-09T13:52:00+03:00", 503],
    ["2027-01-01T13:52:00+03:00", 503],
  ])("answers at %s with %i", async (now, expectedStatus) => {
    clock.setNow(now);

    expect(await getWeatherStatus()).toBe(expectedStatus);
  });

  it.each([204, 500])("keeps the observation when METAR_URL answers %i", async (status) => {
    await triggerPoll({ status, body: "" });
    await expect
      .poll(() => server.logLines.join())
      .toContain(`METAR_URL answered status ${status}`);
    await server.restartServer();

    expect(await getWeatherStatus()).toBe(200);
  });

  it.each(["<html>Maintenance</html>", "LTFM 091050Z 03012KT CAVOK ///// Q1018"])(
    "answers 503 after METAR_URL returns %s",
    async (body) => {
      await triggerPoll({ body });

      await expect.poll(getWeatherStatus).toBe(503);
    },
  );
});
