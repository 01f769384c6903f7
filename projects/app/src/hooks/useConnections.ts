import {
  assessConnection,
  type ConnectionAnswer,
  type ConnectionPlan,
  planConnections,
  type PlannedConnection,
  type SavedFlight,
} from "@leylek/shared";
import { useQuery } from "@tanstack/react-query";

import { useNow } from "../context/NowContext";
import { useSavedFlights } from "../context/SavedFlightsContext";
import { useServices } from "../context/ServicesContext";
import { playSelectionHaptic } from "../lib/haptics";
import {
  readConnectionAnswers,
  writeConnectionAnswer,
} from "../services/storage/connectionAnswerStore";
import { useWriteErrorHandler } from "./useWriteErrorHandler";

export type SavedConnection = PlannedConnection<SavedFlight>;

export interface ConnectionsState extends ConnectionPlan<SavedFlight> {
  /** Resolves when the answer is stored, or the traveller has been told that it was not. */
  saveAnswer: (connectionId: string, answer: ConnectionAnswer) => Promise<unknown>;
}

export function useConnections(): ConnectionsState {
  const { database } = useServices();
  const now = useNow();
  const savedFlights = useSavedFlights();
  const handleWriteError = useWriteErrorHandler();
  const { data: answers, refetch } = useQuery({
    queryKey: ["connectionAnswers"],
    queryFn: () => readConnectionAnswers(database),
    staleTime: Infinity,
    networkMode: "always",
    throwOnError: true,
  });

  return {
    // Until the answers are read, an answered pair would show its question again.
    ...planConnections(answers ? savedFlights : [], answers ?? {}, now),
    saveAnswer(connectionId, answer) {
      playSelectionHaptic();
      return writeConnectionAnswer(database, connectionId, answer, now).then(
        () => refetch(),
        handleWriteError,
      );
    },
  };
}

/** Returns the connection on one booking that has the flight `flightId` as a leg. */
export function useBookedConnection(flightId: string): SavedConnection | undefined {
  return useConnections().confirmed.find(
    ({ answer, arrival, departure }) =>
      answer === "one_booking" && [arrival.flight.id, departure.flight.id].includes(flightId),
  );
}

/**
 * Returns the first connection on one booking whose verdict is `insufficient` before the landing.
 * After the landing, the traveller needs the onward gate more than the verdict.
 */
export function useAtRiskConnection(): SavedConnection | undefined {
  const now = useNow();
  return useConnections().confirmed.find(
    ({ answer, arrival, departure }) =>
      answer === "one_booking" &&
      !["landed", "baggage"].includes(arrival.flight.status) &&
      assessConnection(arrival, departure, now).verdict === "insufficient",
  );
}
