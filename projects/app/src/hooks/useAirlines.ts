import { type Airline, type CodeshareRef, findAirline } from "@leylek/shared";
import { useCallback } from "react";

import { useLocalization } from "../i18n/useLocalization";
import { AIRLINES_RESOURCE } from "../services/api/flightResources";
import { useResource } from "./useResource";

const NO_AIRLINES: Airline[] = [];

export function useAirlines(): Airline[] {
  return useResource(AIRLINES_RESOURCE).data?.airlines ?? NO_AIRLINES;
}

/** Returns a function that names a carrier in the app's language. */
export function useAirlineNames(): (carrier: CodeshareRef) => string {
  const airlines = useAirlines();
  const { localize } = useLocalization();
  return useCallback(
    (carrier) => {
      const airline = findAirline(airlines, carrier.carrierCode);
      return airline ? localize(airline.name) : carrier.airlineName;
    },
    [airlines, localize],
  );
}
