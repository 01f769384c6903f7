import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";

import type { Tables } from "./tables";

const CONNECTION_TIMEOUT_MS = 5000;

/** The connection pool or a transaction. Names are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // An "error" event without a listener ends the process. The pool listens only to idle clients.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, "database connection lost");
  }
  pool.on("error", logConnectionError);
  pool.on("acquire", (client) => client.on("error", logConnectionError));
  pool.on("release", (_error, client) => client.off("error", logConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
