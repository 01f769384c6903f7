import { describe, expect, it } from "vitest";

import { formatMinuteRange } from "./durations";

describe("formatMinuteRange", () => {
  it.each([
    [12, 18, "en", "12–18 min"],
    [40, 80, "tr", "40–80 dk"],
    [125, 161, "en", "2 h 5 min – 2 h 41 min"],
    [20, 20, "en", "20 min"],
  ] as const)("formats %i to %i in %s as %j", (minMinutes, maxMinutes, language, expectedText) => {
    expect(formatMinuteRange({ minMinutes, maxMinutes }, language)).toBe(expectedText);
  });
});
