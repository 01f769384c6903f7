import { seedSavedFlights } from "@leylek/dev-app/src/seedSavedFlights";
import { createTestClock } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { focusManager } from "@tanstack/react-query";
import { act, cleanup, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import App from "../../App";
import { createTestPhone } from "./testPhone";

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const runningServers = [];

afterEach(async () => {
  await cleanup();
  await Promise.all(runningServers.splice(0).map((server) => server.stop()));
  focusManager.setFocused(true);
});

/**
 * Renders the whole app on a new phone, against a fixture server that serves `data`.
 * `beforeLaunch` can change the phone, such as its stored data, before the app starts.
 */
export async function renderApp({
  data,
  scenario = {},
  now,
  savedFlights,
  beforeLaunch,
  ...phoneOptions
} = {}) {
  const clock = createTestClock(now);
  const server = await startFixtureServer({ data, clock });
  runningServers.push(server);
  server.setScenario(scenario);
  const phone = createTestPhone({ apiUrl: server.url, clock, ...phoneOptions });
  if (savedFlights) await seedSavedFlights(phone.database, savedFlights);
  await beforeLaunch?.(phone);

  async function launchApp() {
    await render(
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <App dependencies={phone.dependencies} />
      </SafeAreaProvider>,
    );
    await screen.findAllByRole("heading");
  }
  await launchApp();

  return {
    server,
    phone,
    clock,
    async restartApp(whileClosed) {
      await screen.unmount();
      await whileClosed?.();
      await launchApp();
    },
    moveToBackground: () => act(() => phone.foregroundEvents.emit(false)),
    /** Leaves the app and returns to it, at `isoTime` when given. */
    async returnToApp(isoTime) {
      await act(() => phone.foregroundEvents.emit(false));
      if (isoTime) clock.setNow(isoTime);
      await act(() => phone.foregroundEvents.emit(true));
    },
    disconnectNetwork: () => server.setScenario({ networkFault: "dropped_connection" }),
    async reconnectNetwork() {
      server.setScenario({});
      await act(() => phone.reconnectEvents.emit());
    },
  };
}

/** Makes the link leylek://`path` the initial URL of the next launch. */
export function setLaunchPath(path) {
  Linking.getInitialURL.mockResolvedValueOnce(`leylek://${path}`);
}

export function renderPath(path, options) {
  setLaunchPath(path);
  return renderApp(options);
}
