import type { Flight } from "@leylek/shared";

import type { SavedConnection } from "../hooks/useConnections";

/** On one booking, bags are checked through and do not come to the carousel of the inbound leg. */
export function omitTransferCarousel(
  flight: Flight,
  bookedConnection: SavedConnection | undefined,
): Flight {
  return bookedConnection?.arrival.flight.id === flight.id ? { ...flight, carousel: null } : flight;
}
