import type { AppDependencies } from "@leylek/app/src/dependencies";
import { createSystemDependencies } from "@leylek/app/src/services/systemDependencies";

import { DEV_URLS } from "./devUrls";
import { previewOptions } from "./previewOptions";
import { pushStandIns } from "./pushStandIns";
import { seedSavedFlights } from "./seedSavedFlights";

export function createDevDependencies(): AppDependencies {
  const system = createSystemDependencies(DEV_URLS.api, DEV_URLS.web);
  return {
    ...system,
    ...pushStandIns,
    // A browser has no crypto.randomUUID on a page that is served over HTTP from another machine.
    generateUuid: () => "00000000-0000-4000-8000-000000000000",
    async openDatabase() {
      const database = await system.openDatabase();
      if (previewOptions.savedFlights)
        await seedSavedFlights(database, previewOptions.savedFlights);
      return database;
    },
    clock: { getNow: () => new Date(previewOptions.now ?? Date.now()) },
    device: {
      ...system.device,
      getFontScale: () => previewOptions.fontScale ?? system.device.getFontScale(),
    },
    // Most desktop browsers have no share sheet.
    shareText: (text) => system.shareText(text).catch(() => alert(text)),
  };
}
