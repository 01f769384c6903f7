import type { FlightDetail, FlightList } from "@leylek/shared";
import type { QueryClient } from "@tanstack/react-query";

import type { Unsubscribe } from "../../dependencies";
import type { FlightCopy } from "../../lib/feedCheckTimes";
import type { ResourceCopy } from "./resource";

const FLIGHT_PATH_PATTERN = /^\/flights[/?]/;

/** Calls `handler` with the flights of every list and detail response, whichever screen asked. */
export function subscribeToFlightResponses(
  queryClient: QueryClient,
  handler: (copies: FlightCopy[]) => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    // A manual update is a copy from the SQLite cache, not a response.
    if (event.type !== "updated" || event.action.type !== "success" || event.action.manual) return;
    const [path] = event.query.queryKey as [string];
    if (!FLIGHT_PATH_PATTERN.test(path)) return;

    const { data, feedCheckedAt } = event.action.data as ResourceCopy<FlightList | FlightDetail>;
    const flights = "flights" in data ? data.flights : [data.flight];
    handler(flights.map((flight) => ({ flight, feedCheckedAt })));
  });
}
