import { describe, expect, it } from "vitest";

import { fitViewBox, formatViewBox, getTerminalViewBox } from "./viewBox";

describe("fitViewBox", () => {
  const points = [
    { x: 0, y: 0 },
    { x: 100, y: 100 },
  ];

  it.each([
    [1, { x: -10, y: -10, width: 120, height: 120 }],
    [2, { x: -70, y: -10, width: 240, height: 120 }],
    [0.5, { x: -10, y: -70, width: 120, height: 240 }],
  ])("centres the padded points at aspect ratio %d", (aspectRatio, expectedViewBox) => {
    expect(fitViewBox(points, aspectRatio, 10)).toEqual(expectedViewBox);
  });

  it("gives a single point an area", () => {
    expect(fitViewBox([{ x: 0, y: 0 }], 1)).toEqual({ x: -80, y: -80, width: 160, height: 160 });
  });
});

describe("getTerminalViewBox", () => {
  it("shows the overview when there are no points", () => {
    expect(formatViewBox(getTerminalViewBox([], 2))).toBe("-970 -820 1940 970");
  });

  it("grows to contain a point south of the terminal", () => {
    expect(formatViewBox(getTerminalViewBox([{ x: 0, y: 600 }], 2))).toBe("-1500 -820 3000 1500");
  });
});
