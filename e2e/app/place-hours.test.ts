import { buildPlace, buildWeeklyHours } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { expect } from "@playwright/test";

import { test } from "../support/app-test";

let server;
test.beforeAll(async () => {
  const places = [buildPlace({ hours: buildWeeklyHours("06:00", "22:00") })];
  server = await startFixtureServer({ data: { places } });
});
test.afterAll(() => server.stop());

// 21:30 in Istanbul is 03:30 in Tokyo, so the phone's local time would give "closed".
test.use({ timezoneId: "Asia/Tokyo" });

test("shows a place open 06:00–22:00 as open at 21:30 in Istanbul (acceptance check 11)", async ({
  page,
  openPreview,
}) => {
  await openPreview({ apiUrl: server.url, now: "2027-01-09T21:30:00+03:00", path: "/places" });

  await page.getByRole("tab", { name: "Dining" }).click();

  await expect(page.getByText("Open until 22:00")).toBeVisible();
  await expect(page.getByText("Istanbul time")).toBeVisible();
});
