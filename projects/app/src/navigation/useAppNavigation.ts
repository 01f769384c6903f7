import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback } from "react";

import type { RootStackParamList } from "./types";

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** The function is stable, so that memoized flight rows do not render again. */
export function useOpenFlight(): (flightId: string, flightNumber: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (flightId, flightNumber) => navigation.navigate("FlightDetail", { flightId, flightNumber }),
    [navigation],
  );
}

/** The function is stable, so that memoized place rows do not render again. */
export function useOpenPlace(): (placeId: string) => void {
  const navigation = useAppNavigation();
  return useCallback((placeId) => navigation.navigate("PlaceDetail", { placeId }), [navigation]);
}
