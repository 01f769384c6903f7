import { startBackend } from "@leylek/launcher/backend";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { readSampleJson } from "./sample-data";

const ROWS = readSampleJson("feed/board-rows-2025-11-05.json");
const CAPTURE_TIME = "2025-11-05T10:30:00+03:00";
const TEN_MINUTES_MS = 600_000;

/** For each captured remark: the status, the status when 10 min late, and the instruction. */
const EXPECTED_PROGRESS = {
  "": ["scheduled", "delayed", null],
  "Yeni Kapı Kodu": ["scheduled", "delayed", null],
  "Yeni Bagaj Alım Kodu": ["scheduled", "delayed", null],
  "Kontuar Açık": ["on_time", "delayed", "check_in_open"],
  "Kapıya Gidiniz": ["on_time", "delayed", "go_to_gate"],
  "Uçağa Gidiniz": ["boarding", "boarding", null],
  "Son Çağrı": ["boarding", "boarding", "last_call"],
  "Kapı Kapandı": ["gate_closed", "gate_closed", null],
  İptal: ["cancelled", "cancelled", null],
  Zamanında: ["on_time", "delayed", null],
  "Erken Geliş": ["on_time", "delayed", null],
  Gecikme: ["delayed", "delayed", null],
  İndi: ["landed", "landed", null],
};

function getExpectedFlight(row) {
  const [status, lateStatus, passengerInstruction] = EXPECTED_PROGRESS[row.remark];
  const scheduledTime = `${row.scheduledDatetime}+03:00`;
  const estimatedTime = `${row.estimatedDatetime}+03:00`;
  const isLate = Date.parse(estimatedTime) - Date.parse(scheduledTime) >= TEN_MINUTES_MS;
  return {
    direction: row.flightNature === 1 ? "departure" : "arrival",
    scope: row.isInternational === 1 ? "international" : "domestic",
    airportCode: row.flightNature === 1 ? row.toCityCode : row.fromCityCode,
    scheduledTime,
    estimatedTime,
    status: isLate ? lateStatus : status,
    passengerInstruction,
    gate: row.gate || null,
    carousel: row.carousel || null,
  };
}

describe.each(["UTC", "Europe/Istanbul", "America/Los_Angeles", "Pacific/Auckland"])(
  "the captured board on a server in %s",
  (timeZone) => {
    let backend;
    let flights;
    beforeAll(async () => {
      const environment = { TZ: timeZone };
      backend = await startBackend({ startTime: CAPTURE_TIME, feed: { rows: ROWS }, environment });
      await backend.waitForFlights();
      flights = await backend.listFlights("today");
    });
    afterAll(() => backend.stop());

    it("has 200 flights", () => {
      expect(flights).toHaveLength(200);
    });

    it("gives every flight its times, status, gate and carousel", () => {
      const entries = flights.map((flight) => [flight.operatingFlightNumber, flight]);
      const expectedEntries = ROWS.map((row) => [row.flightNumber, getExpectedFlight(row)]);

      expect(Object.fromEntries(entries)).toMatchObject(Object.fromEntries(expectedEntries));
    });
  },
);
