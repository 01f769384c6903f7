import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { toLatLng, toTerminalPoint } from "./coordinates";

describe("toTerminalPoint", () => {
  it.each([
    ["passport control", 41.2611, 28.74263, { x: 0, y: 0 }],
    ["the south-west corner of the hall", 41.25922, 28.73921, { x: -289, y: 205 }],
    ["the south-east corner of the hall", 41.25929, 28.74611, { x: 289, y: 205 }],
  ])("converts %s", (_name, lat, lng, expectedPoint) => {
    expect(toTerminalPoint({ lat, lng })).toEqual(expectedPoint);
  });
});

describe("toLatLng", () => {
  it("is the inverse of toTerminalPoint", async () => {
    const metersArbitrary = fc.integer({ min: -2000, max: 2000 });

    await fc.assert(
      fc.property(metersArbitrary, metersArbitrary, (x, y) => {
        const point = toTerminalPoint(toLatLng({ x, y }));

        expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
      }),
      { seed: 1 },
    );
  });
});
