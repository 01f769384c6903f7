import { test } from "./screenshot-test";

const NOW_MARKER = /^(Now|Şimdi) /;
const FILTERS_BUTTON = { name: /^(Filters|Filtreler)/ };
const ARRIVALS_TAB = { name: /Arrivals|Gelen/ };
const TOMORROW_TAB = { name: /Tomorrow|Yarın/ };

/** Does nothing on a tall screen, whose filters are always expanded. */
async function toggleFilters(page) {
  const button = page.getByRole("button", FILTERS_BUTTON);
  if (await button.isVisible()) await button.click();
}

async function selectFilter(page, tab) {
  await toggleFilters(page);
  await page.getByRole("tab", { ...tab, selected: false }).click();
  await toggleFilters(page);
}

test("schedule and search", async ({ page, launchApp, captureScreen }) => {
  const londonRow = page.getByRole("button", { name: /London|Londra/ });
  await launchApp({ path: "/flights" });
  await captureScreen("flights-departures", page.getByText(NOW_MARKER));

  await page.getByRole("button", { name: /running late|Önceki gecikmeli/ }).click();
  await captureScreen("flights-late-earlier", page.getByText(/^TK\d{4}/));

  await selectFilter(page, ARRIVALS_TAB);
  await captureScreen("flights-arrivals", page.getByText(/^(Carousel|Bant)$/));

  await toggleFilters(page);
  await page.getByRole("tab", TOMORROW_TAB).click();
  await captureScreen("flights-tomorrow", page.getByText(/^(Scheduled|Planlandı)$/));

  await page.getByRole("searchbox").fill("xx 5001");
  await captureScreen("flights-search-codeshare", page.getByText(/^XX5001/));

  await page.getByRole("searchbox").fill("londra");
  await captureScreen("flights-search-city", londonRow);

  await page.getByRole("searchbox").fill("turkish heathrow");
  await selectFilter(page, TOMORROW_TAB);
  await captureScreen("flights-search-narrowed", londonRow);

  await page.getByRole("searchbox").fill("PC1234");
  await captureScreen("flights-no-results", page.getByText(/Sabiha Gökçen/));
});

test("offline before midnight", async ({ page, launchApp, captureScreen }) => {
  const server = await launchApp({ path: "/flights", now: "2027-01-09T23:51:00+03:00" });
  await page
    .getByText(/^00:\d\d$/)
    .first()
    .waitFor({ state: "attached" });
  server.setScenario({ isUnavailable: true });
  await page.reload();
  await captureScreen("flights-offline", page.getByText(/offline|Çevrimdışı/));
});

test("stale feed", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/flights", data: { feedCheckedAt: "2027-01-09T13:31:00+03:00" } });
  await captureScreen("flights-stale", page.getByText(NOW_MARKER));
});

test.describe("on an English phone in another time zone", () => {
  test.use({ locale: "en", timezoneId: "America/New_York" });

  test("domestic flights", async ({ page, launchApp, captureScreen }) => {
    await launchApp({ path: "/flights" });
    await page.getByText(NOW_MARKER).waitFor();
    await toggleFilters(page);
    await page.getByRole("button", { name: "Domestic" }).click();
    await toggleFilters(page);
    await captureScreen("flights-time-zone", page.getByText(NOW_MARKER));
  });
});

test("loading, no connection and empty", async ({ page, launchApp, captureScreen }) => {
  const server = await launchApp({ path: "/flights", scenario: { delayMs: 60_000 } });
  await captureScreen("flights-loading", page.getByRole("progressbar"));

  server.setScenario({ isUnavailable: true });
  await page.reload();
  await captureScreen("flights-no-connection", page.getByText(/Wi-Fi/));

  server.setScenario({ isEmpty: true });
  await page.reload();
  await captureScreen("flights-empty", page.getByText(/No flights listed|Listelenen uçuş yok/));
});
