import { useSavedFlights } from "../context/SavedFlightsContext";
import { getOldestCheckTime } from "../lib/feedCheckTimes";
import { getFlightDetailResource } from "../services/api/flightResources";
import { useResources } from "./useResource";
import { useStableOfflineState } from "./useStableOfflineState";

interface SavedFlightPolling {
  isOffline: boolean;
  feedCheckedAt: string | null;
  refresh: () => Promise<unknown>;
}

/** Refreshes every saved flight while the screen is visible. */
export function useSavedFlightPolling(): SavedFlightPolling {
  const savedFlights = useSavedFlights();
  const states = useResources(savedFlights.map(({ flight }) => getFlightDetailResource(flight.id)));
  const isOffline = useStableOfflineState(
    states.some((state) => state.isOffline),
    states.some((state) => state.isFetching),
  );
  // A flight that has left the feed must not make the others look out of date.
  const liveFlights = savedFlights.filter((_savedFlight, index) => !states[index]?.isNotFound);
  const checkedFlights = liveFlights.length > 0 ? liveFlights : savedFlights;

  return {
    isOffline,
    feedCheckedAt: getOldestCheckTime(checkedFlights.map(({ feedCheckedAt }) => feedCheckedAt)),
    refresh: () => Promise.all(states.map((state) => state.refresh())),
  };
}
