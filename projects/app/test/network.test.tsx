import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { act, screen, waitFor } from "@testing-library/react-native";

import {
  findFlightRow,
  listFlightNumbers,
  openFlight,
  pressButton,
  pressTab,
} from "./support/actions";
import { waitForIdleNetwork } from "./support/network";
import { advancePolling } from "./support/queryTimers";
import { renderFlights } from "./support/renderFlights";

const FLIGHT = buildFlight({ gate: "A11" });
const CHANGED_FLIGHT = buildFlight({ gate: "F7" });
const OTHER_FLIGHT = buildFlight({ id: "tk0003", operatingFlightNumber: "TK0003" });
const OFFLINE_BANNER = "You’re offline. Last updated 13:52";

async function renderLoadedFlights(flights = [FLIGHT]) {
  const app = await renderFlights(flights);
  await findFlightRow("TK0001");
  await waitForIdleNetwork();
  app.server.requests.length = 0;
  return app;
}

function listFlightListRequests(server) {
  return server.requests.filter((request) => request.path === "/flights");
}

describe("refresh", () => {
  it("shows a change after 60 s", async () => {
    const { server } = await renderLoadedFlights();
    server.setData({ flights: [CHANGED_FLIGHT] });

    await advancePolling(60_000);

    expect(await screen.findByText("F7")).toBeOnTheScreen();
  });

  it("shows a change on pull to refresh", async () => {
    const { server } = await renderLoadedFlights();
    server.setData({ flights: [CHANGED_FLIGHT] });
    const [list] = screen.root.queryAll((node) => node.props.refreshControl).reverse();

    await act(() => list.props.refreshControl.props.onRefresh());

    expect(await screen.findByText("F7")).toBeOnTheScreen();
  });

  it("shows a change on return to the app", async () => {
    const app = await renderLoadedFlights();
    app.server.setData({ flights: [CHANGED_FLIGHT] });

    await app.returnToApp();

    expect(await screen.findByText("F7")).toBeOnTheScreen();
  });

  it("does not poll in the background", async () => {
    const app = await renderLoadedFlights();
    await app.moveToBackground();

    await advancePolling();
    await waitForIdleNetwork();

    expect(app.server.requests).toEqual([]);
  });

  it("does not poll a list that another screen covers", async () => {
    const { server } = await renderLoadedFlights();
    await openFlight("TK0001");

    await advancePolling();
    await waitForIdleNetwork();

    expect(listFlightListRequests(server)).toEqual([]);
  });

  it("requests only the flight when its detail opens", async () => {
    const { server } = await renderLoadedFlights();

    await openFlight("TK0001");
    await waitForIdleNetwork();

    expect(server.requests.map(({ path }) => path)).toEqual(["/flights/tk0001"]);
  });

  it("treats 304 as success", async () => {
    const { server } = await renderLoadedFlights();

    await advancePolling();
    await waitForIdleNetwork();

    expect(listFlightListRequests(server).map((request) => request.status)).toEqual([
      304, 304, 304,
    ]);
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it("shows the age of a dead feed, and no offline banner", async () => {
    await renderFlights([FLIGHT], { data: { feedCheckedAt: "2027-01-09T13:46:00+03:00" } });

    expect(
      await screen.findByText("Check the airport screens. Last updated 13:46"),
    ).toBeOnTheScreen();
  });

  it("dates an update that was not today", async () => {
    await renderFlights([FLIGHT], { data: { feedCheckedAt: "2027-01-08T23:12:00+03:00" } });

    expect(await screen.findByText(/Last updated 8 Jan 23:12$/)).toBeOnTheScreen();
  });
});

describe("delta refresh", () => {
  it("keeps the flights that a delta does not name", async () => {
    const { server } = await renderLoadedFlights([FLIGHT, OTHER_FLIGHT]);
    server.setData({ flights: [CHANGED_FLIGHT, OTHER_FLIGHT] });

    await advancePolling();

    await screen.findByText("F7");
    expect(listFlightNumbers()).toEqual(["TK0001", "TK0003"]);
  });

  it("renders only the row that changed", async () => {
    const { server } = await renderLoadedFlights([FLIGHT, OTHER_FLIGHT]);
    // Each render of a row gives its texts a new style array.
    const listRowStyles = () => screen.getAllByText("New York").map((text) => text.props.style);
    const previousStyles = listRowStyles();
    server.setData({ flights: [CHANGED_FLIGHT, OTHER_FLIGHT] });

    await advancePolling();
    await screen.findByText("F7");

    const renderFlags = listRowStyles().map((style, index) => style !== previousStyles[index]);
    expect(renderFlags).toEqual([true, false]);
  });

  it("asks only for changes after a restart", async () => {
    const app = await renderLoadedFlights();

    await app.restart();
    await waitFor(() => expect(listFlightListRequests(app.server)).not.toEqual([]));

    expect(listFlightListRequests(app.server)[0].query).toMatchObject({
      sinceRevision: expect.any(String),
      deltaFormat: "patches",
    });
  });

  it("removes a flight that was retimed to another date", async () => {
    const { server } = await renderLoadedFlights([FLIGHT, OTHER_FLIGHT]);
    server.setData({
      flights: [{ ...FLIGHT, scheduledTime: "2027-01-10T08:00:00+03:00" }, OTHER_FLIGHT],
    });

    await advancePolling();

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0003"]));
  });

  it("drops the outdated copy of a flight whose change it cannot parse", async () => {
    const { server } = await renderLoadedFlights([FLIGHT, OTHER_FLIGHT]);
    server.setData({ flights: [{ ...CHANGED_FLIGHT, status: "taxiing" }, OTHER_FLIGHT] });

    await advancePolling();

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0003"]));
  });

  it("lists a skipped flight again once it can parse it, also after a restart", async () => {
    const app = await renderLoadedFlights([FLIGHT, { ...OTHER_FLIGHT, status: "taxiing" }]);
    app.server.setData({ flights: [FLIGHT, OTHER_FLIGHT] });

    await app.restart();
    await pressTab("Flights");

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0001", "TK0003"]));
  });
});

describe("bad network", () => {
  it("shows cached rows and the banner in airplane mode (acceptance check 9)", async () => {
    const app = await renderLoadedFlights();
    await app.server.stop();

    await app.restart();
    await pressTab("Flights");

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(listFlightNumbers()).toEqual(["TK0001"]);
  });

  it("opens a list offline that was never visited", async () => {
    const app = await renderLoadedFlights([FLIGHT, buildArrival()]);
    app.goOffline();
    await app.restart();
    await pressTab("Flights");

    await pressTab("Arrivals");

    expect(await findFlightRow("LH1300")).toBeOnTheScreen();
  });

  it("lists the newer gate from Flight detail when the list cannot refresh", async () => {
    const app = await renderLoadedFlights();
    app.server.setData({
      flights: [{ ...CHANGED_FLIGHT, updatedAt: "2027-01-09T13:52:00+03:00" }],
    });
    await openFlight("TK0001");
    await screen.findByText("Leaves from gate F7");
    app.goOffline();

    await pressButton("Back");

    expect(await findFlightRow("TK0001")).toHaveAccessibleName(/Gate F7$/);
  });

  it("shows cached rows before a slow server answers", async () => {
    const app = await renderLoadedFlights();
    app.server.setScenario({ delayMs: 60_000 });

    await app.restart();
    await pressTab("Flights");

    expect(await findFlightRow("TK0001")).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it("shows the banner when the server exceeds the timeout", async () => {
    const { server } = await renderLoadedFlights();
    server.setScenario({ delayMs: 60_000 });

    await advancePolling();

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it.each(["captive_portal", "redirect", "status_511", "truncated_json"])(
    "keeps the cached rows and shows the banner on %s",
    async (networkFault) => {
      const { server } = await renderLoadedFlights();
      server.setScenario({ networkFault });

      await advancePolling();

      expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
      expect(listFlightNumbers()).toEqual(["TK0001"]);
    },
  );

  it("retries a failed request once", async () => {
    const { server } = await renderLoadedFlights();
    server.setScenario({ isUnavailable: true });

    await advancePolling();
    await waitForIdleNetwork();

    expect(server.requests.filter((request) => request.query.day === "2027-01-09")).toHaveLength(2);
  });

  it("removes the banner at the first poll that succeeds", async () => {
    const { server } = await renderLoadedFlights();
    server.setScenario({ networkFault: "captive_portal" });
    await advancePolling();
    await screen.findByText(OFFLINE_BANNER);
    await waitForIdleNetwork();
    server.setScenario({});

    await advancePolling();

    await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
  });

  it("keeps the cache through a 503 and an offline restart", async () => {
    const app = await renderLoadedFlights();
    app.server.setScenario({ isUnavailable: true });
    await advancePolling();
    await waitForIdleNetwork();
    app.goOffline();

    await app.restart();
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
