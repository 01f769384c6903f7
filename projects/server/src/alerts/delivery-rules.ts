import { type AlertPlan, detectAlertChanges, type NotifiedState, planAlert } from "@leylek/shared";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import type { DeliveryFailure } from "../db/tables/alerts";
import type { StoredFlight } from "../flights/stored-flight";
import type { Backoff, PushFailure, PushOutcome } from "../push/push-sender";
import type { DeliveryTag, TagUpdate } from "./delivery-store";

const MAX_JITTER_RATIO = 0.2;

/** For a device that outlives an "unregistered" reply because it has registered since. */
const REREGISTRATION_BACKOFF: Backoff = {
  initialDelayMs: millisecondsInMinute,
  maxDelayMs: millisecondsInHour,
  maxDurationMs: millisecondsInHour,
};

export interface PendingAlert extends AlertPlan {
  tag: DeliveryTag;
  flight: StoredFlight;
  /** Set when this alert repeats a message that failed. */
  previousFailure: DeliveryFailure | null;
}

type DeliveryAction =
  { type: "skip" } | { type: "update"; update: TagUpdate } | { type: "send"; alert: PendingAlert };

/**
 * Returns `flight` as alerts see it. After A11 → F7 → empty, a traveller who still holds A11 must
 * be told of F7, although the feed shows no gate at present.
 */
export function toAlertFlight(flight: StoredFlight, lastState: NotifiedState): StoredFlight {
  const isGateOutdated = lastState.gate !== null && lastState.gate !== flight.lastAssignedGate;
  const isCarouselOutdated =
    lastState.carousel !== null && lastState.carousel !== flight.lastAssignedCarousel;
  return {
    ...flight,
    gate: isGateOutdated ? flight.lastAssignedGate : flight.gate,
    carousel: isCarouselOutdated ? flight.lastAssignedCarousel : flight.carousel,
  };
}

function buildSettledUpdate(lastNotifiedState: NotifiedState): TagUpdate {
  return { lastNotifiedState, unconfirmedState: null, failure: null, retryAt: null };
}

function buildFailedUpdate(
  { lastNotifiedState, unconfirmedState }: DeliveryTag,
  failure: Omit<DeliveryFailure, "isRetryable">,
  retryAt: Date | null,
): TagUpdate {
  return {
    lastNotifiedState,
    unconfirmedState,
    failure: { ...failure, isRetryable: retryAt !== null },
    retryAt,
  };
}

/**
 * After an unconfirmed message, the phone shows either of the tag's two states. When only the
 * unconfirmed one is outdated, as after A11 → F7 → A11, the two swap so that a correction is sent.
 */
function selectBaseline(tag: DeliveryTag, flight: StoredFlight): DeliveryTag {
  function isOutdated(state: NotifiedState): boolean {
    const plan = planAlert(state, toAlertFlight(flight, state), tag.alertTypes);
    return plan !== null && plan.changes.length > 0;
  }

  const { lastNotifiedState, unconfirmedState } = tag;
  if (unconfirmedState && isOutdated(unconfirmedState) && !isOutdated(lastNotifiedState)) {
    return { ...tag, lastNotifiedState: unconfirmedState, unconfirmedState: lastNotifiedState };
  }
  return tag;
}

/** A failed message waits for its backoff. A newer one waits only as long as the service demands. */
export function selectDeliveryAction(
  storedTag: DeliveryTag,
  storedFlight: StoredFlight,
  now: Date,
): DeliveryAction {
  const tag = selectBaseline(storedTag, storedFlight);
  const { lastNotifiedState, failure } = tag;
  const flight = toAlertFlight(storedFlight, lastNotifiedState);
  const plan = planAlert(lastNotifiedState, flight, tag.alertTypes);
  if (!plan && !failure) return { type: "skip" };
  if (!plan || plan.changes.length === 0) {
    const update = buildSettledUpdate(plan?.nextState ?? lastNotifiedState);
    return { type: "update", update };
  }

  const alert = { ...plan, tag, flight, previousFailure: null };
  if (!failure) return { type: "send", alert };

  const isRetryDue = failure.isRetryable && tag.retryAt === null;
  const isSameMessage = detectAlertChanges(failure.attemptedState, flight).length === 0;
  if (isSameMessage) {
    if (!isRetryDue) return { type: "skip" };
    return { type: "send", alert: { ...alert, previousFailure: failure } };
  }
  if (now.getTime() >= failure.blockedUntilMs) return { type: "send", alert };
  const retryAt = new Date(failure.blockedUntilMs);
  return { type: "update", update: buildFailedUpdate(tag, failure, retryAt) };
}

/** Returns null when the message is not to be sent again. */
function getRetryTime(
  outcome: PushFailure,
  failure: Omit<DeliveryFailure, "isRetryable">,
  now: Date,
): Date | null {
  if (outcome.type === "rejected") return null;
  const backoff = outcome.type === "retryable" ? outcome.backoff : REREGISTRATION_BACKOFF;
  const { initialDelayMs, maxDelayMs, maxDurationMs = Infinity } = backoff;
  const backoffMs = Math.min(initialDelayMs * 2 ** (failure.attemptCount - 1), maxDelayMs);
  const jitterMs = backoffMs * MAX_JITTER_RATIO * Math.random();
  const retryAtMs = Math.max(now.getTime() + backoffMs, failure.blockedUntilMs) + jitterMs;
  return retryAtMs - failure.firstAttemptAtMs > maxDurationMs ? null : new Date(retryAtMs);
}

/** To be stored before the message is sent, since a crash would leave its reply unrecorded. */
export function buildUnconfirmedUpdate(alert: PendingAlert): TagUpdate {
  return {
    lastNotifiedState: alert.tag.lastNotifiedState,
    unconfirmedState: alert.nextState,
    failure: alert.previousFailure,
    retryAt: null,
  };
}

/** The notified state advances only for an accepted message, so no failure loses a change. */
export function applyPushOutcome(alert: PendingAlert, outcome: PushOutcome, now: Date): TagUpdate {
  const { tag, nextState, previousFailure } = alert;
  if (outcome.type === "accepted") return buildSettledUpdate(nextState);

  const failure = {
    attemptedState: nextState,
    attemptCount: (previousFailure?.attemptCount ?? 0) + 1,
    firstAttemptAtMs: previousFailure?.firstAttemptAtMs ?? now.getTime(),
    blockedUntilMs: now.getTime() + (outcome.type === "retryable" ? outcome.minDelayMs : 0),
  };
  const update = buildFailedUpdate(tag, failure, getRetryTime(outcome, failure, now));
  const isDeliveryUnknown = outcome.type === "retryable" && outcome.isDeliveryUnknown;
  return isDeliveryUnknown ? { ...update, unconfirmedState: nextState } : update;
}
