import { getGateRoute, resolveGate, toTerminalPoint } from "@leylek/shared";
import { describe, expect, it } from "vitest";

import { readSampleCsv, readSampleJson } from "./sample-data";

const surveyedGates = readSampleCsv("geo/gate-walk-estimates.csv");
// The sample's distances start at passport control, which domestic passengers do not pass.
const internationalGates = surveyedGates.filter((row) => !row.gate.startsWith("G"));

const feedRows = readSampleJson("feed/board-rows-2025-11-05.json");
const feedGates = [...new Set(feedRows.map((row) => row.gate))].filter((gate) => gate !== "");

describe("the terminal layout", () => {
  it.each(internationalGates)("routes to $gate in 0.9 to 1.5 times the shortest path", (row) => {
    const shortestMeters = Number(row.shortest_indoor_m_from_passport_control);

    const ratio = getGateRoute(row.gate).distanceMeters / shortestMeters;

    expect(ratio).toBeGreaterThanOrEqual(0.9);
    expect(ratio).toBeLessThanOrEqual(1.5);
  });

  // The layout puts a gate on the centre line of its pier; the sample puts it on the outer wall.
  it.each(surveyedGates)("positions $gate within 75 m of its coordinates", (row) => {
    const expected = toTerminalPoint({ lat: Number(row.lat), lng: Number(row.lon) });

    const { position } = resolveGate(row.gate);

    expect(Math.hypot(position.x - expected.x, position.y - expected.y)).toBeLessThan(75);
  });

  it.each(feedGates)("resolves the feed's gate %s to a numbered gate", (gate) => {
    expect(resolveGate(gate)?.name).toMatch(/^[A-G]\d+$/);
  });
});
