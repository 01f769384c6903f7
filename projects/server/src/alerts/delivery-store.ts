import type { DeviceRegistration, PushPlatform } from "@leylek/shared";
import { type Selectable, sql } from "kysely";

import type { Database } from "../db/database";
import type { TagTable } from "../db/tables/alerts";

/** A tag with its device's token and preferences. */
export type DeliveryTag = Omit<Selectable<TagTable>, "deviceId"> &
  Omit<DeviceRegistration, "platform">;

export type TagUpdate = Pick<
  DeliveryTag,
  "id" | "lastNotifiedState" | "unconfirmedState" | "failure" | "retryAt"
>;

/** The ids are grouped by flight. */
export async function listTagIds(
  database: Database,
  platform: PushPlatform,
  flightIds: string[],
): Promise<number[]> {
  const rows = await database
    .selectFrom("tags")
    .innerJoin("devices", "devices.id", "tags.deviceId")
    .select("tags.id")
    .where("flightId", "in", flightIds)
    .where("platform", "=", platform)
    .orderBy("flightId")
    .execute();
  return rows.map((row) => row.id);
}

export function readDeliveryTags(database: Database, tagIds: number[]): Promise<DeliveryTag[]> {
  return database
    .selectFrom("tags")
    .innerJoin("devices", "devices.id", "tags.deviceId")
    .select(["tags.id", "flightId", "savedNumber", "token", "language", "alertTypes"])
    .select(["lastNotifiedState", "unconfirmedState", "failure", "retryAt"])
    .where("tags.id", "=", sql<number>`any(${tagIds})`)
    .execute();
}

export async function updateTags(database: Database, updates: TagUpdate[]): Promise<void> {
  if (updates.length === 0) return;
  await sql`
    update tags
    set last_notified_state = updates."lastNotifiedState",
        unconfirmed_state = updates."unconfirmedState",
        failure = updates.failure,
        retry_at = updates."retryAt"
    from jsonb_to_recordset(${JSON.stringify(updates)}) as updates (
      id bigint, "lastNotifiedState" jsonb, "unconfirmedState" jsonb, failure jsonb,
      "retryAt" timestamptz
    )
    where tags.id = updates.id
  `.execute(database);
}
