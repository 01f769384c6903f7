import { buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { getCheckInDeadline, getGateDeadline } from "./deadlines";

const DELAYED_FLIGHT = buildFlight({ estimatedTime: "2027-01-09T17:00:00+03:00" });

describe("getCheckInDeadline", () => {
  it.each([
    ["international", "2027-01-09T13:50:00+03:00"],
    ["domestic", "2027-01-09T14:05:00+03:00"],
  ] as const)("for a 14:50 %s departure is %s", (scope, expectedTime) => {
    expect(getCheckInDeadline(buildFlight({ scope }))).toBe(expectedTime);
  });

  it("is not extended by a delay", () => {
    expect(getCheckInDeadline(DELAYED_FLIGHT)).toBe("2027-01-09T13:50:00+03:00");
  });
});

describe("getGateDeadline", () => {
  it.each([
    ["US", "2027-01-09T14:20:00+03:00"],
    ["GB", "2027-01-09T14:20:00+03:00"],
    ["CA", "2027-01-09T14:20:00+03:00"],
    ["IL", "2027-01-09T14:20:00+03:00"],
    ["DE", "2027-01-09T14:30:00+03:00"],
    [null, "2027-01-09T14:30:00+03:00"],
  ])("for a 14:50 departure to country %j is %s", (countryCode, expectedTime) => {
    expect(getGateDeadline(buildFlight({ countryCode }))).toBe(expectedTime);
  });

  it("follows the estimate", () => {
    expect(getGateDeadline(DELAYED_FLIGHT)).toBe("2027-01-09T16:30:00+03:00");
  });
});
