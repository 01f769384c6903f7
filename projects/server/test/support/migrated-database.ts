import { createTestDatabase } from "@leylek/launcher/database";

import { createDatabase } from "../../src/db/database";
import { migrateDatabase } from "../../src/db/migrate";
import { createLogger } from "../../src/lib/logger";

/** Connects to a temporary database with empty tables, which `drop` removes. */
export async function createMigratedDatabase() {
  const testDatabase = await createTestDatabase();
  const database = createDatabase(testDatabase.url, createLogger("silent"));
  await migrateDatabase(database);
  return {
    url: testDatabase.url,
    database,
    async drop() {
      await database.destroy();
      await testDatabase.drop();
    },
  };
}
