import { type Flight, groupSavedFlights, isBeforeBoarding, type NearbyPlace } from "@leylek/shared";

import { useNow } from "../context/NowContext";
import { useSavedFlights } from "../context/SavedFlightsContext";
import { usePlacesNearGate } from "./usePlacesNearGate";

export interface NearGateFilter {
  flight: Flight;
  nearbyPlaces: NearbyPlace[];
  isSelected: boolean;
}

/**
 * Returns the filter for the saved flight `selectedFlightId`, or else for the next saved departure.
 * Null when that flight has no gate, and once its boarding starts.
 */
export function useNearGateFilter(selectedFlightId: string | undefined): NearGateFilter | null {
  const now = useNow();
  const departures = groupSavedFlights(useSavedFlights(), now).upcoming.filter(({ flight }) =>
    isBeforeBoarding(flight, now),
  );
  const selectedDeparture = departures.find(({ flight }) => flight.id === selectedFlightId);
  const departure = selectedDeparture ?? departures[0];
  const nearbyPlaces = usePlacesNearGate(departure?.flight);
  if (!departure || nearbyPlaces.length === 0) return null;
  return { flight: departure.flight, nearbyPlaces, isSelected: departure === selectedDeparture };
}
