import { findSavedFlight, type FlightChangeEvent } from "@leylek/shared";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { useSavedFlights } from "../context/SavedFlightsContext";
import { type FlightCopy, selectNewestCopy } from "../lib/flightCopies";
import { findListedCopies } from "../services/api/flightQueries";
import { getFlightDetailResource } from "../services/api/flightResources";
import { useResource } from "./useResource";
import { useStableOfflineState } from "./useStableOfflineState";

interface FlightState {
  copy: FlightCopy | undefined;
  changeEvents: FlightChangeEvent[];
  isOffline: boolean;
  isNotFound: boolean;
  /** True until the first request for the flight succeeds or fails. Later polls do not set it. */
  isUpdating: boolean;
  refresh: () => Promise<unknown>;
}

/** Returns the newest copy of a flight that the phone has, so it opens at once and offline. */
export function useFlight(flightId: string): FlightState {
  const queryClient = useQueryClient();
  const savedFlight = findSavedFlight(useSavedFlights(), flightId);
  const { data, feedCheckedAt, isOffline, isNotFound, isFetching, refresh } = useResource(
    getFlightDetailResource(flightId),
  );
  const isStillOffline = useStableOfflineState(isOffline, isFetching);
  const [refreshedFlightId, setRefreshedFlightId] = useState<string>();
  if (!isFetching && refreshedFlightId !== flightId) setRefreshedFlightId(flightId);
  const isUpdating = refreshedFlightId !== flightId && !isOffline;

  const copy = selectNewestCopy([
    data && { flight: data.flight, feedCheckedAt },
    ...findListedCopies(queryClient, flightId),
    savedFlight,
  ]);
  return {
    copy,
    changeEvents: data?.changeEvents ?? [],
    // Without a copy, Retry shows the skeleton while its request is in progress.
    isOffline: copy ? isStillOffline : isOffline,
    isNotFound,
    isUpdating,
    refresh,
  };
}
