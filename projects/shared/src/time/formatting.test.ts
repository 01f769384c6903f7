import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  formatAirportDate,
  formatAirportTime,
  formatDuration,
  formatTimeWithDate,
} from "./formatting";

const instantArbitrary = fc.date({
  min: new Date("2020-01-01"),
  max: new Date("2035-01-01"),
  noInvalidDate: true,
});

describe("formatAirportTime", () => {
  it.each([
    ["2027-01-09T21:40:00Z", "00:40"],
    ["2027-01-09T14:50:00+03:00", "14:50"],
    ["2027-07-09T06:05:00Z", "09:05"],
  ])("formats %s as %s", (time, expectedText) => {
    expect(formatAirportTime(time)).toBe(expectedText);
  });
});

describe("formatAirportDate", () => {
  it.each([
    ["en", "short", "Sun 10 Jan"],
    ["tr", "short", "10 Oca Paz"],
    ["en", "long", "Sunday, 10 January"],
    ["tr", "long", "10 Ocak Pazar"],
    ["en", "dayMonth", "10 Jan"],
    ["tr", "withYear", "10 Ocak 2027"],
    ["tr", "weekday", "Pazar"],
  ] as const)("formats 21:40 UTC on 9 January in %s, %s, as %j", (language, style, expected) => {
    expect(formatAirportDate("2027-01-09T21:40:00Z", language, style)).toBe(expected);
  });

  it("formats a calendar date as that date", () => {
    expect(formatAirportDate("2027-01-09", "en", "weekday")).toBe("Saturday");
  });

  it("agrees with the time zone database at any instant", async () => {
    const reference = new Intl.DateTimeFormat("en-GB", {
      timeZone: "Europe/Istanbul",
      dateStyle: "long",
    });

    await fc.assert(
      fc.property(instantArbitrary, (instant) => {
        expect(formatAirportDate(instant, "en", "withYear")).toBe(reference.format(instant));
      }),
      { seed: 1 },
    );
  });
});

describe("formatTimeWithDate", () => {
  it.each([
    ["2027-01-10T00:01:00+03:00", "00:01"],
    ["2027-01-09T23:50:00+03:00", "9 Jan 23:50"],
    ["2027-01-11T00:01:00+03:00", "11 Jan 00:01"],
  ])("at 00:10 on 10 January formats %s as %j", (time, expectedText) => {
    const now = new Date("2027-01-10T00:10:00+03:00");

    expect(formatTimeWithDate(time, now, "en")).toBe(expectedText);
  });
});

describe("formatDuration", () => {
  it.each([
    [0, "en", "0 min"],
    [45, "en", "45 min"],
    [120, "en", "2 h"],
    [90, "en", "1 h 30 min"],
    [90, "tr", "1 sa 30 dk"],
  ] as const)("formats %i minutes in %s as %j", (minutes, language, expectedText) => {
    expect(formatDuration(minutes, language)).toBe(expectedText);
  });
});
