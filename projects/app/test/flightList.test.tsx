import {
  buildAirline,
  buildArrival,
  buildCodeshare,
  buildFlight,
} from "@leylek/fixtures/factories";
import { screen, waitFor, within } from "@testing-library/react-native";

import {
  findFlightRow,
  listFlightNumbers,
  listImageUrls,
  pressButton,
  pressTab,
  typeSearch,
} from "./support/actions";
import { renderFlights } from "./support/renderFlights";

function buildDeparture(flightNumber, scheduledTime, overrides = {}) {
  return buildFlight({
    id: `${flightNumber}-${scheduledTime}`,
    operatingFlightNumber: flightNumber,
    scheduledTime: `2027-01-${scheduledTime}:00+03:00`,
    ...overrides,
  });
}

describe("schedule", () => {
  it("shows the time, city, status and gate of a departure", async () => {
    await renderFlights([buildFlight({ status: "boarding", gate: "F7" })]);

    expect(await findFlightRow("TK0001")).toHaveTextContent(
      /^14:50.*New YorkTK0001 · JFKBoardingF7$/,
    );
  });

  it("composes one screen-reader label for a row", async () => {
    await renderFlights([buildFlight({ status: "boarding", gate: "F7" })]);

    expect(await findFlightRow("TK0001")).toHaveAccessibleName(
      "TK0001 to New York, 14:50, Boarding, Gate F7",
    );
  });

  it("shows the carousel of an arrival", async () => {
    await renderFlights([buildArrival({ carousel: "14" })]);

    await pressTab("Arrivals");

    expect(await findFlightRow("LH1300")).toHaveAccessibleName(/Carousel 14$/);
  });

  it("keeps a cancelled flight listed, without its gate", async () => {
    await renderFlights([buildFlight({ status: "cancelled", gate: "F7" })]);

    expect(await findFlightRow("TK0001")).toHaveAccessibleName(
      "TK0001 to New York, 14:50, Cancelled",
    );
  });

  it("lists tomorrow's flights under Tomorrow", async () => {
    await renderFlights([buildFlight(), buildDeparture("TK0003", "10T07:00")]);

    await pressTab("Tomorrow");

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0003"]));
  });

  it("narrows the list to the selected scope", async () => {
    await renderFlights([
      buildFlight(),
      buildDeparture("TK2154", "09T15:00", { scope: "domestic" }),
    ]);

    await pressButton("Domestic");

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK2154"]));
  });

  it("says so when the airport lists no flights", async () => {
    await renderFlights([]);

    expect(await screen.findByText("No flights listed")).toBeOnTheScreen();
  });

  it("uses Turkish on a Turkish phone", async () => {
    await renderFlights([buildFlight({ status: "on_time", gate: "F7" })], { languageCode: "tr" });

    expect(await findFlightRow("TK0001")).toHaveAccessibleName(
      "TK0001 New York gidiş, 14:50, Zamanında, Kapı F7",
    );
  });

  it("uses English on a phone in any other language", async () => {
    await renderFlights([], { languageCode: "de" });

    expect(screen.getByRole("tab", { name: "Departures" })).toBeOnTheScreen();
  });
});

describe("time", () => {
  it("says Istanbul time on a phone in New York", async () => {
    await renderFlights([], { utcOffsetMinutes: -300 });

    expect(screen.getByText("Istanbul time")).toBeOnTheScreen();
  });

  it("lists a flight delayed past midnight under Today, with its dates", async () => {
    const flight = buildDeparture("TK0001", "09T23:50", {
      status: "delayed",
      estimatedTime: "2027-01-10T01:20:00+03:00",
    });

    await renderFlights([flight], { now: "2027-01-10T00:10:00+03:00" });

    expect(await findFlightRow("TK0001")).toHaveTextContent(/^01:2010 Jan23:50.*1 h 30 min late$/);
  });

  it("lists the flights of the next hours under a date divider", async () => {
    const flights = [buildDeparture("TK0011", "09T23:45"), buildDeparture("TK0012", "10T00:40")];

    await renderFlights(flights, { now: "2027-01-09T23:30:00+03:00" });

    expect(await screen.findByText("Tomorrow, Sun 10 Jan")).toBeOnTheScreen();
    expect(listFlightNumbers()).toEqual(["TK0011", "TK0012"]);
  });

  it("shows No recent update for a flight that the feed left unfinished", async () => {
    await renderFlights([buildDeparture("TK0001", "09T08:15")], {
      now: "2027-01-09T19:00:00+03:00",
    });

    expect(await screen.findByText("No recent update")).toBeOnTheScreen();
  });

  it("rolls Today over at midnight without any event", async () => {
    const flights = [
      buildDeparture("TK0011", "09T20:00", { status: "departed" }),
      buildDeparture("TK0012", "10T12:00"),
    ];
    const { clock } = await renderFlights(flights, { now: "2027-01-09T23:59:58+03:00" });
    await findFlightRow("TK0011");

    clock.setNow("2027-01-10T00:00:00+03:00");

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0012"]));
  });

  it("brings a late earlier flight to the top on request", async () => {
    await renderFlights([
      buildDeparture("TK0011", "09T09:00", {
        status: "delayed",
        estimatedTime: "2027-01-09T15:00:00+03:00",
      }),
      buildDeparture("TK0012", "09T10:00", { status: "departed" }),
      buildFlight(),
    ]);

    await pressButton("Earlier flights running late (1)");

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0011", "TK0001"]));
  });
});

describe("search", () => {
  it('lists TK0001 for "tk 1" (acceptance check 2)', async () => {
    await renderFlights([buildFlight(), buildDeparture("TK0003", "09T15:00")]);
    await findFlightRow("TK0003");

    await typeSearch("tk 1");

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0001"]));
  });

  it("shows the partner and the operating carrier for a codeshare (acceptance check 3)", async () => {
    await renderFlights([buildFlight({ codeshares: [buildCodeshare()] })]);

    await typeSearch("XX5001");

    const row = await findFlightRow("XX5001");
    expect(within(row).getByText("XX5001 · Example Air")).toBeOnTheScreen();
    expect(within(row).getByText("Operated by Turkish Airlines")).toBeOnTheScreen();
    expect(listImageUrls(row)).toEqual(["http://localhost/media/partner-logo.png"]);
  });

  it("keeps a matching row mounted from one keystroke to the next", async () => {
    await renderFlights([buildFlight()]);
    await typeSearch("tk");
    await screen.findByText("Departures · Today, Sat 9 Jan");
    const row = await findFlightRow("TK0001");

    await typeSearch("tk1");

    expect(row).toBeOnTheScreen();
  });

  it("ignores a layout event that arrives after its row was removed", async () => {
    await renderFlights([buildFlight(), buildDeparture("TK0003", "09T15:00")]);
    await typeSearch("tk");
    await screen.findByText("Departures · Today, Sat 9 Jan");
    const [lastCell] = screen.root.queryAll(({ props }) => props.index === 2 && props.onLayout);
    const { onLayout } = lastCell.props;

    await typeSearch("tk1");

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 72 } } })).not.toThrow();
  });

  it("does not search for one character", async () => {
    await renderFlights([buildFlight()]);

    await typeSearch("z");

    expect(await findFlightRow("TK0001")).toBeOnTheScreen();
  });

  it("finds tomorrow's arrival from today's departures", async () => {
    await renderFlights([buildArrival({ scheduledTime: "2027-01-10T18:05:00+03:00" })]);

    await typeSearch("frankfurt");

    expect(await screen.findByText("Arrivals · Tomorrow, Sun 10 Jan")).toBeOnTheScreen();
  });

  it("finds an airline by its Turkish name", async () => {
    await renderFlights([buildFlight(), buildArrival()], { data: { airlines: [buildAirline()] } });
    await pressTab("Arrivals");

    await typeSearch("türk hava");

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0001"]));
  });

  it("narrows the results to the selected scope", async () => {
    await renderFlights([
      buildFlight(),
      buildDeparture("TK2154", "09T15:00", { scope: "domestic" }),
    ]);
    await typeSearch("tk");

    await pressButton("Domestic");

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK2154"]));
  });

  it("names the covered days and the other airport when nothing matches", async () => {
    await renderFlights([buildFlight()]);

    await typeSearch("PC1234");

    expect(await screen.findByText(/9 Jan and 10 Jan.*Sabiha Gökçen \(SAW\)/)).toBeOnTheScreen();
  });
});

describe("a day or direction during a search", () => {
  const ALL_NUMBERS = ["TK0001", "TK0002", "TK0003"];

  function expectFlightNumbers(expectedNumbers) {
    return waitFor(() => expect(listFlightNumbers()).toEqual(expectedNumbers));
  }

  async function renderSearch() {
    await renderFlights([
      buildFlight(),
      buildDeparture("TK0002", "09T18:00", { direction: "arrival" }),
      buildDeparture("TK0003", "10T07:00"),
    ]);
    await typeSearch("new");
    await expectFlightNumbers(ALL_NUMBERS);
  }

  it.each([
    ["Today", ["TK0001", "TK0002"]],
    ["Tomorrow", ["TK0003"]],
    ["Departures", ["TK0001", "TK0003"]],
    ["Arrivals", ["TK0002"]],
  ])("%s keeps the query and narrows its results", async (tab, expectedNumbers) => {
    await renderSearch();

    await pressTab(tab);

    await expectFlightNumbers(expectedNumbers);
    expect(screen.getByRole("searchbox")).toHaveDisplayValue("new");
  });

  it("is not marked as selected until it is tapped", async () => {
    await renderSearch();

    expect(screen.getByRole("tab", { name: "Today" })).not.toBeSelected();
    expect(screen.getByRole("tab", { name: "Departures" })).not.toBeSelected();
  });

  it("is cleared by a second tap", async () => {
    await renderSearch();
    await pressTab("Tomorrow");

    await pressTab("Tomorrow");

    await expectFlightNumbers(ALL_NUMBERS);
  });

  it("still applies while the query is extended", async () => {
    await renderSearch();
    await pressTab("Tomorrow");

    await typeSearch("new york");

    await expectFlightNumbers(["TK0003"]);
  });

  it.each([
    ["cleared", ["", "new"]],
    ["replaced", ["tk"]],
  ])("is reset when the query is %s", async (_change, queries) => {
    await renderSearch();
    await pressTab("Tomorrow");

    for (const query of queries) await typeSearch(query);

    await expectFlightNumbers(ALL_NUMBERS);
  });

  it("can be cleared when it leaves no results", async () => {
    await renderSearch();
    await pressTab("Tomorrow");
    await pressTab("Arrivals");

    await pressButton("Search all flights");

    await expectFlightNumbers(ALL_NUMBERS);
  });
});
