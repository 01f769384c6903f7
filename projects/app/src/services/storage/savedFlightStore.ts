import {
  findSavedFlight,
  isSavedFlightExpired,
  MAX_SAVED_FLIGHT_COUNT,
  type SavedFlight,
  savedFlightSchema,
} from "@leylek/shared";

import type { LocalDatabase } from "../../dependencies";
import { createSerialQueue } from "../../lib/createSerialQueue";
import { type FlightCopy, selectNewestCopy } from "../../lib/feedCheckTimes";
import { reportError } from "../../lib/reportError";
import { keepValidRecords } from "../api/resource";

/** A method that rejects has changed nothing, on the screen or in the database. */
export interface SavedFlightStore {
  addFlight: (savedFlight: SavedFlight) => Promise<"added" | "duplicate" | "limit_reached">;
  removeFlight: (flightId: string) => Promise<void>;
  removeExpiredFlights: (now: Date) => Promise<void>;
  setAlertsOn: (flightId: string, alertsOn: boolean) => Promise<void>;
  /** Replaces each saved flight for which `copies` has one that is at least as new. */
  updateFlights: (copies: FlightCopy[]) => Promise<void>;
}

export async function readSavedFlights(database: LocalDatabase): Promise<SavedFlight[]> {
  const rows = await database.getAllAsync<{ json: string }>("select json from saved_flights", []);
  return keepValidRecords(savedFlightSchema).parse(
    rows.map((row): unknown => JSON.parse(row.json)),
  );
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

  function listOtherFlights(flightId: string): SavedFlight[] {
    return savedFlights.filter(({ flight }) => flight.id !== flightId);
  }

  function publishFlight(savedFlight: SavedFlight): void {
    publishFlights([...listOtherFlights(savedFlight.flight.id), savedFlight]);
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
    publishFlights(listOtherFlights(flightId));
  }

  async function updateFlight(savedFlight: SavedFlight, copy: FlightCopy): Promise<void> {
    const updatedFlight = { ...savedFlight, ...selectNewestCopy([copy, savedFlight]) };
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
    removeExpiredFlights: (now) =>
      enqueue(async () => {
        for (const { flight } of savedFlights) {
          if (isSavedFlightExpired(flight, now)) await deleteFlight(flight.id);
        }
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
  };
}
