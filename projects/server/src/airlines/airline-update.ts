import type { Database } from "../db/database";
import { incrementDatasetRevision } from "../db/dataset-revisions";
import type { AirlineTable } from "../db/tables/flights";
import { recordListChanges } from "../flights/flight-lists";
import { matchCarrier } from "../flights/flight-store";
import { toStoredFlight } from "../flights/stored-flight";
import { listCarrierCodes } from "./airline-store";

/**
 * Changes the airline with `code` and gives its flights and codeshares a new revision, so that the
 * next delta carries the change. Returns undefined when there is no such airline.
 */
export async function updateAirline(
  transaction: Database,
  code: string,
  columns: Partial<Omit<AirlineTable, "version">>,
  now: Date,
): Promise<AirlineTable | undefined> {
  // The ingest locks the two datasets in this order too, which prevents a deadlock.
  await incrementDatasetRevision(transaction, "airlines", now);
  const revision = await incrementDatasetRevision(transaction, "flights", now);

  const airline = await transaction
    .updateTable("airlines")
    .set((expression) => ({ ...columns, version: expression("version", "+", 1) }))
    .where("code", "=", code)
    .returningAll()
    .executeTakeFirst();
  if (!airline) return undefined;

  const rows = await transaction
    .updateTable("flights")
    .set({ revision })
    .where(matchCarrier(listCarrierCodes(airline)))
    .returningAll()
    .execute();
  const changes = rows.map(toStoredFlight).map((flight) => ({ previous: flight, current: flight }));
  await recordListChanges(transaction, changes, revision, now);
  return airline;
}
