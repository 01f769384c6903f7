import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";

import type { Tables } from "./tables";

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** The connection pool or a transaction. Names are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  poolOptions: pg.PoolConfig = {},
): Database {
  // Revisions and counts are bigint in SQL, and stay below Number.MAX_SAFE_INTEGER.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
    ...poolOptions,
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
