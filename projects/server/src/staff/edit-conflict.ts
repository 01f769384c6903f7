import { formatAirportDate, formatAirportTime } from "@leylek/shared";

import { type AuditFilter, findLatestEntry } from "../audit/audit-log";
import type { Database } from "../db/database";
import { HttpError } from "../http/http-error";

/** Names the author and the time of the latest change that `filter` selects. */
export async function createConflictError(
  database: Database,
  noun: string,
  filter: AuditFilter,
): Promise<HttpError> {
  const entry = await findLatestEntry(database, filter);
  // Seeding and the feed change records without an audit entry.
  const cause = entry
    ? `${entry.staffName} saved a newer version of this ${noun} on ${formatAirportDate(entry.occurredAt, "en")} at ${formatAirportTime(entry.occurredAt)}.`
    : `This ${noun} was updated automatically after you opened it.`;
  return new HttpError(409, "edit_conflict", `${cause} Your changes were not saved.`);
}
