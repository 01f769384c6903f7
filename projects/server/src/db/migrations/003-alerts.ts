import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table devices (
      id uuid primary key,
      platform text not null,
      token text not null,
      language text not null,
      alert_types text[] not null,
      registered_at timestamptz not null,
      last_active_at timestamptz not null,
      unique (platform, token)
    );

    create table tags (
      id bigint generated always as identity primary key,
      device_id uuid not null references devices on delete cascade,
      flight_id text not null references flights on delete cascade,
      saved_number text not null,
      last_notified_state jsonb not null,
      unconfirmed_state jsonb,
      failure jsonb,
      retry_at timestamptz,
      unique (device_id, flight_id)
    );
    create index on tags (flight_id);
    create index on tags (retry_at) where retry_at is not null;
  `.execute(database);
}
