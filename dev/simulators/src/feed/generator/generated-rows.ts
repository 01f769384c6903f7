import { getAirportDate, getAirportMidnight } from "@leylek/shared";
import { startOfMinute } from "date-fns/startOfMinute";

import { buildArrivalFeedRow, buildFeedRow, toFeedTime, type WireRow } from "../feed-row";
import type { RowSource } from "../row-store";
import { type FlightPlan, type GeneratorOptions, planDay } from "./day-plan";
import { getFeedAirlineName, getFeedCityName } from "./feed-names";
import { getFlightProgress } from "./flight-progress";

function createRow(plan: FlightPlan, now: Date): WireRow {
  const fields: Partial<WireRow> = {
    isInternational: plan.scope === "international" ? 1 : 0,
    flightNumber: plan.flightNumber,
    airlineCode: plan.carrierCode,
    airlineName: getFeedAirlineName(plan.carrierCode),
    scheduledDatetime: toFeedTime(plan.scheduledTime),
    codeshare: plan.codeshareNumbers.length > 0 ? plan.codeshareNumbers : null,
    ...getFlightProgress(plan, now),
  };
  const { airportCode, counter } = plan;
  const cityName = getFeedCityName(airportCode);
  return plan.direction === "departure"
    ? buildFeedRow({ ...fields, toCityCode: airportCode, toCityName: cityName, counter })
    : buildArrivalFeedRow({ ...fields, fromCityCode: airportCode, fromCityName: cityName });
}

/** Returns the rows scheduled on `date` (`YYYY-MM-DD`), as the feed shows them at `now`. */
export function generateFeedRows(
  date: string,
  now: Date,
  options: GeneratorOptions = {},
): WireRow[] {
  return planDay(date, options).map((plan) => createRow(plan, now));
}

/** Returns the rows of each day that is one of `dayOffsets` days from the date of `now`. */
export function generateRowsForDays(
  now: Date,
  dayOffsets: number[],
  options: GeneratorOptions = {},
): WireRow[] {
  return dayOffsets.flatMap((dayOffset) =>
    generateFeedRows(getAirportDate(now, dayOffset), now, options),
  );
}

/** The rows change once a minute, so all the pages of that minute share one generated day. */
export function createGeneratedRowSource(getNow: () => Date, options: GeneratorOptions): RowSource {
  const rowsByDate = new Map<string, WireRow[]>();
  let cachedMinuteMs = 0;

  function listScheduledRows(date: string): WireRow[] {
    const minute = startOfMinute(getNow());
    if (minute.getTime() !== cachedMinuteMs) rowsByDate.clear();
    cachedMinuteMs = minute.getTime();
    const rows = rowsByDate.get(date) ?? generateFeedRows(date, minute, options);
    rowsByDate.set(date, rows);
    return rows;
  }

  // An estimate can cross midnight in either direction.
  return (date) =>
    [-1, 0, 1].flatMap((dayOffset) =>
      listScheduledRows(getAirportDate(getAirportMidnight(date), dayOffset)),
    );
}
