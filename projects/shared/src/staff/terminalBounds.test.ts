import { expect, it } from "vitest";

import { isNearTerminal } from "./terminalBounds";

it.each([
  ["passport control", { x: 0, y: 0 }],
  ["pier D", { x: 0, y: -500 }],
  ["the car park", { x: 125, y: 372 }],
  ["the metro station", { x: -10, y: 575 }],
])("accepts %s", (_description, point) => {
  expect(isNearTerminal(point)).toBe(true);
});

it.each([
  ["the apron between two piers", { x: 220, y: -600 }],
  ["a corner of the diagram", { x: 800, y: 600 }],
])("refuses %s", (_description, point) => {
  expect(isNearTerminal(point)).toBe(false);
});
