import { findSavedFlight, parseFlightState } from "@leylek/shared";
import { type NavigationContainerRef, StackActions } from "@react-navigation/native";
import { noop, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useSavedFlights, useSavedFlightStore } from "../context/SavedFlightsContext";
import { useServices } from "../context/ServicesContext";
import { createResourceQuery } from "../services/api/fetchPolicy";
import { FLIGHT_LIST_FILTER } from "../services/api/flightQueries";
import { getFlightDetailResource } from "../services/api/flightResources";
import type { PushNotification } from "../services/push/types";
import type { RootStackParamList } from "./types";

/** Applies the state of each push message, refetches its flight, and opens it on a tap once `isReady`. */
export function usePushNotifications(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const savedFlights = useSavedFlights();
  const savedFlightStore = useSavedFlightStore();

  async function refreshFlight(flightId: string): Promise<void> {
    const query = createResourceQuery(getFlightDetailResource(flightId), services);
    // A request in progress may have been answered before the change.
    await queryClient.cancelQueries({ queryKey: query.queryKey });
    // The screens show a failure through the state of the query.
    await queryClient.query(query).catch(noop);
    await queryClient.invalidateQueries(FLIGHT_LIST_FILTER);
  }

  function openFlight(flightId: string): void {
    const params = { flightId, flightNumber: findSavedFlight(savedFlights, flightId)?.savedNumber };
    const route = navigation.getCurrentRoute();
    const isOpen = route?.name === "FlightDetail" && route.params.flightId === flightId;
    if (isOpen) navigation.navigate("FlightDetail", params);
    else navigation.dispatch(StackActions.push("FlightDetail", params));
  }

  const handleNotification = useEffectEvent(
    ({ flightId, flightState, action }: PushNotification) => {
      const pushedState = flightState && parseFlightState(flightState);
      if (pushedState) void savedFlightStore.applyPushedState(flightId, pushedState);
      // A launch or a return to the app already refetches the visible flights.
      if (action !== "presented") void refreshFlight(flightId);
      if (action === "opened") openFlight(flightId);
    },
  );

  const { pushGateway } = services;
  useEffect(() => {
    if (!isReady) return;
    return pushGateway.onNotification((notification) => handleNotification(notification));
  }, [pushGateway, isReady]);
}
