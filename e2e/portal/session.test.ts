import { TEST_LOGIN } from "@leylek/launcher/test-login";
import { expect } from "@playwright/test";

import { getAlertElement, submitSignIn } from "./support/page-actions";
import { visitorTest as test } from "./support/portal-test";

for (const path of ["/portal", "/portal/places", "/portal/places/new", "/portal/places/export"]) {
  test(`sends a visitor of ${path} to the sign-in page`, async ({ page }) => {
    await page.goto(path);

    await expect(page).toHaveURL("/portal/sign-in");
  });
}

test("refuses a wrong password and keeps the email", async ({ page }) => {
  await page.goto("/portal/sign-in");

  await submitSignIn(page, { ...TEST_LOGIN, password: "wrong-password" });

  await expect(getAlertElement(page)).toContainText("password");
  await expect(page.getByLabel("Email")).toHaveValue("staff@leylek.test");
});

test.describe("after signing in", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/portal/sign-in");
    await submitSignIn(page, TEST_LOGIN);
    await page.waitForURL("/portal/status");
  });

  test("shows the status page and the account", async ({ page }) => {
    await expect(page.getByRole("region", { name: "Flight feed" })).toBeVisible();
    await expect(page.getByRole("banner")).toContainText("Deniz Yılmaz");
  });

  test("keeps the session cookie from scripts and from the public pages", async ({ context }) => {
    expect(await context.cookies()).toContainEqual(
      expect.objectContaining({ name: "leylek.session_token", httpOnly: true, path: "/portal" }),
    );
  });

  test("signing out of an expired session leads to the sign-in page", async ({ page, context }) => {
    await context.clearCookies({ name: "leylek.session_token" });

    await page.getByRole("button", { name: "Sign out" }).click();

    await expect(page).toHaveURL("/portal/sign-in");
  });

  test("signing out ends the session on the server", async ({ page, context }) => {
    const sessionCookies = await context.cookies();

    await page.getByRole("button", { name: "Sign out" }).click();
    await page.waitForURL("/portal/sign-in");
    await context.addCookies(sessionCookies);
    await page.goto("/portal/places");

    await expect(page).toHaveURL("/portal/sign-in");
  });
});
