import { toAirportIsoTime } from "@leylek/shared";
import type { AuditEntry, AuditLogPage } from "@leylek/shared/staff";
import { sql } from "kysely";

import type { Database } from "../db/database";
import type { StaffWrite } from "../staff/staff-write";

const PAGE_SIZE = 50;

export type AuditedChange = Omit<AuditEntry, "id" | "occurredAt" | "staffName" | "staffEmail">;

/** Selects the changes to one entity, or to one field of any entity of a type. */
export type AuditFilter = Pick<AuditEntry, "entityType"> &
  ({ entityId: string } | { changedField: string });

function toAuditEntry(row: Omit<AuditEntry, "occurredAt"> & { occurredAt: Date }): AuditEntry {
  return { ...row, occurredAt: toAirportIsoTime(row.occurredAt) };
}

export async function recordChanges(
  { transaction, staff, now }: StaffWrite,
  changes: AuditedChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const author = { occurredAt: now, staffName: staff.name, staffEmail: staff.email };
  await transaction
    .insertInto("auditEntries")
    .values(changes.map((change) => ({ ...change, ...author })))
    .execute();
}

export async function findLatestEntry(
  database: Database,
  filter: AuditFilter,
): Promise<AuditEntry | undefined> {
  const row = await database
    .selectFrom("auditEntries")
    .selectAll()
    .where("entityType", "=", filter.entityType)
    .where((expression) =>
      "entityId" in filter
        ? expression("entityId", "=", filter.entityId)
        : sql<boolean>`${filter.changedField} = any(changed_fields)`,
    )
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  return row && toAuditEntry(row);
}

/** `requestedPage` starts at 1. A page past the end gives the last one. */
export async function readAuditLogPage(
  database: Database,
  requestedPage: number,
): Promise<AuditLogPage> {
  const { totalCount } = await database
    .selectFrom("auditEntries")
    .select(({ fn }) => fn.countAll<number>().as("totalCount"))
    .executeTakeFirstOrThrow();
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const page = Math.min(requestedPage, pageCount);
  const rows = await database
    .selectFrom("auditEntries")
    .selectAll()
    .orderBy("id", "desc")
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  return { entries: rows.map(toAuditEntry), page, pageCount, totalCount };
}
