import airlineTable from "../../content/airlines.json" with { type: "json" };
import type { Database } from "../db/database";
import { incrementDatasetRevision } from "../db/dataset-revisions";
import type { AirlineTable } from "../db/tables/flights";
import { storeDrawing } from "../media/media-store";
import { drawLogo, LOGO_SIZE } from "./airline-logo";
import { readAirlinesByCode } from "./airline-store";

interface NewAirline extends Omit<AirlineTable, "logoFileName" | "isMonogram" | "version"> {
  /** Undefined for an airline that gets a monogram. */
  iconName?: string;
}

/** Leaves an airline that is already stored as it is. */
export async function insertAirlines(
  transaction: Database,
  airlines: NewAirline[],
  now: Date,
): Promise<void> {
  if (airlines.length === 0) return;
  // This comes first because its row lock makes concurrent callers insert one after another.
  await incrementDatasetRevision(transaction, "airlines", now);

  const rows: AirlineTable[] = [];
  for (const { iconName, ...airline } of airlines) {
    const content = await drawLogo(airline.code, iconName);
    const logoFileName = await storeDrawing(transaction, { width: LOGO_SIZE, content });
    rows.push({ ...airline, logoFileName, isMonogram: iconName === undefined, version: 1 });
  }
  await transaction
    .insertInto("airlines")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Adds the airlines of content/airlines.json that the database lacks. */
export async function seedAirlines(database: Database, now: Date): Promise<void> {
  const storedAirlines = await readAirlinesByCode(database);
  const missingAirlines = airlineTable
    .filter(({ iata, icao }) => !storedAirlines.has(iata) && !storedAirlines.has(icao))
    .map(({ iata, icao, en, tr = en, icon }) => ({
      code: iata,
      iataCode: iata,
      icaoCode: icao,
      name: { en, tr },
      iconName: icon,
    }));
  await database
    .transaction()
    .execute((transaction) => insertAirlines(transaction, missingAirlines, now));
}
