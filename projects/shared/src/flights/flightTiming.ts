import type { Flight } from "../models";

type FlightTimes = Pick<Flight, "scheduledTime" | "estimatedTime" | "actualTime">;

export function getEffectiveTime(flight: FlightTimes): string {
  return flight.actualTime ?? flight.estimatedTime ?? flight.scheduledTime;
}
