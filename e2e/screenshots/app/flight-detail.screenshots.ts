import { buildCodeshare, buildFlight, toIsoTime } from "@leylek/fixtures/factories";

import { LOADED_SUBTITLE, PHASE_FLIGHTS, TO_LONDON } from "./phase-flights";
import { test } from "./screenshot-test";

const LATER_FLIGHTS = [
  ["TK1971", "LHR", toIsoTime("18:45")],
  ["TK1997", "LGW", toIsoTime("19:30")],
  ["TK1979", "LHR", toIsoTime("07:45", "2027-01-10")],
].map(([id, airportCode, scheduledTime]) =>
  buildFlight({ ...TO_LONDON, id, operatingFlightNumber: id, airportCode, scheduledTime }),
);

const LONG_NAME_FLIGHT = buildFlight({
  id: "long-names",
  airportCode: "SGN",
  cityName: { en: "Ho Chi Minh City (Tan Son Nhat)", tr: "Ho Chi Minh Kenti (Tan Son Nhat)" },
  scheduledTime: toIsoTime("16:05"),
  estimatedTime: toIsoTime("17:50"),
  status: "delayed",
  passengerInstruction: "check_in_open",
  checkInCounters: "E-F-G-H",
  gate: "B18A",
  previousGate: "B10B",
  codeshares: ["PK", "ET", "AT", "NZ", "TP"].map((carrierCode) =>
    buildCodeshare({ carrierCode, flightNumber: `${carrierCode}8842` }),
  ),
});

const CHANGE_EVENTS = [
  ["10:50", "passengerInstruction", null, "check_in_open"],
  ["10:50", "checkInCounters", null, "F-H"],
  ["12:31", "gate", null, "A11"],
  ["13:44", "gate", "A11", "F7"],
  ["13:50", "passengerInstruction", "check_in_open", "go_to_gate"],
].map(([time, field, previousValue, value]) => ({
  field,
  previousValue,
  value,
  changedAt: toIsoTime(time),
}));

const DATA = {
  flights: [...PHASE_FLIGHTS, ...LATER_FLIGHTS, LONG_NAME_FLIGHT],
  changeEventsByFlightId: { "gate-changed": CHANGE_EVENTS },
};

/** Follows a link inside the running app, which is much quicker than a page load. */
async function openFlight(page, flightId) {
  const path = `/flights/${flightId}`;
  const response = page.waitForResponse(`**${path}`);
  await page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
  await response;
}

function scrollToTop(locator) {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = "20px";
    element.scrollIntoView();
  });
}

test("every phase", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/flights/long-names", data: DATA });
  await captureScreen("flight-detail-long-names", page.getByText(LOADED_SUBTITLE));

  for (const { id } of PHASE_FLIGHTS) {
    await openFlight(page, id);
    await page.getByRole("progressbar").waitFor({ state: "detached" });
    await captureScreen(`flight-detail-${id}`, page.getByText(LOADED_SUBTITLE));
  }
});

test("codeshare number and lower sections", async ({ page, launchApp, captureScreen }) => {
  await launchApp({ path: "/flights/gate-changed?flightNumber=6E4015", data: DATA });
  const nearGateHeading = page.getByRole("heading", { name: /Near your gate|Kapınıza yakın/ });
  await page.getByText(LOADED_SUBTITLE).waitFor();
  await captureScreen("flight-detail-codeshare", nearGateHeading);

  await scrollToTop(page.getByText(/^(ESTIMATED WALK|TAHMİNİ YÜRÜYÜŞ)$/));
  await captureScreen("flight-detail-route", nearGateHeading);

  await scrollToTop(nearGateHeading);
  await captureScreen("flight-detail-near-gate", nearGateHeading);

  await scrollToTop(page.getByRole("heading", { name: /What changed|Değişiklikler/ }));
  await captureScreen("flight-detail-timeline", page.getByText(LOADED_SUBTITLE));

  await openFlight(page, "cancelled");
  await page.getByRole("button", { name: /^TK1979 / }).waitFor();
  await scrollToTop(page.getByRole("button", { name: /^(Rights|Hangi haklar)/ }));
  await captureScreen("flight-detail-later-flights", page.getByText(LOADED_SUBTITLE));

  await openFlight(page, "expected");
  await scrollToTop(page.getByText(/^(IN THE ARRIVALS HALL|GELEN YOLCU)/));
  await captureScreen("flight-detail-pickup", page.getByText(LOADED_SUBTITLE));
});

test.describe("on a phone in another time zone", () => {
  test.use({ timezoneId: "America/New_York" });

  test("stale and offline", async ({ page, launchApp, captureScreen }) => {
    const data = { ...DATA, feedCheckedAt: toIsoTime("13:31") };
    const server = await launchApp({ path: "/flights/gate-changed", data });
    await captureScreen("flight-detail-stale", page.getByText(LOADED_SUBTITLE));

    server.setScenario({ isUnavailable: true });
    await page.reload();
    await captureScreen("flight-detail-offline", page.getByText(/offline|Çevrimdışı/));
  });
});

test("a long delay, then a later flight on a slow network", async ({
  page,
  launchApp,
  captureScreen,
}) => {
  const server = await launchApp({
    data: DATA,
    savedFlightIds: ["long-delay-with-gate"],
  });
  await captureScreen("home-long-delay", page.getByText(/°$/));

  await page.getByRole("button", { name: /^TK1983 / }).click();
  const laterFlightRow = page.getByRole("button", { name: /^TK1971 / });
  await page.getByText(LOADED_SUBTITLE).waitFor();
  await captureScreen("flight-detail-long-delay-saved", laterFlightRow);

  server.setScenario({ delayMs: 60_000 });
  await laterFlightRow.click();
  await captureScreen("flight-detail-updating", page.getByText(/Updating…|Yenileniyor…/));
});

test("loading, no connection and not found", async ({ page, launchApp, captureScreen }) => {
  const server = await launchApp({
    path: "/flights/expired",
    data: { flights: [] },
    scenario: { delayMs: 60_000 },
  });
  await captureScreen("flight-detail-loading", page.getByRole("progressbar"));

  server.setScenario({ isUnavailable: true });
  await page.reload();
  await captureScreen("flight-detail-no-connection", page.getByText(/Wi-Fi/));

  server.setScenario({});
  await page.reload();
  await captureScreen("flight-detail-not-found", page.getByText(/not found|bulunamadı/));
});
