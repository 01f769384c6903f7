import type { AlertPreferences, PushData, TagRequest } from "@leylek/shared";

import type { Unsubscribe } from "../../dependencies";

/** The system shows its dialog while `requestable`. Only system settings can undo `denied`. */
export type NotificationPermission = "granted" | "requestable" | "denied";

/**
 * A push message is `received` while the app is in the foreground, and `opened` by a tap. One that
 * is still in the system's tray is reported as `presented` at every launch and return to the app.
 */
export type NotificationAction = "received" | "opened" | "presented";

export interface PushNotification extends PushData {
  action: NotificationAction;
}

export interface NotificationPermissions {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** Creates or renames the Android channel of flight alerts. */
  setChannelName: (name: string) => Promise<void>;
}

export interface PushTokenSource {
  /** Registers with APNs or FCM. On iOS it does not settle while the service is unreachable. */
  getToken: () => Promise<string>;
  /** Reports a changed token, and also the result of every `getToken` call. */
  onToken: (handler: (token: string) => void) => Unsubscribe;
}

/**
 * Each request is idempotent and resolves only when the server has confirmed it. `addTag`,
 * `removeTag` and `updatePreferences` apply to the device of the last `register` call.
 */
export interface PushGateway {
  register: (deviceId: string, token: string, preferences: AlertPreferences) => Promise<void>;
  updatePreferences: (preferences: AlertPreferences) => Promise<void>;
  /** Also removes the device's tags. */
  unregisterDevice: (deviceId: string) => Promise<void>;
  addTag: (flightId: string, tag: TagRequest) => Promise<void>;
  removeTag: (flightId: string) => Promise<void>;
  /** The tap that launched the app is reported when `handler` subscribes. */
  onNotification: (handler: (notification: PushNotification) => void) => Unsubscribe;
}
