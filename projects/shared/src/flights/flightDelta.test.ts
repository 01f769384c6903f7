import { buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { applyFlightListDelta, applyFlightPatches, toPatchDelta } from "./flightDelta";

/** `time` is also the id. */
function buildFlightAt(time, overrides = {}) {
  return buildFlight({ id: time, scheduledTime: `2027-01-09T${time}:00+03:00`, ...overrides });
}

describe("toPatchDelta", () => {
  const baseFlights = [buildFlightAt("10:00", { gate: "A11" })];

  it.each([{ gate: "F7" }, { gate: null }, { cityName: { en: "London", tr: "Londra" } }])(
    "reduces a flight to its change %j",
    (change) => {
      const delta = { flights: [buildFlightAt("10:00", { gate: "A11", ...change })] };

      expect(toPatchDelta(delta, baseFlights)).toEqual({
        flights: [],
        patches: [{ id: "10:00", ...change }],
      });
    },
  );

  it("keeps a flight whole when the base lacks it", () => {
    const flights = [buildFlightAt("11:00")];

    expect(toPatchDelta({ flights }, baseFlights)).toEqual({ flights, patches: [] });
  });
});

describe("applyFlightPatches", () => {
  it("keeps the fields that a patch does not name", () => {
    const baseFlights = [buildFlightAt("10:00"), buildFlightAt("11:00", { gate: "A11" })];

    expect(applyFlightPatches(baseFlights, [{ id: "11:00", gate: "F7" }])).toEqual([
      buildFlightAt("11:00", { gate: "F7" }),
    ]);
  });
});

describe("applyFlightListDelta", () => {
  const list = {
    flights: ["10:00", "11:00", "12:00"].map((time) => buildFlightAt(time)),
    revision: 4,
    updatedAt: "2027-01-09T09:00:00+03:00",
  };
  const delta = {
    flights: [buildFlightAt("11:00", { gate: "F7" }), buildFlightAt("10:30")],
    removedIds: ["12:00"],
    isDelta: true,
    revision: 7,
    updatedAt: "2027-01-09T09:01:00+03:00",
  };

  it("adds, replaces and removes flights, and takes the revision of the delta", () => {
    expect(applyFlightListDelta(list, delta)).toMatchObject({
      flights: [{ id: "10:00" }, { id: "10:30" }, { id: "11:00", gate: "F7" }],
      revision: 7,
      updatedAt: "2027-01-09T09:01:00+03:00",
    });
  });

  it("keeps the identity of an unchanged flight", () => {
    expect(applyFlightListDelta(list, delta).flights[0]).toBe(list.flights[0]);
  });
});
