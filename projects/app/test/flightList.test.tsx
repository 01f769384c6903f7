import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { screen, waitFor } from "@testing-library/react-native";

import { findFlightRow, listFlightNumbers, pressButton, pressTab } from "./support/actions";
import { buildDeparture } from "./support/departures";
import { renderFlights } from "./support/renderFlights";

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
