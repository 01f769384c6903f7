import { buildArrival, buildFlight, buildSavedFlight } from "@leylek/fixtures/factories";
import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { advancePolling } from "./support/queryTimers";
import { renderApp } from "./support/renderApp";
import { renderFlightDetail } from "./support/renderFlightDetail";

const FLIGHT = buildFlight({ gate: "A11" });
const CHANGED_FLIGHT = buildFlight({ gate: "F7", previousGate: "A11" });

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

it("reads the struck-out time of a cancelled flight as cancelled", async () => {
  await renderFlightDetail(buildFlight({ status: "cancelled" }));

  expect(screen.getByLabelText("Cancelled, Scheduled 14:50")).toBeOnTheScreen();
});

it("reads the struck-out time of a diverted flight as diverted", async () => {
  await renderFlightDetail(buildArrival({ status: "diverted" }));

  expect(screen.getByLabelText("Diverted, Scheduled 18:05")).toBeOnTheScreen();
});

it("reads the new gate before the replaced one on Home", async () => {
  await renderApp({
    data: { flights: [CHANGED_FLIGHT] },
    savedFlights: [buildSavedFlight({ flight: CHANGED_FLIGHT })],
  });

  expect(await screen.findByLabelText("Gate F7, was A11")).toBeOnTheScreen();
});

describe("announcements, which Android leaves to its live regions", () => {
  it("announces nothing when a flight opens", async () => {
    await renderFlightDetail(FLIGHT);

    expect(listAnnouncements()).toEqual([]);
  });

  it("announces a gate change", async () => {
    const { server } = await renderFlightDetail(FLIGHT);

    server.setData({ flights: [CHANGED_FLIGHT] });
    await advancePolling();
    await screen.findByText("The gate has changed");

    await waitFor(() =>
      expect(listAnnouncements()).toEqual(
        Platform.select({
          ios: ["The gate has changed, New gate F7. It was A11, on another pier."],
          android: [],
        }),
      ),
    );
  });

  it("announces that the phone is offline", async () => {
    const app = await renderFlightDetail(FLIGHT);

    app.disconnectNetwork();
    await app.returnToApp();
    await screen.findByText("You’re offline.");

    await waitFor(() =>
      expect(listAnnouncements()).toEqual(
        Platform.select({ ios: ["You’re offline."], android: [] }),
      ),
    );
  });
});
