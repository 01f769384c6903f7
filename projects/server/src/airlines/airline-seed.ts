import { difference, isEqual } from "es-toolkit";

import airlineTable from "../../content/airlines.json" with { type: "json" };
import type { Database } from "../db/database";
import { lockDataset } from "../db/dataset-revisions";
import { matchCarrier, readStoredFlights } from "../flights/flight-store";
import { insertAirlines, type NewAirline } from "./airline-insert";
import { storeDrawnLogo } from "./airline-logo";
import { listCarrierCodes, readAirlinesByCode } from "./airline-store";
import { updateAirline } from "./airline-update";

interface AirlineEntry {
  iata: string;
  icao: string;
  en: string;
  tr?: string;
  icon?: string;
}

function toAirline({ iata, icao, en, tr = en, icon }: AirlineEntry): NewAirline {
  return { code: iata, iataCode: iata, icaoCode: icao, name: { en, tr }, iconName: icon ?? null };
}

async function updateStoredAirlines(
  transaction: Database,
  entries: AirlineEntry[],
  now: Date,
): Promise<void> {
  let storedAirlines = await readAirlinesByCode(transaction);
  for (const entry of entries) {
    const icaoMatch = storedAirlines.get(entry.icao);
    const stored = storedAirlines.get(entry.iata) ?? icaoMatch;
    if (!stored || stored.isEditedByStaff) continue;

    const airline = toAirline(entry);
    // The feed may have added a second airline under the ICAO code, which is unique.
    if (icaoMatch && icaoMatch !== stored) airline.icaoCode = stored.icaoCode;
    if (isEqual(stored, { ...stored, ...airline })) continue;

    // Every carrier code of a stored flight needs an airline, so a code in use is not replaced.
    const replacedCodes = difference(listCarrierCodes(stored), listCarrierCodes(airline));
    const dependentFlights = await readStoredFlights(transaction, matchCarrier(replacedCodes));
    if (dependentFlights.length > 0) continue;

    const logo = await storeDrawnLogo(transaction, airline);
    await updateAirline(transaction, stored.code, { ...airline, ...logo }, now);
    storedAirlines = await readAirlinesByCode(transaction);
  }
}

/** Adds the `entries` that the database lacks, and applies the others unless staff edited them. */
export async function seedAirlines(
  database: Database,
  now: Date,
  entries: AirlineEntry[] = airlineTable,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockDataset(transaction, "airlines");
    await updateStoredAirlines(transaction, entries, now);
    const storedAirlines = await readAirlinesByCode(transaction);
    const missingEntries = entries.filter(
      ({ iata, icao }) => !storedAirlines.has(iata) && !storedAirlines.has(icao),
    );
    await insertAirlines(transaction, missingEntries.map(toAirline), now);
  });
}
