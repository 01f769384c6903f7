import { buildArrivalFeedRow, buildFeedRow } from "@leylek/simulators/feed";
import { expect } from "@playwright/test";

import { getAlertElement } from "./support/page-actions";
import { visitorTest as test } from "./support/portal-test";
import { getFeedTime, publishFlight } from "./support/test-flights";

test.use({ viewport: { width: 390, height: 844 } });
test.beforeEach(({ page }) => page.clock.install());

function buildDepartureRow(overrides) {
  return buildFeedRow({ scheduledDatetime: getFeedTime(90), gate: "A11", ...overrides });
}

/** Runs the page's refresh timer until `locator` is visible. */
function refreshUntilVisible(page, locator) {
  return expect(async () => {
    await page.clock.fastForward("00:20");
    await expect(locator).toBeVisible({ timeout: 2000 });
  }).toPass();
}

test("leads with the shared codeshare number and links to the app", async ({ page, backend }) => {
  const flightPath = await publishFlight(
    backend,
    buildDepartureRow({ codeshare: ["XX5001"] }),
    "XX5001",
  );

  await page.goto(`/en/${flightPath}`);

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("XX5001 to New York");
  await expect(page.getByRole("link", { name: "Open in Leylek" })).toHaveAttribute(
    "href",
    /^leylek:\/\/flights\/[\w-]+\?flightNumber=XX5001$/,
  );
});

test("keeps the gate beside the time at 320 px", async ({ page, backend }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const row = buildDepartureRow({ flightNumber: "TK0320", gate: "G1B", counter: "B-C" });

  await page.goto(`/en/${await publishFlight(backend, row)}`);

  const values = page.getByRole("definition");
  const timeBox = await values.filter({ hasText: "Istanbul time" }).boundingBox();
  const gateBox = await values.filter({ hasText: "G1B" }).boundingBox();
  expect(gateBox.y).toBe(timeBox.y);
});

test("switches to Turkish", async ({ page, backend }) => {
  await page.goto(
    `/en/${await publishFlight(backend, buildDepartureRow({ flightNumber: "TK0002" }))}`,
  );

  await page.getByRole("link", { name: "Türkçe" }).click();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("TK0002 New York gidiş");
  await expect(page.locator("html")).toHaveAttribute("lang", "tr");
});

test("follows a gate change", async ({ page, backend }) => {
  const row = buildDepartureRow({ flightNumber: "TK0003" });
  await page.goto(`/en/${await publishFlight(backend, row)}`);

  await publishFlight(backend, { ...row, gate: "F7" });

  await refreshUntilVisible(page, page.getByText("New gate F7. It was A11."));
});

test("keeps the gate on screen and says so when a refresh fails", async ({
  page,
  context,
  backend,
}) => {
  await page.goto(
    `/en/${await publishFlight(backend, buildDepartureRow({ flightNumber: "TK0004" }))}`,
  );
  await page.getByRole("heading", { name: "TK0004" }).waitFor();

  await context.setOffline(true);

  await refreshUntilVisible(page, getAlertElement(page).getByText(/^Can’t refresh\. Last updated/));
  await expect(page.getByRole("definition").last()).toHaveText("A11");
});

test("warns when the feed was last read more than 5 minutes ago", async ({ page, backend }) => {
  const flightPath = await publishFlight(backend, buildDepartureRow({ flightNumber: "TK0005" }));
  await page.route("**/api/flights/*", async (route) => {
    const snapshot = await (await route.fetch()).json();
    await route.fulfill({ json: { ...snapshot, feedCheckedAt: "2020-03-01T13:31:00+03:00" } });
  });

  await page.goto(`/en/${flightPath}`);

  await expect(getAlertElement(page)).toHaveText(
    "This may be out of date. Last updated 1 Mar 13:31",
  );
});

test("recovers by itself when the server comes back", async ({ page, backend, apiProxy }) => {
  const flightPath = await publishFlight(backend, buildDepartureRow({ flightNumber: "TK0006" }));
  apiProxy.setFault("unreachable");
  await page.goto(`/en/${flightPath}`);
  await expect(page.getByRole("heading", { name: "Can’t load this flight" })).toBeVisible();

  apiProxy.clearFault();

  await refreshUntilVisible(page, page.getByRole("heading", { name: "TK0006 to New York" }));
});

test("tells a meeter when the passengers come out", async ({ page, backend }) => {
  const row = buildArrivalFeedRow({ scheduledDatetime: getFeedTime(90) });

  await page.goto(`/en/${await publishFlight(backend, row)}`);

  await expect(
    page.getByText("Passengers usually come out 40–80 min after landing."),
  ).toBeVisible();
});

test("says that an unknown flight was not found", async ({ page }) => {
  await page.goto("/tr/flights/unknown");

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Uçuş bulunamadı");
});
