import type { DeviceRegistration } from "@leylek/shared";
import { subMinutes } from "date-fns/subMinutes";
import { sql } from "kysely";

import type { Database } from "../db/database";

/** How long a device without a tag is kept, so that it can add its first one. */
const UNTAGGED_DEVICE_RETENTION_MINUTES = 10;

/** Creates the device, or replaces its token and preferences and keeps its tags. */
export function registerDevice(
  database: Database,
  deviceId: string,
  registration: DeviceRegistration,
  now: Date,
): Promise<void> {
  const { platform, token } = registration;
  const columns = { ...registration, registeredAt: now, lastActiveAt: now };

  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${token}, 0))`.execute(transaction);

    // A reinstalled app has a new device id and no saved flights, but can have the same token.
    await transaction
      .deleteFrom("devices")
      .where((expression) => expression.and({ platform, token }))
      .where("id", "!=", deviceId)
      .execute();

    const previousDevice = await transaction
      .selectFrom("devices")
      .select("token")
      .where("id", "=", deviceId)
      .executeTakeFirst();
    await transaction
      .insertInto("devices")
      .values({ id: deviceId, ...columns })
      .onConflict((conflict) => conflict.column("id").doUpdateSet(columns))
      .execute();

    if (previousDevice && previousDevice.token !== token) {
      await transaction
        .updateTable("tags")
        .set({ failure: null, retryAt: now })
        .where("deviceId", "=", deviceId)
        .where("failure", "is not", null)
        .execute();
    }
  });
}

/** Also deletes the device's tags. */
export async function deleteDevice(database: Database, deviceId: string): Promise<void> {
  await database.deleteFrom("devices").where("id", "=", deviceId).execute();
}

/** Deletes the device that has `token`, unless it registered after `invalidSince`. */
export async function deleteUnregisteredDevice(
  database: Database,
  { platform, token }: Pick<DeviceRegistration, "platform" | "token">,
  invalidSince: Date,
): Promise<void> {
  await database
    .deleteFrom("devices")
    .where((expression) => expression.and({ platform, token }))
    .where("registeredAt", "<=", invalidSince)
    .execute();
}

export async function deleteUntaggedDevices(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom("devices")
    .where("lastActiveAt", "<", subMinutes(now, UNTAGGED_DEVICE_RETENTION_MINUTES))
    .where((expression) => {
      const tags = expression.selectFrom("tags").whereRef("deviceId", "=", "devices.id");
      return expression.not(expression.exists(tags.select("tags.id")));
    })
    .execute();
}
