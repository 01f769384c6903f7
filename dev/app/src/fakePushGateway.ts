import { PushRefusalError } from "@leylek/app/src/services/push/pushRefusal";
import type { PushGateway, PushNotification } from "@leylek/app/src/services/push/types";
import type { AlertPreferences } from "@leylek/shared";

export type PushFault = "no_response" | "push_unavailable";

export interface RecordedTag extends AlertPreferences {
  flightId: string;
  savedNumber: string;
}

export interface FakePushGateway extends PushGateway {
  /** Oldest first, each with the device's preferences. */
  listTags: () => RecordedTag[];
  emitNotification: (notification: PushNotification) => void;
}

/** Records tags in memory. The app sends them again at every launch. */
export function createFakePushGateway(fault?: PushFault): FakePushGateway {
  const savedNumbersByFlightId = new Map<string, string>();
  const handlers = new Set<(notification: PushNotification) => void>();
  let preferences: AlertPreferences = { language: "en", alertTypes: [] };

  function applyRequest(applyChange: () => unknown): Promise<void> {
    if (fault === "no_response") return new Promise(() => undefined);
    if (fault) return Promise.reject(new PushRefusalError(fault));
    applyChange();
    return Promise.resolve();
  }

  function updatePreferences(nextPreferences: AlertPreferences): Promise<void> {
    return applyRequest(() => (preferences = nextPreferences));
  }

  return {
    register: (_deviceId, _token, initialPreferences) => updatePreferences(initialPreferences),
    updatePreferences,
    unregisterDevice: () => applyRequest(() => savedNumbersByFlightId.clear()),
    addTag: (flightId, tag) =>
      applyRequest(() => savedNumbersByFlightId.set(flightId, tag.savedNumber)),
    removeTag: (flightId) => applyRequest(() => savedNumbersByFlightId.delete(flightId)),
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    listTags: () =>
      [...savedNumbersByFlightId].map(([flightId, savedNumber]) => ({
        flightId,
        savedNumber,
        ...preferences,
      })),
    emitNotification: (notification) => handlers.forEach((handler) => handler(notification)),
  };
}
