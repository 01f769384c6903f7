import { buildSavedFlight } from "@leylek/fixtures/factories";
import { serializeFlightState } from "@leylek/shared";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { openFlight, pressButton, pressTab } from "./support/actions";
import { waitForIdleNetwork } from "./support/network";
import { startRealBackend } from "./support/realBackend";
import { renderApp } from "./support/renderApp";
import {
  ARRIVAL,
  DEPARTURE,
  GATE_CHANGED_DEPARTURE,
  renderSavedFlights,
  saveFlight,
} from "./support/savedFlights";

const DATA = { flights: [DEPARTURE, ARRIVAL] };
const PUSH_DATA = { flightId: "tk0001", eventId: "event-1" };
const GATE_CHANGE_TEXT = /^New gate F7\. It was A11/;

function emitMessage(app, action, data = PUSH_DATA) {
  return act(() => app.phone.notifications.messageEvents.emit(action, data));
}

describe("a push message", () => {
  /** TK0001 is saved as XX5001 at gate A11, and the server has just moved it to F7. */
  async function renderBeforeGateChange(prepareScreen) {
    const savedFlights = [
      buildSavedFlight({ flight: DEPARTURE, savedNumber: "XX5001" }),
      buildSavedFlight({ flight: ARRIVAL }),
    ];
    const app = await renderApp({ data: DATA, savedFlights });
    await prepareScreen?.();
    await waitForIdleNetwork();
    app.server.setData({ flights: [GATE_CHANGED_DEPARTURE, ARRIVAL] });
    return app;
  }

  it("opens Flight detail with the new gate from a cold start (acceptance check 6)", async () => {
    const app = await renderBeforeGateChange();

    app.phone.notifications.launchData = PUSH_DATA;
    await app.restartApp();

    expect(await screen.findByRole("heading", { name: "XX5001 to New York" })).toBeOnTheScreen();
    expect(await screen.findByText(GATE_CHANGE_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ["Home", undefined],
    ["that flight's detail", () => openFlight("XX5001")],
    ["another flight's detail", () => openFlight("LH1300")],
  ])(
    "opens Flight detail with the new gate when tapped over %s",
    async (_screen, prepareScreen) => {
      const app = await renderBeforeGateChange(prepareScreen);

      await emitMessage(app, "opened");

      expect(await screen.findByRole("heading", { name: "XX5001 to New York" })).toBeOnTheScreen();
      expect(await screen.findByText(GATE_CHANGE_TEXT)).toBeOnTheScreen();
    },
  );

  it.each([
    ["ignores a repeated report of one tap", "event-1", "Leylek"],
    ["opens the flight again for its next alert", "event-2", "XX5001 to New York"],
  ])("%s", async (_behavior, eventId, expectedHeading) => {
    const app = await renderBeforeGateChange();
    await emitMessage(app, "opened");
    await pressButton("Back");

    await emitMessage(app, "opened", { ...PUSH_DATA, eventId });

    expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
  });

  it("does not stack a second detail of the flight that is open", async () => {
    const app = await renderBeforeGateChange(() => openFlight("XX5001"));
    await emitMessage(app, "opened");

    await pressButton("Back");

    expect(await screen.findByRole("heading", { name: "Leylek" })).toBeOnTheScreen();
  });

  it.each(["Home", "Flights"])("refreshes %s when it arrives in the foreground", async (tab) => {
    const app = await renderBeforeGateChange(() => pressTab(tab));

    await emitMessage(app, "received");

    expect(await screen.findByRole("button", { name: /to New York.*F7/ })).toBeOnTheScreen();
  });

  it("is ignored when it names no flight", async () => {
    const app = await renderBeforeGateChange();

    await emitMessage(app, "opened", { eventId: "event-1" });

    expect(screen.getByRole("heading", { name: "Leylek" })).toBeOnTheScreen();
  });

  it.each([["{"], ['{"gate":"B5"}'], [7]])(
    "opens its flight with the unreadable flightState %j",
    async (flightState) => {
      const app = await renderBeforeGateChange();

      await emitMessage(app, "opened", { ...PUSH_DATA, flightState });

      expect(await screen.findByRole("heading", { name: "XX5001 to New York" })).toBeOnTheScreen();
    },
  );
});

describe("the flight state of a push message, without a network", () => {
  const PUSHED_FLIGHT = { ...GATE_CHANGED_DEPARTURE, updatedAt: "2027-01-09T13:58:00+03:00" };
  const NEW_GATE_ROW = { name: /to New York.*F7/ };

  function buildPushData(flight = PUSHED_FLIGHT) {
    return { ...PUSH_DATA, eventId: flight.updatedAt, flightState: serializeFlightState(flight) };
  }

  /** TK0001 is saved at gate A11, last fetched at 13:52. It is now 14:00. */
  async function renderOffline(tab = "Home") {
    const app = await renderSavedFlights([DEPARTURE]);
    await pressTab(tab);
    await waitForIdleNetwork();
    app.disconnectNetwork();
    await app.returnToApp("2027-01-09T14:00:00+03:00");
    return app;
  }

  it("shows on Flight detail after a tap", async () => {
    const app = await renderOffline();

    await emitMessage(app, "opened", buildPushData());

    expect(await screen.findByText(GATE_CHANGE_TEXT)).toBeOnTheScreen();
  });

  it.each(["Home", "Flights", "Saved"])("shows on %s in the foreground", async (tab) => {
    const app = await renderOffline(tab);

    await emitMessage(app, "received", buildPushData());

    expect(await screen.findByRole("button", NEW_GATE_ROW)).toBeOnTheScreen();
  });

  it("shows on Home when the message is only in the tray", async () => {
    const app = await renderOffline();

    await emitMessage(app, "presented", buildPushData());

    expect(await screen.findByRole("button", NEW_GATE_ROW)).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Leylek" })).toBeOnTheScreen();
  });

  it("persists across a restart", async () => {
    const app = await renderOffline();
    await emitMessage(app, "received", buildPushData());
    await screen.findByRole("button", NEW_GATE_ROW);

    await app.restartApp();

    expect(await screen.findByRole("button", NEW_GATE_ROW)).toBeOnTheScreen();
  });

  it("is dated by the change, not by the tap", async () => {
    const app = await renderOffline();

    await emitMessage(app, "opened", buildPushData());

    expect(await screen.findByText(/Last updated 13:58/)).toBeOnTheScreen();
  });

  it("is not overridden by an older message that arrives later", async () => {
    const app = await renderOffline();
    const olderFlight = { ...PUSHED_FLIGHT, gate: "B5", updatedAt: "2027-01-09T13:55:00+03:00" };
    await emitMessage(app, "received", buildPushData());

    await emitMessage(app, "received", buildPushData(olderFlight));
    await app.restartApp();

    expect(await screen.findByRole("button", NEW_GATE_ROW)).toBeOnTheScreen();
  });

  it("is replaced by a full response with the same updatedAt", async () => {
    const app = await renderOffline();
    await emitMessage(app, "received", buildPushData());
    await waitForIdleNetwork();

    app.server.setData({
      flights: [{ ...PUSHED_FLIGHT, cityName: { en: "Newark", tr: "Newark" } }],
      feedCheckedAt: "2027-01-09T13:57:59+03:00",
    });
    await app.reconnectNetwork();

    expect(await screen.findByRole("button", { name: /to Newark.*F7/ })).toBeOnTheScreen();
  });
});

describe("through the feed simulator, the real server and the push simulator", () => {
  let backend;
  beforeAll(async () => (backend = await startRealBackend()));
  afterAll(() => backend.stop());

  /** The part of the wire payload that expo-notifications delivers as `content.data`. */
  function getContentData(payload) {
    return Platform.OS === "ios" ? payload.body : payload.message.data;
  }

  it("tells a closed app of a new gate, and the tap opens Flight detail (acceptance check 6)", async () => {
    const app = await renderApp({
      apiUrl: backend.url,
      beforeLaunch: (phone) => (phone.notifications.token = "a1".repeat(32)),
    });
    await saveFlight("TK0001");
    await screen.findByText("Alerts on");

    let message;
    await app.restartApp(async () => {
      message = await backend.changeFlight({ gate: "F7" });
      app.phone.notifications.launchData = getContentData(message.payload);
      // With the server stopped, the payload is the only source of the new gate.
      await backend.stop();
    });

    expect(message).toMatchObject({
      platform: Platform.OS,
      title: "TK0001 · New York",
      body: expect.stringMatching(/^New gate F7 \(was A11\)/),
    });
    expect(await screen.findByRole("heading", { name: "TK0001 to New York" })).toBeOnTheScreen();
    expect(await screen.findByText(GATE_CHANGE_TEXT)).toBeOnTheScreen();
  });
});
