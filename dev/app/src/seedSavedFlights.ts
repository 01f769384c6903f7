import type { LocalDatabase } from "@leylek/app/src/dependencies";
import { migrateDatabase } from "@leylek/app/src/services/storage/migrations";
import { createSavedFlightStore } from "@leylek/app/src/services/storage/savedFlightStore";
import type { SavedFlight } from "@leylek/shared";

/** Lets a test or screenshot start with flights that are already saved. */
export async function seedSavedFlights(
  database: LocalDatabase,
  savedFlights: SavedFlight[],
): Promise<void> {
  await migrateDatabase(database);
  const store = createSavedFlightStore(database, [], () => undefined);
  await Promise.all(savedFlights.map(store.addFlight));
}
