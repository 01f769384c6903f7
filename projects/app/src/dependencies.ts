import type { AxiosInstance } from "axios";
import type { ComponentType } from "react";

import type { MapMarker } from "./lib/mapMarkers";
import type { NotificationPermissions, PushGateway, PushTokenSource } from "./services/push/types";

export type Unsubscribe = () => void;

type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface LocalDatabase {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
}

export interface SettingsStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface Clock {
  getNow: () => Date;
}

export interface SystemEvents {
  onForegroundChange: (handler: (isForeground: boolean) => void) => Unsubscribe;
  onReconnect: (handler: () => void) => Unsubscribe;
}

interface DeviceProfile {
  /** The ISO 639-1 code of the system language. */
  languageCode: string | null;
  /** Minutes east of UTC. */
  getUtcOffsetMinutes: () => number;
  /** The multiplier of the system's text size setting. */
  getFontScale: () => number;
}

export interface TileMapProps {
  /** Not empty. */
  markers: MapMarker[];
  onLoad: () => void;
  /** Can be called several times, and after `onLoad`. */
  onError: () => void;
}

/** What needs a native build with push credentials. */
export interface PushDependencies {
  pushGateway: PushGateway;
  pushTokens: PushTokenSource;
  notificationPermissions: NotificationPermissions;
}

/** Everything outside the app's own code. Each entry point supplies its implementations. */
export interface AppDependencies extends PushDependencies {
  httpClient: AxiosInstance;
  /** The origin of the public flight page and the privacy policy. */
  webUrl: string;
  openDatabase: () => Promise<LocalDatabase>;
  settingsStorage: SettingsStorage;
  clock: Clock;
  device: DeviceProfile;
  systemEvents: SystemEvents;
  shareText: (text: string) => Promise<unknown>;
  openUrl: (url: string) => Promise<unknown>;
  generateUuid: () => string;
  /** Fills its parent with a map fitted to the markers. Null in a build without a map. */
  TileMap: ComponentType<TileMapProps> | null;
}
