import { QueryClient } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

const mountSpy = jest.spyOn(QueryClient.prototype, "mount");

/** Resolves when the running app has no request in progress or waiting for its retry. */
export function waitForIdleNetwork() {
  return waitFor(() => expect(mountSpy.mock.contexts.at(-1).isFetching()).toBe(0));
}
