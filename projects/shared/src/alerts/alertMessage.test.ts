import { buildArrival, buildFlight, buildNotifiedState } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { detectAlertChanges } from "./alertChanges";
import { formatAlertMessage } from "./alertMessage";

const NOW = new Date("2027-01-09T13:52:00+03:00");

function formatMessage(lastFields, flight, language) {
  const changes = detectAlertChanges(buildNotifiedState(lastFields), flight);
  return formatAlertMessage({ flight, changes, savedNumber: "XX5001", language, now: NOW });
}

it.each([
  ["en", { en: "London", tr: "Londra" }, "XX5001 · London"],
  ["tr", { en: "London", tr: "Londra" }, "XX5001 · Londra"],
  ["en", { en: "", tr: "Londra" }, "XX5001 · Londra"],
])("titles a message in %s for %o", (language, cityName, expectedTitle) => {
  const flight = buildFlight({ cityName, gate: "F7" });

  expect(formatMessage({}, flight, language).title).toBe(expectedTitle);
});

describe.each([
  {
    name: "a new gate",
    lastFields: { gate: "A11" },
    flight: buildFlight({ gate: "F7", status: "on_time" }),
    en: "New gate F7 (was A11) · On time · Departs 14:50",
    tr: "Yeni kapı F7 (önceki A11) · Zamanında · Kalkış 14:50",
  },
  {
    name: "the first gate",
    flight: buildFlight({ gate: "F7" }),
    en: "Gate announced: F7 · Scheduled · Departs 14:50",
    tr: "Kapı belli oldu: F7 · Planlandı · Kalkış 14:50",
  },
  {
    name: "a delay past midnight",
    lastFields: { gate: "F7" },
    flight: buildFlight({
      gate: "F7",
      status: "delayed",
      scheduledTime: "2027-01-09T23:50:00+03:00",
      estimatedTime: "2027-01-10T01:20:00+03:00",
    }),
    en: "New departure time 10 Jan 01:20 (was 23:50) · 1 h 30 min late · Gate F7",
    tr: "Yeni kalkış saati 10 Oca 01:20 (önceki 23:50) · 1 sa 30 dk gecikme · Kapı F7",
  },
  {
    name: "a last call at a new gate",
    lastFields: { gate: "A11", status: "boarding" },
    flight: buildFlight({ gate: "F7", status: "boarding", passengerInstruction: "last_call" }),
    en: "New gate F7 (was A11) · Last call (was: Boarding) · Departs 14:50",
    tr: "Yeni kapı F7 (önceki A11) · Son çağrı (önceki durum: Biniş başladı) · Kalkış 14:50",
  },
  {
    name: "a cancellation",
    lastFields: { gate: "F7", status: "on_time" },
    flight: buildFlight({ gate: "F7", status: "cancelled" }),
    en: "Cancelled (was: On time)",
    tr: "İptal edildi (önceki durum: Zamanında)",
  },
  {
    name: "a new gate for an overdue flight",
    lastFields: { gate: "A11" },
    flight: buildFlight({ gate: "F7", scheduledTime: "2027-01-09T11:00:00+03:00" }),
    en: "New gate F7 (was A11) · Departs 11:00",
    tr: "Yeni kapı F7 (önceki A11) · Kalkış 11:00",
  },
  {
    name: "an early arrival",
    flight: buildArrival({ status: "on_time", estimatedTime: "2027-01-09T17:45:00+03:00" }),
    en: "New arrival time 17:45 (was 18:05) · On time",
    tr: "Yeni varış saati 17:45 (önceki 18:05) · Zamanında",
  },
  {
    name: "the first carousel",
    flight: buildArrival({ status: "on_time", carousel: "18B" }),
    en: "Carousel announced: 18B · On time · Arrives 18:05",
    tr: "Bagaj bandı belli oldu: 18B · Zamanında · Varış 18:05",
  },
  {
    name: "a landing",
    lastFields: { status: "on_time", carousel: "18B" },
    flight: buildArrival({ status: "landed", carousel: "18B" }),
    en: "Landed (was: On time) · Carousel 18B",
    tr: "İndi (önceki durum: Zamanında) · Bagaj bandı 18B",
  },
  {
    name: "a new carousel",
    lastFields: { status: "landed", carousel: "18B" },
    flight: buildArrival({ status: "landed", carousel: "25" }),
    en: "New carousel 25 (was 18B) · Landed",
    tr: "Yeni bagaj bandı 25 (önceki 18B) · İndi",
  },
])("$name", ({ lastFields, flight, en, tr }) => {
  it.each(Object.entries({ en, tr }))("has its body in %s", (language, expectedBody) => {
    expect(formatMessage(lastFields, flight, language).body).toBe(expectedBody);
  });
});
