import {
  AIRPORT_UTC_OFFSET,
  type CodeshareRef,
  formatFlightNumber,
  parseFlightNumber,
  toAirportIsoTime,
} from "@leylek/shared";
import { millisecondsInWeek } from "date-fns/constants";
import { uniqBy } from "es-toolkit";
import * as z from "zod";

import type { Board } from "./boards";
import { formatAirlineName, formatCityName } from "./proper-case";

const MAX_TEXT_LENGTH = 100;
const MAX_CODESHARE_COUNT = 50;
/** An estimate further than this from the schedule is a placeholder, such as year 1. */
const MAX_ESTIMATE_DISTANCE_MS = millisecondsInWeek;

type CarrierNumber = Pick<CodeshareRef, "carrierCode" | "flightNumber">;

/** A valid row of a board. Times are in the API's format, and an empty value is null. */
export interface FeedRow extends Board, CarrierNumber {
  airlineName: string | null;
  codeshares: CarrierNumber[];
  airportCode: string;
  cityName: string;
  scheduledTime: string;
  estimatedTime: string | null;
  checkInCounters: string | null;
  gate: string | null;
  carousel: string | null;
  remark: string | null;
  remarkCode: string | null;
  hasBaggageRemark: boolean;
}

export interface SkippedRow {
  /** Empty when the row has no valid flight number. */
  flightNumber: string;
  reason: string;
}

// PostgreSQL rejects NUL and unpaired surrogates, which would fail the ingest of all rows.
function sanitizeFeedText(text: string | null | undefined): string | null {
  const sanitizedText = (text ?? "").replace(/[\p{Cc}\p{Cs}\s]+/gu, " ").trim();
  return sanitizedText === "" || sanitizedText === "-" ? null : sanitizedText;
}

function parseCarrierNumber(value: unknown): CarrierNumber | null {
  const parts = typeof value === "string" ? parseFlightNumber(value) : null;
  return parts && { carrierCode: parts.carrierCode, flightNumber: formatFlightNumber(parts) };
}

const textSchema = z.string().max(MAX_TEXT_LENGTH).nullish().transform(sanitizeFeedText);

// The feed omits the UTC offset; its times are local times at +03:00.
export const feedTimeSchema = z.iso
  .datetime({ local: true })
  .refine((time) => !time.endsWith("Z"), "expected a local time")
  .transform((time) => toAirportIsoTime(time + AIRPORT_UTC_OFFSET));

const numberFieldSchema = z.object({
  flightNumber: z.preprocess(
    parseCarrierNumber,
    z.object({ carrierCode: z.string(), flightNumber: z.string() }, "expected a flight number"),
  ),
});

const wireRowSchema = numberFieldSchema.extend({
  airlineName: textSchema,
  codeshare: z.array(z.unknown()).max(MAX_CODESHARE_COUNT).nullish(),
  fromCityCode: textSchema,
  fromCityName: textSchema,
  toCityCode: textSchema,
  toCityName: textSchema,
  scheduledDatetime: feedTimeSchema.pipe(
    z.string().startsWith("20", "expected a year from 2000 to 2099"),
  ),
  estimatedDatetime: textSchema.pipe(feedTimeSchema.nullable()),
  counter: textSchema,
  gate: textSchema,
  carousel: textSchema,
  remark: textSchema,
  // The types of these two are unconfirmed, so another type does not invalidate the row.
  remarkCode: textSchema.catch(null),
  baggageRemark: textSchema.catch(null),
});
type WireRow = z.infer<typeof wireRowSchema>;

function getEstimatedTime({ scheduledDatetime, estimatedDatetime }: WireRow): string | null {
  if (estimatedDatetime === null) return null;
  const distanceMs = Math.abs(Date.parse(estimatedDatetime) - Date.parse(scheduledDatetime));
  return distanceMs > MAX_ESTIMATE_DISTANCE_MS ? null : estimatedDatetime;
}

function listCodeshares({ codeshare, flightNumber }: WireRow): CarrierNumber[] {
  const numbers = (codeshare ?? []).map(parseCarrierNumber).filter((number) => number !== null);
  return uniqBy(numbers, (number) => number.flightNumber).filter(
    (number) => number.flightNumber !== flightNumber.flightNumber,
  );
}

function describeSkippedRow(value: unknown, reason: string): SkippedRow {
  const number = numberFieldSchema.safeParse(value).data?.flightNumber;
  return { flightNumber: number?.flightNumber ?? "", reason };
}

export function parseFeedRow(value: unknown, board: Board): FeedRow | SkippedRow {
  const { data: wireRow, error } = wireRowSchema.safeParse(value);
  if (error) {
    const reasons = error.issues.map(
      ({ path, message }) => `${path.join(".") || "row"}: ${message}`,
    );
    return describeSkippedRow(value, reasons.join("; "));
  }

  const routeEnd = board.direction === "departure" ? "to" : "from";
  const airportCode = wireRow[`${routeEnd}CityCode`]?.toUpperCase();
  const cityName = wireRow[`${routeEnd}CityName`];
  if (airportCode === undefined) {
    return describeSkippedRow(value, `${routeEnd}CityCode: expected an airport code`);
  }

  return {
    ...board,
    ...wireRow.flightNumber,
    airlineName: wireRow.airlineName && formatAirlineName(wireRow.airlineName),
    codeshares: listCodeshares(wireRow),
    airportCode,
    cityName: cityName === null ? airportCode : formatCityName(cityName, board.scope),
    scheduledTime: wireRow.scheduledDatetime,
    estimatedTime: getEstimatedTime(wireRow),
    checkInCounters: wireRow.counter,
    gate: wireRow.gate,
    carousel: wireRow.carousel,
    remark: wireRow.remark,
    remarkCode: wireRow.remarkCode,
    hasBaggageRemark: wireRow.baggageRemark !== null,
  };
}

/** Equal for rows that describe the same flight. */
export function getRowKey({ direction, flightNumber, scheduledTime }: FeedRow): string {
  return `${direction}/${flightNumber}/${scheduledTime}`;
}
