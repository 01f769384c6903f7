import { buildArrival } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import type { Flight } from "../models";
import { getPickupWindow } from "./pickup";

describe("getPickupWindow", () => {
  it.each<[Partial<Flight>, string, string]>([
    [{ scope: "international" }, "2027-01-09T18:45:00+03:00", "2027-01-09T19:25:00+03:00"],
    [{ scope: "domestic" }, "2027-01-09T18:30:00+03:00", "2027-01-09T18:50:00+03:00"],
    [
      { estimatedTime: "2027-01-09T23:10:00+03:00" },
      "2027-01-09T23:50:00+03:00",
      "2027-01-10T00:30:00+03:00",
    ],
  ])("for an 18:05 arrival with %j is %s to %s", (overrides, startTime, endTime) => {
    expect(getPickupWindow(buildArrival(overrides))).toMatchObject({ startTime, endTime });
  });

  it.each<Partial<Flight>>([
    { status: "cancelled" },
    { status: "diverted" },
    { direction: "departure" },
  ])("returns null with %j", (overrides) => {
    expect(getPickupWindow(buildArrival(overrides))).toBeNull();
  });
});
