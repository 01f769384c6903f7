import { randomUUID } from "node:crypto";
import { DatabaseSync } from "node:sqlite";

import axios from "axios/dist/node/axios.cjs";

import { createEventSource } from "./eventSource";
import { createTestNotifications } from "./testNotifications";

export function createInMemoryDatabase() {
  const database = new DatabaseSync(":memory:");
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.prepare(sql).run(...parameters),
    getAllAsync: async (sql, parameters) => database.prepare(sql).all(...parameters),
  };
}

function createTestStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

/** A phone whose database and settings survive a restart of the app. */
export function createTestPhone({ apiUrl, clock, languageCode = "en", utcOffsetMinutes = 180 }) {
  const database = createInMemoryDatabase();
  const foregroundEvents = createEventSource();
  const reconnectEvents = createEventSource();
  const sharedTexts = [];
  const openedUrls = [];
  const httpClient = axios.create({ baseURL: apiUrl, adapter: "http", proxy: false });
  const { notifications, pushDependencies } = createTestNotifications(httpClient);

  const dependencies = {
    ...pushDependencies,
    httpClient,
    webUrl: "https://leylek.example",
    openDatabase: async () => database,
    settingsStorage: createTestStorage(),
    clock,
    device: { languageCode, getUtcOffsetMinutes: () => utcOffsetMinutes, getFontScale: () => 1 },
    systemEvents: {
      onForegroundChange: foregroundEvents.subscribe,
      onReconnect: reconnectEvents.subscribe,
    },
    TileMap: null,
    shareText: async (text) => sharedTexts.push(text),
    openUrl: async (url) => openedUrls.push(url),
    generateUuid: randomUUID,
  };

  return {
    dependencies,
    database,
    foregroundEvents,
    reconnectEvents,
    sharedTexts,
    openedUrls,
    notifications,
  };
}
