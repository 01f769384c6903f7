import * as z from "zod";

import { directionSchema, isoTimeSchema, scopeSchema } from "../models";

export const staffStatusSchema = z.object({
  /** The server's time, from which ages are measured. */
  now: isoTimeSchema,
  feed: z.object({
    checkedAt: isoTimeSchema.nullable(),
    lastError: z
      .object({
        direction: directionSchema,
        scope: scopeSchema,
        message: z.string(),
        occurredAt: isoTimeSchema,
      })
      .nullable(),
    /** This and `unknownRemarks` cover the last 24 h. */
    skippedRowCount: z.int(),
    unknownRemarks: z.array(z.object({ remark: z.string(), flightCount: z.int() })),
  }),
  flightsToday: z.object({ departureCount: z.int(), arrivalCount: z.int() }),
  weather: z.object({ isConfigured: z.boolean(), observedAt: isoTimeSchema.nullable() }),
  /** `sentCount` and `failedCount` cover the last 24 h. */
  alerts: z.object({ sentCount: z.int(), failedCount: z.int(), queuedCount: z.int() }),
});
export type StaffStatus = z.infer<typeof staffStatusSchema>;
