import { addNetworkStateListener } from "expo-network";

import { systemEvents } from "../src/services/systemEvents";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

const OFFLINE = { type: "NONE", isConnected: false, isInternetReachable: false };
const WIFI = { type: "WIFI", isConnected: true, isInternetReachable: true };
const CAPTIVE_WIFI = { ...WIFI, isInternetReachable: false };
const CELLULAR = { ...WIFI, type: "CELLULAR" };

it.each([
  [1, "a connection returns", OFFLINE, WIFI],
  [1, "a captive portal grants access", CAPTIVE_WIFI, WIFI],
  [1, "the network type changes", WIFI, CELLULAR],
  [0, "the connection is lost", WIFI, OFFLINE],
  [0, "the system repeats the state", WIFI, WIFI],
])("reports %i reconnections when %s", (expectedCount, _situation, previousState, state) => {
  const handler = jest.fn();
  systemEvents.onReconnect(handler);
  const [listener] = addNetworkStateListener.mock.lastCall;
  listener(previousState);
  handler.mockClear();

  listener(state);

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});
