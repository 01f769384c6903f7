import {
  type AlertPreferences,
  findSavedFlight,
  getNotifiedState,
  type SavedFlight,
} from "@leylek/shared";

import type { Tag, TagStore } from "../storage/tagStore";
import { PushRefusalError } from "./pushRefusal";
import type { PushGateway } from "./types";

/** What the server should hold for this phone. Without flights it should hold nothing. */
export interface AlertIntent {
  flights: SavedFlight[];
  preferences: AlertPreferences;
}

export interface AlertSyncServices {
  gateway: PushGateway;
  tagStore: TagStore;
  /** Null when the server cannot know this phone. */
  initialDeviceId: string | null;
  storeDeviceId: (deviceId: string | null) => Promise<void>;
  generateUuid: () => string;
  getToken: () => Promise<string>;
}

interface AlertSync {
  /** Sends what the server lacks. Calls must not overlap; one that rejects must be repeated. */
  applyIntent: (intent: AlertIntent) => Promise<void>;
  /** Makes the next `applyIntent` send everything, since the server may have deleted the device. */
  resetSession: () => void;
}

/** The requests that the server has confirmed since the last reset. */
interface Session {
  token?: string;
  preferencesJson?: string;
  savedNumbersByFlightId: Map<string, string>;
}

function createSession(): Session {
  return { savedNumbersByFlightId: new Map() };
}

/**
 * The device id and a tag's `pending` status are stored before the request that they belong to, so
 * a lost response or a killed app leaves nothing on the server that the phone does not know of.
 */
export function createAlertSync(services: AlertSyncServices): AlertSync {
  const { gateway, tagStore } = services;
  let deviceId = services.initialDeviceId;
  let currentSession = createSession();

  function resetSession(): void {
    currentSession = createSession();
  }

  async function setAllStatuses(status: Tag["status"]): Promise<void> {
    for (const tag of tagStore.listTags()) await tagStore.writeTag({ ...tag, status });
  }

  async function createDeviceId(): Promise<string> {
    const newDeviceId = services.generateUuid();
    await services.storeDeviceId(newDeviceId);
    return newDeviceId;
  }

  async function sendDevice(preferences: AlertPreferences, session: Session): Promise<void> {
    const token = await services.getToken();
    const preferencesJson = JSON.stringify(preferences);
    if (session.token === token && session.preferencesJson === preferencesJson) return;

    session.preferencesJson = undefined;
    if (session.token === token) {
      await gateway.updatePreferences(preferences);
    } else {
      // The server deletes a device, with its tags, when the push service rejects the old token.
      session.savedNumbersByFlightId.clear();
      deviceId ??= await createDeviceId();
      await gateway.register(deviceId, token, preferences);
    }
    session.token = token;
    session.preferencesJson = preferencesJson;
  }

  async function removeDevice(): Promise<void> {
    resetSession();
    if (deviceId !== null) {
      await setAllStatuses("pending");
      await gateway.unregisterDevice(deviceId);
      await services.storeDeviceId(null);
      deviceId = null;
    }
    for (const { flightId } of tagStore.listTags()) await tagStore.deleteTag(flightId);
  }

  async function queueTag({ flight }: SavedFlight): Promise<void> {
    if (tagStore.getTag(flight.id)) return;
    const lastSeenState = getNotifiedState(flight);
    await tagStore.writeTag({ flightId: flight.id, status: "pending", lastSeenState });
  }

  async function sendTag({ flight, savedNumber }: SavedFlight, session: Session): Promise<void> {
    const flightId = flight.id;
    if (session.savedNumbersByFlightId.get(flightId) === savedNumber) return;

    const lastSeenState = tagStore.getTag(flightId)?.lastSeenState ?? getNotifiedState(flight);
    try {
      await gateway.addTag(flightId, { savedNumber, lastSeenState });
      await tagStore.writeTag({ flightId, status: "confirmed" });
    } catch (error) {
      if (!(error instanceof PushRefusalError) || error.code === "device_not_registered")
        throw error;
      await tagStore.writeTag({ flightId, status: "refused" });
    }
    session.savedNumbersByFlightId.set(flightId, savedNumber);
  }

  async function removeTag(flightId: string, session: Session): Promise<void> {
    session.savedNumbersByFlightId.delete(flightId);
    await tagStore.writeTag({ flightId, status: "pending" });
    await gateway.removeTag(flightId);
    await tagStore.deleteTag(flightId);
  }

  async function sendIntent(
    { flights, preferences }: AlertIntent,
    session: Session,
  ): Promise<void> {
    for (const savedFlight of flights) await queueTag(savedFlight);
    await sendDevice(preferences, session);
    // Removals come first, so that the tag limit is not reached on the way.
    for (const { flightId } of tagStore.listTags()) {
      if (!findSavedFlight(flights, flightId)) await removeTag(flightId, session);
    }
    for (const savedFlight of flights) await sendTag(savedFlight, session);
  }

  async function applyIntent(intent: AlertIntent): Promise<void> {
    if (intent.flights.length === 0) return removeDevice();
    try {
      await sendIntent(intent, currentSession);
    } catch (error) {
      if (!(error instanceof PushRefusalError)) throw error;
      resetSession();
      const canRegisterAgain = error.code === "device_not_registered";
      await setAllStatuses(canRegisterAgain ? "pending" : "refused");
      if (canRegisterAgain) throw error;
    }
  }

  return { applyIntent, resetSession };
}
