import { buildAirline, buildCodeshare, buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { findAirline, getCarrierByNumber } from "./carriers";

describe("getCarrierByNumber", () => {
  it.each([
    ["XX5001", "Example Air"],
    ["TK0001", "Turkish Airlines"],
    ["YY0001", "Turkish Airlines"],
    [undefined, "Turkish Airlines"],
  ])("for %s returns %s", (flightNumber, expectedName) => {
    const flight = buildFlight({ codeshares: [buildCodeshare()] });

    expect(getCarrierByNumber(flight, flightNumber).airlineName).toBe(expectedName);
  });
});

describe("findAirline", () => {
  it.each([
    ["TK", "Turkish Airlines"],
    ["THY", "Turkish Airlines"],
    ["XX", undefined],
  ])("for %s returns %s", (carrierCode, expectedName) => {
    expect(findAirline([buildAirline()], carrierCode)?.name.en).toBe(expectedName);
  });
});
