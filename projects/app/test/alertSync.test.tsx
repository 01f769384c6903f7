import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { openFlight, pressButton, pressTab, toggleSwitch } from "./support/actions";
import { waitForIdleNetwork } from "./support/network";
import { advancePolling } from "./support/queryTimers";
import { renderApp, setLaunchPath } from "./support/renderApp";
import {
  ARRIVAL,
  deleteSavedFlight,
  DEPARTURE,
  expectTaggedFlightIds,
  GATE_CHANGED_DEPARTURE,
  renderSavedFlights,
  saveFlight,
} from "./support/savedFlights";

const DATA = { flights: [DEPARTURE] };

function expectDevices(server, expectedDevices) {
  return waitFor(() => expect(server.listDevices()).toMatchObject(expectedDevices));
}

/** Renders the screen at `path` with two saved flights whose tags the server has. */
async function renderTaggedFlights(path = "saved") {
  setLaunchPath(path);
  const app = await renderSavedFlights([DEPARTURE, ARRIVAL]);
  await expectTaggedFlightIds(app.server, ["tk0001", "lh1300"]);
  return app;
}

function restartOnline(app) {
  return app.restartApp(() => app.server.setScenario({}));
}

it("requests no token and sends nothing before the first save", async () => {
  const app = await renderApp({ data: DATA });

  await app.returnToApp();
  await waitForIdleNetwork();

  expect(app.phone.notifications.getToken).not.toHaveBeenCalled();
  expect(app.server.requests.filter(({ path }) => path.startsWith("/device"))).toEqual([]);
});

it("registers the device and tags the flight under its saved number", async () => {
  const { server } = await renderApp({ data: DATA });

  await saveFlight("XX5001");

  expect(await screen.findByText("Alerts on")).toBeOnTheScreen();
  expect(server.listDevices()).toMatchObject([
    {
      token: "token-1",
      platform: Platform.OS,
      language: "en",
      alertTypes: ["status", "gate", "time", "carousel"],
    },
  ]);
  expect(server.listTags()).toMatchObject([{ flightId: "tk0001", savedNumber: "XX5001" }]);
});

describe.each([
  ["online", () => {}, () => {}],
  ["offline, then reconnecting", (app) => app.disconnectNetwork(), (app) => app.reconnectNetwork()],
  ["offline, then restarting online", (app) => app.disconnectNetwork(), restartOnline],
])("a change made %s", (_situation, beforeChange, afterChange) => {
  async function applyChange(path, makeChange) {
    const app = await renderTaggedFlights(path);
    beforeChange(app);
    await makeChange();
    await afterChange(app);
    return app.server;
  }

  it("removes the tag of a deleted flight", async () => {
    const server = await applyChange("saved", () => deleteSavedFlight("TK0001"));

    await expectTaggedFlightIds(server, ["lh1300"]);
  });

  it("removes the tag of a flight whose alerts are switched off", async () => {
    const server = await applyChange("saved", () => toggleSwitch("Alerts on, TK0001"));

    await expectTaggedFlightIds(server, ["lh1300"]);
  });

  it("sends the language", async () => {
    const server = await applyChange("settings", () => pressTab("Türkçe"));

    await expectDevices(server, [{ language: "tr" }]);
  });

  it("sends the alert types", async () => {
    const server = await applyChange("settings", () => toggleSwitch(/^Gate/));

    await expectDevices(server, [{ alertTypes: ["status", "time", "carousel"] }]);
  });

  it("deletes the device when notifications are switched off", async () => {
    const server = await applyChange("settings", () => toggleSwitch(/^Notifications/));

    await expectDevices(server, []);
  });
});

describe("the retry queue", () => {
  it("stays pending behind a captive portal and retries without an event", async () => {
    const app = await renderSavedFlights([DEPARTURE], {
      scenario: { networkFault: "captive_portal" },
    });
    await pressTab("Saved");
    await waitFor(() =>
      expect(app.server.requests).toContainEqual(
        expect.objectContaining({ path: "/device", status: 200 }),
      ),
    );
    expect(screen.getByText("Alerts pending")).toBeOnTheScreen();

    app.server.setScenario({});

    expect(await screen.findByText("Alerts on")).toBeOnTheScreen();
    await expectTaggedFlightIds(app.server, ["tk0001"]);
  });

  it("sends the gate that the traveller saw when saving, although a newer one has arrived", async () => {
    const app = await renderApp({
      data: DATA,
      scenario: { isUnavailable: true, pathPrefix: "/device" },
    });
    await saveFlight("TK0001");
    await screen.findByText("Alerts pending");
    await waitForIdleNetwork();
    app.server.setData({ flights: [GATE_CHANGED_DEPARTURE] });
    await advancePolling();
    await screen.findByText(/^New gate F7\. It was A11/);

    await app.reconnectNetwork();

    await screen.findByText("Alerts on");
    expect(app.server.listTags()).toMatchObject([{ lastSeenState: { gate: "A11" } }]);
  });

  it("applies only the latest intent for each flight", async () => {
    const app = await renderTaggedFlights();
    app.disconnectNetwork();
    await deleteSavedFlight("TK0001");
    await pressButton("Undo");
    await deleteSavedFlight("LH1300");

    await restartOnline(app);

    await expectTaggedFlightIds(app.server, ["tk0001"]);
  });

  it("removes a tag whose confirmation was lost", async () => {
    function dropTagResponse(response) {
      const isTagRequest =
        response.config.method === "put" && response.config.url.endsWith("lh1300");
      return isTagRequest ? Promise.reject({ isAxiosError: true }) : response;
    }
    const { server } = await renderSavedFlights([DEPARTURE, ARRIVAL], {
      beforeLaunch: (phone) =>
        phone.dependencies.httpClient.interceptors.response.use(dropTagResponse),
    });
    await expectTaggedFlightIds(server, ["tk0001", "lh1300"]);
    await pressTab("Saved");

    await toggleSwitch("Alerts pending, LH1300");

    await expectTaggedFlightIds(server, ["tk0001"]);
  });

  it("shows a confirmed tag as on after an offline restart", async () => {
    const app = await renderTaggedFlights();

    await app.restartApp(app.disconnectNetwork);
    await openFlight("TK0001");

    expect(await screen.findByText("Alerts on")).toBeOnTheScreen();
  });
});

describe("after the server has deleted the device", () => {
  it.each([
    ["at launch", (app) => app.restartApp()],
    ["in the foreground", (app) => app.returnToApp()],
    ["on reconnection", (app) => app.reconnectNetwork()],
    ["on a token change", (app) => act(() => app.phone.notifications.tokenEvents.emit("token-2"))],
  ])("restores every tag %s", async (_event, emitEvent) => {
    const app = await renderTaggedFlights();
    app.server.clearDevices();

    await emitEvent(app);

    await expectTaggedFlightIds(app.server, ["tk0001", "lh1300"]);
  });

  it("registers again on device_not_registered", async () => {
    const { server } = await renderSavedFlights([ARRIVAL], {
      data: { flights: [ARRIVAL, DEPARTURE] },
    });
    await expectTaggedFlightIds(server, ["lh1300"]);
    server.clearDevices();

    await saveFlight("TK0001");

    await expectTaggedFlightIds(server, ["lh1300", "tk0001"]);
  });
});

it("sends a changed token", async () => {
  const { phone, server } = await renderTaggedFlights();

  await act(() => phone.notifications.tokenEvents.emit("token-2"));

  await expectDevices(server, [{ token: "token-2" }]);
});

it("deletes the device with its last saved flight", async () => {
  const { server } = await renderTaggedFlights();

  await deleteSavedFlight("TK0001");
  await deleteSavedFlight("LH1300");

  await expectDevices(server, []);
});

it.each([
  ["push_unavailable", { scenario: { isPushUnavailable: true } }],
  ["flight_not_found", { data: { flights: [] } }],
])("shows alerts as unavailable on %s", async (_errorCode, options) => {
  await renderSavedFlights([DEPARTURE], options);

  await pressTab("Saved");

  expect(await screen.findByText("Alerts unavailable")).toBeOnTheScreen();
});

it("turns alerts on once the server has push credentials", async () => {
  const app = await renderSavedFlights([DEPARTURE], { scenario: { isPushUnavailable: true } });
  await pressTab("Saved");
  await screen.findByText("Alerts unavailable");

  app.server.setScenario({});
  await app.returnToApp();

  expect(await screen.findByText("Alerts on")).toBeOnTheScreen();
});
