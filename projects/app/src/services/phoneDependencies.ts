import { pushPlatformSchema } from "@leylek/shared";
import Constants from "expo-constants";
import { Platform } from "react-native";

import type { AppDependencies } from "../dependencies";
import { createTileMap } from "./createTileMap";
import { createPushGateway } from "./push/pushGateway";
import {
  subscribeToSystemMessages,
  systemPermissions,
  systemPushTokens,
} from "./push/systemNotifications";
import { createSystemDependencies } from "./systemDependencies";

const DEVELOPMENT_API_PORT = 4000;
const DEVELOPMENT_WEB_PORT = 3000;

/** A development build without `configuredUrl` uses `developmentPort` on Metro's host. */
function resolveUrl(
  variableName: string,
  configuredUrl: string | undefined,
  developmentPort: number,
): string {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, "");
  const metroHost = Constants.expoConfig?.hostUri?.split(":")[0];
  if (!metroHost) throw new Error(`${variableName} must be set when the app is built`);
  return `http://${metroHost}:${developmentPort}`;
}

export function createPhoneDependencies(): AppDependencies {
  const apiUrl = resolveUrl(
    "EXPO_PUBLIC_API_URL",
    process.env.EXPO_PUBLIC_API_URL,
    DEVELOPMENT_API_PORT,
  );
  const webUrl = resolveUrl(
    "EXPO_PUBLIC_WEB_URL",
    process.env.EXPO_PUBLIC_WEB_URL,
    DEVELOPMENT_WEB_PORT,
  );
  const system = createSystemDependencies(apiUrl, webUrl);
  return {
    ...system,
    TileMap: createTileMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    notificationPermissions: systemPermissions,
    pushTokens: systemPushTokens,
    pushGateway: createPushGateway({
      httpClient: system.httpClient,
      platform: pushPlatformSchema.parse(Platform.OS),
      subscribeToMessages: subscribeToSystemMessages,
    }),
  };
}
