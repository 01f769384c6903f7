import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatFlightNumber, parseFlightNumber } from "./flightNumber";

describe("parseFlightNumber", () => {
  it.each([
    ["TK 1", "TK", "1", ""],
    ["tk1", "TK", "1", ""],
    ["TK0001", "TK", "1", ""],
    ["TK-1980", "TK", "1980", ""],
    ["6e11", "6E", "11", ""],
    ["w5 116", "W5", "116", ""],
    ["B66938", "B6", "6938", ""],
    ["tbz6602", "TBZ", "6602", ""],
    ["TK12d", "TK", "12", "D"],
  ])("parses %j", (text, carrierCode, digits, suffix) => {
    expect(parseFlightNumber(text)).toEqual({ carrierCode, digits, suffix });
  });

  it.each(["", "TK", "1980", "TK12345", "London"])("returns null for %j", (text) => {
    expect(parseFlightNumber(text)).toBeNull();
  });
});

describe("formatFlightNumber", () => {
  it("pads the digits to four", () => {
    expect(formatFlightNumber({ carrierCode: "TK", digits: "1", suffix: "" })).toBe("TK0001");
  });

  it("is the inverse of parseFlightNumber", async () => {
    const partsArbitrary = fc.record({
      carrierCode: fc.constantFrom("TK", "6E", "B6", "Z0", "TBZ"),
      digits: fc.integer({ min: 1, max: 9999 }).map(String),
      suffix: fc.constantFrom("", "A"),
    });

    await fc.assert(
      fc.property(partsArbitrary, (parts) => {
        expect(parseFlightNumber(formatFlightNumber(parts))).toEqual(parts);
      }),
      { seed: 1 },
    );
  });
});
