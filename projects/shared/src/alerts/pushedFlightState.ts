import type * as z from "zod";

import { flightSchema } from "../models";

const pushedFlightStateSchema = flightSchema.pick({
  status: true,
  passengerInstruction: true,
  scheduledTime: true,
  estimatedTime: true,
  checkInCounters: true,
  gate: true,
  previousGate: true,
  carousel: true,
  previousCarousel: true,
  updatedAt: true,
});

/** The part of a flight that a push message carries, so the app shows it without a request. */
export type PushedFlightState = z.infer<typeof pushedFlightStateSchema>;

/** Omits every other field of `flight`. */
export function serializeFlightState(flight: PushedFlightState): string {
  return JSON.stringify(flight, Object.keys(pushedFlightStateSchema.shape));
}

/** Returns null when `json` is malformed or has a value that this app version does not know. */
export function parseFlightState(json: string): PushedFlightState | null {
  try {
    return pushedFlightStateSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
