import { buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import type { Flight } from "../models";
import { formatFlightStatus } from "./flightStatus";

const NOW = new Date("2027-01-09T13:52:00+03:00");

describe("formatFlightStatus", () => {
  it.each<[Partial<Flight>, string]>([
    [{ status: "on_time" }, "On time"],
    [{ status: "on_time", passengerInstruction: "go_to_gate" }, "Go to gate"],
    [{ status: "boarding", passengerInstruction: "last_call" }, "Last call"],
    [{ status: "cancelled", passengerInstruction: "check_in_open" }, "Cancelled"],
    [{ status: "delayed" }, "Delayed"],
    [{ status: "delayed", estimatedTime: "2027-01-09T15:35:00+03:00" }, "45 min late"],
  ])("formats %j as %j", (overrides, expectedText) => {
    expect(formatFlightStatus(buildFlight(overrides), NOW, "en")).toBe(expectedText);
  });

  it.each([
    ["en", "1 h 30 min late"],
    ["tr", "1 sa 30 dk gecikme"],
  ] as const)("formats a delay across midnight in %s as %j", (language, expectedText) => {
    const flight = buildFlight({
      status: "delayed",
      scheduledTime: "2027-01-09T23:50:00+03:00",
      estimatedTime: "2027-01-10T01:20:00+03:00",
    });
    const now = new Date("2027-01-10T00:10:00+03:00");

    expect(formatFlightStatus(flight, now, language)).toBe(expectedText);
  });

  it.each([
    ["scheduled", "No recent update"],
    ["departed", "Departed"],
    ["cancelled", "Cancelled"],
    ["diverted", "Diverted"],
  ] as const)("at 19:00 formats a %s 08:15 flight as %j", (status, expectedText) => {
    const flight = buildFlight({ status, scheduledTime: "2027-01-09T08:15:00+03:00" });
    const now = new Date("2027-01-09T19:00:00+03:00");

    expect(formatFlightStatus(flight, now, "en")).toBe(expectedText);
  });
});
