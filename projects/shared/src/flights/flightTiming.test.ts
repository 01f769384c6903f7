import { buildFlight, toIsoTime } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import type { Flight } from "../models";
import {
  getEffectiveTime,
  isFlightDataStale,
  isFlightLate,
  isFlightPending,
  isFlightRelevant,
} from "./flightTiming";

describe("getEffectiveTime", () => {
  it.each([
    [null, null, "2027-01-09T14:50:00+03:00"],
    [toIsoTime("15:10"), null, "2027-01-09T15:10:00+03:00"],
    [toIsoTime("15:10"), toIsoTime("15:04"), "2027-01-09T15:04:00+03:00"],
  ])("with estimate %s and actual time %s is %s", (estimatedTime, actualTime, expectedTime) => {
    expect(getEffectiveTime(buildFlight({ estimatedTime, actualTime }))).toBe(expectedTime);
  });
});

describe("isFlightLate", () => {
  it.each([
    ["14:30", false],
    ["14:59", false],
    ["15:00", true],
  ])("for a 14:50 flight estimated at %s returns %j", (clockTime, expected) => {
    expect(isFlightLate(buildFlight({ estimatedTime: toIsoTime(clockTime) }))).toBe(expected);
  });
});

describe("isFlightPending", () => {
  it.each<[string, Partial<Flight>, boolean]>([
    ["15:49", {}, true],
    ["15:50", {}, false],
    ["18:59", { estimatedTime: toIsoTime("18:00") }, true],
    ["14:45", { status: "gate_closed" }, true],
    ["14:45", { status: "departed" }, false],
    ["14:45", { status: "landed" }, false],
    ["14:45", { status: "baggage" }, false],
    ["14:45", { status: "cancelled" }, false],
    ["14:45", { status: "diverted" }, false],
  ])("at %s for a 14:50 flight with %j returns %j", (clockTime, overrides, expected) => {
    expect(isFlightPending(buildFlight(overrides), new Date(toIsoTime(clockTime)))).toBe(expected);
  });
});

describe("isFlightRelevant", () => {
  it.each([
    ["20:49", "cancelled", true],
    ["20:50", "cancelled", false],
    ["20:49", "diverted", true],
    ["14:55", "departed", false],
  ] as const)("at %s for a %s 14:50 flight returns %j", (clockTime, status, expected) => {
    const now = new Date(toIsoTime(clockTime));

    expect(isFlightRelevant(buildFlight({ status }), now)).toBe(expected);
  });
});

describe("isFlightDataStale", () => {
  it.each([
    [toIsoTime("13:47"), false],
    [toIsoTime("13:46"), true],
    [null, true],
  ])("at 13:52 with feedCheckedAt %s returns %j", (feedCheckedAt, expected) => {
    expect(isFlightDataStale(feedCheckedAt, new Date(toIsoTime("13:52")))).toBe(expected);
  });
});
