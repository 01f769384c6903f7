import { buildFeedRow } from "@leylek/simulators/feed";
import { expect } from "@playwright/test";

import { visitorTest as test } from "./support/portal-test";
import { getFeedTime, publishFlight } from "./support/test-flights";

async function visitPublicPages(page, backend) {
  const row = buildFeedRow({ flightNumber: "TK0011", scheduledDatetime: getFeedTime(90) });
  for (const path of ["/", "/privacy", "/tr/privacy", `/en/${await publishFlight(backend, row)}`]) {
    await page.goto(path, { waitUntil: "networkidle" });
  }
}

test("the public pages set no cookies", async ({ page, context, backend }) => {
  await visitPublicPages(page, backend);

  expect(await context.storageState()).toEqual({ cookies: [], origins: [] });
});

test("the public pages contact no other origin", async ({ page, backend, baseURL }) => {
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));

  await visitPublicPages(page, backend);

  expect([...origins]).toEqual([baseURL]);
});

for (const [acceptLanguage, expectedPath] of [
  ["tr-TR,tr;q=0.9,en;q=0.8", "/tr/privacy"],
  ["en-GB,tr;q=0.5", "/en/privacy"],
  ["de-DE", "/en/privacy"],
]) {
  test(`/privacy leads to ${expectedPath} for ${acceptLanguage}`, async ({ request }) => {
    const response = await request.get("/privacy", {
      headers: { "accept-language": acceptLanguage },
    });

    expect(new URL(response.url()).pathname).toBe(expectedPath);
  });
}

test("an unsupported language has no privacy page", async ({ page }) => {
  const response = await page.goto("/de/privacy");

  expect(response.status()).toBe(404);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Page not found");
});
