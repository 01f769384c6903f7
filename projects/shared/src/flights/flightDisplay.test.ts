import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { getFlightAssignment, getTimeDisplay } from "./flightDisplay";

describe("getTimeDisplay of a 14:50 flight", () => {
  it.each([
    ["2027-01-09T14:50:00+03:00", { isRetimed: false, isLate: false, isOnAnotherDate: false }],
    ["2027-01-09T14:30:00+03:00", { isRetimed: true, isLate: false, isOnAnotherDate: false }],
    ["2027-01-09T15:00:00+03:00", { isRetimed: true, isLate: true, isOnAnotherDate: false }],
    ["2027-01-10T01:20:00+03:00", { isRetimed: true, isLate: true, isOnAnotherDate: true }],
  ])("shows the estimate %s with %j", (estimatedTime, expectedFlags) => {
    expect(getTimeDisplay(buildFlight({ estimatedTime }))).toMatchObject({
      time: estimatedTime,
      ...expectedFlags,
    });
  });

  it.each(["cancelled", "diverted"] as const)("ignores the estimate when it is %s", (status) => {
    const flight = buildFlight({ status, estimatedTime: "2027-01-09T16:00:00+03:00" });

    expect(getTimeDisplay(flight)).toMatchObject({
      time: "2027-01-09T14:50:00+03:00",
      isCancelledOrDiverted: true,
      isLate: false,
    });
  });
});

describe("getFlightAssignment", () => {
  it("gives a departure its gate and the previous one", () => {
    const flight = buildFlight({ gate: "F7", previousGate: "A11" });

    expect(getFlightAssignment(flight)).toEqual({
      kind: "gate",
      value: "F7",
      previousValue: "A11",
    });
  });

  it("gives an arrival its carousel", () => {
    const flight = buildArrival({ carousel: "18B" });

    expect(getFlightAssignment(flight)).toMatchObject({ kind: "carousel", value: "18B" });
  });

  it("gives a cancelled flight no gate", () => {
    const flight = buildFlight({ status: "cancelled", gate: "F7", previousGate: "A11" });

    expect(getFlightAssignment(flight)).toEqual({ kind: "gate", value: null, previousValue: null });
  });
});
