import { isSavedFlightExpired, type SavedFlight } from "@leylek/shared";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";

import { reportError } from "../lib/reportError";
import { createResourceQuery } from "../services/api/fetchPolicy";
import { getFlightDetailResource } from "../services/api/flightResources";
import { subscribeToFlightResponses } from "../services/api/flightResponses";
import {
  createSavedFlightStore,
  type SavedFlightStore,
} from "../services/storage/savedFlightStore";
import { createRequiredContext } from "./createRequiredContext";
import { useNow } from "./NowContext";
import { useServices } from "./ServicesContext";

interface SavedFlightsProviderProps {
  initialFlights: SavedFlight[];
  children: ReactNode;
}

const [SavedFlightsContext, useSavedFlights] =
  createRequiredContext<SavedFlight[]>("SavedFlightsContext");
const [SavedFlightStoreContext, useSavedFlightStore] =
  createRequiredContext<SavedFlightStore>("SavedFlightStoreContext");
export { useSavedFlights, useSavedFlightStore };

/** Holds the saved flights, updates them from every flight response and removes expired ones. */
export function SavedFlightsProvider({
  initialFlights,
  children,
}: SavedFlightsProviderProps): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const now = useNow();
  const [savedFlights, setSavedFlights] = useState(initialFlights);
  const [store] = useState(() =>
    createSavedFlightStore(services.database, initialFlights, setSavedFlights),
  );

  useEffect(
    () => subscribeToFlightResponses(queryClient, (copies) => void store.updateFlights(copies)),
    [queryClient, store],
  );

  // The refresh finds a flight that was delayed by a day while the app was closed.
  const removeExpiredFlights = useEffectEvent(async () => {
    const queries = savedFlights
      .filter(({ flight }) => isSavedFlightExpired(flight, now))
      .map(({ flight }) => createResourceQuery(getFlightDetailResource(flight.id), services));
    await Promise.allSettled(queries.map((query) => queryClient.query(query)));
    await store.removeExpiredFlights(now);
  });
  useEffect(() => {
    removeExpiredFlights().catch(reportError);
  }, [now]);

  return (
    <SavedFlightStoreContext value={store}>
      <SavedFlightsContext value={savedFlights}>{children}</SavedFlightsContext>
    </SavedFlightStoreContext>
  );
}
