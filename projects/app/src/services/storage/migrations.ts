import type { LocalDatabase } from "../../dependencies";

/** Append only: `user_version` holds the number of migrations that a database has applied. */
const MIGRATIONS = [
  `create table cache_entries (
    key text primary key,
    json text not null,
    etag text,
    fetched_at text not null,
    feed_checked_at text,
    app_version text not null
  )`,
  "create table saved_flights (flight_id text primary key, json text not null)",
  "create table tags (flight_id text primary key, json text not null)",
  `create table connection_answers (
    connection_id text primary key,
    answer text not null,
    answered_at text not null
  )`,
];

export async function migrateDatabase(database: LocalDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>("pragma user_version", []);
  const statements = MIGRATIONS.slice(row?.user_version).join(";");
  if (statements === "") return;

  await database.execAsync("begin");
  try {
    await database.execAsync(`${statements}; pragma user_version = ${MIGRATIONS.length}; commit`);
  } catch (error) {
    await database.execAsync("rollback");
    throw error;
  }
}
