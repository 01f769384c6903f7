import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getAirportDate, getAirportMidnight, toAirportIsoTime } from "./airportTime";

describe("toAirportIsoTime", () => {
  it.each(["2027-01-09T21:40:00Z", "2027-01-09T16:40:00-05:00", "2027-01-10T00:40:00.900+03:00"])(
    "converts %s to Istanbul time",
    (time) => {
      expect(toAirportIsoTime(time)).toBe("2027-01-10T00:40:00+03:00");
    },
  );

  it("preserves any instant to the second", async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 1_500_000_000, max: 2_100_000_000 }), (epochSeconds) => {
        const instant = new Date(epochSeconds * 1000);

        expect(new Date(toAirportIsoTime(instant))).toEqual(instant);
      }),
      { seed: 1 },
    );
  });
});

describe("getAirportDate", () => {
  it.each([
    ["2027-01-09T20:59:59Z", 0, "2027-01-09"],
    ["2027-01-09T21:00:00Z", 0, "2027-01-10"],
    ["2027-12-31T12:00:00Z", 1, "2028-01-01"],
    ["2028-03-01T12:00:00Z", -1, "2028-02-29"],
    // New York moves its clocks within the following 24 h.
    ["2027-03-13T21:30:00Z", 1, "2027-03-15"],
  ])("for %s with dayOffset %i returns %s", (time, dayOffset, expectedDate) => {
    expect(getAirportDate(time, dayOffset)).toBe(expectedDate);
  });
});

describe("getAirportMidnight", () => {
  it("returns 21:00 UTC of the previous date", () => {
    expect(getAirportMidnight("2027-01-10").toISOString()).toBe("2027-01-09T21:00:00.000Z");
  });
});
