import type { Direction, Flight, FlightList } from "@leylek/shared";
import { useMemo } from "react";

import { useNow } from "../context/NowContext";
import { getOldestCheckTime } from "../lib/feedCheckTimes";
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

/** A flight retimed to another date is in two lists until both have refreshed; the newer wins. */
function mergeFlightLists(lists: (FlightList | undefined)[]): Flight[] {
  const flightsById = new Map<string, Flight>();
  for (const flight of lists.flatMap((list) => list?.flights ?? [])) {
    const otherCopy = flightsById.get(flight.id);
    if (!otherCopy || otherCopy.updatedAt < flight.updatedAt) flightsById.set(flight.id, flight);
  }
  return [...flightsById.values()];
}

export function useFlightLists(directions: readonly Direction[]): FlightListsState {
  const resources = getListedFlightResources(directions, useNow());
  const states = useResources(resources);
  const lists = useStableArray(states.map((state) => state.data));
  const flights = useMemo(() => mergeFlightLists(lists), [lists]);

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
