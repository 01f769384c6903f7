import type { Flight } from "@leylek/shared";
import { addHours } from "date-fns/addHours";

import type { Backend } from "./backend";

/** Returns a departure in about an hour, which every poll reads and the app lists near the top. */
export async function findUpcomingDeparture(backend: Backend): Promise<Flight> {
  await backend.waitForFlights();
  const earliestTime = addHours(backend.clock.getNow(), 1);
  const lists = await Promise.all(["today", "tomorrow"].map(backend.listFlights));
  const flight = lists
    .flat()
    .find(
      ({ direction, scheduledTime }) =>
        direction === "departure" && new Date(scheduledTime) >= earliestTime,
    );
  if (!flight) throw new Error(`The feed has no departure after ${earliestTime.toISOString()}`);
  return flight;
}
