import { ConfigError, parseDatabaseUrl } from "../config";
import { DataFileError } from "../content/data-file";
import { createDatabase, type Database } from "../db/database";
import { migrateDatabase } from "../db/migrate";
import { createLogger } from "./logger";

/** Runs `task` on the migrated database at DATABASE_URL, and then closes the connections. */
export async function runWithDatabase<Result>(
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(parseDatabaseUrl(process.env), createLogger("warn"));
  try {
    await migrateDatabase(database);
    return await task(database);
  } finally {
    await database.destroy();
  }
}

/** An error in the operator's input is printed without its stack trace. */
export function reportCommandError(error: unknown): void {
  const isInputError = error instanceof ConfigError || error instanceof DataFileError;
  console.error(isInputError ? error.message : error);
  process.exitCode = 1;
}
