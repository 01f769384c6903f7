import { describe, expect, it } from "vitest";

import { getGateChange } from "./gateChange";

describe("getGateChange", () => {
  it.each([
    ["A11", "F7", true],
    ["C1", "E1", true],
    ["F2", "F7", false],
    ["B5A", "B5B", false],
    ["Z1", "F7", false],
  ])("from %s to %s sets isOnAnotherPier to %j", (previousGate, gate, isOnAnotherPier) => {
    expect(getGateChange({ gate, previousGate })).toEqual({ gate, previousGate, isOnAnotherPier });
  });

  it.each([
    [null, "F7"],
    ["A11", null],
    ["F7", "F7"],
  ])("returns null from %j to %j", (previousGate, gate) => {
    expect(getGateChange({ gate, previousGate })).toBeNull();
  });
});
