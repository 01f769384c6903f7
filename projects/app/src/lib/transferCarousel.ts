import type { Flight } from "@leylek/shared";

import type { SavedConnection } from "../hooks/useConnections";

/** Bags from abroad clear customs here when the domestic destination has no customs office. */
export function mayClearCustomsAtTransfer(arrival: Flight, departure: Flight): boolean {
  return arrival.scope === "international" && departure.scope === "domestic";
}

/**
 * On one booking, bags come to the carousel of the inbound leg only to clear customs. Otherwise
 * the result has no carousel, and the status `baggage` becomes `landed`.
 */
export function omitTransferCarousel(
  flight: Flight,
  bookedConnection: SavedConnection | undefined,
): Flight {
  if (bookedConnection?.arrival.flight.id !== flight.id) return flight;
  if (mayClearCustomsAtTransfer(flight, bookedConnection.departure.flight)) return flight;
  const status = flight.status === "baggage" ? "landed" : flight.status;
  return { ...flight, status, carousel: null };
}
