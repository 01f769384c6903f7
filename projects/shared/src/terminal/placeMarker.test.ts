import { buildPlace } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { getLocationView, getPlaceMarker, listMarkerPoints } from "./placeMarker";

describe("getPlaceMarker", () => {
  it("prefers the position to the nearest gate", () => {
    const place = buildPlace({ position: { x: 410, y: -217 }, nearestGate: "F2" });

    expect(getPlaceMarker(place)).toEqual({ kind: "point", point: { x: 410, y: -217 } });
  });

  it("marks the nearest gate when the position is unknown", () => {
    const place = buildPlace({ zone: "pier_d", nearestGate: "D9" });

    expect(getPlaceMarker(place)).toEqual({ kind: "gate", gate: "D9", point: { x: 0, y: -490 } });
  });

  it.each([null, "D20", "Z1"])("highlights only the zone when nearestGate is %j", (nearestGate) => {
    expect(getPlaceMarker(buildPlace({ zone: "pier_d", nearestGate }))).toEqual({
      kind: "zone",
      shapes: [expect.objectContaining({ path: "M0 -90L0 -740", strokeWidth: 80 })],
    });
  });
});

describe("getLocationView", () => {
  it.each([
    ["arrivals_hall", true],
    ["pier_f", false],
  ])("for the zone %s, sets hasCarParks to %s", (zone, expectedValue) => {
    expect(getLocationView(buildPlace({ zone })).hasCarParks).toBe(expectedValue);
  });
});

describe("listMarkerPoints", () => {
  it("returns both ends of a highlighted pier", () => {
    expect(listMarkerPoints(getPlaceMarker(buildPlace({ zone: "pier_g" })))).toEqual([
      { x: 400, y: -90 },
      { x: 520, y: 355 },
    ]);
  });
});
