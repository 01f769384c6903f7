import * as fc from "fast-check";
import { afterAll, beforeAll, expect, it } from "vitest";

import { startAlertStack } from "../support/alert-stack";

const ASSIGNED_GATES = ["A11", "B5", "F7", "G10A"];

const scenarioArbitrary = fc.record({
  platform: fc.constantFrom("ios", "android"),
  errorStatus: fc.constantFrom(429, 503),
  errorCount: fc.integer({ min: 0, max: 2 }),
  reads: fc.array(
    fc.record({
      gate: fc.constantFrom(...ASSIGNED_GATES, "", "-"),
      remark: fc.constantFrom("", "Kapıya Gidiniz", "Yeni Kapı Kodu", "Son Çağrı"),
      estimatedDatetime: fc.constantFrom("2027-01-09T14:50:00", "2027-01-09T15:30:00"),
    }),
    { minLength: 1, maxLength: 6 },
  ),
});

let stack;
beforeAll(async () => {
  stack = await startAlertStack();
});
afterAll(() => stack.stop());

/** Saves a flight at gate A11 and returns the device after the last read. */
async function runScenario({ platform, errorStatus, errorCount, reads }) {
  const flight = await stack.addFlight();
  const device = await stack.saveFlight(flight, { platform });
  const scope = { token: device.token, count: errorCount };
  stack.push[platform].scriptReply({ status: errorStatus }, scope);
  for (const [index, read] of reads.entries()) {
    // The counter makes each read differ from the one before.
    await flight.publishChange({ ...read, counter: `C${index}` });
  }
  return device;
}

function getLastNotifiedGate(device) {
  const gates = device.listMessages().flatMap(({ body }) => /New gate (\w+)/.exec(body)?.[1] ?? []);
  return gates.at(-1) ?? "A11";
}

function getLastAssignedGate({ reads }) {
  return reads.findLast(({ gate }) => ASSIGNED_GATES.includes(gate))?.gate ?? "A11";
}

// The scenarios share the feed's reads, so they are sampled together and not run one by one.
it("leaves each tag with the last assigned gate after any reads and push errors", async () => {
  const scenarios = await fc.sample(scenarioArbitrary, { seed: 20270109, numRuns: 30 });

  const devices = await Promise.all(scenarios.map(runScenario));
  await stack.waitForIdleQueue();
  await stack.advanceClock({ minutes: 20 });
  await stack.advanceClock({ minutes: 39 });

  expect(devices.map(getLastNotifiedGate)).toEqual(scenarios.map(getLastAssignedGate));
});
