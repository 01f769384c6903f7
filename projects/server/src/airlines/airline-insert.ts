import type { Database } from "../db/database";
import { incrementDatasetRevision } from "../db/dataset-revisions";
import type { AirlineTable } from "../db/tables/flights";
import { storeDrawnLogo } from "./airline-logo";

export type NewAirline = Pick<AirlineTable, "code" | "iataCode" | "icaoCode" | "name" | "iconName">;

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
  for (const airline of airlines) {
    const logo = await storeDrawnLogo(transaction, airline);
    rows.push({ ...airline, ...logo, isEditedByStaff: false, version: 1 });
  }
  await transaction
    .insertInto("airlines")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
