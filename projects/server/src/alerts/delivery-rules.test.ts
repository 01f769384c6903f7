import { buildFlight, buildNotifiedState } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { toTransportFailure } from "../push/push-sender";
import { TransportError } from "../push/transport-error";
import { applyPushOutcome, selectDeliveryAction } from "./delivery-rules";

const NOW = new Date("2027-01-09T13:52:00+03:00");
const FLIGHT = buildFlightAtGate("F7");
const TAG = {
  alertTypes: ["gate"],
  lastNotifiedState: buildNotifiedState({ gate: "A11" }),
  unconfirmedState: null,
  failure: null,
  retryAt: null,
};

function buildFlightAtGate(gate) {
  return { ...buildFlight({ gate }), lastAssignedGate: gate };
}

function buildRetryableOutcome(backoff) {
  return { type: "retryable", minDelayMs: 1000, backoff };
}

function failDelivery(tag, outcome, now, flight = FLIGHT) {
  const { alert } = selectDeliveryAction(tag, flight, now);
  return { ...tag, ...applyPushOutcome(alert, outcome, now) };
}

/** Fails each attempt as soon as it is due, until no retry is scheduled. */
function listRetryDelaysMs(backoff) {
  const outcome = buildRetryableOutcome(backoff);
  const delaysMs = [];
  let now = NOW;
  let tag = failDelivery(TAG, outcome, now);
  while (tag.retryAt) {
    delaysMs.push(tag.retryAt - now);
    now = tag.retryAt;
    tag = failDelivery({ ...tag, retryAt: null }, outcome, now);
  }
  return delaysMs;
}

it.each([
  [0, 10_000, 12_000],
  [1, 20_000, 24_000],
  [2, 40_000, 48_000],
  [5, 60_000, 72_000],
])("delays the retry at index %i by %i to %i ms", (index, minMs, maxMs) => {
  const backoff = { initialDelayMs: 10_000, maxDelayMs: 60_000, maxDurationMs: 600_000 };

  const delayMs = listRetryDelaysMs(backoff)[index];

  expect(delayMs).toBeGreaterThanOrEqual(minMs);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});

it("schedules no retry beyond maxDurationMs", () => {
  const backoff = { initialDelayMs: 10_000, maxDelayMs: 60_000, maxDurationMs: 60_000 };

  expect(listRetryDelaysMs(backoff)).toHaveLength(2);
});

it("does not send a rejected message again", () => {
  const tag = failDelivery(TAG, { type: "rejected" }, NOW);

  expect(selectDeliveryAction(tag, FLIGHT, NOW)).toEqual({ type: "skip" });
});

it("shortens a backoff to the delay that the service demands when the flight changes", () => {
  const outcome = buildRetryableOutcome({ initialDelayMs: 60_000, maxDelayMs: 60_000 });
  const tag = failDelivery(TAG, outcome, NOW);

  const action = selectDeliveryAction(tag, buildFlightAtGate("B5"), NOW);

  expect(action.update.retryAt).toEqual(new Date("2027-01-09T13:52:01+03:00"));
});

it("reports a gate that was assigned and emptied since the last message", () => {
  const { alert } = selectDeliveryAction(TAG, { ...FLIGHT, gate: null }, NOW);

  expect(alert.changes).toEqual([{ type: "gate", previousValue: "A11", value: "F7" }]);
});

describe("after a message for gate F7 got no reply", () => {
  const TIMEOUT = toTransportFailure(new TransportError("no reply"));
  const REFUSAL = { ...buildRetryableOutcome(TIMEOUT.backoff), minDelayMs: 0 };

  function listRetryChanges(tag, gate) {
    const dueTag = { ...tag, retryAt: null };
    return selectDeliveryAction(dueTag, buildFlightAtGate(gate), NOW).alert?.changes;
  }

  it.each([
    ["F7", "A11"],
    ["B5", "A11"],
    ["A11", "F7"],
  ])("reports gate %s as a change from %s", (value, previousValue) => {
    const tag = failDelivery(TAG, TIMEOUT, NOW);

    expect(listRetryChanges(tag, value)).toEqual([{ type: "gate", previousValue, value }]);
  });

  it.each([
    ["A11", "times out", TIMEOUT],
    ["F7", "times out", TIMEOUT],
    ["A11", "is refused", REFUSAL],
    ["F7", "is refused", REFUSAL],
  ])("still reports gate %s when the correction to A11 %s", (value, _description, outcome) => {
    const timedOutTag = failDelivery(TAG, TIMEOUT, NOW);

    const tag = failDelivery(timedOutTag, outcome, NOW, buildFlightAtGate("A11"));

    expect(listRetryChanges(tag, value)).toMatchObject([{ type: "gate", value }]);
  });
});
