import { buildArrival, buildFlight, buildSavedFlight, toIsoTime } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { groupSavedFlights, isSavedFlightExpired, selectHomeFlights } from "./savedFlightListing";

const NOW = new Date("2027-01-09T15:00:00+03:00");

function buildSavedFlightAt(id, time, overrides = {}) {
  return buildSavedFlight({
    flight: buildFlight({ id, scheduledTime: toIsoTime(time), ...overrides }),
  });
}

function listIds(savedFlights) {
  return savedFlights.map(({ flight }) => flight.id);
}

describe("groupSavedFlights at 15:00", () => {
  it.each([
    ["scheduled for 15:01", "15:01", {}, "upcoming"],
    ["cancelled and scheduled for 16:00", "16:00", { status: "cancelled" }, "upcoming"],
    [
      "scheduled for 14:50 and expected at 15:30",
      "14:50",
      { estimatedTime: toIsoTime("15:30") },
      "upcoming",
    ],
    ["delayed without an estimate", "14:50", { status: "delayed" }, "upcoming"],
    ["still boarding", "14:50", { status: "boarding" }, "upcoming"],
    ["scheduled for 14:59", "14:59", {}, "past"],
    ["departed late", "14:00", { status: "departed", estimatedTime: toIsoTime("14:55") }, "past"],
    [
      "1 h past its estimate",
      "12:00",
      { status: "delayed", estimatedTime: toIsoTime("14:00") },
      "past",
    ],
  ])("groups a flight that is %s", (_description, time, overrides, expectedGroup) => {
    const groups = groupSavedFlights([buildSavedFlightAt("flight", time, overrides)], NOW);

    expect(listIds(groups[expectedGroup])).toEqual(["flight"]);
  });

  it("orders both groups by their distance from now", () => {
    const savedFlights = ["08:00", "20:00", "11:00", "16:00"].map((time) =>
      buildSavedFlightAt(time, time),
    );

    const { upcoming, past } = groupSavedFlights(savedFlights, NOW);

    expect(listIds([...upcoming, ...past])).toEqual(["16:00", "20:00", "11:00", "08:00"]);
  });
});

describe("isSavedFlightExpired for a flight scheduled on 9 January at 14:50", () => {
  it.each([
    ["departed", "14:49", null, false],
    ["departed", "14:50", null, true],
    ["scheduled", "14:50", null, true],
    ["delayed", "15:00", toIsoTime("16:00", "2027-01-10"), false],
    ["delayed", "17:00", toIsoTime("16:00", "2027-01-10"), true],
    ["landed", "17:00", toIsoTime("16:00", "2027-01-10"), false],
  ])(
    "with status %s on 10 January at %s and estimate %s is %s",
    (status, time, estimatedTime, expected) => {
      const flight = buildFlight({ status, estimatedTime });

      expect(isSavedFlightExpired(flight, new Date(toIsoTime(time, "2027-01-10")))).toBe(expected);
    },
  );
});

describe("selectHomeFlights at 15:00", () => {
  it("returns the three soonest pending flights", () => {
    const savedFlights = ["22:00", "16:00", "20:00", "18:00"].map((time) =>
      buildSavedFlightAt(time, time),
    );

    expect(listIds(selectHomeFlights(savedFlights, NOW))).toEqual(["16:00", "18:00", "20:00"]);
  });

  it("orders a delayed flight by its estimate", () => {
    const savedFlights = [
      buildSavedFlightAt("delayed", "15:30", { estimatedTime: toIsoTime("19:00") }),
      buildSavedFlightAt("punctual", "17:00"),
    ];

    expect(listIds(selectHomeFlights(savedFlights, NOW))).toEqual(["punctual", "delayed"]);
  });

  it("puts pending flights before landed ones, and departed ones last", () => {
    const savedFlights = [
      buildSavedFlightAt("departed", "14:45", { status: "departed" }),
      buildSavedFlightAt("landed", "14:00", { direction: "arrival", status: "landed" }),
      buildSavedFlightAt("pending", "22:00"),
    ];

    expect(listIds(selectHomeFlights(savedFlights, NOW))).toEqual([
      "pending",
      "landed",
      "departed",
    ]);
  });

  it.each([
    ["09:01", ["cancelled", "pending"]],
    ["09:00", ["pending", "cancelled"]],
  ])("ranks a cancelled %s flight with the pending ones for 6 h", (time, expectedIds) => {
    const savedFlights = [
      buildSavedFlightAt("pending", "16:00"),
      buildSavedFlightAt("cancelled", time, { status: "cancelled" }),
    ];

    expect(listIds(selectHomeFlights(savedFlights, NOW))).toEqual(expectedIds);
  });

  it.each([
    ["13:01", ["lh1300"]],
    ["13:00", []],
  ])("shows an arrival that landed at %s for 2 h", (time, expectedIds) => {
    const flight = buildArrival({
      status: "baggage",
      scheduledTime: toIsoTime("12:00"),
      actualTime: toIsoTime(time),
    });

    expect(listIds(selectHomeFlights([buildSavedFlight({ flight })], NOW))).toEqual(expectedIds);
  });
});
