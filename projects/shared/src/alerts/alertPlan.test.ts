import { buildFlight, toIsoTime } from "@leylek/fixtures/factories";
import * as fc from "fast-check";
import { expect, it } from "vitest";

import { getNotifiedState, planAlert } from "./alertPlan";

const ALL_TYPES = ["status", "gate", "time", "carousel"];

/**
 * Saves a flight scheduled for 14:50 in the state of the first read, and returns the changes of
 * each message for the later reads. A read may set `alertTypes`.
 */
function listAlerts([savedFields, ...reads]) {
  let state = getNotifiedState(buildFlight(savedFields));
  const alerts = [];
  for (const { alertTypes = ALL_TYPES, ...fields } of reads) {
    const plan = planAlert(state, buildFlight(fields), alertTypes);
    if (plan) state = plan.nextState;
    if (plan?.changes.length) alerts.push(plan.changes);
  }
  return alerts;
}

it("alerts when a flight without an estimate is retimed", () => {
  expect(listAlerts([{}, { scheduledTime: toIsoTime("17:00") }])).toEqual([
    [{ type: "time", previousValue: toIsoTime("14:50"), value: toIsoTime("17:00") }],
  ]);
});

it("remembers the gate through a message that is sent while the gate is empty", () => {
  const alerts = listAlerts([
    { gate: "B5" },
    { status: "boarding" },
    { status: "boarding", gate: "B5" },
  ]);

  expect(alerts).toMatchObject([[{ type: "status" }]]);
});

it("does not repeat an instruction that leaves the feed and returns", () => {
  const instruction = { passengerInstruction: "go_to_gate" };

  expect(listAlerts([{}, instruction, {}, instruction])).toHaveLength(1);
});

it("omits a type that is switched off from a message about another", () => {
  const alerts = listAlerts([{}, { gate: "F7", status: "boarding", alertTypes: ["status"] }]);

  expect(alerts).toMatchObject([[{ type: "status" }]]);
});

it("does not report an old change when its type is switched on again", () => {
  expect(listAlerts([{ gate: "A11" }, { gate: "F7", alertTypes: [] }, { gate: "F7" }])).toEqual([]);
});

it("does not report a delay as a status change while time alerts are off", () => {
  const delay = { status: "delayed", estimatedTime: toIsoTime("15:30"), alertTypes: ["status"] };

  expect(listAlerts([{}, delay, delay])).toEqual([]);
});

it("keeps the time baseline through a gate change that is switched off", () => {
  const alerts = listAlerts([
    {},
    { gate: "F7", estimatedTime: toIsoTime("14:55"), alertTypes: ["time"] },
    { gate: "F7", estimatedTime: toIsoTime("15:00"), alertTypes: ["time"] },
  ]);

  expect(alerts).toMatchObject([[{ previousValue: toIsoTime("14:50") }]]);
});

it("reports each new gate exactly once, whatever else changes", async () => {
  const readArbitrary = fc.record({
    gate: fc.constantFrom(null, "A11", "B5", "F7"),
    status: fc.constantFrom("scheduled", "on_time", "delayed", "boarding", "gate_closed"),
    estimatedTime: fc.constantFrom(null, toIsoTime("14:55"), toIsoTime("16:00")),
  });

  await fc.assert(
    fc.property(fc.array(readArbitrary, { maxLength: 30 }), (reads) => {
      const assignedGates = reads.flatMap((read) => read.gate ?? []);
      const expectedGates = assignedGates.filter(
        (gate, index) => gate !== assignedGates[index - 1],
      );

      const gateChanges = listAlerts([{}, ...reads])
        .flat()
        .filter((change) => change.type === "gate");

      expect(gateChanges.map((change) => change.value)).toEqual(expectedGates);
    }),
    { seed: 20270109, numRuns: 500 },
  );
});
