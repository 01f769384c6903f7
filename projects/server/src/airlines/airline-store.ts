import type { Database } from "../db/database";
import type { AirlineTable } from "../db/tables/flights";

/** Has each airline under its IATA code and under its ICAO code. */
export type AirlinesByCode = ReadonlyMap<string, AirlineTable>;

export function listCarrierCodes(airline: Pick<AirlineTable, "iataCode" | "icaoCode">): string[] {
  return [airline.iataCode, airline.icaoCode].filter((code) => code !== null);
}

export function readAirlines(database: Database): Promise<AirlineTable[]> {
  return database.selectFrom("airlines").selectAll().orderBy("code").execute();
}

export async function readAirlinesByCode(database: Database): Promise<AirlinesByCode> {
  const airlines = await readAirlines(database);
  return new Map(
    airlines.flatMap((airline) => listCarrierCodes(airline).map((code) => [code, airline])),
  );
}
