import { buildFlight, buildPlace, createTestClock } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { expect } from "@playwright/test";
import { range } from "es-toolkit";

import { test } from "../support/app-test";

const MAX_MOUNTED_ROW_COUNT = 50;
const NUMBERS = range(1000, 1200);
const clock = createTestClock();

let server;
test.beforeAll(async () => {
  const flights = NUMBERS.map((number) =>
    buildFlight({ id: `tk${number}`, operatingFlightNumber: `TK${number}` }),
  );
  const places = NUMBERS.map((number) => {
    const name = { en: `Shop ${number}`, tr: `Mağaza ${number}` };
    return buildPlace({ id: `shop-${number}`, type: "shop", category: "fashion", name });
  });
  server = await startFixtureServer({ data: { flights, places }, clock });
});
test.afterAll(() => server.stop());

for (const { listName, path, query, labelPrefix } of [
  { listName: "the schedule", path: "/flights", query: "", labelPrefix: "TK" },
  { listName: "the search results", path: "/flights", query: "tk 1", labelPrefix: "TK" },
  { listName: "Shop & Dine", path: "/places", query: "", labelPrefix: "Shop " },
]) {
  test(`keeps the row count and scroll position of ${listName} under a detail screen`, async ({
    page,
    openPreview,
  }) => {
    // Unlike a role locator, these also match the rows of a hidden screen.
    const mountedRows = page.locator(`button[aria-label^="${labelPrefix}1"]`);
    const row = page.locator(`button[aria-label^="${labelPrefix}1010"]`);
    const backButton = page.getByRole("button", { name: "Back" });
    await openPreview({ apiUrl: server.url, now: clock.getNow().toISOString(), path });
    await page.getByRole("searchbox").fill(query);
    if (query) await page.getByText("Departures · Today").waitFor();
    await mountedRows.first().hover();
    await page.mouse.wheel(0, 700);
    await row.hover();
    const expectedBox = await row.boundingBox();

    await row.click();
    await backButton.hover();
    expect(await mountedRows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

    await backButton.click();
    await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
  });
}
