import { randomUUID } from "node:crypto";

import { formatAlertMessage, type PushPlatform, serializeFlightState } from "@leylek/shared";
import { countBy, partition, uniq } from "es-toolkit";

import type { ServerContext } from "../context";
import { matchAny, readStoredFlights } from "../flights/flight-store";
import type { PushOutcomeCounter } from "../metrics/alert-metrics";
import type { PushOutcome, PushSender } from "../push/push-sender";
import { recordAlertCounts } from "./alert-counts";
import {
  applyPushOutcome,
  buildUnconfirmedUpdate,
  type PendingAlert,
  selectDeliveryAction,
} from "./delivery-rules";
import {
  readTagGroups,
  type Recipient,
  retryReplacedTokens,
  type TagGroupUpdate,
  type TagUpdate,
  updateTags,
} from "./delivery-store";
import { deleteUnregisteredDevice } from "./device-store";

export interface DeliveryContext extends Pick<ServerContext, "database" | "logger" | "clock"> {
  platform: PushPlatform;
  sender: PushSender;
  countOutcome: PushOutcomeCounter;
}

interface GroupAlert extends PendingAlert {
  recipients: Recipient[];
}

interface PushAttempt extends Recipient {
  alert: GroupAlert;
  outcome: PushOutcome;
}

function toGroupUpdate(recipients: Recipient[], update: TagUpdate): TagGroupUpdate {
  return { ...update, tagIds: recipients.map(({ tagId }) => tagId) };
}

/** Reads tags and flights anew, so a long fan-out sends no outdated gate and honors an unsave. */
async function planBatch(
  { database, clock }: DeliveryContext,
  tagIds: number[],
): Promise<{ alerts: GroupAlert[]; updates: TagGroupUpdate[] }> {
  const groups = await readTagGroups(database, tagIds);
  const flightIds = uniq(groups.map((group) => group.flightId));
  const flights = await readStoredFlights(database, matchAny("id", flightIds));
  const flightsById = new Map(flights.map((flight) => [flight.id, flight]));

  const alerts: GroupAlert[] = [];
  const updates: TagGroupUpdate[] = [];
  for (const { recipients, ...tag } of groups) {
    const flight = flightsById.get(tag.flightId);
    const action = flight && selectDeliveryAction(tag, flight, clock.getNow());
    if (action?.type === "update") updates.push(toGroupUpdate(recipients, action.update));
    if (action?.type === "send") {
      alerts.push({ ...action.alert, recipients });
      updates.push(toGroupUpdate(recipients, buildUnconfirmedUpdate(action.alert)));
    }
  }
  return { alerts, updates };
}

function sendAlert(
  { clock, platform, sender, countOutcome }: DeliveryContext,
  alert: GroupAlert,
): Promise<PushAttempt>[] {
  const { flight, changes, recipients } = alert;
  const { flightId, savedNumber, language } = alert.tag;
  const now = clock.getNow();
  const { title, body } = formatAlertMessage({ flight, changes, savedNumber, language, now });
  const flightState = serializeFlightState(flight);
  return recipients.map(async ({ tagId, token }) => {
    const data = { flightId, eventId: randomUUID(), flightState };
    const outcome = await sender.sendMessage(token, { title, body, data });
    countOutcome(platform, outcome);
    return { tagId, token, alert, outcome };
  });
}

/** The accepted messages of an alert share one update. Each failure has its own retry time. */
function buildOutcomeUpdates(attempts: PushAttempt[], now: Date): TagGroupUpdate[] {
  const [successes, failures] = partition(attempts, ({ outcome }) => outcome.type === "accepted");
  const successUpdates = [...Map.groupBy(successes, ({ alert }) => alert)].map(
    ([alert, recipients]) =>
      toGroupUpdate(recipients, applyPushOutcome(alert, { type: "accepted" }, now)),
  );
  const failureUpdates = failures.map((attempt) =>
    toGroupUpdate([attempt], applyPushOutcome(attempt.alert, attempt.outcome, now)),
  );
  return [...successUpdates, ...failureUpdates];
}

function logFailures({ logger, platform }: DeliveryContext, attempts: PushAttempt[]): void {
  const failures = attempts.flatMap(({ outcome }) => (outcome.type === "accepted" ? [] : outcome));
  for (const [reason, messageCount] of Object.entries(countBy(failures, ({ reason }) => reason))) {
    logger.warn({ platform, reason, messageCount }, "push not accepted");
  }
}

async function handleFailedAttempts(
  { database, clock, platform }: DeliveryContext,
  attempts: PushAttempt[],
): Promise<void> {
  const failures = attempts.filter(({ outcome }) => outcome.type !== "accepted");
  await retryReplacedTokens(database, failures, clock.getNow());
  for (const { token, outcome } of failures) {
    if (outcome.type !== "unregistered") continue;
    await deleteUnregisteredDevice(database, { platform, token }, outcome.invalidSince);
  }
}

/** Sends each tag of `tagIds` the alert that it is due, if any, and stores the outcomes. */
export async function deliverBatch(context: DeliveryContext, tagIds: number[]): Promise<void> {
  const { database, clock } = context;
  const { alerts, updates } = await planBatch(context, tagIds);
  await updateTags(database, updates);

  const attempts = await Promise.all(alerts.flatMap((alert) => sendAlert(context, alert)));
  const now = clock.getNow();
  const outcomeUpdates = buildOutcomeUpdates(attempts, now);
  await updateTags(database, outcomeUpdates);
  await recordAlertCounts(database, outcomeUpdates, now);
  logFailures(context, attempts);
  await handleFailedAttempts(context, attempts);
}
