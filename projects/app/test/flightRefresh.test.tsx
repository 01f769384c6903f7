import { buildFlight } from "@leylek/fixtures/factories";
import { act, screen, waitFor } from "@testing-library/react-native";

import { listFlightNumbers, openFlight, pressTab } from "./support/actions";
import { waitForIdleNetwork } from "./support/network";
import { advancePolling } from "./support/queryTimers";
import { renderFlights, renderLoadedFlights } from "./support/renderFlights";

const FLIGHT = buildFlight({ gate: "A11" });
const CHANGED_FLIGHT = buildFlight({ gate: "F7" });
const OTHER_FLIGHT = buildFlight({ id: "tk0003", operatingFlightNumber: "TK0003" });
const OFFLINE_BANNER = "You’re offline. Last updated 13:52";

function listFlightListRequests(server) {
  return server.requests.filter((request) => request.path === "/flights");
}

describe("refresh", () => {
  it("shows a change after 60 s", async () => {
    const { server } = await renderLoadedFlights([FLIGHT]);
    server.setData({ flights: [CHANGED_FLIGHT] });

    await advancePolling(60_000);

    expect(await screen.findByText("F7")).toBeOnTheScreen();
  });

  it("shows a change on pull to refresh", async () => {
    const { server } = await renderLoadedFlights([FLIGHT]);
    server.setData({ flights: [CHANGED_FLIGHT] });
    const [list] = screen.root.queryAll((node) => node.props.refreshControl).reverse();

    await act(() => list.props.refreshControl.props.onRefresh());

    expect(await screen.findByText("F7")).toBeOnTheScreen();
  });

  it("shows a change on return to the app", async () => {
    const app = await renderLoadedFlights([FLIGHT]);
    app.server.setData({ flights: [CHANGED_FLIGHT] });

    await app.returnToApp();

    expect(await screen.findByText("F7")).toBeOnTheScreen();
  });

  it("does not poll in the background", async () => {
    const app = await renderLoadedFlights([FLIGHT]);
    await app.moveToBackground();

    await advancePolling();
    await waitForIdleNetwork();

    expect(app.server.requests).toEqual([]);
  });

  it("does not poll a list that another screen covers", async () => {
    const { server } = await renderLoadedFlights([FLIGHT]);
    await openFlight("TK0001");

    await advancePolling();
    await waitForIdleNetwork();

    expect(listFlightListRequests(server)).toEqual([]);
  });

  it("requests only the flight when its detail opens", async () => {
    const { server } = await renderLoadedFlights([FLIGHT]);

    await openFlight("TK0001");
    await waitForIdleNetwork();

    expect(server.requests.map(({ path }) => path)).toEqual(["/flights/tk0001"]);
  });

  it("treats 304 as success", async () => {
    const { server } = await renderLoadedFlights([FLIGHT]);

    await advancePolling();
    await waitForIdleNetwork();

    expect(listFlightListRequests(server).map((request) => request.status)).toEqual([
      304, 304, 304,
    ]);
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it("shows the age of a stale feed instead of the offline banner", async () => {
    await renderFlights([FLIGHT], { data: { feedCheckedAt: "2027-01-09T13:46:00+03:00" } });

    expect(
      await screen.findByText("Check the airport screens. Last updated 13:46"),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^You’re offline/)).toBeNull();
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
    const app = await renderLoadedFlights([FLIGHT]);

    await app.restartApp();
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

    await app.restartApp();
    await pressTab("Flights");

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0001", "TK0003"]));
  });
});
