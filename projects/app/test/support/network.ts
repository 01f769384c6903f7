import { QueryClient } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { advancePolling } from "./queryTimers";

const mountSpy = jest.spyOn(QueryClient.prototype, "mount");

/** Resolves when the running app has no request in progress or waiting for its retry. */
export function waitForIdleNetwork() {
  return waitFor(() => expect(mountSpy.mock.contexts.at(-1).isFetching()).toBe(0));
}

/** Resolves when `server` has received the next poll, whose response it withholds. */
export async function startUnansweredPoll(server) {
  await waitForIdleNetwork();
  server.setScenario({ delayMs: 60_000 });
  const requestCount = server.requests.length;
  await advancePolling();
  await waitFor(() => expect(server.requests.length).toBeGreaterThan(requestCount));
}
