import type { AppDependencies } from "@leylek/app/src/dependencies";
import { createSystemDependencies } from "@leylek/app/src/services/systemDependencies";

import { DEV_URLS } from "./devUrls";
import { previewOptions } from "./previewOptions";

export function createDevDependencies(): AppDependencies {
  const system = createSystemDependencies(DEV_URLS.api, DEV_URLS.web);
  return {
    ...system,
    clock: { getNow: () => new Date(previewOptions.now ?? Date.now()) },
    device: {
      ...system.device,
      getFontScale: () => previewOptions.fontScale ?? system.device.getFontScale(),
    },
    // Most desktop browsers have no share sheet.
    shareText: (text) => system.shareText(text).catch(() => alert(text)),
  };
}
