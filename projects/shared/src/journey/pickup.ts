import { getEffectiveTime, isCancelledOrDiverted } from "../flights";
import type { Flight } from "../models";
import { JOURNEY_MINUTES, type MinuteRange, shiftByMinutes } from "./durations";

/** When the passengers should reach the arrivals hall: in minutes after landing, and as ISO times. */
export interface PickupWindow extends MinuteRange {
  startTime: string;
  endTime: string;
}

/** Returns null for a departure, and for a cancelled or diverted arrival. */
export function getPickupWindow(flight: Flight): PickupWindow | null {
  if (flight.direction !== "arrival" || isCancelledOrDiverted(flight)) return null;
  const landingTime = getEffectiveTime(flight);
  const range = JOURNEY_MINUTES.landingToArrivalsHall[flight.scope];
  return {
    ...range,
    startTime: shiftByMinutes(landingTime, range.minMinutes),
    endTime: shiftByMinutes(landingTime, range.maxMinutes),
  };
}
