import Constants from "expo-constants";

import { previewOptions } from "./previewOptions";

// Expo Go reports Metro's address; a browser loaded the page from it.
const metroHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? location.hostname;

export const DEV_URLS = {
  api: previewOptions.apiUrl ?? `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`,
  feed:
    previewOptions.feedUrl ??
    `http://${metroHost}:${process.env.EXPO_PUBLIC_SIMULATOR_PORT ?? 4100}`,
  web: `http://${metroHost}:${process.env.EXPO_PUBLIC_WEB_PORT ?? 3000}`,
};
