import type {
  NotificationPermission,
  NotificationPermissions,
  PushTokenSource,
} from "@leylek/app/src/services/push/types";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { createFakePushGateway } from "./fakePushGateway";
import { previewOptions } from "./previewOptions";

const PERMISSION_KEY = "dev.isNotificationPermissionGranted";

/** Accepts the first request and remembers it across reloads, as the system would. */
const notificationPermissions: NotificationPermissions = {
  async getPermission(): Promise<NotificationPermission> {
    if (await AsyncStorage.getItem(PERMISSION_KEY)) return "granted";
    return previewOptions.notificationPermission ?? "requestable";
  },
  async requestPermission() {
    await AsyncStorage.setItem(PERMISSION_KEY, "true");
    return "granted";
  },
  openSettings: () => AsyncStorage.setItem(PERMISSION_KEY, "true"),
  setChannelName: () => Promise.resolve(),
};

const pushTokens: PushTokenSource = {
  getToken: () => Promise.resolve("sample-token"),
  onToken: () => () => undefined,
};

/** Neither a browser nor Expo Go can receive the server's push messages. */
export const pushStandIns = {
  pushGateway: createFakePushGateway(previewOptions.pushFault),
  notificationPermissions,
  pushTokens,
};
