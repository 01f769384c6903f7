import { describe, expect, it } from "vitest";

import { estimateTerminalWalkDuration, estimateWalkDuration, getGateRoute } from "./gateRoute";

describe("getGateRoute", () => {
  it("leads from passport control along the corridors to an international gate", () => {
    expect(getGateRoute("F7")).toMatchObject({
      checkpoint: "passportControl",
      distanceMeters: 840,
      points: [
        { x: 0, y: 0 },
        { x: 0, y: -90 },
        { x: 400, y: -90 },
        { x: 492, y: -428 },
      ],
    });
  });

  it("starts at domestic security for a G gate", () => {
    expect(getGateRoute("G10B")).toMatchObject({
      checkpoint: "domesticSecurity",
      distanceMeters: 700,
    });
  });
});

describe("estimateWalkDuration", () => {
  it.each([
    ["A1", 8, 12],
    ["A1H", 8, 12],
    ["B13", 15, 23],
    ["C1", 5, 8],
    ["D1", 4, 6],
    ["D17", 11, 17],
    ["D20", 11, 17],
    ["F7", 12, 18],
    ["G10B", 10, 15],
  ])("estimates gate %s at %i to %i minutes", (gate, minMinutes, maxMinutes) => {
    expect(estimateWalkDuration(gate)).toEqual({ minMinutes, maxMinutes });
  });

  it.each(["Z9", "", null])("returns null for %j", (gate) => {
    expect(estimateWalkDuration(gate)).toBeNull();
  });
});

describe("estimateTerminalWalkDuration", () => {
  it("spans the nearest and the farthest gate", () => {
    expect(estimateTerminalWalkDuration()).toEqual({ minMinutes: 4, maxMinutes: 23 });
  });
});
