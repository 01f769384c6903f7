import {
  type Flight,
  isFlightFinished,
  isSavedFlightExpired,
  type SavedFlight,
} from "@leylek/shared";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";

import { reportError } from "../lib/reportError";
import { isFlightNotFoundError } from "../services/api/apiErrors";
import { createResourceQuery } from "../services/api/fetchPolicy";
import { subscribeToFlightResponses } from "../services/api/flightQueries";
import { getFlightDetailResource } from "../services/api/flightResources";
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

  // An unfinished flight may have been delayed by a day since it was stored, so it is kept until
  // the server has answered.
  async function removeExpiredFlight(flight: Flight): Promise<void> {
    const query = createResourceQuery(getFlightDetailResource(flight.id), services);
    const isStateKnown =
      isFlightFinished(flight) ||
      (await queryClient.query(query).then(() => true, isFlightNotFoundError));
    if (isStateKnown) await store.removeFlightIfExpired(flight.id, now);
  }

  const removeExpiredFlights = useEffectEvent(() => {
    for (const { flight } of savedFlights) {
      if (isSavedFlightExpired(flight, now)) removeExpiredFlight(flight).catch(reportError);
    }
  });
  useEffect(() => removeExpiredFlights(), [now]);

  return (
    <SavedFlightStoreContext value={store}>
      <SavedFlightsContext value={savedFlights}>{children}</SavedFlightsContext>
    </SavedFlightStoreContext>
  );
}
