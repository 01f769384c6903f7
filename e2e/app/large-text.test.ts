import {
  buildArrival,
  buildFlight,
  buildSavedFlight,
  createTestClock,
} from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { expect } from "@playwright/test";
import { range } from "es-toolkit";

import { PREVIEW_OPTIONS, test } from "../support/large-text-test";

const STALE_FEED_TIME = "2027-01-09T13:31:00+03:00";
const STALE_BANNER = /^Havalimanı ekranlarını/;
const KEYBOARD_HEIGHT = 253;

const LATE_FLIGHT = buildFlight({
  status: "delayed",
  scheduledTime: "2027-01-09T09:00:00+03:00",
  estimatedTime: "2027-01-09T15:35:00+03:00",
  gate: "F13B",
  previousGate: "A11",
});
/** TK0014 leaves at 14:00 from gate B14. */
const HOURLY_FLIGHTS = range(10, 24).map((hour) =>
  buildFlight({
    id: `tk00${hour}`,
    operatingFlightNumber: `TK00${hour}`,
    scheduledTime: `2027-01-09T${hour}:00:00+03:00`,
    gate: `B${hour}`,
  }),
);

test.use({ timezoneId: "Europe/Istanbul" });

let server;
test.beforeAll(async () => {
  server = await startFixtureServer({
    data: { flights: [LATE_FLIGHT, ...HOURLY_FLIGHTS], feedCheckedAt: STALE_FEED_TIME },
    clock: createTestClock(PREVIEW_OPTIONS.now),
  });
});
test.afterAll(() => server.stop());

test("opens Flights at now with more than two rows under a banner", async ({
  page,
  openPreview,
}) => {
  await openPreview({ ...PREVIEW_OPTIONS, apiUrl: server.url, path: "/flights" });

  await expect(page.getByText(STALE_BANNER)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("B13")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: /^TK0014 / })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("B15")).toBeInViewport();
});

test("shows the gate of the first search result above the keyboard", async ({
  page,
  openPreview,
}) => {
  await openPreview({ ...PREVIEW_OPTIONS, apiUrl: server.url, path: "/flights" });
  await page.getByText(STALE_BANNER).waitFor();

  await page.getByRole("searchbox").fill("tk 23");
  await page.getByRole("heading", { name: /^Giden · Bugün/ }).waitFor();

  const { y, height } = await page.getByText("B23").boundingBox();
  expect(y + height).toBeLessThan(page.viewportSize().height - KEYBOARD_HEIGHT);
});

test("shows the next flight's gate on Home without scrolling", async ({ page, openPreview }) => {
  const savedFlights = [buildSavedFlight({ flight: LATE_FLIGHT, feedCheckedAt: STALE_FEED_TIME })];

  await openPreview({ ...PREVIEW_OPTIONS, apiUrl: server.url, savedFlights });

  await expect(page.getByText(STALE_BANNER)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("F13B", { exact: true })).toBeInViewport({ ratio: 1 });
});

test("scrolls the explanation of alerts to its end above the buttons", async ({
  page,
  openPreview,
}) => {
  await openPreview({
    ...PREVIEW_OPTIONS,
    apiUrl: server.url,
    path: "/flights/tk0020",
    notificationPermission: "requestable",
  });
  await page.getByRole("button", { name: "Kaydet" }).click();
  const explanation = page.getByText(/^Uçuşunuz kaydedildi/);

  await explanation.evaluate((element) => element.scrollIntoView({ block: "end" }));

  const { y, height } = await explanation.boundingBox();
  const buttonBox = await page
    .getByRole("dialog")
    .getByRole("button", { name: "Bildirimleri aç" })
    .boundingBox();
  expect(y + height).toBeLessThan(buttonBox.y);
  await expect(page.getByRole("button", { name: "Şimdi değil" })).toBeInViewport({ ratio: 1 });
});

test("scrolls to the last answer of the connection question", async ({ page, openPreview }) => {
  const savedFlights = [
    buildArrival({ scheduledTime: "2027-01-09T18:05:00+03:00" }),
    HOURLY_FLIGHTS.at(-1),
  ].map((flight) => buildSavedFlight({ flight }));
  await openPreview({ ...PREVIEW_OPTIONS, apiUrl: server.url, path: "/saved", savedFlights });
  const lastAnswer = page.getByRole("button", { name: "Hayır, aktarma değil" });

  await lastAnswer.scrollIntoViewIfNeeded();

  await expect(lastAnswer).toBeInViewport({ ratio: 1 });
});
