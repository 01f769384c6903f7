import type { Direction, Flight, FlightList } from "@leylek/shared";
import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { useNow } from "../context/NowContext";
import { useSavedFlights } from "../context/SavedFlightsContext";
import { getOldestCheckTime } from "../lib/feedCheckTimes";
import { listDetailFlights } from "../services/api/flightQueries";
import { getFlightListResource, getListedFlightResources } from "../services/api/flightResources";
import { useResources } from "./useResource";
import { useStableArray } from "./useStableArray";

export interface FlightListsState {
  /** Yesterday's, today's and tomorrow's flights, from the lists that have loaded. */
  flights: Flight[];
  hasList: (direction: Direction, date: string) => boolean;
  hasAllLists: boolean;
  feedCheckedAt: string | null;
  isOffline: boolean;
  refresh: () => Promise<unknown>;
}

/**
 * Returns the newest copy of each flight in `lists`. A flight retimed to another date is in two
 * lists until both have refreshed, and `otherCopies` can have arrived after its list.
 */
function mergeFlightLists(lists: (FlightList | undefined)[], otherCopies: Flight[]): Flight[] {
  const flightsById = new Map<string, Flight>();

  function keepNewestCopy(flight: Flight): void {
    const keptCopy = flightsById.get(flight.id);
    if (!keptCopy || keptCopy.updatedAt < flight.updatedAt) flightsById.set(flight.id, flight);
  }

  for (const list of lists) list?.flights.forEach(keepNewestCopy);
  otherCopies.filter(({ id }) => flightsById.has(id)).forEach(keepNewestCopy);
  return [...flightsById.values()];
}

export function useFlightLists(directions: readonly Direction[]): FlightListsState {
  const resources = getListedFlightResources(directions, useNow());
  const states = useResources(resources);
  const lists = useStableArray(states.map((state) => state.data));
  const savedCopies = useSavedFlights().map(({ flight }) => flight);
  const detailCopies = listDetailFlights(useQueryClient());
  const otherCopies = useStableArray([...savedCopies, ...detailCopies]);
  const flights = useMemo(() => mergeFlightLists(lists, otherCopies), [lists, otherCopies]);

  return {
    flights,
    hasList(direction, date) {
      const { path } = getFlightListResource(direction, date);
      return resources.some((resource, index) => resource.path === path && lists[index]);
    },
    hasAllLists: !lists.includes(undefined),
    feedCheckedAt: getOldestCheckTime(states.map((state) => state.feedCheckedAt)),
    isOffline: states.some((state) => state.isOffline),
    refresh: () => Promise.all(states.map((state) => state.refresh())),
  };
}
