import { chunk, uniqBy } from "es-toolkit";

import { storeFeedCarriers } from "../airlines/feed-carriers";
import type { Database } from "../db/database";
import { incrementDatasetRevision } from "../db/dataset-revisions";
import { type FeedRow, getRowKey } from "../feed/feed-row";
import { recordListChanges } from "./flight-lists";
import { matchRows } from "./flight-matching";
import { mergeFeedRow } from "./flight-merge";
import { isWithinRetentionPeriod } from "./flight-retention";
import { FLIGHT_BATCH_SIZE, matchAny, readStoredFlights, upsertFlights } from "./flight-store";
import type { FlightChange, StoredFlight } from "./stored-flight";

/** Runs in the ingest transaction. `flightIds` is never empty and leaves out new flights. */
export type OnFlightsChanged = (transaction: Database, flightIds: string[]) => Promise<void>;

interface FeedRead {
  rows: FeedRow[];
  /** True when `rows` would have the scheduled time of `flight` if the feed still listed it. */
  coversFlight: (flight: StoredFlight) => boolean;
}

interface Comparison {
  changes: FlightChange[];
  /** Flights that a row may have retimed. That row waits for a read that covers the flight. */
  undecidedFlights: StoredFlight[];
}

async function compareWithStoredFlights(
  transaction: Database,
  read: FeedRead,
  revision: number,
  now: Date,
): Promise<Comparison> {
  const comparison: Comparison = { changes: [], undecidedFlights: [] };
  const rowsByNumber = Map.groupBy(read.rows, (row) => row.flightNumber);

  for (const numbers of chunk([...rowsByNumber.keys()], FLIGHT_BATCH_SIZE)) {
    const flights = await readStoredFlights(
      transaction,
      matchAny("operatingFlightNumber", numbers),
    );
    const flightsByNumber = Map.groupBy(flights, (flight) => flight.operatingFlightNumber);
    const matches = numbers.flatMap((number) =>
      matchRows(
        uniqBy(rowsByNumber.get(number) ?? [], getRowKey),
        flightsByNumber.get(number) ?? [],
      ),
    );

    for (const { row, flight } of matches) {
      if (flight && flight.scheduledTime !== row.scheduledTime && !read.coversFlight(flight)) {
        comparison.undecidedFlights.push(flight);
      } else if (isWithinRetentionPeriod(row, now)) {
        const current = mergeFeedRow(row, flight, revision, now);
        if (current) comparison.changes.push({ previous: flight, current });
      }
    }
  }
  return comparison;
}

/** Stores the rows of `read` as one revision. A flight that the read lacks stays as it is. */
export async function ingestFeedRead(
  transaction: Database,
  read: FeedRead,
  now: Date,
  onFlightsChanged: OnFlightsChanged,
): Promise<Pick<Comparison, "undecidedFlights">> {
  // Naming a carrier takes a revision of its own, which must precede that of the read.
  await storeFeedCarriers(transaction, read.rows, now);
  const revision = await incrementDatasetRevision(transaction, "flights", now);
  const { changes, undecidedFlights } = await compareWithStoredFlights(
    transaction,
    read,
    revision,
    now,
  );

  for (const batch of chunk(changes, FLIGHT_BATCH_SIZE)) {
    await upsertFlights(
      transaction,
      batch.map(({ current }) => current),
    );
  }
  await recordListChanges(transaction, changes, revision, now);

  const changedIds = changes.flatMap(({ previous }) => previous?.id ?? []);
  if (changedIds.length > 0) await onFlightsChanged(transaction, changedIds);
  return { undecidedFlights };
}
