import { buildFlight, buildNotifiedState } from "@leylek/fixtures/factories";
import * as fc from "fast-check";
import { expect, it } from "vitest";

import { toTransportFailure } from "../push/push-sender";
import { TransportError } from "../push/transport-error";
import { applyPushOutcome, buildUnconfirmedUpdate, selectDeliveryAction } from "./delivery-rules";

const NOW = new Date("2027-01-09T13:52:00+03:00");
const TIMEOUT = toTransportFailure(new TransportError("no reply"));
const REFUSAL = { type: "retryable", minDelayMs: 0, backoff: TIMEOUT.backoff };
const SUCCESSFUL_ATTEMPT = { outcome: { type: "accepted" }, isDelivered: true };

const gateArbitrary = fc.constantFrom("A11", "B5", "F7");

// A null outcome is a process that crashes before it records the reply.
const attemptArbitrary = fc.oneof(
  fc.constantFrom(SUCCESSFUL_ATTEMPT, { outcome: REFUSAL, isDelivered: false }),
  fc.record({ outcome: fc.constantFrom(TIMEOUT, null), isDelivered: fc.boolean() }),
);

/** Runs `jobs` for a tag saved at gate A11, and returns the gate that the phone was last given. */
function getLastDeliveredGate(jobs) {
  let deliveredGate = "A11";
  let tag = {
    alertTypes: ["gate"],
    lastNotifiedState: buildNotifiedState({ gate: "A11" }),
    unconfirmedState: null,
    failure: null,
  };
  for (const { gate, attempt } of jobs) {
    const flight = { ...buildFlight({ gate }), lastAssignedGate: gate };
    const { alert, update } = selectDeliveryAction({ ...tag, retryAt: null }, flight, NOW);
    tag = { ...tag, ...(alert ? buildUnconfirmedUpdate(alert) : update) };
    if (!alert) continue;
    if (attempt.isDelivered) deliveredGate = gate;
    if (attempt.outcome) tag = { ...tag, ...applyPushOutcome(alert, attempt.outcome, NOW) };
  }
  return deliveredGate;
}

it("leaves the phone with the final gate after any refusals, timeouts and crashes", async () => {
  const jobsArbitrary = fc.array(fc.record({ gate: gateArbitrary, attempt: attemptArbitrary }));

  await fc.assert(
    fc.property(jobsArbitrary, gateArbitrary, (jobs, finalGate) => {
      const finalJob = { gate: finalGate, attempt: SUCCESSFUL_ATTEMPT };

      expect(getLastDeliveredGate([...jobs, finalJob])).toBe(finalGate);
    }),
    { seed: 20270109, numRuns: 1000 },
  );
});
