import * as Notifications from "expo-notifications";
import { AppState } from "react-native";

import {
  subscribeToSystemMessages,
  systemPermissions,
} from "../src/services/push/systemNotifications";

jest.mock("expo-notifications", () => ({
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const DATA = { flightId: "tk0001", eventId: "event-1" };
const NOTIFICATION = { request: { content: { data: DATA } } };

beforeEach(() => jest.clearAllMocks());

it.each([
  ["allowed", { status: "granted", granted: true, canAskAgain: true }, "granted"],
  [
    "never asked on iOS",
    { status: "undetermined", granted: false, canAskAgain: true },
    "requestable",
  ],
  [
    "never asked on Android 13",
    { status: "denied", granted: false, canAskAgain: true },
    "requestable",
  ],
  ["refused", { status: "denied", granted: false, canAskAgain: false }, "denied"],
  [
    "allowed but disabled on Android 13",
    { status: "denied", granted: true, canAskAgain: true },
    "denied",
  ],
])("maps a permission that was %s", async (_situation, response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await systemPermissions.getPermission()).toBe(expectedPermission);
});

function waitForMessage() {
  return new Promise((resolve) => subscribeToSystemMessages((...message) => resolve(message)));
}

it("reports a message that is in the tray at launch", async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([NOTIFICATION]);

  expect(await waitForMessage()).toEqual(["presented", DATA]);
});

it("reports a message that is in the tray on returning to the app", async () => {
  const message = waitForMessage();
  const [, appStateListener] = AppState.addEventListener.mock.lastCall;
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([NOTIFICATION]);

  appStateListener("active");

  expect(await message).toEqual(["presented", DATA]);
});

it("reports the tap that launched the app and then clears it", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });
  const handler = jest.fn();

  subscribeToSystemMessages(handler);

  expect(handler.mock.calls).toEqual([["opened", DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it.each([
  ["opened", "addNotificationResponseReceivedListener", { notification: NOTIFICATION }],
  ["received", "addNotificationReceivedListener", NOTIFICATION],
])("reports a message that is %s while the app runs", (expectedAction, functionName, event) => {
  const handler = jest.fn();
  subscribeToSystemMessages(handler);
  const [listener] = Notifications[functionName].mock.lastCall;

  listener(event);

  expect(handler.mock.calls).toEqual([[expectedAction, DATA]]);
});
