import { buildArrival, buildArticle, buildFlight, buildPlace } from "@leylek/fixtures/factories";
import { screen } from "@testing-library/react-native";

import {
  findFlightRow,
  listFlightNumbers,
  openFlight,
  pressButton,
  pressTab,
} from "./support/actions";
import { renderFlightDetail } from "./support/renderFlightDetail";
import { renderSavedFlights } from "./support/savedFlights";

function listLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map((element) => element.props.accessibilityLabel);
}

describe("the route to the gate", () => {
  it.each([
    ["F7", ["Route: Passport control to gate F7"]],
    ["G4", ["Route: Domestic security to gate G4"]],
    ["Z1", []],
  ])("for gate %s is %j", async (gate, expectedLabels) => {
    await renderFlightDetail(buildFlight({ gate }));

    expect(listLabels(/^Route: /)).toEqual(expectedLabels);
  });

  it("says when only the pier is known", async () => {
    await renderFlightDetail(buildFlight({ gate: "D40" }));

    expect(screen.getByText(/^Gate D40 isn’t on this map/)).toBeOnTheScreen();
  });

  it("is hidden once the gate has closed", async () => {
    await renderFlightDetail(buildFlight({ gate: "F7", status: "gate_closed" }));

    expect(listLabels(/^Route: /)).toEqual([]);
  });
});

describe("Near your gate", () => {
  const PLACES = [
    ["Far Shop", "pier_a", "A7"],
    ["Domestic Shop", "pier_g", "G2"],
    ["Near Shop", "pier_f", "F6"],
  ].map(([name, zone, nearestGate]) =>
    buildPlace({ id: name, type: "shop", name: { en: name, tr: name }, zone, nearestGate }),
  );
  const DEPARTURE = buildFlight({ gate: "F7" });
  const OPTIONS = { data: { places: PLACES } };

  function listPlaceNames() {
    return listLabels(/^\w+ Shop, /).map((label) => label.split(",")[0]);
  }

  it("is hidden on Flight detail once boarding starts", async () => {
    await renderFlightDetail({ ...DEPARTURE, status: "boarding" }, OPTIONS);

    expect(screen.queryByText("Near your gate")).toBeNull();
  });

  it("filters Shop & Dine for the next saved departure", async () => {
    const laterDeparture = buildFlight({
      id: "later",
      gate: "A7",
      scheduledTime: "2027-01-09T19:00:00+03:00",
    });
    await renderSavedFlights([laterDeparture, DEPARTURE], OPTIONS);
    await pressTab("Shop & Dine");

    await pressButton("Near your gate · F7");

    expect(listPlaceNames()).toEqual(["Near Shop", "Far Shop"]);
  });

  it("opens the filter from a saved flight", async () => {
    await renderSavedFlights([DEPARTURE], OPTIONS);
    await openFlight("TK0001");

    await pressButton("See all, Near your gate");

    expect(await screen.findByRole("button", { name: "Near your gate · F7" })).toBeSelected();
  });

  it("opens the tab of most previewed places, also after an earlier visit", async () => {
    const cafes = ["first", "second"].map((id) => buildPlace({ id, nearestGate: "F2" }));
    await renderSavedFlights([DEPARTURE], { data: { places: [...PLACES, ...cafes] } });
    await pressTab("Shop & Dine");
    await pressTab("Home");
    await openFlight("TK0001");

    await pressButton("See all, Near your gate");

    await screen.findByRole("button", { name: "Near your gate · F7" });
    expect(await screen.findAllByText("Example Café")).toHaveLength(2);
  });

  it("offers no filter once boarding starts", async () => {
    await renderSavedFlights([{ ...DEPARTURE, status: "boarding" }], OPTIONS);

    await pressTab("Shop & Dine");

    await screen.findByText("Far Shop");
    expect(screen.queryByText(/^Near your gate/)).toBeNull();
  });
});

it.each([
  ["international", 1],
  ["domestic", 0],
])("links a departure of scope %s to %i duty stamp articles", async (scope, expectedCount) => {
  const article = buildArticle({ id: "duty-stamp", title: { en: "Duty stamp", tr: "" } });
  await renderFlightDetail(buildFlight({ scope }), { data: { articles: [article] } });

  expect(listLabels(/^Duty stamp/)).toHaveLength(expectedCount);
});

it("keeps the range of the pickup note on one line", async () => {
  await renderFlightDetail(buildArrival());

  expect(
    screen.getByText(/^Usually 40–\u206080\u00A0min/, { normalizer: (text) => text }),
  ).toBeOnTheScreen();
});

it("shows no pickup time for an arrival without a recent update", async () => {
  await renderFlightDetail(buildArrival({ scheduledTime: "2027-01-09T08:15:00+03:00" }));

  expect(screen.queryByText(/arrivals hall/i)).toBeNull();
});

describe("disruption help", () => {
  const CANCELLED_FLIGHT = buildFlight({ status: "cancelled" });
  const LATER_FLIGHT = buildFlight({
    id: "tk0011",
    operatingFlightNumber: "TK0011",
    scheduledTime: "2027-01-09T18:45:00+03:00",
  });
  const RIGHTS_ARTICLE = buildArticle({
    id: "passenger-rights",
    section: "rights",
    title: { en: "Delays and cancellations", tr: "" },
  });
  const OPTIONS = { data: { flights: [LATER_FLIGHT], articles: [RIGHTS_ARTICLE] } };

  it("lists later flights for a departure that is 2 h late", async () => {
    await renderFlightDetail(
      buildFlight({ status: "delayed", estimatedTime: "2027-01-09T16:50:00+03:00" }),
      OPTIONS,
    );

    expect(await findFlightRow("TK0011")).toBeOnTheScreen();
  });

  it("lists none for a shorter delay", async () => {
    await renderFlightDetail(
      buildFlight({ status: "delayed", estimatedTime: "2027-01-09T16:49:00+03:00" }),
      OPTIONS,
    );

    expect(listFlightNumbers()).toEqual([]);
  });

  it("returns from a later flight to the cancelled one", async () => {
    await renderFlightDetail(CANCELLED_FLIGHT, OPTIONS);
    await openFlight("TK0011");
    await screen.findByRole("heading", { name: "TK0011 to New York" });

    await pressButton("Back");

    expect(await screen.findByText("This flight is cancelled")).toBeOnTheScreen();
  });

  it("says when there is no later flight", async () => {
    await renderFlightDetail(CANCELLED_FLIGHT);

    expect(await screen.findByText(/^None is listed for today or tomorrow/)).toBeOnTheScreen();
  });

  it("asks for a connection when the flight lists were never loaded", async () => {
    await renderSavedFlights([CANCELLED_FLIGHT], { scenario: { isUnavailable: true } });

    await openFlight("TK0001");

    expect(
      await screen.findByText("Connect to the internet to see other flights."),
    ).toBeOnTheScreen();
  });

  it("links to the passenger rights", async () => {
    await renderFlightDetail(CANCELLED_FLIGHT, OPTIONS);

    await pressButton(/^Rights that may apply/);

    expect(
      await screen.findByRole("heading", { name: "Delays and cancellations" }),
    ).toBeOnTheScreen();
  });
});

describe("the timeline", () => {
  const ENTRY_LABEL = /^\d\d:\d\d, /;

  function renderTimeline(rows) {
    const changeEvents = rows.map(([time, field, previousValue, value]) => ({
      field,
      previousValue,
      value,
      changedAt: `2027-01-09T${time}:00+03:00`,
    }));
    return renderFlightDetail(buildFlight(), {
      data: { changeEventsByFlightId: { tk0001: changeEvents } },
    });
  }

  it("has one entry for each feed read, newest first", async () => {
    await renderTimeline([
      ["12:31", "gate", null, "A11"],
      ["13:10", "estimatedTime", "2027-01-09T14:50:00+03:00", "2027-01-09T15:35:00+03:00"],
      ["13:10", "status", "on_time", "delayed"],
      ["13:44", "gate", "A11", "F7"],
    ]);

    expect(listLabels(ENTRY_LABEL)).toEqual([
      "13:44, Gate F7 (was A11)",
      "13:10, New time 15:35 (was 14:50), Delayed",
      "12:31, Gate A11",
    ]);
  });

  it("omits a status that this app version does not know", async () => {
    await renderTimeline([
      ["12:31", "gate", null, "A11"],
      ["13:10", "status", "on_time", "deicing"],
    ]);

    expect(listLabels(ENTRY_LABEL)).toEqual(["12:31, Gate A11"]);
  });

  it("shows entries beyond the newest four on request", async () => {
    await renderTimeline(
      [1, 2, 3, 4, 5].map((index) => [`13:0${index}`, "gate", null, `F${index}`]),
    );

    await pressButton("See all, What changed");

    expect(listLabels(ENTRY_LABEL)).toHaveLength(5);
  });
});
