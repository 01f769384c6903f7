import { sql } from "kysely";

import type { Database } from "../db/database";
import type { AlertQueue } from "./alert-queue";

/** Enqueues a job for each platform on which a flight has a tag. Call it after the update. */
export async function enqueueFlightAlerts(
  transaction: Database,
  queue: AlertQueue,
  flightIds: string[],
): Promise<void> {
  const jobs = await transaction
    .selectFrom("tags")
    .innerJoin("devices", "devices.id", "tags.deviceId")
    .select(["flightId", "platform"])
    .distinct()
    .where("flightId", "=", sql<string>`any(${flightIds})`)
    .execute();
  await queue.enqueueJobs(transaction, jobs);
}

/** A retry waits on its tag and not in the queue, where it would delay the flight's other tags. */
export function enqueueDueRetries(database: Database, queue: AlertQueue, now: Date): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const dueTagIds = transaction
      .selectFrom("tags")
      .select("id")
      .where("retryAt", "<=", now)
      .forUpdate()
      .skipLocked();
    const jobs = await transaction
      .with("dueTags", (query) =>
        query
          .updateTable("tags")
          .set({ retryAt: null })
          .where("id", "in", dueTagIds)
          .returning(["flightId", "deviceId"]),
      )
      .selectFrom("dueTags")
      .innerJoin("devices", "devices.id", "dueTags.deviceId")
      .select(["flightId", "platform"])
      .distinct()
      .execute();
    await queue.enqueueJobs(transaction, jobs);
  });
}
