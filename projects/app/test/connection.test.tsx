import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { screen, waitFor } from "@testing-library/react-native";

import { listFlightNumbers, pressButton, pressTab } from "./support/actions";
import { waitForIdleNetwork } from "./support/network";
import { deleteSavedFlight, renderSavedFlights } from "./support/savedFlights";

const ARRIVAL = buildArrival({ scheduledTime: "2027-01-09T18:05:00+03:00" });
const DEPARTURE = buildFlight({ scheduledTime: "2027-01-09T19:50:00+03:00", gate: "F7" });
const QUESTION = "Is this a connection?";
const VERDICT = /^(Comfortable|Tight|At risk|Can’t confirm)$/;

async function renderQuestion({ arrival, departure } = {}) {
  const app = await renderSavedFlights([
    { ...ARRIVAL, ...arrival },
    { ...DEPARTURE, ...departure },
  ]);
  await pressTab("Saved");
  return app;
}

async function renderAnswer(answer, overrides) {
  const app = await renderQuestion(overrides);
  await pressButton(answer);
  await screen.findByRole("button", { name: /^Change, / });
  return app;
}

function renderOneBooking(overrides) {
  return renderAnswer("Yes, on one booking", overrides);
}

describe("the question", () => {
  it("is not asked again after a restart", async () => {
    const app = await renderAnswer("No, not a connection");

    await app.restartApp();
    await pressTab("Saved");

    expect(await screen.findByText("Not a connection: LH1300 and TK0001")).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it("accepts a changed answer", async () => {
    await renderAnswer("No, not a connection");

    await pressButton(/^Change, /);
    await pressButton("Yes, on one booking");

    expect(await screen.findByText("Tight")).toBeOnTheScreen();
  });

  it("stays open when the answer cannot be stored", async () => {
    const { phone } = await renderQuestion();
    await screen.findByText(QUESTION);
    await phone.database.execAsync("drop table connection_answers");
    const errorSpy = jest.spyOn(console, "error").mockImplementation();

    await pressButton("Yes, on one booking");

    expect(await screen.findByText(/^Couldn’t save that change/)).toBeOnTheScreen();
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    errorSpy.mockRestore();
  });
});

it("gives separate tickets the advice and no verdict", async () => {
  await renderAnswer("Yes, on separate tickets");

  expect(screen.getByText("Allow about 4 h")).toBeOnTheScreen();
  expect(screen.queryByText(VERDICT)).toBeNull();
});

it("warns about a layover under 4 h on separate tickets", async () => {
  await renderAnswer("Yes, on separate tickets");

  expect(
    screen.getByText("Your layover is only 1 h 45 min, which may not be enough."),
  ).toBeOnTheScreen();
});

it("does not warn about a layover of 4 h on separate tickets", async () => {
  const departure = { scheduledTime: "2027-01-09T22:05:00+03:00" };

  await renderAnswer("Yes, on separate tickets", { departure });

  expect(screen.queryByText(/^Your layover is only/)).toBeNull();
});

describe.each([
  ["Boarding for TK0001 has ended", { status: "gate_closed" }, /^If you missed it/],
  [
    "Last call for TK0001",
    { status: "boarding", passengerInstruction: "last_call" },
    /^If you’re not on board/,
  ],
  [
    "It’s past the time to be at the gate for TK0001",
    { scheduledTime: "2027-01-09T14:15:00+03:00" },
    /^If you’re not on board/,
  ],
])("a long connection at the stage %j", (expectedHeadline, departure, expectedAdvice) => {
  const arrival = { status: "landed", scheduledTime: "2027-01-09T10:00:00+03:00" };

  it("is at risk on Saved flights", async () => {
    await renderOneBooking({ arrival, departure });

    expect(screen.getByText(VERDICT)).toHaveTextContent("At risk");
    expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  });

  it("is at risk on Home", async () => {
    await renderOneBooking({ arrival, departure });

    await pressTab("Home");

    const name = `Your connection: At risk, ${expectedHeadline}`;
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });
});

describe("a connection on one booking", () => {
  it.each([
    ["17:40", "Comfortable", "27–63 min to spare"],
    ["18:05", "Tight", "2–38 min to spare"],
    ["18:20", "Tight", "Up to 23 min to spare"],
    ["18:43", "Tight", "No time to spare"],
    ["18:50", "At risk", "7–43 min short"],
    ["20:05", "At risk", "You land after TK0001 leaves"],
  ])("with a landing at %s is %s: %s", async (landingTime, expectedVerdict, expectedHeadline) => {
    await renderOneBooking({ arrival: { estimatedTime: `2027-01-09T${landingTime}:00+03:00` } });

    expect(screen.getByText(VERDICT)).toHaveTextContent(expectedVerdict);
    expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
  });

  it.each([/^Up to 23\u00A0min/, /13\u00A0min short\.$/])(
    "keeps the duration in %s on one line",
    async (expectedText) => {
      await renderOneBooking({ arrival: { estimatedTime: "2027-01-09T18:20:00+03:00" } });

      expect(screen.getByText(expectedText, { normalizer: (text) => text })).toBeOnTheScreen();
    },
  );

  it("shows the sum behind its buffer", async () => {
    await renderOneBooking({ arrival: { scope: "domestic" } });

    const rows = screen.getAllByLabelText(/, \d[^,]* min$/);
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      "Landing to transfer point, 20–40 min",
      "Passport control, 15–40 min",
      "Transfer security, 5–15 min",
      "Walk to gate F7, 12–18 min",
      "At the gate by 19:20, 30 min",
      "You need about, 1 h 22 min – 2 h 23 min",
      "You have, 1 h 45 min",
    ]);
  });

  it.each([
    ["TK0001 is cancelled", { departure: { status: "cancelled" } }],
    ["LH1300 was diverted", { arrival: { status: "diverted" } }],
  ])("says %j instead of a buffer", async (expectedHeadline, overrides) => {
    await renderOneBooking(overrides);

    expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
    expect(screen.queryByText("You have")).toBeNull();
  });

  it("says why it is no longer comfortable on stale data", async () => {
    const app = await renderOneBooking({ arrival: { estimatedTime: "2027-01-09T17:40:00+03:00" } });
    await waitForIdleNetwork();

    app.disconnectNetwork();
    await app.returnToApp("2027-01-09T14:00:00+03:00");

    expect(await screen.findByText(/^There’s no recent update for LH1300/)).toBeOnTheScreen();
    expect(screen.getByText(VERDICT)).toHaveTextContent("Can’t confirm");
  });

  it("shows its verdict on Home", async () => {
    await renderOneBooking();

    await pressTab("Home");

    expect(
      await screen.findByRole("button", { name: "Your connection: Tight, 2–38 min to spare" }),
    ).toBeOnTheScreen();
  });

  it.each([
    ["18:50", [/^Your connection: At risk/, /^LH1300 /]],
    ["18:05", [/^LH1300 /, /^Your connection: Tight/]],
  ])("with a landing at %s orders Home as %s", async (landingTime, expectedLabels) => {
    await renderOneBooking({ arrival: { estimatedTime: `2027-01-09T${landingTime}:00+03:00` } });

    await pressTab("Home");

    const buttons = await screen.findAllByRole("button", { name: /^(Your connection:|LH1300) / });
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(
      expectedLabels.map((label) => expect.stringMatching(label)),
    );
  });

  it("keeps the onward flight first on Home at its last call", async () => {
    const departure = { status: "boarding", passengerInstruction: "last_call" };
    await renderOneBooking({ arrival: { status: "landed" }, departure });

    await pressTab("Home");

    const buttons = await screen.findAllByRole("button", { name: /^(Your connection:|TK0001) / });
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
      expect.stringMatching(/^TK0001 /),
      expect.stringMatching(/^Your connection: At risk/),
    ]);
  });

  it("explains a verdict on stale data on Home", async () => {
    const app = await renderOneBooking();
    await pressTab("Home");
    await waitForIdleNetwork();

    app.disconnectNetwork();
    await app.returnToApp("2027-01-09T14:00:00+03:00");

    expect(await screen.findByText("2–38 min to spare · may be out of date")).toBeOnTheScreen();
  });

  it("replaces the buffer with the gate deadline once the transfer time has elapsed", async () => {
    await renderOneBooking({
      arrival: { status: "landed", scheduledTime: "2027-01-09T10:00:00+03:00" },
    });

    expect(screen.getByText("Be at the gate by 19:20")).toBeOnTheScreen();
    expect(screen.queryByText(/to spare$/)).toBeNull();
  });

  it("lists each leg once", async () => {
    await renderOneBooking();

    expect(listFlightNumbers()).toEqual(["LH1300", "TK0001"]);
  });

  it.each([
    ["LH1300", "TK0001"],
    ["TK0001", "LH1300"],
  ])("ends when %s is deleted", async (deletedNumber, expectedNumber) => {
    await renderOneBooking();

    await deleteSavedFlight(deletedNumber);

    await waitFor(() => expect(listFlightNumbers()).toEqual([expectedNumber]));
    expect(screen.queryByText(VERDICT)).toBeNull();
  });
});
