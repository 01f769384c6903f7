import { createDatabase } from "@leylek/server/db/database";
import { createLogger } from "@leylek/server/lib/logger";
import { alertTypeSchema } from "@leylek/shared";
import { sql } from "kysely";

/**
 * Tags each flight at `gate` on `tagsPerFlight` new devices, half on each platform.
 * Returns the push tokens of all devices.
 */
export async function seedTags(
  databaseUrl: string,
  gate: string,
  tagsPerFlight: number,
): Promise<string[]> {
  const database = createDatabase(databaseUrl, createLogger("warn"));
  await sql`
    with seeds as materialized (
      select gen_random_uuid() as device_id, tag_index, flights.*
      from generate_series(1, ${tagsPerFlight}::integer) as tag_index, flights
      where gate = ${gate}
    ), new_devices as (
      insert into devices (id, platform, token, language, alert_types, registered_at, last_active_at)
      select device_id,
        case when tag_index % 2 = 0 then 'ios' else 'android' end,
        encode(sha256(uuid_send(device_id)), 'hex'),
        case when tag_index % 3 = 0 then 'en' else 'tr' end,
        ${alertTypeSchema.options}, now(), now()
      from seeds
    )
    insert into tags (device_id, flight_id, saved_number, last_notified_state)
    select device_id, id, operating_flight_number, jsonb_build_object(
      'status', status, 'passengerInstruction', passenger_instruction, 'gate', gate,
      'estimatedTime', coalesce(estimated_time, scheduled_time), 'carousel', carousel)
    from seeds
  `.execute(database);
  // In production, autovacuum gathers statistics while the tags accumulate.
  await sql`analyze devices, tags, flights`.execute(database);
  const devices = await database.selectFrom("devices").select("token").execute();
  await database.destroy();
  return devices.map((device) => device.token);
}
