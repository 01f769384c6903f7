import { buildArrival, buildFlight } from "@leylek/fixtures/factories";

import { swipeLeft } from "../../support/gestures";
import { LOADED_SUBTITLE } from "./phase-flights";
import { test } from "./screenshot-test";

const FLIGHTS = [
  buildFlight({
    status: "on_time",
    passengerInstruction: "go_to_gate",
    checkInCounters: "F-H",
    gate: "F7",
    previousGate: "A11",
  }),
  buildArrival({ status: "delayed", estimatedTime: "2027-01-09T18:27:00+03:00", carousel: "14" }),
  buildArrival({
    id: "qr0239",
    operatingCarrierCode: "QR",
    operatingFlightNumber: "QR0239",
    airlineName: "Qatar Airways",
    airportCode: "DOH",
    cityName: { en: "Doha", tr: "Doha" },
    scheduledTime: "2027-01-10T12:15:00+03:00",
  }),
  buildFlight({
    id: "tk2410",
    operatingFlightNumber: "TK2410",
    airportCode: "AYT",
    cityName: { en: "Antalya", tr: "Antalya" },
    scheduledTime: "2027-01-09T08:15:00+03:00",
    status: "departed",
  }),
];
const SAVED_OPTIONS = { data: { flights: FLIGHTS }, savedFlightIds: FLIGHTS.map(({ id }) => id) };
const SAVED_TAB = { name: /^(Saved|Kayıtlı)$/ };
const SAVE_BUTTON = { name: /^(Save|Kaydet)$/ };
const ALERTS_ON = /^(Alerts on|Bildirimler açık)$/;
const OPEN_SETTINGS = /^(Open phone settings|Telefon ayarlarını aç)$/;

async function saveLoadedFlight(page) {
  await page.getByText(LOADED_SUBTITLE).waitFor();
  await page.getByRole("button", SAVE_BUTTON).click();
}

test("Home, the list, swipe and Undo", async ({ page, launchApp, captureScreen }) => {
  await launchApp(SAVED_OPTIONS);
  await captureScreen("home-saved-flights", page.getByText(/°$/));

  await page.getByRole("tab", SAVED_TAB).click();
  await captureScreen("saved-list", page.getByText(ALERTS_ON).nth(2));

  await swipeLeft(page.getByRole("button", { name: /^LH1300/ }));
  const deleteButton = page.getByRole("button", { name: /^(Delete|Sil)$/ });
  await captureScreen("saved-swipe", deleteButton);

  await deleteButton.click();
  await captureScreen("saved-undo", page.getByText(/^(Undo|Geri al)$/));
});

test("the first save", async ({ page, launchApp, captureScreen }) => {
  await launchApp({
    path: "/saved",
    data: { flights: FLIGHTS },
    notificationPermission: "requestable",
  });
  const findButton = page.getByRole("button", { name: /Find a flight|Uçuş bul/ });
  await captureScreen("saved-empty", findButton);

  await findButton.click();
  await page.getByRole("button", { name: /^TK0001/ }).click();
  await saveLoadedFlight(page);
  const acceptButton = page.getByRole("button", { name: /^(Turn on alerts|Bildirimleri aç)$/ });
  await captureScreen("alerts-explanation", acceptButton);

  await acceptButton.click();
  await page.getByRole("switch").scrollIntoViewIfNeeded();
  await captureScreen("alerts-on", page.getByText(ALERTS_ON));
});

test("permission denied", async ({ page, launchApp, captureScreen }) => {
  await launchApp({
    path: "/flights/tk0001",
    data: { flights: FLIGHTS },
    notificationPermission: "denied",
  });
  await saveLoadedFlight(page);
  await page.getByText(OPEN_SETTINGS).scrollIntoViewIfNeeded();
  await captureScreen("alerts-denied", page.getByText(OPEN_SETTINGS));

  await page.getByRole("button", { name: /^(Back|Geri)$/ }).click();
  await page.getByRole("tab", SAVED_TAB).click();
  await captureScreen("saved-alerts-denied", page.getByText(OPEN_SETTINGS));
});

test("offline with alerts pending", async ({ page, launchApp, captureScreen }) => {
  await launchApp({
    ...SAVED_OPTIONS,
    scenario: { isUnavailable: true },
    pushFault: "no_response",
  });
  await captureScreen("home-saved-offline", page.getByText(/offline|Çevrimdışı/));

  await page.getByRole("tab", SAVED_TAB).click();
  // The first banner is that of Home, which stays mounted.
  await page
    .getByText(/offline|Çevrimdışı/)
    .nth(1)
    .waitFor();
  await captureScreen("saved-offline-pending", page.getByText(/pending|beklemede/));
});

test("stale feed with alerts unavailable", async ({ page, launchApp, captureScreen }) => {
  await launchApp({
    ...SAVED_OPTIONS,
    path: "/saved",
    data: { flights: FLIGHTS, feedCheckedAt: "2027-01-09T13:31:00+03:00" },
    pushFault: "push_unavailable",
  });
  await captureScreen(
    "saved-stale-unavailable",
    page.getByText(/unavailable|kullanılamıyor/).nth(2),
  );
});

test("full list", async ({ page, launchApp, captureScreen }) => {
  const savedFlightIds = Array.from({ length: 20 }, (_item, index) => `saved-${index}`);
  const flights = [...FLIGHTS, ...savedFlightIds.map((id) => buildFlight({ id }))];
  await launchApp({ path: "/flights/lh1300", data: { flights }, savedFlightIds });
  await saveLoadedFlight(page);
  await captureScreen("saved-list-full", page.getByText(/list is full|listesi dolu/));
});
