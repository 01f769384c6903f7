import { getLocalizedText } from "@leylek/shared";
import type { AirlineUpdate, StaffAirline, StaffAirlineList } from "@leylek/shared/staff";
import { orderBy, sumBy } from "es-toolkit";

import { listCarrierCodes, readAirlines } from "../airlines/airline-store";
import { updateAirline } from "../airlines/airline-update";
import { recordChanges } from "../audit/audit-log";
import { listChangedFields } from "../audit/changed-fields";
import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import { HttpError } from "../http/http-error";
import { getMediaUrl } from "../media/media-store";
import { createConflictError } from "./edit-conflict";
import { retainImage } from "./images";
import { runStaffWrite, type StaffContext } from "./staff-write";

async function countFlightsByCarrier(database: Database): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom("flights")
    .select(({ fn }) => ["operatingCarrierCode", fn.countAll<number>().as("flightCount")])
    .groupBy("operatingCarrierCode")
    .execute();
  return new Map(rows.map((row) => [row.operatingCarrierCode, row.flightCount]));
}

function selectAirline<Airline extends { code: string }>(
  airlines: Airline[],
  code: string,
): Airline {
  const airline = airlines.find((candidate) => candidate.code === code);
  if (!airline) throw new HttpError(404, "not_found", "This airline does not exist.");
  return airline;
}

export async function listAirlines({ config, database }: ServerContext): Promise<StaffAirlineList> {
  const flightCounts = await countFlightsByCarrier(database);
  const rows = await readAirlines(database);
  const airlines = rows.map(({ isMonogram, iconName, isEditedByStaff, ...airline }) => ({
    ...airline,
    logoUrl: getMediaUrl(config.PUBLIC_URL, airline.logoFileName),
    hasLogo: !isMonogram,
    flightCount: sumBy(listCarrierCodes(airline), (code) => flightCounts.get(code) ?? 0),
  }));
  return { airlines: orderBy(airlines, ["hasLogo", "flightCount"], ["asc", "desc"]) };
}

export async function readAirline(context: ServerContext, code: string): Promise<StaffAirline> {
  return selectAirline((await listAirlines(context)).airlines, code);
}

export async function saveAirline(
  context: StaffContext,
  code: string,
  { version, logoFileName, ...input }: AirlineUpdate,
): Promise<StaffAirline> {
  // A flight carries only the English name, so neither language may be empty.
  const name = { en: getLocalizedText(input.name, "en"), tr: getLocalizedText(input.name, "tr") };
  const entity = { entityType: "airline", entityId: code } as const;

  await runStaffWrite(context, "airlines", async (write) => {
    const { transaction, now } = write;
    const airline = selectAirline(await readAirlines(transaction), code);
    if (airline.version !== version)
      throw await createConflictError(transaction, "airline", entity);
    const changedFields = listChangedFields(airline, { ...airline, name, logoFileName });
    if (changedFields.length === 0) return;

    const hasNewLogo = changedFields.includes("logoFileName");
    if (hasNewLogo) await retainImage(transaction, "logo", logoFileName, "logoFileName");
    const isMonogram = airline.isMonogram && !hasNewLogo;
    const columns = { name, logoFileName, isMonogram, isEditedByStaff: true };
    await updateAirline(transaction, code, columns, now);
    await recordChanges(write, [
      { ...entity, entityLabel: name.en, action: "update", changedFields },
    ]);
  });
  return readAirline(context, code);
}
