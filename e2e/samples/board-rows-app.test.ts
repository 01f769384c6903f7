import { startBackend } from "@leylek/launcher/backend";
import { chromium } from "@playwright/test";
import { afterAll, beforeAll, expect, it } from "vitest";

import { LAUNCH_OPTIONS } from "../support/playwright-options";
import { buildPreview, startPreviewServer } from "../support/preview-server";
import { readSampleJson } from "./sample-data";

const ROWS = readSampleJson("feed/board-rows-2025-11-05.json");
const CAPTURE_TIME = "2025-11-05T10:30:00+03:00";
const HOUR_BEFORE_CAPTURE = "2025-11-05T09:30:00";
const BUILD_TIMEOUT_MS = 900_000;
// Tall enough for the list to render all 100 rows of one direction.
const VIEWPORT = { width: 390, height: 9000 };

/** The chip for each captured remark. Any other remark shows the delay, "On time" or "Scheduled". */
const EXPECTED_CHIPS = {
  "Kontuar Açık": "Check-in open",
  "Kapıya Gidiniz": "Go to gate",
  "Uçağa Gidiniz": "Boarding",
  "Son Çağrı": "Last call",
  "Kapı Kapandı": "Gate closed",
  İptal: "Cancelled",
  İndi: "Landed",
};

function getExpectedChip(row) {
  const delayMinutes =
    (Date.parse(row.estimatedDatetime) - Date.parse(row.scheduledDatetime)) / 60_000;
  if (row.remark in EXPECTED_CHIPS) return EXPECTED_CHIPS[row.remark];
  if (row.estimatedDatetime <= HOUR_BEFORE_CAPTURE) return "No recent update";
  if (delayMinutes >= 10) return expect.stringMatching(/ late$/);
  return ["Zamanında", "Erken Geliş"].includes(row.remark) ? "On time" : "Scheduled";
}

/** Returns the parts of the row's screen-reader label that follow its title. */
function listExpectedFacts(row) {
  const scheduledTime = row.scheduledDatetime.slice(11, 16);
  const estimatedTime = row.estimatedDatetime.slice(11, 16);
  if (row.remark === "İptal") return [scheduledTime, getExpectedChip(row)];
  return [
    estimatedTime,
    estimatedTime !== scheduledTime && `Scheduled ${scheduledTime}`,
    getExpectedChip(row),
    row.gate && `Gate ${row.gate}`,
    row.carousel && `Carousel ${row.carousel}`,
  ].filter(Boolean);
}

let backend;
let preview;
let browser;

beforeAll(async () => {
  await buildPreview();
  preview = await startPreviewServer();
  backend = await startBackend({ startTime: CAPTURE_TIME, feed: { rows: ROWS } });
  browser = await chromium.launch(LAUNCH_OPTIONS);
  await backend.waitForFlights();
}, BUILD_TIMEOUT_MS);

afterAll(() => Promise.all([browser?.close(), backend?.stop(), preview?.stop()]));

async function readFactsByFlightNumber(page) {
  const rows = page.getByRole("button", { name: /^\w+ (to|from) / });
  const labels = await rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  return Object.fromEntries(
    labels.map((label) => [label.split(" ")[0], label.split(", ").slice(1)]),
  );
}

it.each([
  ["Departures", 1],
  ["Arrivals", 0],
])("shows every captured row of %s on a phone in New York", async (tabName, flightNature) => {
  const rows = ROWS.filter((row) => row.flightNature === flightNature);
  const page = await browser.newPage({
    viewport: VIEWPORT,
    locale: "en-US",
    timezoneId: "America/New_York",
  });
  await page.addInitScript(
    (options) => {
      globalThis.leylekPreviewOptions = options;
    },
    { apiUrl: backend.url, now: CAPTURE_TIME },
  );
  await page.goto(`${preview.url}/flights`);

  await page.getByRole("tab", { name: tabName }).click();

  await expect
    .poll(() => readFactsByFlightNumber(page))
    .toEqual(Object.fromEntries(rows.map((row) => [row.flightNumber, listExpectedFacts(row)])));
});
