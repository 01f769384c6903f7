import { type AlertType, alertTypeSchema, type Language, languageSchema } from "@leylek/shared";
import * as z from "zod";

import type { SettingsStorage } from "../../dependencies";
import { reportError } from "../../lib/reportError";

const SETTINGS_KEY = "settings";

export interface Settings {
  language: Language;
  pushEnabled: boolean;
  alertTypes: AlertType[];
  pushDeviceId: string | null;
}

// Only changed settings are stored, so the language follows the device until one is chosen.
// An invalid field resets alone.
const storedSettingsSchema = z.object({
  language: languageSchema.optional().catch(undefined),
  pushEnabled: z.boolean().optional().catch(undefined),
  alertTypes: z.array(alertTypeSchema).optional().catch(undefined),
  pushDeviceId: z.uuid().nullable().optional().catch(undefined),
});

export function getDefaultLanguage(deviceLanguageCode: string | null): Language {
  return languageSchema.catch("en").parse(deviceLanguageCode);
}

export function applyDefaultSettings(
  stored: Partial<Settings>,
  deviceLanguageCode: string | null,
): Settings {
  return {
    language: stored.language ?? getDefaultLanguage(deviceLanguageCode),
    pushEnabled: stored.pushEnabled ?? true,
    alertTypes: stored.alertTypes ?? alertTypeSchema.options,
    pushDeviceId: stored.pushDeviceId ?? null,
  };
}

export async function readStoredSettings(storage: SettingsStorage): Promise<Partial<Settings>> {
  const json = await storage.getItem(SETTINGS_KEY);
  try {
    return storedSettingsSchema.parse(JSON.parse(json ?? "{}"));
  } catch (error) {
    reportError(error);
    return {};
  }
}

export function writeStoredSettings(
  storage: SettingsStorage,
  settings: Partial<Settings>,
): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
