import { timeoutManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

const intervals = new Map();
let nextIntervalId = 1;

/** Keeps React Query's timeouts real, for real HTTP, and hands its polling intervals to the test. */
export function installQueryTimers() {
  timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout,
    setInterval(callback, delayMs) {
      intervals.set(nextIntervalId, { callback, delayMs });
      return nextIntervalId++;
    },
    clearInterval: (intervalId) => intervals.delete(intervalId),
  });
}

/** Fires each polling interval that is due after `elapsedMs`. */
export async function advancePolling(elapsedMs = 60_000) {
  await act(() => {
    for (const { callback, delayMs } of [...intervals.values()]) {
      if (delayMs <= elapsedMs) callback();
    }
  });
}
