import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { screen, waitFor } from "@testing-library/react-native";

import {
  findFlightRow,
  listFlightNumbers,
  openFlight,
  pressButton,
  pressTab,
} from "./support/actions";
import { waitForIdleNetwork } from "./support/network";
import { advancePolling } from "./support/queryTimers";
import { renderFlights, renderLoadedFlights } from "./support/renderFlights";

const FLIGHT = buildFlight({ gate: "A11" });
const CHANGED_FLIGHT = buildFlight({ gate: "F7" });
const OTHER_FLIGHT = buildFlight({ id: "tk0003", operatingFlightNumber: "TK0003" });
const OFFLINE_BANNER = "You’re offline. Last updated 13:52";

describe("bad network", () => {
  it("shows cached rows and the banner in airplane mode (acceptance check 9)", async () => {
    const app = await renderLoadedFlights([FLIGHT]);
    await app.server.stop();

    await app.restartApp();
    await pressTab("Flights");

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(listFlightNumbers()).toEqual(["TK0001"]);
  });

  it("opens a list offline that was never visited", async () => {
    const app = await renderLoadedFlights([FLIGHT, buildArrival()]);
    app.disconnectNetwork();
    await app.restartApp();
    await pressTab("Flights");

    await pressTab("Arrivals");

    expect(await findFlightRow("LH1300")).toBeOnTheScreen();
  });

  it("lists the newer gate from Flight detail when the list cannot refresh", async () => {
    const app = await renderLoadedFlights([FLIGHT]);
    app.server.setData({
      flights: [{ ...CHANGED_FLIGHT, updatedAt: "2027-01-09T13:52:00+03:00" }],
    });
    await openFlight("TK0001");
    await screen.findByText("Leaves from gate F7");
    app.disconnectNetwork();

    await pressButton("Back");

    expect(await findFlightRow("TK0001")).toHaveAccessibleName(/Gate F7$/);
  });

  it("shows cached rows before a slow server answers", async () => {
    const app = await renderLoadedFlights([FLIGHT]);
    app.server.setScenario({ delayMs: 60_000 });

    await app.restartApp();
    await pressTab("Flights");

    expect(await findFlightRow("TK0001")).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it("shows the banner when the server exceeds the timeout", async () => {
    const { server } = await renderLoadedFlights([FLIGHT]);
    server.setScenario({ delayMs: 60_000 });

    await advancePolling();

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it.each(["captive_portal", "redirect", "status_511", "truncated_json"])(
    "keeps the cached rows and shows the banner on %s",
    async (networkFault) => {
      const { server } = await renderLoadedFlights([FLIGHT]);
      server.setScenario({ networkFault });

      await advancePolling();

      expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
      expect(listFlightNumbers()).toEqual(["TK0001"]);
    },
  );

  it("retries a failed request once", async () => {
    const { server } = await renderLoadedFlights([FLIGHT]);
    server.setScenario({ isUnavailable: true });

    await advancePolling();
    await waitForIdleNetwork();

    expect(server.requests.filter((request) => request.query.day === "2027-01-09")).toHaveLength(2);
  });

  it("removes the banner at the first poll that succeeds", async () => {
    const { server } = await renderLoadedFlights([FLIGHT]);
    server.setScenario({ networkFault: "captive_portal" });
    await advancePolling();
    await screen.findByText(OFFLINE_BANNER);
    await waitForIdleNetwork();
    server.setScenario({});

    await advancePolling();

    await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
  });

  it("keeps the cache through a 503 and an offline restart", async () => {
    const app = await renderLoadedFlights([FLIGHT]);
    app.server.setScenario({ isUnavailable: true });
    await advancePolling();
    await waitForIdleNetwork();
    app.disconnectNetwork();

    await app.restartApp();
    await pressTab("Flights");

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(listFlightNumbers()).toEqual(["TK0001"]);
  });

  it("shows No connection without a cache", async () => {
    await renderFlights([FLIGHT], { scenario: { isUnavailable: true } });

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
  });

  it("loads the list on Retry", async () => {
    const { server } = await renderFlights([FLIGHT], {
      scenario: { isUnavailable: true, pathPrefix: "/flights" },
    });
    await screen.findByText("No connection");
    await waitForIdleNetwork();
    server.setScenario({});

    await pressButton("Retry");

    expect(await findFlightRow("TK0001")).toBeOnTheScreen();
  });

  it("lists the other flights when one has an unknown status", async () => {
    await renderFlights([{ ...FLIGHT, status: "taxiing" }, OTHER_FLIGHT]);

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0003"]));
  });
});
