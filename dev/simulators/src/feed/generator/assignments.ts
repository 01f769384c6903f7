import type { Scope } from "@leylek/shared";

import type { Random } from "./random";
import type { ScheduledFlight } from "./schedule";

const GATES: Record<Scope, string[]> = {
  international: [
    "A1E A1H A2 A3 A5 A6A A6B A7A A7B A8B A9 A10A A11",
    "B1A B1B B2 B3B B4 B5 B6B B7A B8A B9A B9B B10A B12A B12B B13 B14 B15 B16 B17 B18A",
    "C1 C2 C3 C4 D1 D2 D3 D4 D5 D6 D7 D8 D9 D10 D11 D12 D13 D14 D15 D16 D17",
    "E1 E2 E3 E4 F1B F2 F3 F4 F5 F6A F6B F8A F8B F9 F12 F13A F14 F15 F16 F17 F18 F19",
  ].flatMap((gates) => gates.split(" ")),
  domestic: "G1B G1H G2A G2B G3G G4A G4B G5B G6A G6B G7A G7B G8A G8B G9A G9B G10A G11A".split(" "),
};

const CAROUSELS: Record<Scope, string[]> = {
  international: "8 9 10 11 12 15 16 17 18A 18B 20A 20B 21B 24 25".split(" "),
  domestic: "1A 1B 2A 2B 4A 4B 5A 5B 6A 6B".split(" "),
};

export interface AssignedFlight extends ScheduledFlight {
  /** The gate of a departure or the carousel of an arrival. */
  initialAssignment: string;
  /** The one that the flight gets if it is reassigned. */
  alternateAssignment: string;
}

/** Assigns gates and carousels in rotation, so flights close in time get different ones. */
export function assignGatesAndCarousels(
  flights: ScheduledFlight[],
  random: Random,
): AssignedFlight[] {
  const flightsByPool = Map.groupBy(
    flights.toSorted((first, second) => first.minuteOfDay - second.minuteOfDay),
    ({ direction, scope }) => (direction === "departure" ? GATES : CAROUSELS)[scope],
  );
  return [...flightsByPool].flatMap(([pool, poolFlights]) => {
    const rotation = pool.toSorted(
      (first, second) => random.getFraction(first) - random.getFraction(second),
    );
    const getAssignment = (index: number): string => rotation[index % rotation.length] ?? "";
    return poolFlights.map((flight, index) => ({
      ...flight,
      initialAssignment: getAssignment(index),
      alternateAssignment: getAssignment(index + Math.floor(rotation.length / 2)),
    }));
  });
}
