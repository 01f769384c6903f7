import { type Kysely, sql } from "kysely";

const RECORD_TABLES = [
  "places",
  "articles",
  "city_guide_sections",
  "attributions",
  "photos",
  "ads",
];

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const table of RECORD_TABLES) {
    await sql`
      create table ${sql.table(table)} (
        id text primary key,
        content jsonb not null check (content ->> 'id' = id),
        version integer not null default 1,
        updated_at timestamptz not null
      )
    `.execute(database);
  }

  await sql`
    create table seeded_records (
      table_name text not null,
      record_id text not null,
      checksum text not null,
      version integer,
      primary key (table_name, record_id)
    );

    create table weather_report (
      is_singleton boolean primary key default true check (is_singleton),
      metar text not null
    );
  `.execute(database);
}
