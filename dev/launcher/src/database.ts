import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import pg from "pg";

import { readSettings } from "./settings";

const CONNECTION_TIMEOUT_MS = 5000;
const LINUX_SOCKET_DIRECTORY = "/var/run/postgresql";

/**
 * Homebrew and Postgres.app accept the system user over TCP. Linux packages ask for a password
 * there, and accept the system user only on their Unix socket.
 */
function getDefaultDatabaseUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/leylek_dev`;
  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return hasSocket ? `${url}?host=${LINUX_SOCKET_DIRECTORY}` : url;
}

/** Returns DATABASE_URL, or the URL of `databaseName` on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(readSettings().DATABASE_URL ?? getDefaultDatabaseUrl());
  if (databaseName !== undefined) url.pathname = databaseName;
  return url.href;
}

/** Runs `text` on the server's `postgres` database, from which others are created and dropped. */
export async function runMaintenanceQuery<Row extends pg.QueryResultRow>(
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult<Row>> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query<Row>(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database that DATABASE_URL names, unless it exists. */
export async function createDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
  const result = await runMaintenanceQuery("select from pg_database where datname = $1", [name]);
  if (result.rowCount === 0) {
    await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase(): Promise<{ url: string; drop: () => Promise<unknown> }> {
  const name = `leylek_test_${randomUUID().replaceAll("-", "")}`;
  await runMaintenanceQuery(`create database ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
