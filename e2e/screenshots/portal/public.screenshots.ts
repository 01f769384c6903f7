import { shiftByMinutes } from "@leylek/shared";
import { buildArrivalFeedRow, buildFeedRow } from "@leylek/simulators/feed";
import { expect } from "@playwright/test";

import { getAlertElement } from "../../portal/support/page-actions";
import { visitorTest as test } from "../../portal/support/portal-test";
import { getFeedTime, publishFlight } from "../../portal/support/test-flights";
import { captureFullPage, capturePage } from "./capture-page";

const SMALL_PHONE = { width: 320, height: 568 };

test.use({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, isMobile: true });

test("departure", async ({ page, backend }) => {
  const row = buildFeedRow({
    scheduledDatetime: getFeedTime(58),
    remark: "Kapıya Gidiniz",
    gate: "A11",
    counter: "F-H",
    codeshare: ["6E4015", "AV6629"],
  });
  const flightPath = await publishFlight(backend, row);
  await publishFlight(backend, { ...row, gate: "F7" });
  await expect(async () => {
    await page.goto(`/en/${flightPath}`);
    await expect(page.getByText("New gate F7")).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureFullPage("flight-departure", getAlertElement(page));

  await page.setViewportSize(SMALL_PHONE);
  await page.goto(`/tr/${flightPath.replace("=TK0001", "=6E4015")}`);
  await captureFullPage("flight-codeshare-tr-320", getAlertElement(page));
});

test("arrival", async ({ page, backend }) => {
  const row = buildArrivalFeedRow({
    scheduledDatetime: getFeedTime(20),
    estimatedDatetime: getFeedTime(42),
    carousel: "14",
  });
  const flightPath = await publishFlight(backend, row);
  await page.goto(`/en/${flightPath}`);
  await capturePage("flight-arrival", page.getByText("22 min late"));

  await page.route("**/api/flights/*", async (route) => {
    const snapshot = await (await route.fetch()).json();
    await route.fulfill({ json: { ...snapshot, feedCheckedAt: shiftByMinutes(new Date(), -21) } });
  });
  await page.goto(`/tr/${flightPath}`);
  await capturePage("flight-stale-tr", getAlertElement(page));

  await page.route("**/api/flights/*", (route) => route.abort());
  await page.goto(`/en/${flightPath}`);
  await capturePage("flight-refresh-failed", getAlertElement(page));
});

test("cancelled flight", async ({ page, backend }) => {
  const row = buildFeedRow({
    flightNumber: "TK0003",
    scheduledDatetime: getFeedTime(120),
    remark: "İptal",
  });
  await page.goto(`/en/${await publishFlight(backend, row)}`);
  await capturePage("flight-cancelled", page.getByText("Cancelled"));
});

test("flight without data", async ({ page, apiProxy }) => {
  await page.goto("/en/flights/unknown");
  await capturePage("flight-not-found", page.getByText("Flight not found"));

  apiProxy.setFault("unreachable");
  await page.reload();
  await capturePage("flight-unavailable", page.getByRole("button", { name: "Retry" }));

  apiProxy.setFault("unresponsive");
  await page.reload();
  await capturePage("flight-loading", page.getByRole("progressbar"));
});

test("home", async ({ page }) => {
  await page.goto("/en");
  await capturePage("home-en", page.getByRole("heading"));

  await page.setViewportSize(SMALL_PHONE);
  await page.goto("/tr");
  await captureFullPage("home-tr-320", page.getByRole("heading"));
});

test("privacy and unknown pages", async ({ page }) => {
  for (const language of ["en", "tr"]) {
    await page.goto(`/${language}/privacy`);
    await captureFullPage(`privacy-${language}`, page.getByRole("heading"));
  }
  await page.goto("/unknown");
  await capturePage("page-not-found", page.getByRole("heading"));
});
