import { type Direction, formatFlightNumber, type Scope } from "@leylek/shared";
import { minutesInDay, minutesInHour } from "date-fns/constants";

import { createRandom } from "./random";
import { CODESHARE_PARTNERS, HOURLY_WEIGHTS, ROUTE_GROUPS, type RouteGroup } from "./route-table";

const HOME_CARRIER_CODE = "TK";
const SLOT_MINUTES = 5;
const FIRST_CODESHARE_NUMBER = 4000;
const CODESHARE_PROBABILITY = 0.4;
const PARTNER_PROBABILITY = 0.13;
const COPY_SUFFIXES = ["", "A", "B", "C", "D", "E", "F", "G", "H", "J"];

export interface ScheduledFlight {
  direction: Direction;
  scope: Scope;
  carrierCode: string;
  flightNumber: string;
  airportCode: string;
  minuteOfDay: number;
  codeshareNumbers: string[];
}

/** The departures that the documentation and the tests name. They always run to plan. */
export const FIXED_FLIGHTS: ScheduledFlight[] = [
  {
    direction: "departure",
    scope: "international",
    carrierCode: "TK",
    flightNumber: "TK0001",
    airportCode: "JFK",
    minuteOfDay: 14 * minutesInHour + 50,
    codeshareNumbers: ["XX5001", "B66938", "SQ6221"],
  },
  // The server learns the name of the fictional partner XX from a flight that it operates.
  {
    direction: "departure",
    scope: "international",
    carrierCode: "XX",
    flightNumber: "XX0101",
    airportCode: "LIS",
    minuteOfDay: 17 * minutesInHour + 25,
    codeshareNumbers: [],
  },
];

function createFlightNumber(carrierCode: string, number: number): string {
  return formatFlightNumber({ carrierCode, digits: String(number), suffix: "" });
}

/** Returns the slot by which `quantile` (0 to 1) of the day's traffic has passed. */
function getMinuteOfDay(hourlyWeights: number[], quantile: number): number {
  const weightedHours = hourlyWeights.flatMap((weight, hour) => Array<number>(weight).fill(hour));
  const position = quantile * weightedHours.length;
  const hours = (weightedHours[Math.floor(position)] ?? 0) + (position % 1);
  return Math.floor((hours * minutesInHour) / SLOT_MINUTES) * SLOT_MINUTES;
}

function expandRouteGroup(group: RouteGroup): ScheduledFlight[] {
  const [carrierCode, firstNumber, region, routes] = group;
  const roundTrips = Object.entries(routes).flatMap(([frequency, airportCodes]) => {
    const dailyCount = Number(frequency);
    return airportCodes.split(" ").flatMap((airportCode) =>
      Array.from({ length: dailyCount }, (_, dailyIndex) => ({
        airportCode,
        dailyIndex,
        dailyCount,
      })),
    );
  });

  return roundTrips.flatMap(({ airportCode, dailyIndex, dailyCount }, tripIndex) =>
    (["departure", "arrival"] as const).map((direction, legIndex) => {
      const flightNumber = createFlightNumber(carrierCode, firstNumber + 2 * tripIndex + legIndex);
      // Each daily flight of a route falls in its own share of the day.
      const quantile = (dailyIndex + createRandom(flightNumber).getFraction("time")) / dailyCount;
      return {
        direction,
        scope: region === "domestic" ? "domestic" : "international",
        carrierCode,
        flightNumber,
        airportCode,
        minuteOfDay: getMinuteOfDay(HOURLY_WEIGHTS[region][direction], quantile),
        codeshareNumbers: [],
      };
    }),
  );
}

function selectPartners({ carrierCode, airportCode, scope }: ScheduledFlight): string[] {
  const random = createRandom(`${carrierCode} ${airportCode}`);
  if (scope === "domestic" || !random.getBoolean("codeshare", CODESHARE_PROBABILITY)) return [];
  if (carrierCode !== HOME_CARRIER_CODE) return [HOME_CARRIER_CODE];
  return CODESHARE_PARTNERS.filter((code) => random.getBoolean(code, PARTNER_PROBABILITY));
}

function addCodeshares(flight: ScheduledFlight, flightIndex: number): ScheduledFlight {
  const codeshareNumbers = selectPartners(flight).map((carrierCode) =>
    createFlightNumber(carrierCode, FIRST_CODESHARE_NUMBER + flightIndex),
  );
  return { ...flight, codeshareNumbers };
}

/**
 * Returns the flights that run every day, `scale` times over. Each further copy of a flight has a
 * suffix letter and runs one minute later.
 */
export function createSchedule(scale: number): ScheduledFlight[] {
  if (!Number.isInteger(scale) || scale < 1 || scale > COPY_SUFFIXES.length) {
    throw new Error(
      `scale must be an integer from 1 to ${COPY_SUFFIXES.length}, received ${scale}`,
    );
  }
  const flights = [...FIXED_FLIGHTS, ...ROUTE_GROUPS.flatMap(expandRouteGroup).map(addCodeshares)];
  return COPY_SUFFIXES.slice(0, scale).flatMap((suffix, copyIndex) =>
    flights.map((flight) => ({
      ...flight,
      flightNumber: flight.flightNumber + suffix,
      minuteOfDay: (flight.minuteOfDay + copyIndex) % minutesInDay,
      codeshareNumbers: flight.codeshareNumbers.map((number) => number + suffix),
    })),
  );
}
