import { findPlacesNearGate, type Flight, type NearbyPlace } from "@leylek/shared";
import { useMemo } from "react";

import { useNow } from "../context/NowContext";
import { PLACES_RESOURCE } from "../services/api/contentResources";
import { useSecondaryData } from "./useResource";

/** Empty without a departure or its gate, and once boarding starts. */
export function usePlacesNearGate(flight: Flight | undefined): NearbyPlace[] {
  const now = useNow();
  const places = useSecondaryData(PLACES_RESOURCE)?.places;
  return useMemo(
    () => (flight && places ? findPlacesNearGate(places, flight, now) : []),
    [places, flight, now],
  );
}
