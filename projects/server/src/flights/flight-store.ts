import type { Flight } from "@leylek/shared";
import { type ExpressionOrFactory, sql, type SqlBool } from "kysely";

import { readAirlinesByCode } from "../airlines/airline-store";
import type { Database } from "../db/database";
import type { Tables } from "../db/tables";
import { type StoredFlight, toFlight, toStoredFlight } from "./stored-flight";

type FlightFilter = ExpressionOrFactory<Tables, "flights", SqlBool>;

/** Passes `values` as one array parameter, since a statement takes at most 65,535 parameters. */
export function matchAny(column: "id" | "operatingFlightNumber", values: string[]): FlightFilter {
  return sql<SqlBool>`${sql.ref(column)} = any(${values})`;
}

export async function readStoredFlights(
  database: Database,
  filter: FlightFilter,
): Promise<StoredFlight[]> {
  const rows = await database.selectFrom("flights").selectAll().where(filter).execute();
  return rows.map(toStoredFlight);
}

/** Returns the flights of `flightIds` that exist, in no particular order. */
export async function findFlights(
  database: Database,
  publicUrl: string,
  flightIds: string[],
): Promise<Flight[]> {
  const storedFlights = await readStoredFlights(database, matchAny("id", flightIds));
  const airlines = await readAirlinesByCode(database);
  return storedFlights.map((stored) => toFlight(stored, airlines, publicUrl));
}
