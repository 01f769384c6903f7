import * as z from "zod";

import { flightSchema, isoTimeSchema } from "../models";

export const savedFlightSchema = z.object({
  /** A full copy, so that the flight opens offline and after it has left the feed. */
  flight: flightSchema,
  /** The time of the last feed read that confirmed `flight`. */
  feedCheckedAt: isoTimeSchema.nullable(),
  /** The number that the traveller searched: the operating number or a codeshare. */
  savedNumber: z.string(),
  alertsOn: z.boolean(),
  createdAt: isoTimeSchema,
});
export type SavedFlight = z.infer<typeof savedFlightSchema>;

export function findSavedFlight(
  savedFlights: readonly SavedFlight[],
  flightId: string,
): SavedFlight | undefined {
  return savedFlights.find(({ flight }) => flight.id === flightId);
}
