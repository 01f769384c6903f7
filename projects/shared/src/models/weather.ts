import * as z from "zod";

import { isoTimeSchema } from "./common";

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
