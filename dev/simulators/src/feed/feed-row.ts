import { type Direction, type Instant, type Scope, toAirportIsoTime } from "@leylek/shared";
import * as z from "zod";

/** Istanbul time with no offset: `2027-01-09T14:50:00`. */
export const FEED_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/;

const feedTimeSchema = z.string().regex(FEED_TIME_PATTERN, "expected YYYY-MM-DDTHH:mm:ss");

export const wireRowSchema = z.strictObject({
  /** 0 for an arrival, 1 for a departure. */
  flightNature: z.literal([0, 1]),
  isInternational: z.literal([0, 1]),
  flightNumber: z.string(),
  airlineCode: z.string(),
  airlineName: z.string(),
  fromCityCode: z.string(),
  fromCityName: z.string(),
  toCityCode: z.string(),
  toCityName: z.string(),
  scheduledDatetime: feedTimeSchema,
  estimatedDatetime: feedTimeSchema,
  remark: z.string(),
  remarkCode: z.string().optional(),
  baggageRemark: z.string().optional(),
  gate: z.string(),
  carousel: z.string(),
  counter: z.string().optional(),
  codeshare: z.array(z.string()).nullish(),
});
/** A row as the feed sends it. The server parses it into a FeedRow. */
export type WireRow = z.infer<typeof wireRowSchema>;

export function toFeedTime(instant: Instant): string {
  return toAirportIsoTime(instant).slice(0, 19);
}

export function getRowDirection(row: WireRow): Direction {
  return row.flightNature === 1 ? "departure" : "arrival";
}

export function getRowScope(row: WireRow): Scope {
  return row.isInternational === 1 ? "international" : "domestic";
}

/**
 * TK0001 to New York, scheduled for 14:50 on Saturday 9 January 2027.
 * `estimatedDatetime` defaults to `scheduledDatetime`.
 */
export function buildFeedRow(overrides: Partial<WireRow> = {}): WireRow {
  const scheduledDatetime = overrides.scheduledDatetime ?? "2027-01-09T14:50:00";
  return {
    flightNature: 1,
    isInternational: 1,
    flightNumber: "TK0001",
    airlineCode: "TK",
    airlineName: "Turkish Airlines",
    fromCityCode: "IST",
    fromCityName: "İSTANBUL",
    toCityCode: "JFK",
    toCityName: "NEW YORK (JFK)",
    scheduledDatetime,
    estimatedDatetime: scheduledDatetime,
    remark: "",
    gate: "",
    carousel: "",
    counter: "",
    codeshare: null,
    ...overrides,
  };
}

/** LH1300 from Frankfurt, scheduled for 18:05 on Saturday 9 January 2027. */
export function buildArrivalFeedRow(overrides: Partial<WireRow> = {}): WireRow {
  return buildFeedRow({
    flightNature: 0,
    flightNumber: "LH1300",
    airlineCode: "LH",
    airlineName: "Lufthansa",
    fromCityCode: "FRA",
    fromCityName: "FRANKFURT",
    toCityCode: "IST",
    toCityName: "İSTANBUL",
    scheduledDatetime: "2027-01-09T18:05:00",
    ...overrides,
  });
}
