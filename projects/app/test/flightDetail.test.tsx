import { buildArrival, buildCodeshare, buildFlight } from "@leylek/fixtures/factories";
import { screen } from "@testing-library/react-native";

import { findFlightRow, openFlight, pressButton, pressTab, typeSearch } from "./support/actions";
import { startUnansweredPoll, waitForIdleNetwork } from "./support/network";
import { advancePolling } from "./support/queryTimers";
import { renderPath } from "./support/renderApp";
import { renderFlights, renderLoadedFlights } from "./support/renderFlights";

const FLIGHT = buildFlight({
  status: "on_time",
  checkInCounters: "F-H",
  gate: "A11",
  codeshares: [buildCodeshare()],
});

it.each([
  ["title", "TK0001 to New York"],
  ["date and airline", "Sat 9 Jan · Turkish Airlines"],
  ["time", "14:50"],
  ["status", /^On time/],
  ["check-in counters", /^F.H$/],
  ["gate", "A11"],
  ["codeshare number", "XX5001"],
  ["codeshare airline", "Example Air"],
  ["terminal and data time", "Main terminal · Airport data updated 13:52"],
])("shows the %s", async (_field, expectedText) => {
  await renderFlights([FLIGHT]);

  await openFlight("TK0001");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("shows the scheduled time of a late flight struck out", async () => {
  await renderFlights([
    { ...FLIGHT, status: "delayed", estimatedTime: "2027-01-09T15:35:00+03:00" },
  ]);

  await openFlight("TK0001");

  expect(await screen.findByText("15:35")).toBeOnTheScreen();
  expect(screen.getByText("14:50")).toHaveStyle({ textDecorationLine: "line-through" });
});

it("shows the carousel of an arrival", async () => {
  await renderFlights([buildArrival({ carousel: "18A" })]);
  await pressTab("Arrivals");

  await openFlight("LH1300");

  expect(await screen.findByText("18A")).toBeOnTheScreen();
});

it("leads with the codeshare number that was searched", async () => {
  await renderFlights([FLIGHT]);
  await typeSearch("xx5001");

  await openFlight("XX5001");

  expect(await screen.findByRole("heading", { name: "XX5001 to New York" })).toBeOnTheScreen();
});

it("announces a gate change at the next refresh", async () => {
  const { server } = await renderFlights([FLIGHT]);
  await openFlight("TK0001");
  await waitForIdleNetwork();

  server.setData({ flights: [{ ...FLIGHT, gate: "F7", previousGate: "A11" }] });
  await advancePolling();

  expect(await screen.findByText(/^New gate F7\. It was A11/)).toBeOnTheScreen();
});

describe("a cached flight", () => {
  it("says that it is updating while the server is slow", async () => {
    const { server } = await renderFlights([FLIGHT]);
    await findFlightRow("TK0001");
    server.setScenario({ delayMs: 60_000 });

    await openFlight("TK0001");

    expect(await screen.findByText("Sat 9 Jan · Updating…")).toBeOnTheScreen();
  });

  it("does not say so again during a later poll", async () => {
    const { server } = await renderFlights([FLIGHT]);
    await openFlight("TK0001");
    await screen.findByText("Sat 9 Jan · Turkish Airlines");
    server.setScenario({ delayMs: 60_000 });

    await advancePolling();

    expect(screen.queryByText(/Updating…/)).toBeNull();
  });

  it("keeps the offline banner while the next poll is in progress", async () => {
    const app = await renderLoadedFlights([FLIGHT]);
    app.disconnectNetwork();
    await openFlight("TK0001");

    await startUnansweredPoll(app.server);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });
});

it("shares the number, time, status and gate (acceptance check 8)", async () => {
  const { phone } = await renderFlights([FLIGHT]);
  await openFlight("TK0001");

  await pressButton("Share");

  expect(phone.sharedTexts).toEqual([
    [
      "TK0001 to New York",
      "Sat 9 Jan, 14:50 (Istanbul time)",
      "On time · Gate A11",
      "Last updated 13:52",
      "https://leylek.example/en/flights/tk0001?flightNumber=TK0001",
    ].join("\n"),
  ]);
});

it.each([
  ["check_in_open", "2 h 35 min late · Scheduled 14:50 · Check-in open · Gate A11"],
  [null, "Scheduled 14:50 · 2 h 35 min late · Gate A11"],
])("shares the delay once with the instruction %s", async (passengerInstruction, expectedLine) => {
  const delay = { status: "delayed", estimatedTime: "2027-01-09T17:25:00+03:00" };
  const { phone } = await renderFlights([{ ...FLIGHT, ...delay, passengerInstruction }]);
  await openFlight("TK0001");

  await pressButton("Share");

  expect(phone.sharedTexts[0].split("\n")).toContain(expectedLine);
});

it("shares a listed flight while offline", async () => {
  const app = await renderFlights([FLIGHT]);
  await findFlightRow("TK0001");
  app.disconnectNetwork();
  await openFlight("TK0001");

  await pressButton("Share");

  expect(app.phone.sharedTexts).toEqual([expect.stringContaining("Gate A11")]);
});

it("opens from a deep link", async () => {
  await renderPath("flights/tk0001?flightNumber=XX5001", { data: { flights: [FLIGHT] } });

  expect(await screen.findByRole("heading", { name: "XX5001 to New York" })).toBeOnTheScreen();
});

it("says so when a linked flight does not exist", async () => {
  await renderPath("flights/expired");

  expect(await screen.findByText("Flight not found")).toBeOnTheScreen();
});
