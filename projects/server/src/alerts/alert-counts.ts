import type { StaffStatus } from "@leylek/shared/staff";
import { subHours } from "date-fns/subHours";
import { sumBy } from "es-toolkit";
import { sql } from "kysely";

import type { Database } from "../db/database";
import type { AlertQueue } from "./alert-queue";
import type { TagGroupUpdate } from "./delivery-store";

const REPORT_PERIOD_HOURS = 24;

function countTags(updates: TagGroupUpdate[]): number {
  return sumBy(updates, ({ tagIds }) => tagIds.length);
}

/** `updates` are the results of sent messages. One that will be retried has not failed yet. */
export async function recordAlertCounts(
  database: Database,
  updates: TagGroupUpdate[],
  now: Date,
): Promise<void> {
  const sentCount = countTags(updates.filter(({ failure }) => failure === null));
  const failedCount = countTags(updates.filter(({ failure }) => failure?.isRetryable === false));
  if (sentCount + failedCount === 0) return;
  await database
    .insertInto("alertCounts")
    .values({ hour: sql`date_trunc('hour', ${now}::timestamptz)`, sentCount, failedCount })
    .onConflict((conflict) =>
      conflict.column("hour").doUpdateSet({
        sentCount: sql`alert_counts.sent_count + excluded.sent_count`,
        failedCount: sql`alert_counts.failed_count + excluded.failed_count`,
      }),
    )
    .execute();
}

/** Counts the tags that wait for a queued job or for a retry. */
export async function countQueuedAlerts(database: Database, queue: AlertQueue): Promise<number> {
  const jobs = JSON.stringify(await queue.listQueuedJobs());
  const { queuedCount } = await database
    .selectFrom("tags")
    .innerJoin("devices", "devices.id", "tags.deviceId")
    .select(({ fn }) => fn.countAll<number>().as("queuedCount"))
    .where(
      sql<boolean>`(failure ->> 'isRetryable')::boolean or (flight_id, platform) in (
        select * from jsonb_to_recordset(${jobs}) as jobs ("flightId" text, platform text)
      )`,
    )
    .executeTakeFirstOrThrow();
  return queuedCount;
}

export async function readAlertCounts(
  database: Database,
  queue: AlertQueue,
  now: Date,
): Promise<StaffStatus["alerts"]> {
  const totals = await database
    .selectFrom("alertCounts")
    .select([
      sql<number>`coalesce(sum(sent_count), 0)`.as("sentCount"),
      sql<number>`coalesce(sum(failed_count), 0)`.as("failedCount"),
    ])
    .where("hour", ">", subHours(now, REPORT_PERIOD_HOURS))
    .executeTakeFirstOrThrow();
  return { ...totals, queuedCount: await countQueuedAlerts(database, queue) };
}
