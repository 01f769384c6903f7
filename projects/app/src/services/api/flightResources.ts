import {
  type AirlineList,
  airlineListSchema,
  airlineSchema,
  type Direction,
  flightChangeEventSchema,
  type FlightDetail,
  flightDetailSchema,
  getAirportDate,
} from "@leylek/shared";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { type CachedFlightList, getDeltaParameters, parseFlightList } from "./flightListDelta";
import { keepValidRecords, type Resource } from "./resource";

export const FLIGHT_LIST_PATH_PREFIX = "/flights?";
export const FLIGHT_DETAIL_PATH_PREFIX = "/flights/";

/** Today first, as it is needed first. Yesterday's list holds flights delayed past midnight. */
const LISTED_DAY_OFFSETS = [0, 1, -1];

const LIVE_DATA_POLICY = { maxAgeMs: 0, refreshIntervalMs: millisecondsInMinute };

const detailSchema = flightDetailSchema.extend({
  changeEvents: keepValidRecords(flightChangeEventSchema),
});
const airlinesSchema = airlineListSchema.extend({ airlines: keepValidRecords(airlineSchema) });

/** Both scopes are fetched, so that the scope filter also works offline. */
export function getFlightListResource(
  direction: Direction,
  date: string,
): Resource<CachedFlightList> {
  return {
    path: `${FLIGHT_LIST_PATH_PREFIX}direction=${direction}&day=${date}`,
    parseBody: parseFlightList,
    getDeltaParameters,
    ...LIVE_DATA_POLICY,
  };
}

/** Returns the lists from which Today, Tomorrow and search are composed. */
export function getListedFlightResources(
  directions: readonly Direction[],
  now: Date,
): Resource<CachedFlightList>[] {
  return LISTED_DAY_OFFSETS.flatMap((dayOffset) =>
    directions.map((direction) => getFlightListResource(direction, getAirportDate(now, dayOffset))),
  );
}

export function getFlightDetailResource(flightId: string): Resource<FlightDetail> {
  return {
    path: FLIGHT_DETAIL_PATH_PREFIX + encodeURIComponent(flightId),
    parseBody: (body) => detailSchema.parse(body),
    ...LIVE_DATA_POLICY,
  };
}

export const AIRLINES_RESOURCE: Resource<AirlineList> = {
  path: "/airlines",
  parseBody: (body) => airlinesSchema.parse(body),
  maxAgeMs: millisecondsInHour,
};
