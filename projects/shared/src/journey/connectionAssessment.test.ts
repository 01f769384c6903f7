import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import type { Flight } from "../models";
import { assessConnection, getDisplayVerdict } from "./connectionAssessment";

const FEED_CHECKED_AT = "2027-01-09T12:00:00+03:00";
const NOW = new Date(FEED_CHECKED_AT);

/** Scheduled for 12:40. */
function buildArrivalLeg(overrides: Partial<Flight> = {}) {
  const flight = buildArrival({ scheduledTime: "2027-01-09T12:40:00+03:00", ...overrides });
  return { flight, feedCheckedAt: FEED_CHECKED_AT };
}

/** To New York from gate F7 at 14:50. */
function buildDepartureLeg(overrides: Partial<Flight> = {}) {
  return { flight: buildFlight({ gate: "F7", ...overrides }), feedCheckedAt: FEED_CHECKED_AT };
}

describe("assessConnection", () => {
  it("subtracts each step and the gate lead from the layover", () => {
    const arrival = buildArrivalLeg({ estimatedTime: "2027-01-09T13:05:00+03:00" });

    expect(assessConnection(arrival, buildDepartureLeg(), NOW)).toEqual({
      verdict: "marginal",
      warning: null,
      layoverMinutes: 105,
      steps: [
        { kind: "landing_to_transfer", minMinutes: 20, maxMinutes: 40 },
        { kind: "transfer_security", minMinutes: 5, maxMinutes: 15 },
        { kind: "walk", minMinutes: 12, maxMinutes: 18 },
      ],
      gateDeadline: "2027-01-09T14:20:00+03:00",
      gateLeadMinutes: 30,
      bufferMinutes: { minMinutes: 2, maxMinutes: 38 },
      hasTransferTimeElapsed: false,
      cityMinutes: null,
    });
  });

  it.each([
    ["12:52", "sufficient", 15, 51],
    ["12:53", "marginal", 14, 50],
    ["13:43", "marginal", -36, 0],
    ["13:44", "insufficient", -37, -1],
  ])("rates a landing at %s as %s", (clockTime, verdict, minMinutes, maxMinutes) => {
    const arrival = buildArrivalLeg({ estimatedTime: `2027-01-09T${clockTime}:00+03:00` });

    expect(assessConnection(arrival, buildDepartureLeg(), NOW)).toMatchObject({
      verdict,
      bufferMinutes: { minMinutes, maxMinutes },
    });
  });

  it.each([
    ["international", "domestic", [{ minMinutes: 15, maxMinutes: 40 }]],
    ["domestic", "international", [{ minMinutes: 15, maxMinutes: 40 }]],
    ["domestic", "domestic", []],
  ] as const)("from %s to %s has passport control %j", (arrivalScope, scope, expectedSteps) => {
    const arrival = buildArrivalLeg({ scope: arrivalScope });

    const { steps } = assessConnection(arrival, buildDepartureLeg({ scope }), NOW);

    expect(steps.filter((step) => step.kind === "passport_control")).toMatchObject(expectedSteps);
  });

  it.each([null, "Z1"])("uses the walk range of the whole terminal for gate %j", (gate) => {
    const { steps } = assessConnection(buildArrivalLeg(), buildDepartureLeg({ gate }), NOW);

    expect(steps).toContainEqual({ kind: "walk", minMinutes: 4, maxMinutes: 23 });
  });

  it.each([
    ["delayed", 170],
    ["landed", 200],
  ] as const)("at 12:00 gives an 11:30 arrival that is %s %i minutes", (status, minutes) => {
    const arrival = buildArrivalLeg({ status, scheduledTime: "2027-01-09T11:30:00+03:00" });

    expect(assessConnection(arrival, buildDepartureLeg(), NOW).layoverMinutes).toBe(minutes);
  });
});

describe("a connection with a sufficient buffer", () => {
  const STALE_DATA = { feedCheckedAt: "2027-01-09T11:54:00+03:00" };

  it.each([
    ["cancelled", "on_time", { kind: "cancelled", leg: "arrival" }],
    ["on_time", "cancelled", { kind: "cancelled", leg: "departure" }],
    ["diverted", "on_time", { kind: "diverted", leg: "arrival" }],
  ] as const)("is insufficient with legs that are %s and %s", (arrivalStatus, status, warning) => {
    const arrival = buildArrivalLeg({ status: arrivalStatus });

    expect(assessConnection(arrival, buildDepartureLeg({ status }), NOW)).toMatchObject({
      verdict: "insufficient",
      warning,
    });
  });

  it.each([
    ["stale arrival data", { ...buildArrivalLeg(), ...STALE_DATA }, buildDepartureLeg()],
    ["stale departure data", buildArrivalLeg(), { ...buildDepartureLeg(), ...STALE_DATA }],
    [
      "an arrival without a recent update",
      buildArrivalLeg({ scheduledTime: "2027-01-09T09:00:00+03:00" }),
      buildDepartureLeg(),
    ],
  ])("is marginal with %s", (_description, arrival, departure) => {
    expect(assessConnection(arrival, departure, NOW)).toMatchObject({
      verdict: "marginal",
      warning: { kind: "stale" },
    });
  });
});

describe("a connection with a sufficient buffer and a gate deadline of 14:20", () => {
  function assessConnectionAt(
    clockTime: string,
    departure: Partial<Flight>,
    checkTime = clockTime,
  ) {
    const feedCheckedAt = `2027-01-09T${checkTime}:00+03:00`;
    return assessConnection(
      { ...buildArrivalLeg({ status: "landed" }), feedCheckedAt },
      { ...buildDepartureLeg(departure), feedCheckedAt },
      new Date(`2027-01-09T${clockTime}:00+03:00`),
    );
  }

  it.each<[string, Partial<Flight>, string, string | undefined]>([
    ["14:19", { status: "boarding" }, "sufficient", undefined],
    ["14:20", { status: "boarding" }, "insufficient", "deadline_passed"],
    ["14:20", { estimatedTime: "2027-01-09T15:30:00+03:00" }, "sufficient", undefined],
    [
      "14:15",
      { status: "boarding", passengerInstruction: "last_call" },
      "insufficient",
      "last_call",
    ],
    ["14:15", { status: "gate_closed" }, "insufficient", "gate_closed"],
    ["14:40", { status: "gate_closed" }, "insufficient", "gate_closed"],
    ["14:40", { status: "cancelled" }, "insufficient", "cancelled"],
  ])("at %s with %j is %s, warning %s", (clockTime, departure, expectedVerdict, expectedKind) => {
    const { verdict, warning } = assessConnectionAt(clockTime, departure);

    expect([verdict, warning?.kind]).toEqual([expectedVerdict, expectedKind]);
  });

  it("is insufficient after the deadline on stale data too", () => {
    expect(assessConnectionAt("14:25", {}, "13:00").verdict).toBe("insufficient");
  });
});

describe("the city time after a 12:40 arrival", () => {
  it.each<[Partial<Flight>, number | null]>([
    [{ scheduledTime: "2027-01-09T20:39:00+03:00" }, null],
    [{ scheduledTime: "2027-01-09T20:40:00+03:00" }, 120],
    [{ scheduledTime: "2027-01-10T01:10:00+03:00" }, 390],
    [{ scheduledTime: "2027-01-10T01:10:00+03:00", status: "cancelled" }, null],
  ])("for a departure with %j is %j", (overrides, expectedMinutes) => {
    const { cityMinutes } = assessConnection(buildArrivalLeg(), buildDepartureLeg(overrides), NOW);

    expect(cityMinutes).toBe(expectedMinutes);
  });
});

describe("a layover from a 12:40 landing to a 21:40 departure", () => {
  function assessLayoverAt(clockTime: string) {
    return assessConnection(
      buildArrivalLeg({ status: "landed" }),
      buildDepartureLeg({ scheduledTime: "2027-01-09T21:40:00+03:00" }),
      new Date(`2027-01-09T${clockTime}:00+03:00`),
    );
  }

  it.each([
    ["12:40", 180],
    ["14:40", 60],
    ["14:41", null],
  ])("at %s leaves %j minutes in the city", (clockTime, expectedMinutes) => {
    expect(assessLayoverAt(clockTime).cityMinutes).toBe(expectedMinutes);
  });

  it.each([
    ["13:53", false],
    ["13:54", true],
  ])("at %s sets hasTransferTimeElapsed to %j", (clockTime, expected) => {
    expect(assessLayoverAt(clockTime).hasTransferTimeElapsed).toBe(expected);
  });
});

describe("getDisplayVerdict on stale data", () => {
  it.each([
    ["12:52", "unconfirmed"],
    ["12:53", "marginal"],
    ["13:44", "insufficient"],
  ])("shows a landing at %s as %s", (clockTime, expectedVerdict) => {
    const arrival = buildArrivalLeg({ estimatedTime: `2027-01-09T${clockTime}:00+03:00` });
    const departure = { ...buildDepartureLeg(), feedCheckedAt: null };

    expect(getDisplayVerdict(assessConnection(arrival, departure, NOW))).toBe(expectedVerdict);
  });
});
