import { screen } from "@testing-library/react-native";

import {
  findFlightRow,
  listFlightNumbers,
  openFlight,
  pressButton,
  pressTab,
} from "./support/actions";
import { buildEveningFlights } from "./support/departures";
import { renderApp } from "./support/renderApp";
import {
  deleteSavedFlight,
  DEPARTURE,
  GATE_CHANGED_DEPARTURE,
  renderSavedFlights,
  saveFlight,
} from "./support/savedFlights";

const DATA = { flights: [DEPARTURE] };
const NEW_GATE_ROW = { name: /^TK0001 .*F7/ };

async function returnToTabs() {
  await screen.findByText("Alerts on");
  await pressButton("Back");
}

describe("saving", () => {
  it.each(["Home", "Saved"])("shows the flight on %s (acceptance check 4)", async (tab) => {
    await renderApp({ data: DATA });

    await saveFlight("TK0001");
    await returnToTabs();
    await pressTab(tab);

    expect(await findFlightRow("TK0001")).toBeOnTheScreen();
  });

  it.each(["Home", "Saved"])("keeps it on %s after a restart (acceptance check 4)", async (tab) => {
    const app = await renderApp({ data: DATA });
    await saveFlight("TK0001");
    await returnToTabs();

    await app.restartApp();
    await pressTab(tab);

    expect(await findFlightRow("TK0001")).toBeOnTheScreen();
  });

  it("leads with the codeshare number that was searched", async () => {
    await renderApp({ data: DATA });

    await saveFlight("XX5001");
    await returnToTabs();
    await pressTab("Saved");

    expect(listFlightNumbers()).toEqual(["XX5001"]);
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

describe("with 20 flights saved", () => {
  function renderFullList() {
    const flights = buildEveningFlights(20);
    return renderSavedFlights(flights, { data: { flights: [DEPARTURE, ...flights] } });
  }

  it("refuses a 21st flight (acceptance check 5)", async () => {
    await renderFullList();

    await saveFlight("TK0001");

    expect(await screen.findByText("Saved list is full")).toBeOnTheScreen();
    await pressButton("Back");
    await pressTab("Saved");
    expect(await screen.findByText("20 of 20")).toBeOnTheScreen();
    expect(listFlightNumbers()).not.toContain("TK0001");
  });

  it("opens the list from the limit toast", async () => {
    await renderFullList();
    await saveFlight("TK0001");

    await pressButton("View list");

    expect(await screen.findByText("20 of 20")).toBeOnTheScreen();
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
      data: { flights: [GATE_CHANGED_DEPARTURE] },
      beforeLaunch: failWrites,
    });

    expect(await screen.findByRole("button", NEW_GATE_ROW)).toBeOnTheScreen();
  });
});
