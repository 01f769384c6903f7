import { buildFlight, toIsoTime } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { getOriginalScheduledTime } from "./rescheduling";

const NOW = new Date(toIsoTime("13:52"));
const FLIGHT = buildFlight({ scheduledTime: toIsoTime("18:00") });

function buildChange(previousTime, time, field = "scheduledTime") {
  return {
    field,
    previousValue: toIsoTime(previousTime),
    value: toIsoTime(time),
    changedAt: toIsoTime("13:00"),
  };
}

describe("getOriginalScheduledTime", () => {
  it("returns the first time of a flight that was rescheduled twice", () => {
    const changeEvents = [buildChange("15:00", "16:00"), buildChange("16:00", "18:00")];

    expect(getOriginalScheduledTime(FLIGHT, changeEvents, NOW)).toBe("2027-01-09T15:00:00+03:00");
  });

  it("returns null when the original time was restored", () => {
    const changeEvents = [buildChange("18:00", "16:00"), buildChange("16:00", "18:00")];

    expect(getOriginalScheduledTime(FLIGHT, changeEvents, NOW)).toBeNull();
  });

  it("ignores a changed estimate", () => {
    const changeEvents = [buildChange("18:20", "18:40", "estimatedTime")];

    expect(getOriginalScheduledTime(FLIGHT, changeEvents, NOW)).toBeNull();
  });

  it.each(["departed", "cancelled"])("returns null for a %s flight", (status) => {
    const changeEvents = [buildChange("15:00", "18:00")];

    expect(getOriginalScheduledTime({ ...FLIGHT, status }, changeEvents, NOW)).toBeNull();
  });
});
