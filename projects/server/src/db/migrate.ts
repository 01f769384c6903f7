import { type Migration, Migrator } from "kysely/migration";

import type { Database } from "./database";
import * as core from "./migrations/001-core";
import * as flights from "./migrations/002-flights";
import * as alerts from "./migrations/003-alerts";
import * as content from "./migrations/004-content";
import * as staff from "./migrations/005-staff";

/** Append only: a released migration is never edited or renamed. */
const MIGRATIONS: Record<string, Migration> = {
  "001-core": core,
  "002-flights": flights,
  "003-alerts": alerts,
  "004-content": content,
  "005-staff": staff,
};

/** Applies the pending migrations. Several processes may call this at the same time. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error("Migration of the database at DATABASE_URL failed", { cause: error });
}
