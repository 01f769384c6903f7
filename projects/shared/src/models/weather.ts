import { millisecondsInHour } from "date-fns/constants";
import * as z from "zod";

import { isoTimeSchema } from "./common";

/** An older weather observation is neither served nor shown. */
export const MAX_OBSERVATION_AGE_MS = 2 * millisecondsInHour;

const conditionCodeSchema = z.enum([
  "clear",
  "partly_cloudy",
  "cloudy",
  "fog",
  "haze",
  "drizzle",
  "rain",
  "snow",
  "hail",
  "thunderstorm",
]);
export type ConditionCode = z.infer<typeof conditionCodeSchema>;

export const weatherSchema = z.object({
  tempC: z.number(),
  conditionCode: conditionCodeSchema,
  observedAt: isoTimeSchema,
  updatedAt: isoTimeSchema,
});
export type Weather = z.infer<typeof weatherSchema>;
