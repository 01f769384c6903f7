import * as z from "zod";

import { isoTimeSchema, localizedTextSchema } from "./common";

/** Response header with the time of the last successful feed read. Absent before the first read. */
export const FEED_CHECKED_AT_HEADER = "x-feed-checked-at";

export const directionSchema = z.enum(["departure", "arrival"]);
export type Direction = z.infer<typeof directionSchema>;

export const scopeSchema = z.enum(["international", "domestic"]);
export type Scope = z.infer<typeof scopeSchema>;

const scopeFilterSchema = z.enum(["all", ...scopeSchema.options]);
export type ScopeFilter = z.infer<typeof scopeFilterSchema>;

export const flightStatusSchema = z.enum([
  "scheduled",
  "on_time",
  "delayed",
  "boarding",
  "gate_closed",
  "departed",
  "landed",
  "baggage",
  "cancelled",
  "diverted",
]);
export type FlightStatus = z.infer<typeof flightStatusSchema>;

const passengerInstructionSchema = z.enum(["check_in_open", "go_to_gate", "last_call"]);
export type PassengerInstruction = z.infer<typeof passengerInstructionSchema>;

export const codeshareRefSchema = z.object({
  carrierCode: z.string(),
  flightNumber: z.string(),
  airlineName: z.string(),
  logoUrl: z.string(),
});
export type CodeshareRef = z.infer<typeof codeshareRefSchema>;

export const flightSchema = z.object({
  id: z.string(),
  direction: directionSchema,
  scope: scopeSchema,
  operatingCarrierCode: z.string(),
  /** The whole padded number, such as TK0001. */
  operatingFlightNumber: z.string(),
  airlineName: z.string(),
  logoUrl: z.string(),
  codeshares: z.array(codeshareRefSchema),
  /** The destination of a departure or the origin of an arrival. */
  airportCode: z.string(),
  cityName: localizedTextSchema,
  /** ISO 3166-1 alpha-2; null for an airport that the airport table lacks. */
  countryCode: z.string().nullable(),
  scheduledTime: isoTimeSchema,
  estimatedTime: isoTimeSchema.nullable(),
  actualTime: isoTimeSchema.nullable(),
  status: flightStatusSchema,
  passengerInstruction: passengerInstructionSchema.nullable(),
  terminal: z.string(),
  checkInCounters: z.string().nullable(),
  gate: z.string().nullable(),
  previousGate: z.string().nullable(),
  carousel: z.string().nullable(),
  previousCarousel: z.string().nullable(),
  updatedAt: isoTimeSchema,
});
export type Flight = z.infer<typeof flightSchema>;

export const flightChangeEventSchema = z.object({
  field: flightSchema
    .keyof()
    .extract([
      "status",
      "passengerInstruction",
      "scheduledTime",
      "estimatedTime",
      "checkInCounters",
      "gate",
      "carousel",
    ]),
  previousValue: z.string().nullable(),
  value: z.string().nullable(),
  changedAt: isoTimeSchema,
});
export type FlightChangeEvent = z.infer<typeof flightChangeEventSchema>;

export const flightListQuerySchema = z.object({
  direction: directionSchema,
  day: z.union([z.enum(["today", "tomorrow"]), z.iso.date()], {
    error: 'expected "today", "tomorrow" or a date as YYYY-MM-DD',
  }),
  scope: scopeFilterSchema.default("all"),
  sinceRevision: z.coerce.number().int().nonnegative().optional(),
  /** Lets the server send `patches` in a delta. */
  deltaFormat: z.literal("patches").optional(),
});
export type FlightListQuery = z.infer<typeof flightListQuerySchema>;

export const flightListSchema = z.object({
  flights: z.array(flightSchema),
  revision: z.int().nonnegative(),
  updatedAt: isoTimeSchema,
});
export type FlightList = z.infer<typeof flightListSchema>;

/** The fields of a flight that changed after `sinceRevision`. */
export const flightPatchSchema = flightSchema.partial().required({ id: true });
export type FlightPatch = z.infer<typeof flightPatchSchema>;

/** The flights that changed in, joined or left a flight list after `sinceRevision`. */
export const flightListDeltaSchema = flightListSchema.extend({
  patches: z.array(flightPatchSchema).optional(),
  removedIds: z.array(z.string()),
  isDelta: z.literal(true),
});
export type FlightListDelta = z.infer<typeof flightListDeltaSchema>;

export const flightDetailSchema = z.object({
  flight: flightSchema,
  /** Oldest first. */
  changeEvents: z.array(flightChangeEventSchema),
  updatedAt: isoTimeSchema,
});
export type FlightDetail = z.infer<typeof flightDetailSchema>;
