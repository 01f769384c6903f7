import type { Flight, FlightList, FlightListDelta, FlightPatch } from "../models";
import { sortFlights } from "./flightListing";

function indexFlightsById(flights: readonly Flight[]): Map<string, Flight> {
  return new Map(flights.map((flight) => [flight.id, flight]));
}

function createFlightPatch(baseFlight: Flight, flight: Flight): FlightPatch {
  const changedEntries = Object.entries(flight).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(baseFlight[field as keyof Flight]),
  );
  return { id: flight.id, ...Object.fromEntries(changedEntries) };
}

/** Replaces each flight of `delta` that is also in `baseFlights` by a patch. */
export function toPatchDelta(
  delta: FlightListDelta,
  baseFlights: readonly Flight[],
): FlightListDelta {
  const baseFlightsById = indexFlightsById(baseFlights);
  const flights: Flight[] = [];
  const patches: FlightPatch[] = [];
  for (const flight of delta.flights) {
    const baseFlight = baseFlightsById.get(flight.id);
    if (baseFlight) patches.push(createFlightPatch(baseFlight, flight));
    else flights.push(flight);
  }
  return { ...delta, flights, patches };
}

/** Returns the patched records, which the caller validates as it does a received flight. */
export function applyFlightPatches(
  baseFlights: readonly Flight[],
  patches: readonly Pick<Flight, "id">[],
): Pick<Flight, "id">[] {
  const baseFlightsById = indexFlightsById(baseFlights);
  return patches.map((patch) => ({ ...baseFlightsById.get(patch.id), ...patch }));
}

/** Unchanged flights keep their object identity, so their rows do not render again. */
export function applyFlightListDelta(
  list: FlightList,
  delta: Omit<FlightListDelta, "patches">,
): FlightList {
  const replacedIds = new Set([...delta.removedIds, ...delta.flights.map((flight) => flight.id)]);
  const unchangedFlights = list.flights.filter((flight) => !replacedIds.has(flight.id));
  return {
    flights: sortFlights([...unchangedFlights, ...delta.flights]),
    revision: delta.revision,
    updatedAt: delta.updatedAt,
  };
}
