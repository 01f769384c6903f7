import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import type { Flight } from "../models";
import { findConnections } from "./connections";

const NOW = new Date("2027-01-09T12:00:00+03:00");
const ARRIVAL = buildArrival({ scheduledTime: "2027-01-09T12:40:00+03:00" });

function listConnectionIds(flights: Flight[]) {
  const legs = flights.map((flight) => ({ flight }));
  return findConnections(legs, NOW).map((connection) => connection.id);
}

describe("findConnections", () => {
  it.each([
    ["2027-01-09T12:30:00+03:00", []],
    ["2027-01-09T12:41:00+03:00", ["lh1300:tk0001"]],
    ["2027-01-10T12:40:00+03:00", ["lh1300:tk0001"]],
    ["2027-01-10T12:41:00+03:00", []],
  ])("for a 12:40 arrival and a departure at %s finds %j", (scheduledTime, expectedIds) => {
    expect(listConnectionIds([buildFlight({ scheduledTime }), ARRIVAL])).toEqual(expectedIds);
  });

  it("keeps a pair whose arrival is delayed past the departure", () => {
    const arrival = { ...ARRIVAL, estimatedTime: "2027-01-09T16:00:00+03:00" };

    expect(listConnectionIds([arrival, buildFlight()])).toEqual(["lh1300:tk0001"]);
  });

  it("lists a cancelled departure and its replacement, soonest first", () => {
    const replacement = buildFlight({ id: "tk0011", scheduledTime: "2027-01-09T18:45:00+03:00" });
    const flights = [replacement, buildFlight({ status: "cancelled" }), ARRIVAL];

    expect(listConnectionIds(flights)).toEqual(["lh1300:tk0001", "lh1300:tk0011"]);
  });

  it("drops a pair once its departure has left", () => {
    expect(listConnectionIds([ARRIVAL, buildFlight({ status: "departed" })])).toEqual([]);
  });

  it("does not pair two arrivals", () => {
    expect(listConnectionIds([ARRIVAL, buildArrival({ id: "lh1304" })])).toEqual([]);
  });
});
