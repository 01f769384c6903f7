import { buildAirline, buildCodeshare, buildFlight } from "@leylek/fixtures/factories";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import type { Flight } from "../models";
import { searchFlights } from "./flightSearch";
import { createFlightSearchIndex } from "./flightSearchIndex";

const NOW = new Date("2027-01-09T08:00:00+03:00");

const AIRLINE_NAMES: Record<string, string> = {
  TK: "Turkish Airlines",
  "6E": "IndiGo",
  W5: "Mahan Air",
  B6: "JetBlue",
  TBZ: "ATA Airlines",
  LO: "LOT Polish Airlines",
};
const LONDON = { airportCode: "LHR", cityName: { en: "London", tr: "Londra" } };

/** `flightNumber` is padded, and also the id. */
function buildNumberedFlight(flightNumber: string, overrides: Partial<Flight> = {}) {
  const carrierCode = flightNumber.slice(0, -4);
  return buildFlight({
    id: flightNumber,
    operatingCarrierCode: carrierCode,
    operatingFlightNumber: flightNumber,
    airlineName: AIRLINE_NAMES[carrierCode],
    ...overrides,
  });
}

function findResults(flights: Flight[], query: string, now = NOW) {
  return searchFlights(createFlightSearchIndex(flights, [buildAirline()]), query, now);
}

function findIds(flights: Flight[], query: string, now = NOW) {
  return findResults(flights, query, now).map(({ flight }) => flight.id);
}

describe("search matching", () => {
  const flights = [
    buildNumberedFlight("TK0001"),
    buildNumberedFlight("TK1980", { ...LONDON, direction: "arrival" }),
    buildNumberedFlight("TK2310", { airportCode: "ADB", cityName: { en: "İzmir", tr: "İzmir" } }),
    buildNumberedFlight("6E0011", { cityName: { en: "Delhi", tr: "Delhi" } }),
    buildNumberedFlight("W50116", { cityName: { en: "Tehran", tr: "Tahran" } }),
    buildNumberedFlight("B66938", { cityName: { en: "Boston", tr: "Boston" } }),
    buildNumberedFlight("TBZ6602", { cityName: { en: "Tabriz", tr: "Tebriz" } }),
  ];

  it.each([
    ["TK 1", ["TK0001", "TK1980"]],
    ["tk1", ["TK0001", "TK1980"]],
    ["TK0001", ["TK0001", "TK1980"]],
    ["6e11", ["6E0011"]],
    ["w5 116", ["W50116"]],
    ["B66938", ["B66938"]],
    ["tbz6602", ["TBZ6602"]],
    ["1980", ["TK1980"]],
    ["TK-1980", ["TK1980"]],
    ["THY1980", ["TK1980"]],
    ["W5", ["W50116"]],
    ["TK0", ["TK0001", "TK1980", "TK2310"]],
    ["izmir", ["TK2310"]],
    ["IZMIR", ["TK2310"]],
    ["İNDİGO", ["6E0011"]],
    ["londra", ["TK1980"]],
    ["london", ["TK1980"]],
    ["lhr", ["TK1980"]],
    ["york", ["TK0001"]],
    ["türk hava", ["TK0001", "TK1980", "TK2310"]],
    ["turkish airlines", ["TK0001", "TK1980", "TK2310"]],
  ])("for %j finds %j", (query, expectedIds) => {
    expect(findIds(flights, query)).toEqual(expectedIds);
  });

  it.each(["", "t", " 1 ", ".*", "PC2001", "TK9"])("for %j finds nothing", (query) => {
    expect(findIds(flights, query)).toEqual([]);
  });

  it("ranks any flight first for its number in any spelling", async () => {
    await fc.assert(
      fc.property(
        fc.constantFrom(...Object.keys(AIRLINE_NAMES)),
        fc.integer({ min: 1, max: 9999 }).map(String),
        fc.constantFrom("", " ", "-", "0", " 00"),
        (carrierCode, digits, separator) => {
          const flightNumber = carrierCode + digits.padStart(4, "0");
          const query = carrierCode.toLowerCase() + separator + digits;

          const [firstId] = findIds([...flights, buildNumberedFlight(flightNumber)], query);

          expect(firstId).toBe(flightNumber);
        },
      ),
      { seed: 1 },
    );
  });
});

describe("word and airport name matching", () => {
  const flights = [
    buildNumberedFlight("LO0136", { ...LONDON, airportCode: "LGW" }),
    buildNumberedFlight("TK0001", { codeshares: [buildCodeshare()] }),
    buildNumberedFlight("TK0029", { airportCode: "EWR", cityName: { en: "Newark", tr: "Newark" } }),
    buildNumberedFlight("TK0136", { airportCode: "CDG", cityName: { en: "Paris", tr: "Paris" } }),
    buildNumberedFlight("TK1979", LONDON),
  ];

  it.each([
    ["turkish london", ["TK1979"]],
    ["Türk Hava Yolları, Londra", ["TK1979"]],
    ["turkish l", ["TK1979"]],
    ["polish 136", ["LO0136"]],
    ["to paris", ["TK0136"]],
    ["thy from london", ["TK1979"]],
    ["london lhr", ["TK1979"]],
    ["heathrow", ["TK1979"]],
    ["london heathrow", ["TK1979"]],
    ["gatwick", ["LO0136"]],
    ["nyc", ["TK0001", "TK0029"]],
    ["to new york", ["TK0001", "TK0029"]],
  ])("for %j finds %j", (query, expectedIds) => {
    expect(findIds(flights, query)).toEqual(expectedIds);
  });

  it.each(["polish paris", "to from", "tk 5001"])("for %j finds nothing", (query) => {
    expect(findIds(flights, query)).toEqual([]);
  });

  it("does not match words when the whole query matches", () => {
    const toronto = { airportCode: "YYZ", cityName: { en: "Toronto", tr: "Toronto" } };
    const rome = { airportCode: "FCO", cityName: { en: "Rome", tr: "Roma" } };
    const flights = [buildNumberedFlight("TK0017", toronto), buildNumberedFlight("TK1861", rome)];

    expect(findIds(flights, "to ro")).toEqual(["TK0017"]);
  });
});

describe("codeshare matching", () => {
  const flight = buildFlight({
    codeshares: [
      buildCodeshare(),
      buildCodeshare({ carrierCode: "YY", flightNumber: "YY0001", airlineName: "Example Jet" }),
    ],
  });

  it.each([
    ["XX5001", "XX5001"],
    ["5001", "XX5001"],
    ["example", "XX5001"],
    ["example york", "XX5001"],
    ["yy 1", "YY0001"],
  ])("for %j returns one result with the codeshare %s", (query, flightNumber) => {
    expect(findResults([flight], query)).toMatchObject([{ codeshare: { flightNumber } }]);
  });

  it.each(["0001", "air", "new york", "to york"])(
    "for %j prefers the operating carrier",
    (query) => {
      expect(findResults([flight], query)).toEqual([{ flight, codeshare: null }]);
    },
  );
});

describe("search order", () => {
  it.each(["tk7", "turkish 7"])("for %j ranks an exact number before a prefix match", (query) => {
    const flights = [
      buildNumberedFlight("TK0070", { scheduledTime: "2027-01-09T09:00:00+03:00" }),
      buildNumberedFlight("TK0007", { scheduledTime: "2027-01-09T15:00:00+03:00" }),
    ];

    expect(findIds(flights, query)).toEqual(["TK0007", "TK0070"]);
  });

  it("ranks a number prefix before an earlier name match", () => {
    const flights = [
      buildNumberedFlight("TK1979", { ...LONDON, scheduledTime: "2027-01-09T09:00:00+03:00" }),
      buildNumberedFlight("LO0136"),
    ];

    expect(findIds(flights, "lo")).toEqual(["LO0136", "TK1979"]);
  });

  it("at 23:30 ranks tomorrow's 00:40 flight before this morning's", () => {
    const flights = [
      buildFlight({ id: "today", scheduledTime: "2027-01-09T00:40:00+03:00", status: "departed" }),
      buildFlight({ id: "tomorrow", scheduledTime: "2027-01-10T00:40:00+03:00" }),
    ];
    const now = new Date("2027-01-09T23:30:00+03:00");

    expect(findIds(flights, "tk1", now)).toEqual(["tomorrow", "today"]);
  });

  it.each([
    ["2027-01-09T20:49:00+03:00", ["cancelled", "tomorrow"]],
    ["2027-01-09T20:50:00+03:00", ["tomorrow", "cancelled"]],
  ])("at %s orders a cancelled 14:50 flight and tomorrow's as %j", (time, expectedIds) => {
    const flights = [
      buildFlight({ id: "cancelled", status: "cancelled" }),
      buildFlight({ id: "tomorrow", scheduledTime: "2027-01-10T14:50:00+03:00" }),
    ];

    expect(findIds(flights, "tk1", new Date(time))).toEqual(expectedIds);
  });
});
