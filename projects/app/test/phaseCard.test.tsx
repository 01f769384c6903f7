import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { screen } from "@testing-library/react-native";

import { renderFlightDetail } from "./support/renderFlightDetail";

const MORNING = "2027-01-09T11:00:00+03:00";
const LATE = { estimatedTime: "2027-01-09T15:35:00+03:00" };
const LONG_DELAY = { status: "delayed", estimatedTime: "2027-01-09T21:45:00+03:00" };

it.each([
  ["Tomorrow, Sun 10 Jan", buildFlight({ scheduledTime: "2027-01-10T14:50:00+03:00" })],
  [
    "Check-in counters F–H",
    buildFlight({ scheduledTime: "2027-01-09T17:00:00+03:00", checkInCounters: "F-H" }),
  ],
  ["Waiting for the gate", buildFlight()],
  ["Leaves from gate F7", buildFlight({ gate: "F7" })],
  ["Go to gate F7", buildFlight({ gate: "F7", passengerInstruction: "go_to_gate" })],
  ["Boarding at gate F7", buildFlight({ gate: "F7", status: "boarding" })],
  [
    "Last call at gate F7",
    buildFlight({ gate: "F7", status: "boarding", passengerInstruction: "last_call" }),
  ],
  ["Delayed by 6 h 55 min", buildFlight({ ...LONG_DELAY, gate: "D16" })],
  ["Lands in 13 min", buildArrival({ scheduledTime: "2027-01-09T14:05:00+03:00" })],
  ["Due to land at 13:50", buildArrival({ scheduledTime: "2027-01-09T13:50:00+03:00" })],
  ["Bags at carousel 14", buildArrival({ status: "baggage", carousel: "14" })],
  ["This flight is cancelled", buildFlight({ status: "cancelled" })],
])("leads with %j", async (expectedTitle, flight) => {
  await renderFlightDetail(flight);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it("keeps the gate change notice during boarding", async () => {
  await renderFlightDetail(buildFlight({ status: "boarding", gate: "F7", previousGate: "A11" }));

  expect(screen.getByText("New gate F7. It was A11, on another pier.")).toBeOnTheScreen();
});

it("names the earlier time of a rescheduled flight", async () => {
  const flight = buildFlight({ scheduledTime: "2027-01-10T07:30:00+03:00" });
  const changeEvent = {
    field: "scheduledTime",
    previousValue: "2027-01-09T22:55:00+03:00",
    value: flight.scheduledTime,
    changedAt: MORNING,
  };

  await renderFlightDetail(flight, { data: { changeEventsByFlightId: { tk0001: [changeEvent] } } });

  expect(await screen.findByText("Rescheduled from Sat 9 Jan 22:55")).toBeOnTheScreen();
});

it("announces a carousel change", async () => {
  await renderFlightDetail(
    buildArrival({ status: "baggage", carousel: "14", previousCarousel: "12" }),
  );

  expect(screen.getByText("New carousel 14. It was 12.")).toBeOnTheScreen();
});

it("tells a screen reader the current step", async () => {
  await renderFlightDetail(buildFlight({ status: "boarding", gate: "F7" }));

  expect(screen.getByLabelText("Step 3 of 4: Boarding")).toBeOnTheScreen();
});

it("says that a missing gate is not yet announced", async () => {
  await renderFlightDetail(buildFlight());

  expect(screen.getByText("Not yet announced")).toBeOnTheScreen();
});

it("promises no gate for a cancelled flight", async () => {
  await renderFlightDetail(buildFlight({ status: "cancelled" }));

  expect(screen.queryByText("Not yet announced")).toBeNull();
});

it("shows the delay of a flight that is boarding", async () => {
  await renderFlightDetail(buildFlight({ ...LATE, status: "boarding" }));

  expect(screen.getByText("45 min late")).toBeOnTheScreen();
});

it("keeps the scheduled check-in deadline of a late flight", async () => {
  await renderFlightDetail(buildFlight({ ...LATE, status: "delayed", checkInCounters: "F-H" }), {
    now: MORNING,
  });

  expect(
    screen.getByText("Check-in usually closes at 13:50. The delay doesn’t extend it."),
  ).toBeOnTheScreen();
});

it("keeps the check-in deadline when the gate is announced early", async () => {
  await renderFlightDetail(buildFlight({ checkInCounters: "F-H", gate: "F7" }), { now: MORNING });

  expect(screen.getByText("Check-in at F–H usually closes at 13:50.")).toBeOnTheScreen();
});

describe("a long delay", () => {
  it.each([null, "D16"])("keeps the scheduled check-in deadline with gate %j", async (gate) => {
    await renderFlightDetail(buildFlight({ ...LONG_DELAY, gate }), { now: MORNING });

    expect(
      screen.getByText("Check-in usually closes at 13:50. The delay doesn’t extend it."),
    ).toBeOnTheScreen();
  });

  it("does not send the traveller to the gate", async () => {
    await renderFlightDetail(buildFlight({ ...LONG_DELAY, gate: "D16" }));

    expect(screen.queryByLabelText(/Go to gate$/)).toBeNull();
  });

  it("puts the disruption help above the route", async () => {
    await renderFlightDetail(buildFlight({ ...LONG_DELAY, gate: "D16" }));

    const [firstSection] = screen.getAllByLabelText(/^(Rights that may apply|Route: )/);
    expect(firstSection).toHaveAccessibleName(/^Rights that may apply/);
  });
});

describe("a departure at 00:40 on Sunday", () => {
  const NIGHT_FLIGHT = buildFlight({ scheduledTime: "2027-01-10T00:40:00+03:00" });

  it.each([
    ["en", "Saturday night, in the early hours of Sunday"],
    ["tr", "Cumartesi gecesi, Pazar gününün ilk saatlerinde"],
  ])("names its night in %s", async (languageCode, expectedText) => {
    await renderFlightDetail(NIGHT_FLIGHT, { languageCode });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("leads with tonight rather than tomorrow", async () => {
    await renderFlightDetail(NIGHT_FLIGHT);

    expect(screen.getByText("Tonight, after midnight")).toBeOnTheScreen();
  });

  it("dates a check-in deadline before midnight", async () => {
    await renderFlightDetail(NIGHT_FLIGHT);

    expect(screen.getByText("Check-in usually closes at 23:40 (Saturday).")).toBeOnTheScreen();
  });
});

it("counts down to the departure", async () => {
  await renderFlightDetail(buildFlight());

  expect(screen.getByText("Departs in 58 min")).toBeOnTheScreen();
});

it("shows no countdown on stale data", async () => {
  await renderFlightDetail(buildFlight(), { data: { feedCheckedAt: "2027-01-09T13:46:00+03:00" } });

  expect(screen.queryByText(/in 58 min/)).toBeNull();
});

it("separates the punctuality from the countdown", async () => {
  await renderFlightDetail(
    buildFlight({ status: "on_time", passengerInstruction: "go_to_gate", gate: "F7" }),
  );

  expect(screen.getByText("On time · Departs in 58 min")).toBeOnTheScreen();
});

it("says Istanbul time on a phone in another time zone", async () => {
  await renderFlightDetail(buildFlight(), { utcOffsetMinutes: -300 });

  expect(screen.getByText("Departs in 58 min · Istanbul time")).toBeOnTheScreen();
});
