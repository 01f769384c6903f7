import { getAirportMidnight, type Scope } from "@leylek/shared";
import { addMinutes } from "date-fns/addMinutes";

import { createRandom, type Random } from "./random";
import { createSchedule, FIXED_FLIGHTS, type ScheduledFlight } from "./schedule";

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

const COUNTERS: Record<Scope, string[]> = {
  international: ["D-E", "F-G", "H-J", "K-L", "M-N", "P-R"],
  domestic: ["A-B", "B-C"],
};

const PROBABILITIES = {
  cancellation: 0.012,
  shortDelay: 0.13,
  longDelay: 0.02,
  earlyArrival: 0.35,
  reassignment: 0.12,
};

/** Everything that happens to one flight on one date. The feed reveals it as the day runs. */
export interface FlightPlan extends ScheduledFlight {
  scheduledTime: Date;
  /** Negative for an early arrival. */
  delayMinutes: number;
  disruption: "cancellation" | "diversion" | null;
  counter: string;
  /** The gate of a departure or the carousel of an arrival. */
  initialAssignment: string;
  finalAssignment: string;
}

export interface GeneratorOptions {
  /** Varies the delays, gates and disruptions. The schedule is the same for every seed. */
  seed?: number;
  /** From 1 to 10: the multiple of a real day's 1,500 movements. */
  scale?: number;
}

function drawDelayMinutes(flight: ScheduledFlight, random: Random): number {
  if (random.getBoolean("long delay", PROBABILITIES.longDelay)) {
    return 10 * random.getInteger("delay", 6, 18);
  }
  if (random.getBoolean("short delay", PROBABILITIES.shortDelay)) {
    return 5 * random.getInteger("delay", 2, 10);
  }
  const isEarly =
    flight.direction === "arrival" && random.getBoolean("early", PROBABILITIES.earlyArrival);
  return isEarly ? random.getInteger("delay", -30, -3) : 0;
}

function planFlight(flight: ScheduledFlight, date: string, seed: number): FlightPlan {
  const random = createRandom(`${seed} ${date} ${flight.flightNumber}`);
  const assignments = (flight.direction === "departure" ? GATES : CAROUSELS)[flight.scope];
  const initialAssignment = random.pickItem("initial assignment", assignments);
  const plan: FlightPlan = {
    ...flight,
    scheduledTime: addMinutes(getAirportMidnight(date), flight.minuteOfDay),
    delayMinutes: 0,
    disruption: null,
    counter: createRandom(flight.carrierCode).pickItem("counter", COUNTERS[flight.scope]),
    initialAssignment,
    finalAssignment: initialAssignment,
  };

  if (FIXED_FLIGHTS.some(({ flightNumber }) => flightNumber === flight.flightNumber)) return plan;
  if (random.getBoolean("cancellation", PROBABILITIES.cancellation)) {
    return { ...plan, disruption: "cancellation" };
  }
  return {
    ...plan,
    delayMinutes: drawDelayMinutes(flight, random),
    finalAssignment: random.getBoolean("reassignment", PROBABILITIES.reassignment)
      ? random.pickItem("final assignment", assignments)
      : initialAssignment,
  };
}

/** Plans the flights scheduled on `date` (`YYYY-MM-DD`). Exactly one arrival is diverted. */
export function planDay(date: string, { seed = 1, scale = 1 }: GeneratorOptions): FlightPlan[] {
  const plans = createSchedule(scale).map((flight) => planFlight(flight, date, seed));
  const arrivalNumbers = plans
    .filter(({ direction }) => direction === "arrival")
    .map(({ flightNumber }) => flightNumber);
  const divertedNumber = createRandom(`${seed} ${date}`).pickItem("diversion", arrivalNumbers);
  return plans.map((plan) =>
    plan.flightNumber === divertedNumber ? { ...plan, disruption: "diversion" } : plan,
  );
}
