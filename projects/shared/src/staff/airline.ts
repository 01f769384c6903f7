import * as z from "zod";

import { airlineSchema } from "../models";
import { defineRequiredLocalizedText, defineText, versionSchema } from "./fields";
import { fileNameSchema } from "./image";

export const airlineUpdateSchema = z.object({
  name: defineRequiredLocalizedText(defineText(80), "name"),
  logoFileName: fileNameSchema,
  version: versionSchema,
});
export type AirlineUpdate = z.infer<typeof airlineUpdateSchema>;

export const staffAirlineSchema = airlineSchema.extend({
  code: z.string(),
  logoFileName: z.string(),
  /** False while `logoUrl` is a generated monogram. */
  hasLogo: z.boolean(),
  /** The stored flights that the airline operates. */
  flightCount: z.int(),
  version: z.int(),
});
export type StaffAirline = z.infer<typeof staffAirlineSchema>;

/** Those without a logo come first, then those with the most flights. */
export const staffAirlineListSchema = z.object({ airlines: z.array(staffAirlineSchema) });
export type StaffAirlineList = z.infer<typeof staffAirlineListSchema>;
