import { expect } from "@playwright/test";

import { visitorTest as test } from "./support/portal-test";

for (const [path, expectedTitle] of [
  ["/", "Istanbul Airport at a glance"],
  ["/tr", "Bir bakışta İstanbul Havalimanı"],
  ["/tr/flights/", "Bir bakışta İstanbul Havalimanı"],
]) {
  test(`a shared link truncated to ${path} shows the home page`, async ({ page }) => {
    await page.goto(path);

    await expect(page.getByRole("heading", { level: 1 })).toHaveText(expectedTitle);
  });
}

test("/ leads to the home page in the browser's language", async ({ request }) => {
  const response = await request.get("/", { headers: { "accept-language": "tr-TR,tr;q=0.9" } });

  expect(new URL(response.url()).pathname).toBe("/tr");
});

test("the home page links to the staff sign-in", async ({ page }) => {
  await page.goto("/en");

  await page.getByRole("link", { name: "Staff sign-in" }).click();

  await expect(page).toHaveURL("/portal/sign-in");
});
