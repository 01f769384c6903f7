import { buildArrival, buildFlight, toIsoTime } from "@leylek/fixtures/factories";
import { expect } from "@playwright/test";

import { clickPlaceFilter } from "./content-test";
import { LOADED_SUBTITLE, PHASE_FLIGHTS } from "./phase-flights";
import { assignLogos, test } from "./screenshot-test";

const ARRIVAL = buildArrival({
  id: "tk0333",
  operatingCarrierCode: "TK",
  operatingFlightNumber: "TK0333",
  airlineName: "Turkish Airlines",
  airportCode: "GYD",
  cityName: { en: "Baku", tr: "Bakü" },
  scheduledTime: toIsoTime("12:40"),
  estimatedTime: toIsoTime("13:05"),
  status: "delayed",
});
const DEPARTURE = buildFlight({ status: "on_time", gate: "F7" });

const CONNECTION_STATES = [
  { name: "comfortable", departure: { scheduledTime: toIsoTime("15:30") }, text: /^42–78\s/ },
  {
    name: "long-layover",
    departure: { scheduledTime: toIsoTime("23:30"), gate: null },
    text: /in the city|Şehirde/,
  },
  {
    name: "possible-deficit",
    arrival: { estimatedTime: toIsoTime("13:20") },
    text: /^(Up to|En çok) 23/,
  },
  { name: "at-risk", arrival: { estimatedTime: toIsoTime("13:50") }, text: /^7–43\s/ },
  {
    name: "missed",
    arrival: { estimatedTime: toIsoTime("15:05") },
    text: /You land after|siz inmeden/,
  },
  { name: "cancelled", departure: { status: "cancelled" }, text: /^TK0001 (is\scancelled|iptal)/ },
  {
    name: "diverted",
    arrival: { status: "diverted" },
    text: /^TK0333 (was\sdiverted|yönlendirildi)/,
  },
  {
    name: "stale",
    arrival: { scheduledTime: toIsoTime("10:40"), estimatedTime: null },
    text: /may have changed|değişmiş olabilir/,
  },
];

const INBOUND_STATES = [
  { name: "at-risk", arrival: { estimatedTime: toIsoTime("13:50") }, text: /^TK0011 / },
  {
    name: "unconfirmed",
    arrival: { scheduledTime: toIsoTime("10:40"), estimatedTime: null },
    text: /Can’t confirm|Doğrulanamıyor/,
  },
  {
    name: "landed",
    arrival: { status: "baggage", estimatedTime: null, carousel: "18A" },
    text: /Comfortable|Rahat/,
  },
];

function serveFlights(server, sample, flights) {
  server.setData({ flights: flights.map((flight) => assignLogos(flight, sample.data.airlines)) });
}

function emulateReturnToApp() {
  for (const value of ["hidden", "visible"]) {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }
}

/** Refreshes without a page load. A request that is in progress absorbs a refresh, so it repeats. */
async function refreshUntil(page, predicate) {
  await expect.poll(() => page.evaluate(emulateReturnToApp).then(predicate)).toBe(true);
}

test("every connection state", async ({ page, sample, launchApp, captureScreen }) => {
  const server = await launchApp({
    path: "/saved",
    now: toIsoTime("12:40"),
    data: { flights: [ARRIVAL, DEPARTURE] },
    savedFlightIds: [ARRIVAL.id, DEPARTURE.id],
  });
  const getButton = (name) => page.getByRole("button", { name });
  const changeButton = getButton(/^(Change|Değiştir), /);
  await expect(page.getByText(/^(Alerts on|Bildirimler açık)$/)).toHaveCount(2);
  await captureScreen("connection-question", getButton(/^(No|Hayır), /));

  await getButton(/^(No|Hayır), /).dispatchEvent("click");
  await captureScreen("connection-declined", changeButton);

  await changeButton.dispatchEvent("click");
  await getButton(/separate tickets|ayrı biletler/).dispatchEvent("click");
  await captureScreen("connection-separate-tickets", changeButton);

  await changeButton.dispatchEvent("click");
  await getButton(/one booking|tek rezervasyon/).dispatchEvent("click");
  await captureScreen("connection-tight", changeButton);

  for (const { name, arrival, departure, text } of CONNECTION_STATES) {
    serveFlights(server, sample, [
      { ...ARRIVAL, ...arrival },
      { ...DEPARTURE, ...departure },
    ]);
    await refreshUntil(page, () => page.getByText(text).isVisible());
    await captureScreen(`connection-${name}`, page.getByText(text));
  }

  await page.getByText(/^(You have|Süreniz)$/).scrollIntoViewIfNeeded();
  await captureScreen("connection-totals", changeButton);

  await changeButton.scrollIntoViewIfNeeded();
  await captureScreen("connection-answer", changeButton);

  serveFlights(server, sample, [ARRIVAL, DEPARTURE]);
  await page.getByRole("tab", { name: /Home|Ana sayfa/ }).click();
  await captureScreen("home-connection", getButton(/2–38/));

  await page.getByRole("tab", { name: /Shop & Dine|Mağaza & Yemek/ }).click();
  await clickPlaceFilter(page, getButton(/ · F7$/));
  await captureScreen("places-near-gate", page.getByText(/\d+\sm$/));
});

test("the legs of a connection", async ({ page, sample, launchApp, captureScreen }) => {
  const laterFlight = buildFlight({
    id: "tk0011",
    operatingFlightNumber: "TK0011",
    scheduledTime: toIsoTime("18:45"),
  });
  const server = await launchApp({
    path: "/saved",
    now: toIsoTime("12:52"),
    data: { flights: [ARRIVAL, DEPARTURE, laterFlight] },
    savedFlightIds: [ARRIVAL.id, DEPARTURE.id],
  });
  const getButton = (name) => page.getByRole("button", { name });
  const verdictLink = getButton(/^(Your connection|Aktarmanız): /);
  const refreshedSubtitle = page.getByText(LOADED_SUBTITLE);
  await getButton(/one booking|tek rezervasyon/).dispatchEvent("click");
  await page.getByRole("tab", { name: /Home|Ana sayfa/ }).click();
  await page.getByText(/°$/).waitFor();
  await captureScreen("home-inbound", verdictLink);

  await getButton(/^TK0001 /).click();
  await captureScreen("flight-detail-onward", refreshedSubtitle);

  await getButton(/^(Back|Geri)$/).click();
  await getButton(/^TK0333 /).click();
  await captureScreen("flight-detail-inbound", refreshedSubtitle);

  for (const { name, arrival, text } of INBOUND_STATES) {
    serveFlights(server, sample, [{ ...ARRIVAL, ...arrival }, DEPARTURE, laterFlight]);
    await refreshUntil(page, () => getButton(text).isVisible());
    await captureScreen(`flight-detail-inbound-${name}`, verdictLink);
  }
});

test("every phase on Home", async ({ page, sample, launchApp, captureScreen }) => {
  const server = await launchApp({
    data: { flights: [DEPARTURE] },
    savedFlightIds: [DEPARTURE.id],
  });
  const card = page.getByRole("button", { name: /^[A-Z]{2}\d{4} / });

  for (const flight of PHASE_FLIGHTS) {
    const previousLabel = await card.getAttribute("aria-label");
    serveFlights(server, sample, [{ ...flight, id: DEPARTURE.id }]);
    await refreshUntil(page, async () => (await card.getAttribute("aria-label")) !== previousLabel);
    await captureScreen(`home-phase-${flight.id}`, card);
  }
});
