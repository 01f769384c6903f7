import { ANDROID_ALERT_CHANNEL_ID } from "@leylek/shared";
import { PermissionStatus } from "expo";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Unsubscribe } from "../../dependencies";
import { reportError } from "../../lib/reportError";
import { systemEvents } from "../systemEvents";
import type { PushMessageHandler } from "./pushGateway";
import type { NotificationPermission, NotificationPermissions, PushTokenSource } from "./types";

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** On Android 13, `granted` can be true while system settings have notifications turned off. */
function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === PermissionStatus.GRANTED) return "granted";
  return response.canAskAgain && !response.granted ? "requestable" : "denied";
}

export const systemPermissions: NotificationPermissions = {
  getPermission: () => Notifications.getPermissionsAsync().then(toPermission),
  requestPermission: () => Notifications.requestPermissionsAsync().then(toPermission),
  openSettings,
  async setChannelName(name) {
    if (Platform.OS !== "android") return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(ANDROID_ALERT_CHANNEL_ID, { name, importance });
  },
};

export const systemPushTokens: PushTokenSource = {
  getToken: async () => String((await Notifications.getDevicePushTokenAsync()).data),
  onToken(handler) {
    const subscription = Notifications.addPushTokenListener(({ data }) => handler(String(data)));
    return () => subscription.remove();
  },
};

export function subscribeToSystemMessages(handler: PushMessageHandler): Unsubscribe {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    handler("opened", notification.request.content.data);
    Notifications.clearLastNotificationResponse();
  }

  function reportPresentedMessages(): void {
    Notifications.getPresentedNotificationsAsync().then((notifications) => {
      for (const { request } of notifications) handler("presented", request.content.data);
    }, reportError);
  }

  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addNotificationReceivedListener(({ request }) =>
      handler("received", request.content.data),
    ),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  reportPresentedMessages();
  const unsubscribeForeground = systemEvents.onForegroundChange((isForeground) => {
    if (isForeground) reportPresentedMessages();
  });

  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    unsubscribeForeground();
  };
}
