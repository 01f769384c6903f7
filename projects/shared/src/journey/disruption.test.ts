import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import type { Flight } from "../models";
import { findLaterFlights, isDepartureDisrupted } from "./disruption";

const NOW = new Date("2027-01-09T13:00:00+03:00");
const LONDON = { airportCode: "LHR", cityName: { en: "London", tr: "Londra" }, countryCode: "GB" };
const CANCELLED_FLIGHT = buildFlight({ ...LONDON, status: "cancelled" });

function buildCandidate(overrides: Partial<Flight> = {}) {
  const scheduledTime = "2027-01-09T17:00:00+03:00";
  return buildFlight({ ...LONDON, id: "candidate", scheduledTime, ...overrides });
}

function listLaterIds(candidates: Flight[], flight = CANCELLED_FLIGHT, now = NOW) {
  return findLaterFlights(candidates, flight, now).map((candidate) => candidate.id);
}

describe("isDepartureDisrupted", () => {
  it.each<[Partial<Flight>, boolean]>([
    [{}, false],
    [{ status: "cancelled" }, true],
    [{ estimatedTime: "2027-01-09T16:49:00+03:00" }, false],
    [{ estimatedTime: "2027-01-09T16:50:00+03:00" }, true],
    [{ direction: "arrival", status: "cancelled" }, false],
  ])("for a 14:50 flight with %j returns %j", (overrides, expected) => {
    expect(isDepartureDisrupted(buildFlight(overrides))).toBe(expected);
  });
});

describe("findLaterFlights", () => {
  it("lists flights to every airport of the city by effective time", () => {
    const candidates = [
      buildCandidate({ id: "heathrow", estimatedTime: "2027-01-09T19:00:00+03:00" }),
      buildCandidate({ id: "gatwick", airportCode: "LGW" }),
    ];

    expect(listLaterIds(candidates)).toEqual(["gatwick", "heathrow"]);
  });

  it.each([
    ["16:01", 1],
    ["16:02", 0],
  ])("after a landing at %s lists %i flights at 17:00", (clockTime, expectedCount) => {
    const flight = buildArrival({ scheduledTime: `2027-01-09T${clockTime}:00+03:00` });
    const inboundLeg = { flight, feedCheckedAt: NOW.toISOString() };

    const flights = findLaterFlights([buildCandidate()], CANCELLED_FLIGHT, NOW, inboundLeg);

    expect(flights).toHaveLength(expectedCount);
  });

  it("counts Newark as an airport of New York", () => {
    const cityName = { en: "Newark", tr: "Newark" };
    const candidate = buildCandidate({ airportCode: "EWR", cityName, countryCode: "US" });

    expect(listLaterIds([candidate], buildFlight({ status: "cancelled" }))).toEqual(["candidate"]);
  });

  it("offers a delayed flight an alternative that leaves before its estimate, but not itself", () => {
    const flight = buildFlight({ ...LONDON, estimatedTime: "2027-01-09T20:00:00+03:00" });

    expect(listLaterIds([flight, buildCandidate()], flight)).toEqual(["candidate"]);
  });

  it.each<Partial<Flight>>([
    { airportCode: "MAN", cityName: { en: "Manchester", tr: "Manchester" } },
    { airportCode: "YXU", countryCode: "CA" },
    { scheduledTime: "2027-01-09T14:45:00+03:00" },
    { direction: "arrival" },
    { status: "cancelled" },
    { status: "gate_closed" },
  ])("omits a candidate with %j", (overrides) => {
    expect(listLaterIds([buildCandidate(overrides)])).toEqual([]);
  });

  it("omits a candidate whose gate deadline has passed", () => {
    const now = new Date("2027-01-09T16:30:00+03:00");

    expect(listLaterIds([buildCandidate()], CANCELLED_FLIGHT, now)).toEqual([]);
  });

  it("returns nothing once the flight has departed", () => {
    const flight = buildFlight({ ...LONDON, status: "departed" });

    expect(listLaterIds([buildCandidate()], flight)).toEqual([]);
  });
});
