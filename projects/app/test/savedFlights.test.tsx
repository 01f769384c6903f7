import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { fireEvent, screen } from "@testing-library/react-native";

import {
  findFlightRow,
  listFlightNumbers,
  openFlight,
  pressButton,
  pressTab,
} from "./support/actions";
import { buildEveningFlights } from "./support/departures";
import { startUnansweredPoll, waitForIdleNetwork } from "./support/network";
import { advancePolling } from "./support/queryTimers";
import { renderApp } from "./support/renderApp";
import {
  ARRIVAL,
  deleteSavedFlight,
  DEPARTURE,
  GATE_CHANGED_DEPARTURE,
  renderSavedFlights,
} from "./support/savedFlights";

const OFFLINE = { scenario: { isUnavailable: true, pathPrefix: "/flights/" } };
const NEW_GATE_ROW = { name: /^TK0001 .*F7/ };

describe("the Saved tab", () => {
  it("deletes a flight for good through the screen-reader action", async () => {
    const app = await renderSavedFlights([DEPARTURE, ARRIVAL]);
    await pressTab("Saved");

    await deleteSavedFlight("TK0001");
    await screen.findByText("TK0001 removed");
    await app.restartApp();

    expect(listFlightNumbers()).toEqual(["LH1300"]);
  });

  it("restores a deleted flight with Undo", async () => {
    await renderSavedFlights([DEPARTURE]);
    await pressTab("Saved");
    await deleteSavedFlight("TK0001");
    await screen.findByText("No saved flights");

    await pressButton("Undo");

    expect(await findFlightRow("TK0001")).toBeOnTheScreen();
  });

  it("moves a flight under Past when its time has passed", async () => {
    const app = await renderSavedFlights([DEPARTURE, ARRIVAL]);
    await pressTab("Saved");

    await app.returnToApp("2027-01-09T15:00:00+03:00");

    expect(await screen.findByRole("heading", { name: "Past" })).toBeOnTheScreen();
    expect(listFlightNumbers()).toEqual(["LH1300", "TK0001"]);
  });

  it.each([
    ["departure", "TK0001 · Tonight", DEPARTURE],
    ["arrival", "LH1300 · Tomorrow", ARRIVAL],
  ])("labels the %s that is delayed past midnight %s", async (_direction, expectedText, flight) => {
    await renderSavedFlights([{ ...flight, estimatedTime: "2027-01-10T01:20:00+03:00" }]);

    await pressTab("Saved");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("keeps the offline banner while the next poll is in progress", async () => {
    const { server } = await renderSavedFlights([DEPARTURE], OFFLINE);
    await pressTab("Saved");

    await startUnansweredPoll(server);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  it("starts a saved row with its direction in Turkish", async () => {
    const arrival = buildArrival({ cityName: { en: "Diyarbakır", tr: "Diyarbakır" } });
    await renderSavedFlights([arrival], { languageCode: "tr" });

    await pressTab("Kayıtlı");

    expect(await screen.findByText("Geliş: Diyarbakır")).toBeOnTheScreen();
  });
});

describe("24 h after the scheduled time", () => {
  const DELAYED_FLIGHT = {
    ...GATE_CHANGED_DEPARTURE,
    status: "delayed",
    estimatedTime: "2027-01-10T21:00:00+03:00",
  };

  async function renderNextDay(flight, options) {
    await renderSavedFlights([flight], { now: "2027-01-10T14:50:00+03:00", ...options });
    await waitForIdleNetwork();
    await pressTab("Saved");
  }

  it.each([
    ["that the server reports unchanged", DEPARTURE, {}],
    ["that the server no longer has", DEPARTURE, { data: { flights: [] } }],
    ["that has departed, also offline", { ...DEPARTURE, status: "departed" }, OFFLINE],
  ])("removes a flight %s", async (_situation, flight, options) => {
    await renderNextDay(flight, options);

    expect(await screen.findByText("No saved flights")).toBeOnTheScreen();
  });

  it.each([
    ["that was delayed while the app was closed", { data: { flights: [DELAYED_FLIGHT] } }],
    ["whose state the server cannot confirm", OFFLINE],
  ])("keeps a flight %s", async (_situation, options) => {
    await renderNextDay(DEPARTURE, options);

    expect(listFlightNumbers()).toEqual(["TK0001"]);
  });
});

describe.each(["Home", "Saved"])("live data on %s", (tab) => {
  it("refreshes every 60 s", async () => {
    const { server } = await renderSavedFlights([DEPARTURE]);
    await pressTab(tab);
    await waitForIdleNetwork();

    server.setData({ flights: [GATE_CHANGED_DEPARTURE] });
    await advancePolling();

    expect(await screen.findByRole("button", NEW_GATE_ROW)).toBeOnTheScreen();
  });

  it("says that the phone is offline", async () => {
    await renderSavedFlights([DEPARTURE], { scenario: { isUnavailable: true } });
    await pressTab(tab);

    expect(await screen.findByText("You’re offline. Last updated 13:52")).toBeOnTheScreen();
  });

  it("shows the age of a copy over 5 min old while the first request is pending", async () => {
    await renderSavedFlights([DEPARTURE], {
      scenario: { delayMs: 60_000 },
      now: "2027-01-09T13:58:00+03:00",
    });
    await pressTab(tab);

    expect(screen.getByText("Check the airport screens. Last updated 13:52")).toBeOnTheScreen();
  });

  it("says that the feed is behind", async () => {
    await renderSavedFlights([DEPARTURE], {
      data: { feedCheckedAt: "2027-01-09T13:54:00+03:00" },
      now: "2027-01-09T14:00:00+03:00",
    });
    await pressTab(tab);

    expect(
      await screen.findByText("Check the airport screens. Last updated 13:54"),
    ).toBeOnTheScreen();
  });
});

describe("the stored copy", () => {
  it("takes a change from a flight list", async () => {
    const app = await renderSavedFlights([DEPARTURE]);
    await waitForIdleNetwork();
    app.server.setData({ flights: [GATE_CHANGED_DEPARTURE] });
    await pressTab("Flights");
    await screen.findByRole("button", NEW_GATE_ROW);

    app.disconnectNetwork();
    await app.restartApp();

    expect(screen.getByRole("button", NEW_GATE_ROW)).toBeOnTheScreen();
  });

  it.each([
    ["offline", { scenario: { networkFault: "dropped_connection" } }],
    ["after the flight has left the feed", { data: { flights: [] } }],
  ])("opens %s", async (_situation, options) => {
    await renderSavedFlights([DEPARTURE], options);

    await openFlight("TK0001");

    expect(await screen.findByRole("heading", { name: "TK0001 to New York" })).toBeOnTheScreen();
  });
});

describe("on Home", () => {
  const FOUR_FLIGHTS = [...buildEveningFlights(2), ARRIVAL, DEPARTURE];

  it("leads from the empty card to Flights", async () => {
    await renderApp({ data: { flights: [DEPARTURE] } });

    await fireEvent.press(screen.getByText("Save a flight to follow it here"));

    expect(await screen.findByRole("heading", { name: "Flights" })).toBeOnTheScreen();
  });

  it("shows only the first three flights", async () => {
    await renderSavedFlights(FOUR_FLIGHTS);

    expect(listFlightNumbers()).toEqual(["TK0001", "LH1300", "TK2000"]);
  });

  it("links to all saved flights", async () => {
    await renderSavedFlights(FOUR_FLIGHTS);

    await pressButton("All saved flights (4)");

    expect(await screen.findByText("4 of 20")).toBeOnTheScreen();
  });
});

it.each([
  ["boarding", "#1A1A1A"],
  ["gate_closed", "#666666"],
])("colors the gate of a row with status %s %s", async (status, color) => {
  await renderSavedFlights([buildFlight({ status, gate: "B5" })]);

  await pressTab("Saved");

  expect(await screen.findByText("B5")).toHaveStyle({ color });
});
