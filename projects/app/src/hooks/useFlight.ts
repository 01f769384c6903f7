import { findSavedFlight, type FlightChangeEvent, type FlightList } from "@leylek/shared";
import { type QueryClient, useQueryClient } from "@tanstack/react-query";

import { useSavedFlights } from "../context/SavedFlightsContext";
import { type FlightCopy, selectNewestCopy } from "../lib/feedCheckTimes";
import { FLIGHT_LIST_PATH_PREFIX, getFlightDetailResource } from "../services/api/flightResources";
import type { ResourceCopy } from "../services/api/resource";
import { useResource } from "./useResource";

interface FlightState {
  copy: FlightCopy | undefined;
  changeEvents: FlightChangeEvent[];
  isOffline: boolean;
  isNotFound: boolean;
  refresh: () => Promise<unknown>;
}

function findListedCopies(queryClient: QueryClient, flightId: string): FlightCopy[] {
  const lists = queryClient.getQueriesData<ResourceCopy<FlightList>>({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith(FLIGHT_LIST_PATH_PREFIX),
  });
  return lists.flatMap(([, list]) => {
    const flight = list?.data.flights.find((candidate) => candidate.id === flightId);
    return list && flight ? [{ flight, feedCheckedAt: list.feedCheckedAt }] : [];
  });
}

/** Returns the newest copy of a flight that the phone has, so it opens at once and offline. */
export function useFlight(flightId: string): FlightState {
  const queryClient = useQueryClient();
  const savedFlight = findSavedFlight(useSavedFlights(), flightId);
  const { data, feedCheckedAt, isOffline, isNotFound, refresh } = useResource(
    getFlightDetailResource(flightId),
  );
  const copy = selectNewestCopy([
    data && { flight: data.flight, feedCheckedAt },
    ...findListedCopies(queryClient, flightId),
    savedFlight,
  ]);
  return { copy, changeEvents: data?.changeEvents ?? [], isOffline, isNotFound, refresh };
}
