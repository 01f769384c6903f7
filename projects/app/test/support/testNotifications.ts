import { Platform } from "react-native";

import { createPushGateway } from "../../src/services/push/pushGateway";
import { createEventSource } from "./eventSource";

/** A fake of the system's side of notifications, under the real PushGateway. */
export function createTestNotifications(httpClient) {
  const tokenEvents = createEventSource();
  const messageEvents = createEventSource();

  const notifications = {
    permission: "granted",
    /** The permission that the system's dialog results in. */
    dialogResult: "granted",
    token: "token-1",
    /** The data of the push message whose tap launches the app. */
    launchData: null,
    tokenEvents,
    messageEvents,
    openSettings: jest.fn(async () => {}),
    requestPermission: jest.fn(async () => (notifications.permission = notifications.dialogResult)),
    getToken: jest.fn(async () => {
      tokenEvents.emit(notifications.token);
      return notifications.token;
    }),
  };

  function subscribeToMessages(handler) {
    if (notifications.launchData) handler("opened", notifications.launchData);
    notifications.launchData = null;
    return messageEvents.subscribe(handler);
  }

  const pushDependencies = {
    notificationPermissions: {
      getPermission: async () => notifications.permission,
      requestPermission: notifications.requestPermission,
      openSettings: notifications.openSettings,
      setChannelName: async () => {},
    },
    pushTokens: { getToken: notifications.getToken, onToken: tokenEvents.subscribe },
    pushGateway: createPushGateway({ httpClient, platform: Platform.OS, subscribeToMessages }),
  };
  return { notifications, pushDependencies };
}
