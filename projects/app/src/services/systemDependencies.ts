import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { randomUUID } from "expo-crypto";
import { openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import { openDatabaseAsync } from "expo-sqlite";
import { AppState, PixelRatio, Share } from "react-native";

import type { AppDependencies, PushDependencies, SystemEvents } from "../dependencies";

const DATABASE_NAME = "leylek.db";

const systemEvents: SystemEvents = {
  onForegroundChange(handler) {
    const subscription = AppState.addEventListener("change", (state) =>
      handler(state === "active"),
    );
    return () => subscription.remove();
  },
  onReconnect(handler) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) handler();
    });
    return () => subscription.remove();
  },
};

/** The dependencies that React Native and the Expo SDK provide without a custom native build. */
export function createSystemDependencies(
  apiUrl: string,
  webUrl: string,
): Omit<AppDependencies, keyof PushDependencies> {
  return {
    httpClient: axios.create({ baseURL: apiUrl }),
    webUrl,
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    settingsStorage: AsyncStorage,
    clock: { getNow: () => new Date() },
    device: {
      languageCode: getLocales()[0].languageCode,
      getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
      getFontScale: () => PixelRatio.getFontScale(),
    },
    systemEvents,
    shareText: (message) => Share.share({ message }),
    openUrl: openURL,
    generateUuid: randomUUID,
    TileMap: null,
  };
}
