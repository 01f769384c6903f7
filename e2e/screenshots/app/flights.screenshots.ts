import { test } from "./screenshot-test";

const FLIGHT_NUMBER = /^TK\d{4} · /;
const NOW_MARKER = /^(Now|Şimdi) /;

test("schedule and search", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/flights" });
  await captureScreen("flights-departures", page.getByText(NOW_MARKER));

  await page.getByRole("button", { name: /running late|Geciken/ }).click();
  await captureScreen("flights-late-earlier", page.getByText(FLIGHT_NUMBER));

  await page.getByRole("tab", { name: /Arrivals|Gelen/ }).click();
  await captureScreen("flights-arrivals", page.getByText(/^(Carousel|Bant)$/));

  await page.getByRole("tab", { name: /Tomorrow|Yarın/ }).click();
  await captureScreen("flights-tomorrow", page.getByText(/^(Scheduled|Planlandı)$/));

  await page.getByRole("searchbox").fill("xx 5001");
  await captureScreen("flights-search-codeshare", page.getByText(/^XX5001 · /));

  await page.getByRole("searchbox").fill("londra");
  await captureScreen("flights-search-city", page.getByText(/ · LHR$/));

  await page.getByRole("searchbox").fill("turkish heathrow");
  await page
    .getByText(/ · LGW$/)
    .first()
    .waitFor({ state: "detached" });
  await page.getByRole("tab", { name: /Tomorrow|Yarın/, selected: false }).click();
  await captureScreen("flights-search-narrowed", page.getByText(/ · LHR$/));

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
