import { type AlertPreferences, pushDataSchema, type PushPlatform } from "@leylek/shared";
import type { AxiosInstance, AxiosRequestConfig } from "axios";

import type { Unsubscribe } from "../../dependencies";
import { getApiErrorCode } from "../api/apiErrors";
import { REQUEST_TIMEOUT_MS } from "../api/fetchPolicy";
import { PUSH_REFUSAL_CODES, PushRefusalError } from "./pushRefusal";
import type { NotificationAction, PushGateway } from "./types";

// A message with an invalid `flightState` still opens its flight.
const receivedDataSchema = pushDataSchema.extend({
  flightState: pushDataSchema.shape.flightState.catch(undefined),
});

/** `data` is the custom data of a push message, as the system delivers it. */
export type PushMessageHandler = (action: NotificationAction, data: unknown) => void;

interface PushGatewayOptions {
  httpClient: AxiosInstance;
  platform: PushPlatform;
  subscribeToMessages: (handler: PushMessageHandler) => Unsubscribe;
}

interface Device {
  deviceId: string;
  token: string;
}

function getTagPath(flightId: string): string {
  return `/device/tags/${encodeURIComponent(flightId)}`;
}

export function createPushGateway(options: PushGatewayOptions): PushGateway {
  const { httpClient, platform, subscribeToMessages } = options;
  const openedEventIds = new Set<string>();
  let device: Device | null = null;

  function getDevice(): Device {
    if (!device) throw new Error("PushGateway.register must be called first");
    return device;
  }

  async function sendRequest(deviceId: string, request: AxiosRequestConfig): Promise<void> {
    try {
      await httpClient.request({
        ...request,
        headers: { Authorization: `Bearer ${deviceId}` },
        timeout: REQUEST_TIMEOUT_MS,
        // A captive portal answers 200.
        validateStatus: (status) => status === 204,
      });
    } catch (error) {
      const code = PUSH_REFUSAL_CODES.find((candidate) => candidate === getApiErrorCode(error));
      throw code ? new PushRefusalError(code) : error;
    }
  }

  function putDevice(preferences: AlertPreferences): Promise<void> {
    const { deviceId, token } = getDevice();
    const data = { token, platform, ...preferences };
    return sendRequest(deviceId, { method: "PUT", url: "/device", data });
  }

  return {
    register(deviceId, token, preferences) {
      device = { deviceId, token };
      return putDevice(preferences);
    },
    updatePreferences: putDevice,
    unregisterDevice: (deviceId) => sendRequest(deviceId, { method: "DELETE", url: "/device" }),
    addTag: (flightId, data) =>
      sendRequest(getDevice().deviceId, { method: "PUT", url: getTagPath(flightId), data }),
    removeTag: (flightId) =>
      sendRequest(getDevice().deviceId, { method: "DELETE", url: getTagPath(flightId) }),
    onNotification: (handler) =>
      subscribeToMessages((action, data) => {
        const pushData = receivedDataSchema.safeParse(data).data;
        // At a cold start the system can report one tap twice.
        if (!pushData || openedEventIds.has(pushData.eventId)) return;
        if (action === "opened") openedEventIds.add(pushData.eventId);
        handler({ ...pushData, action });
      }),
  };
}
