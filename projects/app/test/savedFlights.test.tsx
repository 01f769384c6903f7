import { buildFlight } from "@leylek/fixtures/factories";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";

import {
  findFlightRow,
  listFlightNumbers,
  openFlight,
  pressButton,
  pressTab,
} from "./support/actions";
import { waitForIdleNetwork } from "./support/network";
import { advancePolling } from "./support/queryTimers";
import { renderApp } from "./support/renderApp";
import {
  ARRIVAL,
  deleteSavedFlight,
  DEPARTURE,
  MOVED_DEPARTURE,
  renderSavedFlights,
  saveFlight,
} from "./support/savedFlights";

const DATA = { flights: [DEPARTURE] };
const MOVED_DEPARTURE_ROW = { name: /^TK0001 .*F7/ };

function buildEveningFlights(flightCount) {
  return Array.from({ length: flightCount }, (_item, index) =>
    buildFlight({
      id: `evening-${index}`,
      operatingFlightNumber: `TK${2000 + index}`,
      scheduledTime: "2027-01-09T20:00:00+03:00",
    }),
  );
}

async function returnToTabs() {
  await screen.findByText("Alerts on");
  await pressButton("Back");
}

describe("saving", () => {
  it.each(["Home", "Saved"])(
    "shows the flight on %s, also after a restart (acceptance check 4)",
    async (tab) => {
      const app = await renderApp({ data: DATA });

      await saveFlight("TK0001");
      await returnToTabs();
      await pressTab(tab);
      expect(await findFlightRow("TK0001")).toBeOnTheScreen();

      await app.restart();
      await pressTab(tab);
      expect(await findFlightRow("TK0001")).toBeOnTheScreen();
    },
  );

  it("leads with the codeshare number that was searched", async () => {
    await renderApp({ data: DATA });

    await saveFlight("XX5001");
    await returnToTabs();
    await pressTab("Saved");

    expect(listFlightNumbers()).toEqual(["XX5001"]);
  });

  it("refuses a 21st flight and links to the list (acceptance check 5)", async () => {
    const flights = buildEveningFlights(20);
    await renderSavedFlights(flights, { data: { flights: [DEPARTURE, ...flights] } });

    await saveFlight("TK0001");

    expect(await screen.findByText("Saved list is full")).toBeOnTheScreen();
    await pressButton("View list");
    expect(await screen.findByText("20 of 20")).toBeOnTheScreen();
    expect(listFlightNumbers()).not.toContain("TK0001");
  });

  it("saves once when Save is tapped again during the write", async () => {
    const { phone } = await renderApp({ data: DATA });
    await pressTab("Flights");
    await openFlight("TK0001");
    const { runAsync } = phone.database;
    const writeLock = Promise.withResolvers();
    phone.database.runAsync = (...statement) =>
      writeLock.promise.then(() => runAsync(...statement));

    await pressButton("Save");
    await pressButton("Save");
    writeLock.resolve();

    await returnToTabs();
    await pressTab("Saved");
    expect(listFlightNumbers()).toEqual(["TK0001"]);
  });

  it("stays saved after a double tap on Save", async () => {
    const { clock } = await renderApp({ data: DATA });
    await saveFlight("TK0001");

    clock.setNow("2027-01-09T13:52:00.300+03:00");
    await pressButton(/unsave/);

    await returnToTabs();
    await pressTab("Saved");
    expect(listFlightNumbers()).toEqual(["TK0001"]);
  });

  it("unsaves on a tap 1 s after Save", async () => {
    const { clock } = await renderApp({ data: DATA });
    await saveFlight("TK0001");

    clock.setNow("2027-01-09T13:52:01+03:00");
    await pressButton(/unsave/);

    expect(await screen.findByText("TK0001 removed")).toBeOnTheScreen();
  });

  it("says that alerts are connecting while an online phone registers", async () => {
    const { phone } = await renderApp({ data: DATA });
    const token = Promise.withResolvers();
    phone.notifications.getToken.mockReturnValue(token.promise);

    await saveFlight("TK0001");

    expect(await screen.findByText("Connecting. Not active yet")).toBeOnTheScreen();
    token.resolve("token-1");
    expect(await screen.findByText("Alerts on")).toBeOnTheScreen();
  });

  it("unsaves from Flight detail", async () => {
    await renderSavedFlights([DEPARTURE]);
    await openFlight("TK0001");

    await pressButton(/unsave/);
    await pressButton("Back");

    expect(await screen.findByText("Save a flight to follow it here")).toBeOnTheScreen();
  });
});

describe("with a full disk", () => {
  let errorSpy;
  beforeEach(() => (errorSpy = jest.spyOn(console, "error").mockImplementation()));
  afterEach(() => errorSpy.mockRestore());

  function failWrites(phone) {
    const { runAsync } = phone.database;
    phone.database.runAsync = (sql, parameters) =>
      sql.includes("saved_flights")
        ? Promise.reject(new Error("database or disk is full"))
        : runAsync(sql, parameters);
  }

  it("says that saving failed and still offers Save", async () => {
    await renderApp({ data: DATA, beforeLaunch: failWrites });

    await saveFlight("TK0001");

    expect(await screen.findByText(/^Couldn’t save that change/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
  });

  it("keeps a flight that could not be deleted", async () => {
    await renderSavedFlights([DEPARTURE], { beforeLaunch: failWrites });
    await pressTab("Saved");

    await deleteSavedFlight("TK0001");

    expect(await screen.findByText(/^Couldn’t save that change/)).toBeOnTheScreen();
    expect(listFlightNumbers()).toEqual(["TK0001"]);
  });

  it("still shows a new gate", async () => {
    await renderSavedFlights([DEPARTURE], {
      data: { flights: [MOVED_DEPARTURE] },
      beforeLaunch: failWrites,
    });

    expect(await screen.findByRole("button", MOVED_DEPARTURE_ROW)).toBeOnTheScreen();
  });
});

describe("the Saved tab", () => {
  it("deletes a flight for good through the screen-reader action", async () => {
    const app = await renderSavedFlights([DEPARTURE, ARRIVAL]);
    await pressTab("Saved");

    await deleteSavedFlight("TK0001");
    await screen.findByText("TK0001 removed");
    await app.restart();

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
});

describe("24 h after the scheduled time", () => {
  const OFFLINE = { scenario: { isUnavailable: true, pathPrefix: "/flights/" } };
  const DELAYED_FLIGHT = {
    ...MOVED_DEPARTURE,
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

    server.setData({ flights: [MOVED_DEPARTURE] });
    await advancePolling();

    expect(await screen.findByRole("button", MOVED_DEPARTURE_ROW)).toBeOnTheScreen();
  });

  it("says that the phone is offline", async () => {
    await renderSavedFlights([DEPARTURE], { scenario: { isUnavailable: true } });
    await pressTab(tab);

    expect(await screen.findByText("You’re offline. Last updated 13:52")).toBeOnTheScreen();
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
    app.server.setData({ flights: [MOVED_DEPARTURE] });
    await pressTab("Flights");
    await screen.findByRole("button", MOVED_DEPARTURE_ROW);

    app.goOffline();
    await app.restart();

    expect(screen.getByRole("button", MOVED_DEPARTURE_ROW)).toBeOnTheScreen();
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

describe("Home", () => {
  it("leads from the empty card to Flights", async () => {
    await renderApp({ data: DATA });

    await fireEvent.press(screen.getByText("Save a flight to follow it here"));

    expect(await screen.findByRole("heading", { name: "Flights" })).toBeOnTheScreen();
  });

  it("shows three flights and links to the rest", async () => {
    await renderSavedFlights([...buildEveningFlights(2), ARRIVAL, DEPARTURE]);
    expect(listFlightNumbers()).toEqual(["TK0001", "LH1300", "TK2000"]);

    await pressButton("All saved flights (4)");

    expect(await screen.findByText("4 of 20")).toBeOnTheScreen();
  });

  it("opens the search of Flights with the keyboard up", async () => {
    await renderApp({ data: DATA });

    await pressButton("Flight number, airline or city");

    expect(await screen.findByRole("searchbox")).toBeOnTheScreen();
    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
  });
});
