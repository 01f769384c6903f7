import { buildFlight, buildNotifiedState, toIsoTime } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { detectAlertChanges } from "./alertChanges";

/** The flight is scheduled for 14:50. */
function detectChanges(lastFields, flightFields) {
  return detectAlertChanges(buildNotifiedState(lastFields), buildFlight(flightFields));
}

/** Parses "boarding" or "boarding+last_call". */
function parseStatus(text) {
  const [status, passengerInstruction = null] = text.split("+");
  return { status, passengerInstruction };
}

describe.each(["gate", "carousel"])("%s", (type) => {
  it("detects the first assignment", () => {
    expect(detectChanges({}, { [type]: "7" })).toEqual([{ type, previousValue: null, value: "7" }]);
  });

  it("detects a reassignment", () => {
    expect(detectChanges({ [type]: "5" }, { [type]: "7" })).toEqual([
      { type, previousValue: "5", value: "7" },
    ]);
  });

  it.each(["5", null])("detects no change from 5 to %s", (value) => {
    expect(detectChanges({ [type]: "5" }, { [type]: value })).toEqual([]);
  });
});

describe("time", () => {
  it.each(["14:59", "14:41"])("detects no change from 14:50 to %s", (clockTime) => {
    expect(detectChanges({}, { estimatedTime: toIsoTime(clockTime) })).toEqual([]);
  });

  it.each(["15:00", "14:40"])("detects a change from 14:50 to %s", (clockTime) => {
    expect(detectChanges({}, { estimatedTime: toIsoTime(clockTime) })).toEqual([
      { type: "time", previousValue: toIsoTime("14:50"), value: toIsoTime(clockTime) },
    ]);
  });

  it("compares a withdrawn estimate as the scheduled time", () => {
    expect(detectChanges({ estimatedTime: toIsoTime("15:30") }, { estimatedTime: null })).toEqual([
      { type: "time", previousValue: toIsoTime("15:30"), value: toIsoTime("14:50") },
    ]);
  });

  it("compares instants, whatever their offsets", () => {
    expect(detectChanges({ estimatedTime: "2027-01-09T11:50:00Z" }, {})).toEqual([]);
  });
});

describe("status", () => {
  it.each([
    ["on_time", "delayed", "on_time", "delayed"],
    ["delayed", "on_time", "delayed", "on_time"],
    ["on_time+check_in_open", "on_time+go_to_gate", "on_time", "go_to_gate"],
    ["on_time+go_to_gate", "delayed+go_to_gate", "on_time", "delayed"],
    ["on_time+go_to_gate", "boarding", "go_to_gate", "boarding"],
    ["boarding", "boarding+last_call", "boarding", "last_call"],
    ["boarding+last_call", "gate_closed", "last_call", "gate_closed"],
    ["gate_closed", "boarding", "gate_closed", "boarding"],
    ["gate_closed", "departed", "gate_closed", "departed"],
    ["on_time", "landed", "on_time", "landed"],
    ["landed", "baggage", "landed", "baggage"],
    ["on_time", "diverted", "on_time", "diverted"],
    ["delayed", "cancelled", "delayed", "cancelled"],
    ["cancelled", "scheduled", "cancelled", "scheduled"],
  ])("detects a change from %s to %s", (lastStatus, status, previousValue, value) => {
    expect(detectChanges(parseStatus(lastStatus), parseStatus(status))).toEqual([
      { type: "status", previousValue, value },
    ]);
  });

  it.each([
    ["scheduled", "on_time"],
    ["on_time", "scheduled"],
    ["scheduled", "on_time+check_in_open"],
    ["on_time+go_to_gate", "scheduled"],
    ["boarding+last_call", "boarding"],
    ["boarding+last_call", "boarding+last_call"],
    ["baggage", "landed"],
  ])("detects no change from %s to %s", (lastStatus, status) => {
    expect(detectChanges(parseStatus(lastStatus), parseStatus(status))).toEqual([]);
  });

  it("reports a delay with a new estimate as a time change alone", () => {
    const changes = detectChanges({}, { status: "delayed", estimatedTime: toIsoTime("15:30") });

    expect(changes).toMatchObject([{ type: "time" }]);
  });

  it("detects no change when 1 min less ends a delay", () => {
    const lastFields = { status: "delayed", estimatedTime: toIsoTime("15:00") };
    const flightFields = { status: "on_time", estimatedTime: toIsoTime("14:59") };

    expect(detectChanges(lastFields, flightFields)).toEqual([]);
  });

  it("detects boarding that ends a delay with a slightly different estimate", () => {
    const lastFields = { status: "delayed", estimatedTime: toIsoTime("15:30") };
    const flightFields = { status: "boarding", estimatedTime: toIsoTime("15:32") };

    expect(detectChanges(lastFields, flightFields)).toMatchObject([{ value: "boarding" }]);
  });
});

describe("a finished flight", () => {
  it.each([
    ["cancelled", { gate: "F7" }],
    ["cancelled", { estimatedTime: toIsoTime("16:00") }],
    ["diverted", { carousel: "7" }],
    ["departed", { gate: "F7" }],
    ["landed", { estimatedTime: toIsoTime("14:30") }],
  ])("that is %s ignores %o", (status, flightFields) => {
    expect(detectChanges({ status }, { status, ...flightFields })).toEqual([]);
  });

  it("that has landed still reports its carousel", () => {
    const changes = detectChanges({ status: "landed" }, { status: "landed", carousel: "7" });

    expect(changes).toMatchObject([{ type: "carousel", value: "7" }]);
  });
});
