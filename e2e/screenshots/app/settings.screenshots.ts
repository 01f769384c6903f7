import { test } from "./screenshot-test";

test("Settings and About", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/settings", data: { flights: [] } });
  const mainSwitch = page.getByRole("switch", { name: /^(Notifications|Bildirimler)/ });
  await captureScreen("settings", mainSwitch);

  await mainSwitch.click();
  await captureScreen("settings-notifications-off", page.getByRole("switch", { disabled: true }));

  await page.getByRole("button", { name: /About Leylek|Leylek hakkında/ }).click();
  await captureScreen("about", page.getByText(/^(Version|Sürüm) /));

  const creditNote = page.getByText(/^(Each photo|Her fotoğrafın)/);
  await creditNote.scrollIntoViewIfNeeded();
  await captureScreen("about-credits", creditNote);
});

test("permission denied", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/settings", data: { flights: [] }, notificationPermission: "denied" });
  await captureScreen(
    "settings-permission-denied",
    page.getByText(/^(Open phone|Telefon ayarlarını)/),
  );
});
