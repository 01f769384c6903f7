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
  pressButton,
  pressTab,
  typeSearch,
} from "./support/actions";
import { buildDeparture } from "./support/departures";
import { listImageUrls } from "./support/images";
import { renderFlights } from "./support/renderFlights";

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

  it.each([
    ["Domestic", "international", /^Only international flights match, and the Domestic filter/],
    ["International", "domestic", /^Only domestic flights match, and the International filter/],
  ])("says when the %s filter hides every match", async (filter, scope, expectedMessage) => {
    await renderFlights([buildFlight({ scope })]);
    await pressButton(filter);

    await typeSearch("tk1");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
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
