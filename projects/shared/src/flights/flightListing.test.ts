import { buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import type { Flight } from "../models";
import {
  isFlightInScope,
  selectSearchableFlights,
  selectTodayFlights,
  selectTomorrowFlights,
  sortFlights,
} from "./flightListing";

const BEFORE_MIDNIGHT = new Date("2027-01-09T23:30:00+03:00");
const AFTER_MIDNIGHT = new Date("2027-01-10T00:10:00+03:00");

/** `dayAndTime` is `DDTHH:mm` in January 2027, and also the id. */
function buildFlightAt(dayAndTime: string, overrides: Partial<Flight> = {}) {
  const scheduledTime = `2027-01-${dayAndTime}:00+03:00`;
  return buildFlight({ id: dayAndTime, scheduledTime, ...overrides });
}

function listIds(flights: Flight[]) {
  return flights.map((flight) => flight.id);
}

describe("sortFlights", () => {
  it("orders by scheduled time, then flight number, whatever the estimate", () => {
    const flights = [
      buildFlightAt("09T15:00", { id: "third", operatingFlightNumber: "TK0002" }),
      buildFlightAt("09T15:00", { id: "second", operatingFlightNumber: "LH1301" }),
      buildFlightAt("09T14:00", { id: "first", estimatedTime: "2027-01-09T18:00:00+03:00" }),
    ];

    expect(listIds(sortFlights(flights))).toEqual(["first", "second", "third"]);
  });
});

describe("isFlightInScope", () => {
  it.each([
    ["all", true],
    ["international", true],
    ["domestic", false],
  ] as const)("for an international flight and scope %s returns %j", (scope, expected) => {
    expect(isFlightInScope(buildFlight(), scope)).toBe(expected);
  });
});

describe("selectTodayFlights", () => {
  it("covers the whole calendar date in the morning", () => {
    const flights = ["09T00:00", "09T23:59", "10T00:00"].map((time) => buildFlightAt(time));
    const now = new Date("2027-01-09T08:00:00+03:00");

    expect(listIds(selectTodayFlights(flights, now))).toEqual(["09T00:00", "09T23:59"]);
  });

  it("at 23:30 adds the flights of the next 6 h, in scheduled order", () => {
    const times = ["10T05:31", "10T05:30", "10T00:40", "09T23:45"];
    const flights = times.map((time) => buildFlightAt(time));

    expect(listIds(selectTodayFlights(flights, BEFORE_MIDNIGHT))).toEqual([
      "09T23:45",
      "10T00:40",
      "10T05:30",
    ]);
  });

  it.each<[Partial<Flight>, string[]]>([
    [{ status: "delayed", estimatedTime: "2027-01-10T01:20:00+03:00" }, ["09T23:50"]],
    [{ status: "gate_closed" }, ["09T23:50"]],
    [{ status: "departed", actualTime: "2027-01-10T00:05:00+03:00" }, ["09T23:50"]],
    [{ status: "departed", actualTime: "2027-01-09T23:55:00+03:00" }, []],
  ])("at 00:10, for yesterday's 23:50 flight with %j, lists %j", (overrides, expectedIds) => {
    const flights = [buildFlightAt("09T23:50", overrides)];

    expect(listIds(selectTodayFlights(flights, AFTER_MIDNIGHT))).toEqual(expectedIds);
  });

  it.each(["cancelled", "diverted"] as const)("keeps this morning's %s flight", (status) => {
    const flights = [buildFlightAt("09T06:00", { status })];

    expect(listIds(selectTodayFlights(flights, BEFORE_MIDNIGHT))).toEqual(["09T06:00"]);
  });

  it("omits an unfinished flight that is more than 24 h past", () => {
    expect(selectTodayFlights([buildFlightAt("08T23:00")], BEFORE_MIDNIGHT)).toEqual([]);
  });
});

describe("selectTomorrowFlights", () => {
  it.each([
    [BEFORE_MIDNIGHT, ["10T00:40"]],
    [AFTER_MIDNIGHT, ["11T00:40"]],
  ])("at %j lists %j", (now, expectedIds) => {
    const flights = ["09T23:45", "10T00:40", "11T00:40"].map((time) => buildFlightAt(time));

    expect(listIds(selectTomorrowFlights(flights, now))).toEqual(expectedIds);
  });
});

describe("selectSearchableFlights", () => {
  it("omits only yesterday's flights that are no longer relevant", () => {
    const flights = [
      buildFlightAt("09T21:00", { status: "departed" }),
      buildFlightAt("09T22:00", { status: "cancelled" }),
      buildFlightAt("09T23:50"),
      buildFlightAt("10T00:00", { status: "departed" }),
      buildFlightAt("11T23:00"),
    ];

    expect(listIds(selectSearchableFlights(flights, AFTER_MIDNIGHT))).toEqual([
      "09T22:00",
      "09T23:50",
      "10T00:00",
      "11T23:00",
    ]);
  });
});
