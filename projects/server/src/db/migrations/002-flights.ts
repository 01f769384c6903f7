import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table airlines (
      code text primary key,
      iata_code text unique,
      icao_code text unique,
      name jsonb not null,
      logo_file_name text not null,
      is_monogram boolean not null,
      icon_name text,
      is_edited_by_staff boolean not null,
      version integer not null
    );

    create table flights (
      id text primary key,
      direction text not null,
      scope text not null,
      operating_carrier_code text not null,
      operating_flight_number text not null,
      codeshares jsonb not null,
      airport_code text not null,
      city_name jsonb not null,
      country_code text,
      scheduled_time timestamptz not null,
      estimated_time timestamptz,
      latest_time timestamptz not null
        generated always as (greatest(scheduled_time, estimated_time)) stored,
      status text not null,
      passenger_instruction text,
      check_in_counters text,
      gate text,
      last_assigned_gate text,
      previous_gate text,
      carousel text,
      last_assigned_carousel text,
      previous_carousel text,
      change_events jsonb not null,
      is_listed boolean not null,
      revision bigint not null,
      updated_at timestamptz not null,
      unique (operating_flight_number, direction, scheduled_time)
    );
    create index on flights (latest_time);

    create table flight_lists (
      key text primary key,
      day text not null,
      revision bigint not null,
      known_revisions jsonb not null,
      removals jsonb not null,
      updated_at timestamptz not null
    );

    create table feed_boards (
      direction text not null,
      scope text not null,
      last_success_at timestamptz,
      last_row_at timestamptz,
      last_error text,
      last_error_at timestamptz,
      primary key (direction, scope)
    );

    create table feed_anomalies (
      kind text not null,
      flight_number text not null,
      detail text not null,
      last_seen_at timestamptz not null,
      primary key (kind, flight_number, detail)
    );
  `.execute(database);
}
