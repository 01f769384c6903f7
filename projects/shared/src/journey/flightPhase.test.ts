import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import type { Flight } from "../models";
import { getFlightPhase } from "./flightPhase";

/** Returns the phase at `clockTime` on 9 January, with current data. */
function getPhaseAt(flight: Flight, clockTime: string) {
  const time = `2027-01-09T${clockTime}+03:00`;
  return getFlightPhase(flight, new Date(time), time);
}

describe("the phase kind", () => {
  it.each<[string, string, Partial<Flight>]>([
    ["upcoming", "11:00", {}],
    ["upcoming", "08:49", { checkInCounters: "F-H" }],
    ["check_in", "08:50", { checkInCounters: "F-H" }],
    ["check_in", "06:00", { passengerInstruction: "check_in_open" }],
    ["awaiting_gate", "13:50", { checkInCounters: "F-H" }],
    ["awaiting_gate", "13:30", { passengerInstruction: "go_to_gate" }],
    ["gate", "13:00", { gate: "F7", checkInCounters: "F-H" }],
    ["gate_changed", "13:52", { gate: "F7", previousGate: "A11" }],
    ["boarding", "14:10", { status: "boarding", gate: "F7" }],
    ["last_call", "14:30", { status: "boarding", passengerInstruction: "last_call" }],
    ["gate_closed", "14:40", { status: "gate_closed" }],
    ["departed", "15:00", { status: "departed", gate: "F7" }],
    ["cancelled", "13:00", { status: "cancelled", gate: "F7" }],
    ["no_recent_update", "15:50", { status: "boarding", gate: "F7" }],
  ])("of a 14:50 departure is %s at %s with %j", (expectedKind, clockTime, overrides) => {
    expect(getPhaseAt(buildFlight(overrides), clockTime).kind).toBe(expectedKind);
  });

  it.each<[string, string, Partial<Flight>]>([
    ["upcoming", "17:04", { carousel: "14" }],
    ["approaching", "17:05", { carousel: "14" }],
    ["approaching", "18:10", {}],
    ["landed", "18:10", { status: "landed" }],
    ["carousel", "18:10", { status: "landed", carousel: "14" }],
    ["carousel", "18:40", { status: "baggage", carousel: "14" }],
    ["diverted", "18:10", { status: "diverted" }],
  ])("of an 18:05 arrival is %s at %s with %j", (expectedKind, clockTime, overrides) => {
    expect(getPhaseAt(buildArrival(overrides), clockTime).kind).toBe(expectedKind);
  });
});

describe("the countdown", () => {
  it.each([
    ["13:52", 58],
    ["13:52:59", 58],
    ["14:49", 1],
    ["14:50", null],
  ])("to 14:50 at %s is %j", (clockTime, expectedMinutes) => {
    expect(getPhaseAt(buildFlight(), clockTime).countdownMinutes).toBe(expectedMinutes);
  });

  it("runs to the estimate", () => {
    const arrival = buildArrival({ estimatedTime: "2027-01-09T18:27:00+03:00" });

    expect(getPhaseAt(arrival, "18:00").countdownMinutes).toBe(27);
  });

  it.each<Partial<Flight>>([
    { status: "cancelled" },
    { status: "gate_closed" },
    { scheduledTime: "2027-01-10T14:50:00+03:00" },
  ])("is absent with %j", (overrides) => {
    expect(getPhaseAt(buildFlight(overrides), "14:40").countdownMinutes).toBeNull();
  });

  it.each(["2027-01-09T13:46:00+03:00", null])("is absent when feedCheckedAt is %j", (time) => {
    const now = new Date("2027-01-09T13:52:00+03:00");

    expect(getFlightPhase(buildFlight(), now, time).countdownMinutes).toBeNull();
  });
});

describe("the departure night", () => {
  const SATURDAY_NIGHT = { eveningDate: "2027-01-09", morningDate: "2027-01-10" };

  it.each([
    ["2027-01-09T23:59:00+03:00", null],
    ["2027-01-10T00:00:00+03:00", SATURDAY_NIGHT],
    ["2027-01-10T04:00:00+03:00", SATURDAY_NIGHT],
    ["2027-01-10T04:01:00+03:00", null],
  ])("of a departure at %s is %j", (scheduledTime, expectedNight) => {
    const phase = getPhaseAt(buildFlight({ scheduledTime }), "13:52");

    expect(phase.departureNight).toEqual(expectedNight);
  });

  it("is absent for an arrival", () => {
    const arrival = buildArrival({ scheduledTime: "2027-01-10T01:00:00+03:00" });

    expect(getPhaseAt(arrival, "13:52").departureNight).toBeNull();
  });
});

describe("check-in for a 14:50 departure that is delayed to 18:00", () => {
  const flight = buildFlight({
    status: "delayed",
    estimatedTime: "2027-01-09T18:00:00+03:00",
    checkInCounters: "F-H",
  });

  it.each([
    ["13:49", { kind: "long_delay", checkInDeadline: "2027-01-09T13:50:00+03:00" }],
    ["13:50", { kind: "long_delay", checkInDeadline: null }],
  ])("at %s is %j", (clockTime, expectedPhase) => {
    expect(getPhaseAt(flight, clockTime)).toMatchObject(expectedPhase);
  });
});

describe("the gate deadline", () => {
  it.each<[string, Partial<Flight>, string | null]>([
    ["14:19", {}, "2027-01-09T14:20:00+03:00"],
    ["14:20", {}, null],
    ["14:10", { passengerInstruction: "last_call" }, null],
    ["14:10", { status: "cancelled" }, null],
    ["14:10", { direction: "arrival" }, null],
  ])("at %s with %j is %j", (clockTime, overrides, expectedTime) => {
    expect(getPhaseAt(buildFlight(overrides), clockTime).gateDeadline).toBe(expectedTime);
  });
});

describe("the gate change", () => {
  it.each([
    ["boarding", { gate: "F7", previousGate: "A11", isOnAnotherPier: true }],
    ["departed", null],
    ["cancelled", null],
  ] as const)("with status %s is %j", (status, expectedChange) => {
    const flight = buildFlight({ status, gate: "F7", previousGate: "A11" });

    expect(getPhaseAt(flight, "14:10").gateChange).toEqual(expectedChange);
  });
});

describe("a delayed 14:50 departure from gate F7", () => {
  it.each<[string, string, Partial<Flight>, string]>([
    ["16:49", "13:52", {}, "gate"],
    ["16:50", "13:52", {}, "long_delay"],
    ["16:50", "15:19", {}, "long_delay"],
    ["16:50", "15:20", {}, "gate"],
    ["16:50", "13:52", { passengerInstruction: "go_to_gate" }, "gate"],
  ])(
    "expected at %s is, at %s with %j, in phase %s",
    (estimate, clockTime, overrides, expectedKind) => {
      const estimatedTime = `2027-01-09T${estimate}:00+03:00`;
      const flight = buildFlight({ status: "delayed", gate: "F7", estimatedTime, ...overrides });

      expect(getPhaseAt(flight, clockTime).kind).toBe(expectedKind);
    },
  );
});

describe("a connection on one booking", () => {
  const TIME = "2027-01-09T12:00:00+03:00";
  const onwardLeg = { flight: buildFlight({ checkInCounters: "F-H" }), feedCheckedAt: TIME };

  it.each([
    ["on_time", { kind: "upcoming", onwardLeg }],
    ["baggage", { kind: "transfer", onwardLeg }],
    ["diverted", { kind: "diverted", onwardLeg: null }],
  ] as const)("sets the phase of an arrival with status %s", (status, expectedPhase) => {
    const arrival = buildArrival({ status, carousel: "14" });

    expect(getFlightPhase(arrival, new Date(TIME), TIME, onwardLeg)).toMatchObject(expectedPhase);
  });

  it("skips check-in for the departure", () => {
    expect(getFlightPhase(onwardLeg.flight, new Date(TIME), TIME, onwardLeg)).toMatchObject({
      kind: "awaiting_gate",
      checkInDeadline: null,
    });
  });
});
