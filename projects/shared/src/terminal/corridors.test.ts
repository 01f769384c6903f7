import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { findCorridorRoute } from "./corridors";

const pointArbitrary = fc.record({
  x: fc.integer({ min: -600, max: 600 }),
  y: fc.integer({ min: -750, max: 380 }),
});

describe("findCorridorRoute", () => {
  it("stays in the pier between two of its points", () => {
    expect(findCorridorRoute({ x: 0, y: -300 }, { x: 0, y: -500 })).toEqual({
      points: [
        { x: 0, y: -300 },
        { x: 0, y: -500 },
      ],
      distanceMeters: 200,
    });
  });

  it("passes through the main corridor between two piers", () => {
    expect(findCorridorRoute({ x: 0, y: -740 }, { x: 550, y: -640 })).toEqual({
      points: [
        { x: 0, y: -740 },
        { x: 0, y: -90 },
        { x: 400, y: -90 },
        { x: 550, y: -640 },
      ],
      distanceMeters: 1620,
    });
  });

  it("includes the distance from each point to its corridor", () => {
    expect(findCorridorRoute({ x: -200, y: -60 }, { x: 200, y: -140 }).distanceMeters).toBe(480);
  });

  it("is never shorter than the straight line, apart from rounding", async () => {
    await fc.assert(
      fc.property(pointArbitrary, pointArbitrary, (start, end) => {
        const straightMeters = Math.hypot(end.x - start.x, end.y - start.y);

        expect(findCorridorRoute(start, end).distanceMeters).toBeGreaterThan(straightMeters - 5);
      }),
      { seed: 1 },
    );
  });
});
