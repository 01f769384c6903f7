import type { SavedFlight } from "@leylek/shared";

import type { AppDependencies, LocalDatabase } from "../../dependencies";
import { reportError } from "../../lib/reportError";
import { deleteExpiredFlightEntries } from "./cacheStore";
import { migrateDatabase } from "./migrations";
import { readSavedFlights } from "./savedFlightStore";
import { readStoredSettings, type Settings } from "./settingsStore";
import { readTags, type Tag } from "./tagStore";

/** What the app reads from the phone before its first screen. */
export interface LocalData {
  database: LocalDatabase;
  storedSettings: Partial<Settings>;
  savedFlights: SavedFlight[];
  tags: Tag[];
}

export async function openLocalData(dependencies: AppDependencies): Promise<LocalData> {
  const [database, storedSettings] = await Promise.all([
    dependencies.openDatabase(),
    readStoredSettings(dependencies.settingsStorage),
  ]);
  await migrateDatabase(database);
  await deleteExpiredFlightEntries(database, dependencies.clock.getNow()).catch(reportError);
  const [savedFlights, tags] = await Promise.all([readSavedFlights(database), readTags(database)]);
  return { database, storedSettings, savedFlights, tags };
}
