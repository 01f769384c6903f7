import { buildFlight, createTestClock } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { expect } from "@playwright/test";
import { range } from "es-toolkit";

import { test } from "../support/app-test";

const clock = createTestClock();

// The earlier flights make the list scroll to now as it opens, which must not blur the field.
const FLIGHTS = range(10, 24).map((hour) =>
  buildFlight({
    id: `tk00${hour}`,
    operatingFlightNumber: `TK00${hour}`,
    scheduledTime: `2027-01-09T${hour}:00:00+03:00`,
  }),
);

let server;
test.beforeAll(async () => {
  server = await startFixtureServer({ data: { flights: FLIGHTS }, clock });
});
test.afterAll(() => server.stop());

test("focuses the search field on the first visit to Flights", async ({ page, openPreview }) => {
  await openPreview({ apiUrl: server.url, now: clock.getNow().toISOString() });
  await page.getByRole("button", { name: "Flight number, airline or city" }).click();
  await expect(page.getByText("Now 13:52")).toBeInViewport();
  await expect(page.getByRole("button", { name: /^TK0010/ })).not.toBeInViewport();

  await page.keyboard.type("tk 1");

  await expect(page.getByRole("searchbox")).toHaveValue("tk 1");
  await expect(page.getByRole("searchbox")).toBeFocused();
});

test("focuses the search field on a later visit to Flights", async ({ page, openPreview }) => {
  await openPreview({ apiUrl: server.url, now: clock.getNow().toISOString(), path: "/flights" });
  await expect(page.getByText("Now 13:52")).toBeInViewport();
  await page.getByRole("tab", { name: "Home" }).click();

  await page.getByRole("button", { name: "Flight number, airline or city" }).click();

  await expect(page.getByRole("searchbox")).toBeFocused();
});
