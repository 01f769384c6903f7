import * as z from "zod";

import { isoTimeSchema, localizedTextSchema } from "./common";

export const airlineSchema = z.object({
  iataCode: z.string().nullable(),
  icaoCode: z.string().nullable(),
  name: localizedTextSchema,
  logoUrl: z.string(),
});
export type Airline = z.infer<typeof airlineSchema>;

export const airlineListSchema = z.object({
  airlines: z.array(airlineSchema),
  updatedAt: isoTimeSchema,
});
export type AirlineList = z.infer<typeof airlineListSchema>;
