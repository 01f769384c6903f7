import type { Database } from "../db/database";
import type { FeedRow } from "../feed/feed-row";
import { insertAirlines } from "./airline-insert";
import { readAirlinesByCode } from "./airline-store";
import { updateAirline } from "./airline-update";

const ICAO_CODE_LENGTH = 3;

/** The feed names only operating carriers. Any other carrier has its code as its name. */
function collectCarrierNames(rows: FeedRow[]): Map<string, string> {
  const namesByCode = new Map<string, string>();
  for (const row of rows) {
    for (const { carrierCode } of [row, ...row.codeshares]) {
      if (!namesByCode.has(carrierCode)) namesByCode.set(carrierCode, carrierCode);
    }
    if (row.airlineName !== null) namesByCode.set(row.carrierCode, row.airlineName);
  }
  return namesByCode;
}

/** Adds the carriers of `rows` that are not stored, and names those known only by their code. */
export async function storeFeedCarriers(
  transaction: Database,
  rows: FeedRow[],
  now: Date,
): Promise<void> {
  const storedAirlines = await readAirlinesByCode(transaction);
  const carriers = [...collectCarrierNames(rows)].map(([code, name]) => ({
    code,
    iataCode: code.length === ICAO_CODE_LENGTH ? null : code,
    icaoCode: code.length === ICAO_CODE_LENGTH ? code : null,
    name: { en: name, tr: name },
    iconName: null,
  }));

  const newCarriers = carriers.filter(({ code }) => !storedAirlines.has(code));
  await insertAirlines(transaction, newCarriers, now);

  const newlyNamedCarriers = carriers.filter(
    ({ code, name }) => storedAirlines.get(code)?.name.en === code && name.en !== code,
  );
  for (const { code, name } of newlyNamedCarriers) {
    await updateAirline(transaction, code, { name }, now);
  }
}
