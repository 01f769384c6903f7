import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import type { SystemEvents } from "../dependencies";

export const systemEvents: SystemEvents = {
  onForegroundChange(handler) {
    const subscription = AppState.addEventListener("change", (state) =>
      handler(state === "active"),
    );
    return () => subscription.remove();
  },
  onReconnect(handler) {
    let previousStateKey: string | undefined;
    // Android repeats an unchanged state whenever the signal strength or the bandwidth changes.
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const stateKey = [type, isConnected, isInternetReachable].join();
      if (stateKey === previousStateKey) return;
      previousStateKey = stateKey;
      if (isConnected) handler();
    });
    return () => subscription.remove();
  },
};
