import {
  type AirlineList,
  airlineListSchema,
  airlineSchema,
  applyFlightListDelta,
  type Direction,
  flightChangeEventSchema,
  type FlightDetail,
  flightDetailSchema,
  type FlightList,
  flightListDeltaSchema,
  flightListSchema,
  flightSchema,
  getAirportDate,
} from "@leylek/shared";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import * as z from "zod";

import { keepValidRecords, type Resource } from "./resource";

export const FLIGHT_LIST_PATH_PREFIX = "/flights?";
export const FLIGHT_DETAIL_PATH_PREFIX = "/flights/";

/** Today first, as it is needed first. Yesterday's list holds flights delayed past midnight. */
const LISTED_DAY_OFFSETS = [0, 1, -1];

const LIVE_DATA_POLICY = { maxAgeMs: 0, refreshIntervalMs: millisecondsInMinute };

const listSchema = flightListSchema.extend({ flights: keepValidRecords(flightSchema) });
const deltaIdsSchema = flightListDeltaSchema.extend({
  flights: z.array(flightSchema.pick({ id: true })),
});
const deltaMarkerSchema = flightListDeltaSchema.pick({ isDelta: true });
const detailSchema = flightDetailSchema.extend({
  changeEvents: keepValidRecords(flightChangeEventSchema),
});
const airlinesSchema = airlineListSchema.extend({ airlines: keepValidRecords(airlineSchema) });

function parseFlightList(body: unknown, cachedList?: FlightList): FlightList {
  const list = listSchema.parse(body);
  if (!deltaMarkerSchema.safeParse(body).success) return list;
  if (!cachedList) throw new Error("Received a flight list delta without a cached list");

  // A changed flight that this app version cannot parse is removed, not left with its old gate.
  const delta = deltaIdsSchema.parse(body);
  const removedIds = [...delta.removedIds, ...delta.flights.map((flight) => flight.id)];
  return applyFlightListDelta(cachedList, { ...list, removedIds, isDelta: true });
}

/** Both scopes are fetched, so that the scope filter also works offline. */
export function getFlightListResource(direction: Direction, date: string): Resource<FlightList> {
  return {
    path: `${FLIGHT_LIST_PATH_PREFIX}direction=${direction}&day=${date}`,
    parseBody: parseFlightList,
    getDeltaParameters: (cachedList) => ({ sinceRevision: cachedList.revision }),
    ...LIVE_DATA_POLICY,
  };
}

/** Returns the lists from which Today, Tomorrow and search are composed. */
export function getListedFlightResources(
  directions: readonly Direction[],
  now: Date,
): Resource<FlightList>[] {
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
