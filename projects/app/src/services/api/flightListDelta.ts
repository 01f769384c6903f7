import {
  applyFlightListDelta,
  applyFlightPatches,
  type FlightList,
  flightListDeltaSchema,
  type FlightListQuery,
  flightListSchema,
  flightSchema,
} from "@leylek/shared";
import * as z from "zod";

import { keepValidRecords } from "./resource";

export interface CachedFlightList extends FlightList {
  /** True when the server's list has had a flight that this app version could not parse. */
  hasSkippedFlights: boolean;
}

const validFlightsSchema = keepValidRecords(flightSchema);
const recordsSchema = z.array(z.looseObject({ id: z.string() }));
const listSchema = flightListSchema.extend({
  flights: z.array(z.unknown()),
  hasSkippedFlights: z.boolean().default(false),
});
const deltaSchema = flightListDeltaSchema.extend({
  flights: recordsSchema,
  patches: recordsSchema.default([]),
});
const deltaMarkerSchema = flightListDeltaSchema.pick({ isDelta: true });

function parseFullList(body: unknown): CachedFlightList {
  const list = listSchema.parse(body);
  const flights = validFlightsSchema.parse(list.flights);
  const hasSkippedFlights = list.hasSkippedFlights || flights.length < list.flights.length;
  return { ...list, flights, hasSkippedFlights };
}

function mergeDelta(body: unknown, cachedList: CachedFlightList): CachedFlightList {
  const { patches, ...delta } = deltaSchema.parse(body);
  const records = [...delta.flights, ...applyFlightPatches(cachedList.flights, patches)];
  const flights = validFlightsSchema.parse(records);
  // A changed flight that this app version cannot parse is removed, not left with its old gate.
  const removedIds = [...delta.removedIds, ...records.map(({ id }) => id)];
  return {
    ...applyFlightListDelta(cachedList, { ...delta, flights, removedIds }),
    hasSkippedFlights: cachedList.hasSkippedFlights || flights.length < records.length,
  };
}

/** `body` is a full list, a delta to `cachedList`, or a stored CachedFlightList. */
export function parseFlightList(body: unknown, cachedList?: CachedFlightList): CachedFlightList {
  if (!deltaMarkerSchema.safeParse(body).success) return parseFullList(body);
  if (!cachedList) throw new Error("Received a flight list delta without a cached list");
  return mergeDelta(body, cachedList);
}

/** A patch cannot restore a skipped flight, so a list with one asks for whole flights. */
export function getDeltaParameters({
  revision,
  hasSkippedFlights,
}: CachedFlightList): Pick<FlightListQuery, "sinceRevision" | "deltaFormat"> {
  return { sinceRevision: revision, ...(!hasSkippedFlights && { deltaFormat: "patches" }) };
}
