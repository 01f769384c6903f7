import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { screen, waitFor } from "@testing-library/react-native";

import {
  findFlightRow,
  listFlightNumbers,
  openFlight,
  pressButton,
  pressTab,
} from "./support/actions";
import { renderSavedFlights } from "./support/savedFlights";

const ARRIVAL = buildArrival({ scheduledTime: "2027-01-09T18:05:00+03:00", carousel: "18A" });
const DEPARTURE = buildFlight({
  scheduledTime: "2027-01-09T19:50:00+03:00",
  checkInCounters: "F-H",
  gate: "F7",
});
const LATER_FLIGHTS = [
  ["TK0003", "2027-01-09T20:15:00+03:00"],
  ["TK0011", "2027-01-09T23:00:00+03:00"],
].map(([id, scheduledTime]) => buildFlight({ id, operatingFlightNumber: id, scheduledTime }));
const RECLAIM_TEXT = /18A|carousel|arrivals hall/i;

async function renderConnection({ arrival, departure, answer = "Yes, on one booking" } = {}) {
  const legs = [
    { ...ARRIVAL, ...arrival },
    { ...DEPARTURE, ...departure },
  ];
  const app = await renderSavedFlights(legs, { data: { flights: [...legs, ...LATER_FLIGHTS] } });
  await pressTab("Saved");
  await pressButton(answer);
  await screen.findByRole("button", { name: /^Change, / });
  return app;
}

describe.each([
  ["Home", () => pressTab("Home")],
  ["Flight detail", () => openFlight("LH1300")],
])("the inbound leg on %s", (_screenName, openScreen) => {
  it("points to the transfer signs and the onward gate, not to baggage reclaim", async () => {
    await renderConnection();

    await openScreen();

    expect(await screen.findByText("After landing, follow the transfer signs.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Next gate F7")).toBeOnTheScreen();
    expect(screen.queryByText(RECLAIM_TEXT)).toBeNull();
  });

  it("stays at Landed while other passengers' bags arrive", async () => {
    await renderConnection({ arrival: { status: "baggage" } });

    await openScreen();

    expect(await screen.findAllByText("Landed")).not.toHaveLength(0);
    expect(screen.queryByText("Bags arriving")).toBeNull();
  });
});

it("leads with the transfer signs after landing, even when the carousel changes", async () => {
  await renderConnection({ arrival: { status: "baggage", previousCarousel: "12" } });

  await openFlight("LH1300");

  expect(await screen.findByText("Follow the transfer signs")).toBeOnTheScreen();
  expect(screen.queryByText(RECLAIM_TEXT)).toBeNull();
});

it.each([
  ["on time", {}],
  ["at risk", { estimatedTime: "2027-01-09T19:20:00+03:00" }],
])(
  "mentions customs before a domestic flight when the connection is %s",
  async (_state, arrival) => {
    await renderConnection({ arrival, departure: { scope: "domestic" } });

    await openFlight("LH1300");

    expect(await screen.findByText(/for customs\. If so, use carousel 18A\.$/)).toBeOnTheScreen();
  },
);

it("keeps the carousel on separate tickets", async () => {
  await renderConnection({ arrival: { status: "baggage" }, answer: "Yes, on separate tickets" });

  await openFlight("LH1300");

  expect(await screen.findByText("Bags at carousel 18A")).toBeOnTheScreen();
});

describe("the saved row of the inbound leg", () => {
  it("omits the carousel on one booking", async () => {
    await renderConnection();

    expect(await findFlightRow("LH1300")).not.toHaveAccessibleName(RECLAIM_TEXT);
    expect(screen.queryByText(RECLAIM_TEXT)).toBeNull();
  });

  it("shows the carousel when bags may clear customs before a domestic flight", async () => {
    await renderConnection({ departure: { scope: "domestic" } });

    expect(await findFlightRow("LH1300")).toHaveAccessibleName(/Carousel 18A/);
  });

  it("shows the carousel on separate tickets", async () => {
    await renderConnection({ answer: "Yes, on separate tickets" });

    expect(await findFlightRow("LH1300")).toHaveAccessibleName(/Carousel 18A/);
  });
});

it("shares the inbound leg without its carousel", async () => {
  const { phone } = await renderConnection();
  await openFlight("LH1300");

  await pressButton("Share");

  expect(phone.sharedTexts).toEqual([expect.not.stringMatching(RECLAIM_TEXT)]);
});

it("shares the carousel when bags may clear customs before a domestic flight", async () => {
  const { phone } = await renderConnection({ departure: { scope: "domestic" } });
  await openFlight("LH1300");

  await pressButton("Share");

  expect(phone.sharedTexts).toEqual([expect.stringContaining("18A")]);
});

it("points to the transfer signs instead of check-in on the onward leg", async () => {
  await renderConnection();

  await openFlight("TK0001");

  expect(
    await screen.findByText("You’re connecting: follow the transfer signs."),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/F–H|usually closes/)).toBeNull();
});

it.each(["LH1300", "TK0001"])("links the verdict on %s to Saved flights", async (flightNumber) => {
  await renderConnection();
  await pressTab("Home");
  await openFlight(flightNumber);

  await pressButton("Your connection: Tight, 2–38 min to spare");

  expect(await screen.findByRole("heading", { name: "Saved flights" })).toBeOnTheScreen();
});

it.each([
  ["the inbound leg", /^LH1300 /],
  ["the link on Saved flights", /^Other flights to New York/],
])(
  "lists the flights that a late arrival can still reach, from %s",
  async (_source, buttonName) => {
    await renderConnection({ arrival: { estimatedTime: "2027-01-09T20:05:00+03:00" } });

    await pressButton(buttonName);

    await waitFor(() => expect(listFlightNumbers()).toEqual(["TK0011"]));
  },
);

it("warns on the phase card when the connection is at risk", async () => {
  await renderConnection({ arrival: { estimatedTime: "2027-01-09T20:05:00+03:00" } });

  await openFlight("TK0001");

  expect(
    await screen.findByText(/^Your connection is at risk\. Tell the cabin crew/),
  ).toBeOnTheScreen();
});
