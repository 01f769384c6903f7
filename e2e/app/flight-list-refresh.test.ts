import { buildFlight, createTestClock } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { expect } from "@playwright/test";

import { test } from "../support/app-test";

const clock = createTestClock();

const FLIGHTS = Array.from({ length: 60 }, (_item, index) =>
  buildFlight({ id: `flight-${index}`, operatingFlightNumber: `TK${1000 + index}`, gate: "A11" }),
);

let server;
test.beforeEach(async () => {
  server = await startFixtureServer({ data: { flights: FLIGHTS }, clock });
});
test.afterEach(() => server.stop());

test("keeps the scroll position when a refresh adds an earlier flight", async ({
  page,
  openPreview,
}) => {
  await page.clock.install();
  await openPreview({ apiUrl: server.url, now: clock.getNow().toISOString(), path: "/flights" });
  await page.getByRole("button", { name: /^TK1002 / }).hover();
  await page.mouse.wheel(0, 2000);
  const row = page.getByRole("button", { name: /^TK1030 / });
  // hover() waits until the row has stopped moving.
  await row.hover();
  const { y: expectedTop } = await row.boundingBox();

  const changedFlights = FLIGHTS.map((flight) => ({ ...flight, gate: "F7" }));
  server.setData({ flights: [buildFlight(), ...changedFlights] });
  await page.clock.fastForward("01:00");

  await expect(row).toContainText("F7");
  await expect.poll(async () => (await row.boundingBox()).y).toBeCloseTo(expectedTop, -1);
});
