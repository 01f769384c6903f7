import { getAirportMidnight, type Scope } from "@leylek/shared";
import { addMinutes } from "date-fns/addMinutes";

import { type AssignedFlight, assignGatesAndCarousels } from "./assignments";
import { createRandom, type Random } from "./random";
import { createSchedule, FIXED_FLIGHTS, type ScheduledFlight } from "./schedule";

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
export interface FlightPlan extends AssignedFlight {
  scheduledTime: Date;
  /** Negative for an early arrival. */
  delayMinutes: number;
  disruption: "cancellation" | "diversion" | null;
  counter: string;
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

function planFlight(flight: AssignedFlight, date: string, seed: number): FlightPlan {
  const random = createRandom(`${seed} ${date} ${flight.flightNumber}`);
  const plan: FlightPlan = {
    ...flight,
    scheduledTime: addMinutes(getAirportMidnight(date), flight.minuteOfDay),
    delayMinutes: 0,
    disruption: null,
    counter: createRandom(flight.carrierCode).pickItem("counter", COUNTERS[flight.scope]),
    finalAssignment: flight.initialAssignment,
  };

  if (FIXED_FLIGHTS.some(({ flightNumber }) => flightNumber === flight.flightNumber)) return plan;
  if (random.getBoolean("cancellation", PROBABILITIES.cancellation)) {
    return { ...plan, disruption: "cancellation" };
  }
  return {
    ...plan,
    delayMinutes: drawDelayMinutes(flight, random),
    finalAssignment: random.getBoolean("reassignment", PROBABILITIES.reassignment)
      ? flight.alternateAssignment
      : flight.initialAssignment,
  };
}

/** Plans the flights scheduled on `date` (`YYYY-MM-DD`). Exactly one arrival is diverted. */
export function planDay(date: string, { seed = 1, scale = 1 }: GeneratorOptions): FlightPlan[] {
  const random = createRandom(`${seed} ${date}`);
  const flights = assignGatesAndCarousels(createSchedule(scale), random);
  const plans = flights.map((flight) => planFlight(flight, date, seed));
  const arrivalNumbers = plans
    .filter(({ direction }) => direction === "arrival")
    .map(({ flightNumber }) => flightNumber);
  const divertedNumber = random.pickItem("diversion", arrivalNumbers);
  return plans.map((plan) =>
    plan.flightNumber === divertedNumber ? { ...plan, disruption: "diversion" } : plan,
  );
}
