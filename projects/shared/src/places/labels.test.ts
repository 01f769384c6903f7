import { describe, expect, it } from "vitest";

import { formatFloor } from "./labels";

describe("formatFloor", () => {
  it.each([
    [2, "en", "2 · Departures"],
    [0, "tr", "0 · Gelen yolcu"],
    [-2, "en", "-2 · Transport"],
    [3, "en", "3"],
  ] as const)("formats floor %i in %s as %j", (floor, language, expectedText) => {
    expect(formatFloor(floor, language)).toBe(expectedText);
  });
});
