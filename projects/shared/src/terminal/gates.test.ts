import { describe, expect, it } from "vitest";

import { GATE_NAMES, resolveGate } from "./gates";

describe("resolveGate", () => {
  it.each([
    ["F7", "F7"],
    ["A1H", "A1"],
    ["G10B", "G10"],
    ["b12a", "B12"],
    [" D 05 ", "D5"],
    ["E-2", "E2"],
  ])("resolves %j to %s", (gate, expectedName) => {
    expect(resolveGate(gate)?.name).toBe(expectedName);
  });

  it("positions a gate on the axis of its pier", () => {
    expect(resolveGate("D9")).toEqual({ pier: "D", name: "D9", position: { x: 0, y: -490 } });
  });

  it.each(["D20", "D0", "D"])("resolves %s to the far end of its pier", (gate) => {
    expect(resolveGate(gate)).toEqual({ pier: "D", name: null, position: { x: 0, y: -740 } });
  });

  it.each(["Z4", "214", "CIP", "A1/B2", "-", "", null])("returns null for %j", (gate) => {
    expect(resolveGate(gate)).toBeNull();
  });
});

describe("GATE_NAMES", () => {
  it.each([
    ["A", 11],
    ["B", 18],
    ["C", 4],
    ["D", 17],
    ["E", 4],
    ["F", 19],
    ["G", 11],
  ])("lists pier %s with %i gates", (pier, expectedCount) => {
    expect(GATE_NAMES.filter((name) => name.startsWith(pier))).toHaveLength(expectedCount);
  });
});
