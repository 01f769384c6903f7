import type { DeviceRegistration, PushPlatform } from "@leylek/shared";
import { type Selectable, sql } from "kysely";

import type { Database } from "../db/database";
import type { TagTable } from "../db/tables/alerts";

const GROUP_COLUMNS = [
  "flightId",
  "savedNumber",
  "language",
  "alertTypes",
  "lastNotifiedState",
  "unconfirmedState",
  "failure",
  "retryAt",
] as const;

/** All that decides what a tag is sent: its state and the preferences of its device. */
export type DeliveryTag = Omit<Selectable<TagTable>, "id" | "deviceId"> &
  Pick<DeviceRegistration, "language" | "alertTypes">;

export interface Recipient {
  tagId: number;
  token: string;
}

/** Tags that differ only in their recipients, and so get the same message. */
interface TagGroup extends DeliveryTag {
  recipients: Recipient[];
}

export type TagUpdate = Pick<
  DeliveryTag,
  "lastNotifiedState" | "unconfirmedState" | "failure" | "retryAt"
>;

export interface TagGroupUpdate extends TagUpdate {
  tagIds: number[];
}

/** The ids are grouped by flight. */
export async function listTagIds(
  database: Database,
  platform: PushPlatform,
  flightIds: string[],
): Promise<number[]> {
  // With a join in place of the subquery, PostgreSQL scans all devices for each batch of jobs.
  const rows = await database
    .selectFrom("tags")
    .select("id")
    .where("flightId", "in", flightIds)
    .where(
      (builder) =>
        builder
          .selectFrom("devices")
          .select("platform")
          .whereRef("devices.id", "=", "tags.deviceId"),
      "=",
      platform,
    )
    .orderBy("flightId")
    .execute();
  return rows.map((row) => row.id);
}

/** Most tags of a flight are equal, so grouping them saves most of the work of a fan-out. */
export function readTagGroups(database: Database, tagIds: number[]): Promise<TagGroup[]> {
  const recipients = sql<
    Recipient[]
  >`json_agg(json_build_object('tagId', tags.id, 'token', token))`;
  return database
    .selectFrom("tags")
    .innerJoin("devices", "devices.id", "tags.deviceId")
    .select([...GROUP_COLUMNS, recipients.as("recipients")])
    .where("tags.id", "=", sql<number>`any(${tagIds})`)
    .groupBy(GROUP_COLUMNS)
    .execute();
}

export async function updateTags(database: Database, updates: TagGroupUpdate[]): Promise<void> {
  if (updates.length === 0) return;
  await sql`
    update tags
    set last_notified_state = updates."lastNotifiedState",
        unconfirmed_state = updates."unconfirmedState",
        failure = updates.failure,
        retry_at = updates."retryAt"
    from jsonb_to_recordset(${JSON.stringify(updates)}) as updates (
      "tagIds" bigint[], "lastNotifiedState" jsonb, "unconfirmedState" jsonb, failure jsonb,
      "retryAt" timestamptz
    )
    where tags.id = any(updates."tagIds")
  `.execute(database);
}

/** A failure of one token must not block the token that replaced it while the message was sent. */
export async function retryReplacedTokens(
  database: Database,
  failedRecipients: Recipient[],
  now: Date,
): Promise<void> {
  if (failedRecipients.length === 0) return;
  await database
    .updateTable("tags")
    .from("devices")
    .set({ failure: null, retryAt: now })
    .whereRef("devices.id", "=", "tags.deviceId")
    .where(
      "tags.id",
      "in",
      failedRecipients.map(({ tagId }) => tagId),
    )
    .where(
      "token",
      "not in",
      failedRecipients.map(({ token }) => token),
    )
    .execute();
}
