import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://localhost:5432/leylek_dev";
const CONNECTION_TIMEOUT_MS = 5000;

/** Returns DATABASE_URL, or the URL of `databaseName` on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName !== undefined) url.pathname = databaseName;
  return url.href;
}

/** Runs `text` on the server's `postgres` database, from which others are created and dropped. */
export async function runMaintenanceQuery(
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}
