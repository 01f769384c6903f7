import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { startAlertStack } from "../support/alert-stack";

let stack;
beforeAll(async () => {
  stack = await startAlertStack();
});
afterAll(() => stack.stop());

async function saveNewFlight(registration) {
  const flight = await stack.addFlight();
  return { flight, device: await stack.saveFlight(flight, registration) };
}

describe.concurrent("a gate change", () => {
  it("arrives in the language that the device chose after saving", async () => {
    const { flight, device } = await saveNewFlight();
    await device.registerDevice({ language: "tr" });

    await flight.applyReads({ gate: "F7" });

    expect(device.listLeadingChanges()).toEqual(["Yeni kapı F7 (önceki A11)"]);
  });

  it.each([
    [
      "gate alerts are off",
      ({ device }) => device.registerDevice({ alertTypes: ["status", "time"] }),
    ],
    ["the flight is unsaved", ({ device, flight }) => device.removeTag(flight)],
    ["notifications are off", ({ device }) => device.unregisterDevice()],
  ])("is not sent when %s", async (_name, changeSettings) => {
    const { flight, device } = await saveNewFlight();
    await changeSettings({ flight, device });

    await flight.applyReads({ gate: "F7" });

    expect(device.listMessages()).toEqual([]);
  });

  it("is worded for each device that saved the flight", async () => {
    const { flight, device } = await saveNewFlight({ language: "en" });
    const otherDevice = await stack.saveFlight(flight, { language: "tr" });

    await flight.applyReads({ gate: "F7" });

    expect(device.listLeadingChanges()).toEqual(["New gate F7 (was A11)"]);
    expect(otherDevice.listLeadingChanges()).toEqual(["Yeni kapı F7 (önceki A11)"]);
  });

  it("still reaches the others when one device unsaves the flight", async () => {
    const { flight, device } = await saveNewFlight();
    const otherDevice = await stack.saveFlight(flight);
    await device.removeTag(flight);

    await flight.applyReads({ gate: "F7" });

    expect(otherDevice.listLeadingChanges()).toEqual(["New gate F7 (was A11)"]);
  });

  it("is not sent late when gate alerts are switched on again", async () => {
    const { flight, device } = await saveNewFlight({ alertTypes: [] });
    await flight.applyReads({ gate: "F7" });
    await device.registerDevice({ alertTypes: ["gate"] });

    await flight.applyReads({ counter: "D-E" });

    expect(device.listMessages()).toEqual([]);
  });

  it("arrives once after a reinstall registers the same token under a new id", async () => {
    const { flight, device } = await saveNewFlight();
    await stack.saveFlight(flight, { token: device.token });

    await flight.applyReads({ gate: "F7" });

    expect(device.listMessages()).toHaveLength(1);
  });

  it("arrives at the new token of a device", async () => {
    const { flight, device } = await saveNewFlight();
    await device.registerDevice({ token: "renewed-token" });

    await flight.applyReads({ gate: "F7" });

    expect(device.listMessages()).toMatchObject([{ token: "renewed-token" }]);
  });

  it("is titled with the operating number when savedNumber is not the flight's", async () => {
    const flight = await stack.addFlight({ flightNumber: "TK0007" });
    const device = await stack.saveFlight(flight);
    await device.addTag(flight, { savedNumber: "ZZ9999" });

    await flight.applyReads({ gate: "F7" });

    expect(device.listMessages()).toMatchObject([{ title: "TK0007 · New York" }]);
  });
});
