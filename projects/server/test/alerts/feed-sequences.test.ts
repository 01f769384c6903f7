import { buildNotifiedState } from "@leylek/fixtures/factories";
import { buildArrivalFeedRow } from "@leylek/simulators/feed";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { startAlertStack } from "../support/alert-stack";

let stack;
beforeAll(async () => {
  stack = await startAlertStack();
});
afterAll(() => stack.stop());

function toEstimateReads(...clockTimes) {
  return clockTimes.map((clockTime) => ({ estimatedDatetime: `2027-01-09T${clockTime}:00` }));
}

function toGateReads(...gates) {
  return gates.map((gate) => ({ gate }));
}

describe.concurrent("a flight scheduled for 14:00 at gate A11", () => {
  it.each([
    {
      sequence: "estimate 14:05, 14:10, 14:15, 14:20",
      reads: toEstimateReads("14:05", "14:10", "14:15", "14:20"),
      expected: ["New departure time 14:10 (was 14:00)", "New departure time 14:20 (was 14:10)"],
    },
    {
      sequence: "estimate 14:10, 14:09, 14:10",
      reads: toEstimateReads("14:10", "14:09", "14:10"),
      expected: ["New departure time 14:10 (was 14:00)"],
    },
    {
      sequence: "estimate 13:48",
      reads: toEstimateReads("13:48"),
      expected: ["New departure time 13:48 (was 14:00)"],
    },
    {
      sequence: "gate empty, F7",
      reads: toGateReads("", "F7"),
      expected: ["New gate F7 (was A11)"],
    },
    {
      sequence: "gate empty, A11, -, A11",
      reads: toGateReads("", "A11", "-", "A11"),
      expected: [],
    },
    {
      sequence: "a retiming to 16:30",
      reads: [{ scheduledDatetime: "2027-01-09T16:30:00", ...toEstimateReads("16:30")[0] }],
      expected: ["New departure time 16:30 (was 14:00)"],
    },
    {
      sequence: "check-in, go to gate, last call",
      reads: [{ remark: "Kontuar Açık" }, { remark: "Kapıya Gidiniz" }, { remark: "Son Çağrı" }],
      expected: ["Go to gate (was: Scheduled)", "Last call (was: Go to gate)"],
    },
  ])("sends the expected pushes for $sequence", async ({ reads, expected }) => {
    const flight = await stack.addFlight({ scheduledDatetime: "2027-01-09T14:00:00" });
    const device = await stack.saveFlight(flight);

    await flight.applyReads(...reads);

    expect(device.listLeadingChanges()).toEqual(expected);
  });

  it("names a gate and a time that change in one read in one push", async () => {
    const flight = await stack.addFlight({ scheduledDatetime: "2027-01-09T14:00:00" });
    const device = await stack.saveFlight(flight);

    await flight.applyReads({ gate: "F7", estimatedDatetime: "2027-01-09T14:45:00" });

    expect(device.listMessages()).toMatchObject([
      { body: "New gate F7 (was A11) · New departure time 14:45 (was 14:00) · 45 min late" },
    ]);
  });
});

describe.concurrent.each(["ios", "android"])("on %s", (platform) => {
  it("delivers a gate change with the saved number, the language and the flight id", async () => {
    const flight = await stack.addFlight({ toCityCode: "LHR", codeshare: ["SQ6215"] });
    const device = stack.createDevice({ platform, language: "tr" });
    await device.registerDevice();
    await device.addTag(flight, { savedNumber: "SQ6215" });

    await flight.applyReads({ gate: "F7" });

    expect(device.listMessages()).toMatchObject([
      {
        platform,
        title: "SQ6215 · Londra",
        body: "Yeni kapı F7 (önceki A11) · Planlandı · Kalkış 14:50",
        data: { flightId: flight.id },
      },
    ]);
  });

  it("carries the flight's state in the data", async () => {
    const flight = await stack.addFlight();
    const device = await stack.saveFlight(flight, { platform });

    await flight.applyReads({ gate: "F7" });

    expect(JSON.parse(device.listMessages()[0].data.flightState)).toMatchObject({
      gate: "F7",
      previousGate: "A11",
      updatedAt: expect.stringMatching(/\+03:00$/),
    });
  });

  it("gives each push of a flight its own eventId", async () => {
    const flight = await stack.addFlight();
    const device = await stack.saveFlight(flight, { platform });

    await flight.applyReads({ gate: "F7" }, { gate: "A11" });

    expect(new Set(device.listMessages().map(({ data }) => data.eventId)).size).toBe(2);
  });
});

describe.concurrent("a flight saved offline at gate A11 that is now at F7", () => {
  const lastSeenState = buildNotifiedState({ gate: "A11" });

  it.each([
    ["reaches the server", 1],
    ["is sent again", 2],
  ])("has sent one push after its tag %s", async (_name, requestCount) => {
    const flight = await stack.addFlight({ gate: "F7" });
    const device = stack.createDevice();
    await device.registerDevice();

    for (let index = 0; index < requestCount; index += 1) {
      await device.addTag(flight, { lastSeenState });
      await stack.waitForIdleQueue();
    }

    expect(device.listLeadingChanges()).toEqual(["New gate F7 (was A11)"]);
  });
});

it("sends nothing to tomorrow's flight when today's with the same number lands", async () => {
  const buildRow = (scheduledDatetime) =>
    buildArrivalFeedRow({ flightNumber: "TK1980", airlineCode: "TK", scheduledDatetime });
  const pendingFlights = ["2027-01-09T14:00:00", "2027-01-10T14:00:00"]
    .map(buildRow)
    .map(stack.addFlight);
  // Only a full read, which runs every 10 min, covers tomorrow.
  await stack.advanceClock({ minutes: 10 });
  const [todayFlight, tomorrowFlight] = await Promise.all(pendingFlights);
  const todayDevice = await stack.saveFlight(todayFlight);
  const tomorrowDevice = await stack.saveFlight(tomorrowFlight);

  await todayFlight.applyReads({ remark: "İndi" });

  expect(todayDevice.listLeadingChanges()).toEqual(["Landed (was: Scheduled)"]);
  expect(tomorrowDevice.listMessages()).toEqual([]);
});

it("sends nothing for a save", async () => {
  const device = await stack.saveFlight(await stack.addFlight());

  await stack.waitForIdleQueue();

  expect(device.listMessages()).toEqual([]);
});

it("sends nothing for an unchanged flight after a server restart", async () => {
  const device = await stack.saveFlight(await stack.addFlight());

  await stack.server.restartServer();
  // A new row shows that the restarted server has read the feed.
  await stack.addFlight();
  await stack.waitForIdleQueue();

  expect(device.listMessages()).toEqual([]);
});
