import type { Flight, FlightDetail, FlightList } from "@leylek/shared";
import type { QueryClient, QueryFilters } from "@tanstack/react-query";

import type { Unsubscribe } from "../../dependencies";
import type { FlightCopy } from "../../lib/flightCopies";
import { FLIGHT_DETAIL_PATH_PREFIX, FLIGHT_LIST_PATH_PREFIX } from "./flightResources";
import type { ResourceCopy } from "./resource";

function createPathFilter(pathPrefix: string): QueryFilters {
  return { predicate: ({ queryKey }) => String(queryKey[0]).startsWith(pathPrefix) };
}

export const FLIGHT_LIST_FILTER = createPathFilter(FLIGHT_LIST_PATH_PREFIX);
const FLIGHT_DETAIL_FILTER = createPathFilter(FLIGHT_DETAIL_PATH_PREFIX);

/** Returns the copy of a flight from each list in memory that has it. */
export function findListedCopies(queryClient: QueryClient, flightId: string): FlightCopy[] {
  const lists = queryClient.getQueriesData<ResourceCopy<FlightList>>(FLIGHT_LIST_FILTER);
  return lists.flatMap(([, list]) => {
    const flight = list?.data.flights.find((candidate) => candidate.id === flightId);
    return list && flight ? [{ flight, feedCheckedAt: list.feedCheckedAt }] : [];
  });
}

/** Returns the flight of each detail response in memory. */
export function listDetailFlights(queryClient: QueryClient): Flight[] {
  const details = queryClient.getQueriesData<ResourceCopy<FlightDetail>>(FLIGHT_DETAIL_FILTER);
  return details.flatMap(([, detail]) => detail?.data.flight ?? []);
}

function isFlightPath(path: string): boolean {
  return path.startsWith(FLIGHT_LIST_PATH_PREFIX) || path.startsWith(FLIGHT_DETAIL_PATH_PREFIX);
}

/** Calls `handler` with the flights of every list and detail response, whichever screen asked. */
export function subscribeToFlightResponses(
  queryClient: QueryClient,
  handler: (copies: FlightCopy[]) => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    // A manual update is a copy from the SQLite cache, not a response.
    if (event.type !== "updated" || event.action.type !== "success" || event.action.manual) return;
    const [path] = event.query.queryKey as [string];
    if (!isFlightPath(path)) return;

    const { data, feedCheckedAt } = event.action.data as ResourceCopy<FlightList | FlightDetail>;
    const flights = "flights" in data ? data.flights : [data.flight];
    handler(flights.map((flight) => ({ flight, feedCheckedAt })));
  });
}
