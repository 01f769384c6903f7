import { mapValues } from "es-toolkit";
import { type Expression, type Insertable, sql, type SqlBool } from "kysely";

import type { Database } from "../db/database";
import type { FlightTable } from "../db/tables/flights";
import { type StoredFlight, toStoredFlight } from "./stored-flight";

/** The number of flights to process between two queries, so that the event loop stays free. */
export const FLIGHT_BATCH_SIZE = 100;

/** Passes `values` as one array parameter, since a statement takes at most 65,535 parameters. */
export function matchAny(
  column: "id" | "operatingCarrierCode" | "operatingFlightNumber",
  values: string[],
): Expression<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Matches the flights that one of `carrierCodes` operates or has a codeshare on. */
export function matchCarrier(carrierCodes: string[]): Expression<SqlBool> {
  const codesharePatterns = carrierCodes.map((carrierCode) => JSON.stringify([{ carrierCode }]));
  const isOperatingCarrier = matchAny("operatingCarrierCode", carrierCodes);
  return sql`(${isOperatingCarrier} or codeshares @> any(${codesharePatterns}::jsonb[]))`;
}

export async function readStoredFlights(
  database: Database,
  filter: Expression<SqlBool>,
): Promise<StoredFlight[]> {
  const rows = await database.selectFrom("flights").selectAll().where(filter).execute();
  return rows.map(toStoredFlight);
}

function toFlightRow({ actualTime, ...flight }: StoredFlight): Insertable<FlightTable> {
  return {
    ...flight,
    codeshares: JSON.stringify(flight.codeshares),
    changeEvents: JSON.stringify(flight.changeEvents),
  };
}

/** Inserts or replaces `flights` in one statement. */
export async function upsertFlights(transaction: Database, flights: StoredFlight[]): Promise<void> {
  const rows = flights.map(toFlightRow);
  const [firstRow] = rows;
  if (!firstRow) return;
  const newValues = mapValues(firstRow, (_value, column) => sql.ref<never>(`excluded.${column}`));
  await transaction
    .insertInto("flights")
    .values(rows)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(newValues))
    .execute();
}
