import { buildFlight, buildPlace, buildWeeklyHours } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import type { Flight, Place } from "../models";
import { findPlacesNearGate } from "./nearbyPlaces";

const NOW = new Date("2027-01-09T13:52:00+03:00");

function listNearbyIds(places: Place[], overrides: Partial<Flight> = {}) {
  const flight = buildFlight({ gate: "D17", ...overrides });
  return findPlacesNearGate(places, flight, NOW).map(({ place }) => place.id);
}

describe("findPlacesNearGate", () => {
  it("orders by the distance along corridors, not the straight line", () => {
    const places = [
      buildPlace({ id: "across-apron", zone: "pier_f", nearestGate: "F12" }),
      buildPlace({ id: "main-building", zone: "bosphorus", position: { x: -200, y: -50 } }),
      buildPlace({ id: "same-pier", zone: "pier_d", nearestGate: "D9" }),
    ];

    expect(listNearbyIds(places)).toEqual(["same-pier", "main-building", "across-apron"]);
  });

  it("ranks a place without a position by its zone, and an unknown zone last", () => {
    const places = [
      buildPlace({ id: "unknown-zone", zone: "international" }),
      buildPlace({ id: "other-pier", zone: "pier_a", nearestGate: "A11" }),
      buildPlace({ id: "same-pier", zone: "pier_d" }),
    ];

    expect(listNearbyIds(places)).toEqual(["same-pier", "other-pier", "unknown-zone"]);
  });

  it.each<[Partial<Place>, number | null]>([
    [{ position: { x: 0, y: -620 } }, 150],
    [{ nearestGate: "D9" }, 250],
    [{ nearestGate: "D17" }, 50],
    [{ zone: "pier_d" }, null],
  ])("gives a place with %j the distance %j from D17", (overrides, expectedMeters) => {
    const places = findPlacesNearGate([buildPlace(overrides)], buildFlight({ gate: "D17" }), NOW);

    expect(places).toMatchObject([{ distanceMeters: expectedMeters }]);
  });

  it.each([
    ["international", "F7", ["pier_f"]],
    ["domestic", "G4", ["pier_g"]],
    ["domestic", "F1", ["pier_g"]],
  ] as const)("keeps to the %s area at gate %s", (scope, gate, expectedIds) => {
    const zones = ["pier_f", "pier_g", "international_arrivals", "departures_hall"] as const;
    const places = zones.map((zone) => buildPlace({ id: zone, zone }));

    expect(listNearbyIds(places, { scope, gate })).toEqual(expectedIds);
  });

  it("omits a closed place", () => {
    expect(listNearbyIds([buildPlace({ hours: buildWeeklyHours("16:00", "23:00") })])).toEqual([]);
  });

  it("lists a place with unknown hours after the open ones", () => {
    const places = [
      buildPlace({ id: "unknown-hours", nearestGate: "D16", hours: null }),
      buildPlace({ id: "open", nearestGate: "D1" }),
    ];

    expect(listNearbyIds(places)).toEqual(["open", "unknown-hours"]);
  });

  it.each<Partial<Flight>>([
    { status: "boarding" },
    { passengerInstruction: "last_call" },
    { status: "gate_closed" },
    { status: "departed" },
    { status: "cancelled" },
    { direction: "arrival" },
    { gate: null },
    { gate: "Z1" },
  ])("returns nothing for a flight with %j", (overrides) => {
    expect(listNearbyIds([buildPlace()], overrides)).toEqual([]);
  });
});
