import type { AppDependencies, LocalDatabase } from "../../dependencies";
import { reportError } from "../../lib/reportError";
import { deleteExpiredFlightEntries } from "./cacheStore";
import { migrateDatabase } from "./migrations";
import { readStoredSettings, type Settings } from "./settingsStore";

/** What the app reads from the phone before its first screen. */
export interface LocalData {
  database: LocalDatabase;
  storedSettings: Partial<Settings>;
}

export async function openLocalData(dependencies: AppDependencies): Promise<LocalData> {
  const [database, storedSettings] = await Promise.all([
    dependencies.openDatabase(),
    readStoredSettings(dependencies.settingsStorage),
  ]);
  await migrateDatabase(database);
  await deleteExpiredFlightEntries(database, dependencies.clock.getNow()).catch(reportError);
  return { database, storedSettings };
}
