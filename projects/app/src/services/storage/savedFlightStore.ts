import {
  findSavedFlight,
  isSavedFlightExpired,
  MAX_SAVED_FLIGHT_COUNT,
  type PushedFlightState,
  type SavedFlight,
  savedFlightSchema,
} from "@leylek/shared";

import type { LocalDatabase } from "../../dependencies";
import { createSerialQueue } from "../../lib/createSerialQueue";
import { type FlightCopy, selectNewestCopy } from "../../lib/flightCopies";
import { reportError } from "../../lib/reportError";
import { readJsonRows } from "./jsonRows";

/** A method that rejects has changed nothing, on the screen or in the database. */
export interface SavedFlightStore {
  addFlight: (savedFlight: SavedFlight) => Promise<"added" | "duplicate" | "limit_reached">;
  removeFlight: (flightId: string) => Promise<void>;
  /** Decides on the flight as it is after the updates that are already queued. */
  removeFlightIfExpired: (flightId: string, now: Date) => Promise<void>;
  setAlertsOn: (flightId: string, alertsOn: boolean) => Promise<void>;
  /** Replaces each saved flight for which `copies` has one that is at least as new. */
  updateFlights: (copies: FlightCopy[]) => Promise<void>;
  /** Does nothing unless `state` is newer than the saved flight. */
  applyPushedState: (flightId: string, state: PushedFlightState) => Promise<void>;
}

export function readSavedFlights(database: LocalDatabase): Promise<SavedFlight[]> {
  return readJsonRows(database, "saved_flights", savedFlightSchema);
}

function mergeCopy(savedFlight: SavedFlight, copy: FlightCopy): SavedFlight {
  const newest = { ...savedFlight, ...selectNewestCopy([copy, savedFlight]) };
  // A response replaces the pushed state of the same change, even with an earlier `feedCheckedAt`.
  const isSameChange = copy.flight.updatedAt === savedFlight.flight.updatedAt;
  return isSameChange ? { ...newest, flight: copy.flight } : newest;
}

export function createSavedFlightStore(
  database: LocalDatabase,
  initialFlights: SavedFlight[],
  onChange: (savedFlights: SavedFlight[]) => void,
): SavedFlightStore {
  // One change at a time, so that a double tap can neither save twice nor pass the limit.
  const enqueue = createSerialQueue();
  let savedFlights = initialFlights;

  function publishFlights(nextFlights: SavedFlight[]): void {
    savedFlights = nextFlights;
    onChange(nextFlights);
  }

  // An update keeps the order, on which the memoized flight lists depend.
  function publishFlight(savedFlight: SavedFlight): void {
    const previous = findSavedFlight(savedFlights, savedFlight.flight.id);
    publishFlights(
      previous
        ? savedFlights.map((other) => (other === previous ? savedFlight : other))
        : [...savedFlights, savedFlight],
    );
  }

  async function writeFlight(savedFlight: SavedFlight): Promise<void> {
    await database.runAsync("replace into saved_flights (flight_id, json) values (?, ?)", [
      savedFlight.flight.id,
      JSON.stringify(savedFlight),
    ]);
    publishFlight(savedFlight);
  }

  async function deleteFlight(flightId: string): Promise<void> {
    await database.runAsync("delete from saved_flights where flight_id = ?", [flightId]);
    publishFlights(savedFlights.filter(({ flight }) => flight.id !== flightId));
  }

  async function updateFlight(savedFlight: SavedFlight, copy: FlightCopy): Promise<void> {
    const updatedFlight = mergeCopy(savedFlight, copy);
    if (JSON.stringify(updatedFlight) === JSON.stringify(savedFlight)) return;
    try {
      await writeFlight(updatedFlight);
    } catch (error) {
      // A full disk must not withhold a new gate from the screen.
      reportError(error);
      publishFlight(updatedFlight);
    }
  }

  return {
    addFlight: (savedFlight) =>
      enqueue(async () => {
        if (findSavedFlight(savedFlights, savedFlight.flight.id)) return "duplicate";
        if (savedFlights.length >= MAX_SAVED_FLIGHT_COUNT) return "limit_reached";
        await writeFlight(savedFlight);
        return "added";
      }),
    removeFlight: (flightId) => enqueue(() => deleteFlight(flightId)),
    removeFlightIfExpired: (flightId, now) =>
      enqueue(async () => {
        const flight = findSavedFlight(savedFlights, flightId)?.flight;
        if (flight && isSavedFlightExpired(flight, now)) await deleteFlight(flightId);
      }),
    setAlertsOn: (flightId, alertsOn) =>
      enqueue(async () => {
        const savedFlight = findSavedFlight(savedFlights, flightId);
        if (savedFlight) await writeFlight({ ...savedFlight, alertsOn });
      }),
    updateFlights: (copies) =>
      enqueue(async () => {
        for (const savedFlight of savedFlights) {
          const copy = copies.find(({ flight }) => flight.id === savedFlight.flight.id);
          if (copy) await updateFlight(savedFlight, copy);
        }
      }),
    applyPushedState: (flightId, state) =>
      enqueue(async () => {
        const savedFlight = findSavedFlight(savedFlights, flightId);
        if (!savedFlight || state.updatedAt <= savedFlight.flight.updatedAt) return;
        // `updatedAt` is the time of the feed read that produced `state`.
        const flight = { ...savedFlight.flight, ...state };
        await updateFlight(savedFlight, { flight, feedCheckedAt: state.updatedAt });
      }),
  };
}
