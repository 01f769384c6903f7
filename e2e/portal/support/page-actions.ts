import { expect } from "@playwright/test";

export async function submitSignIn(page, { email, password }) {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}

export function getSaveButton(page) {
  return page.getByRole("button", { name: /^(Save|Publish)$/ });
}

/** Opens a form and waits until it accepts input. */
export async function openForm(page, path) {
  await page.goto(path);
  await expect(getSaveButton(page)).toBeEnabled();
}

export async function saveForm(page) {
  await getSaveButton(page).click();
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await expect(getSaveButton(page).and(page.locator("[aria-disabled=true]"))).toBeHidden();
}

/** Chooses `file` in the upload box named `label`, once that box accepts input. */
export async function chooseFile(page, label, file) {
  await expect(page.getByLabel(label)).toBeEnabled();
  await page.getByLabel(label).setInputFiles(file);
}

/** Next's route announcer is an alert too, outside `main`. */
export function getAlertElement(page) {
  return page.getByRole("main").getByRole("alert");
}
