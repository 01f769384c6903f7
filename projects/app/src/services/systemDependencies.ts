import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { randomUUID } from "expo-crypto";
import { openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { PixelRatio, Share } from "react-native";

import type { AppDependencies, PushDependencies } from "../dependencies";
import { systemEvents } from "./systemEvents";

const DATABASE_NAME = "leylek.db";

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
