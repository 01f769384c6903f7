import { randomUUID } from "node:crypto";

import {
  type AlertMessage,
  formatAlertMessage,
  type PushPlatform,
  serializeFlightState,
} from "@leylek/shared";
import { chunk, countBy, memoize, uniq } from "es-toolkit";
import pLimit from "p-limit";

import type { ServerContext } from "../context";
import { matchAny, readStoredFlights } from "../flights/flight-store";
import type { PushOutcomeCounter } from "../metrics/alert-metrics";
import type { PushOutcome, PushSender } from "../push/push-sender";
import { recordAlertCounts } from "./alert-counts";
import type { AlertJobHandler } from "./alert-queue";
import {
  applyPushOutcome,
  buildUnconfirmedUpdate,
  type PendingAlert,
  selectDeliveryAction,
} from "./delivery-rules";
import { listTagIds, readDeliveryTags, type TagUpdate, updateTags } from "./delivery-store";
import { deleteUnregisteredDevice } from "./device-store";

// Enough to keep the sender busy while a batch is read or stored. After a crash, only messages of
// the batches in progress are sent again.
const TAG_BATCH_SIZE = 100;
const MAX_CONCURRENT_BATCH_COUNT = 6;

interface DeliveryContext extends Pick<ServerContext, "database" | "logger" | "clock"> {
  platform: PushPlatform;
  sender: PushSender;
  countOutcome: PushOutcomeCounter;
}

interface FormattedMessage extends AlertMessage {
  flightState: string;
}

interface SendResult {
  token: string;
  outcome: PushOutcome;
  update: TagUpdate;
}

function getMessageKey({ tag, flight, changes }: PendingAlert): string {
  const { flightId, savedNumber, language } = tag;
  return JSON.stringify([flightId, flight.gate, flight.carousel, changes, savedNumber, language]);
}

/** Most tags of a batch get the same text, so each distinct message is formatted once. */
function createMessageFormatter(now: Date): (alert: PendingAlert) => FormattedMessage {
  function formatMessage({ flight, changes, tag }: PendingAlert): FormattedMessage {
    const { savedNumber, language } = tag;
    const message = formatAlertMessage({ flight, changes, savedNumber, language, now });
    return { ...message, flightState: serializeFlightState(flight) };
  }
  return memoize(formatMessage, { getCacheKey: getMessageKey });
}

async function sendAlert(
  { clock, platform, sender, countOutcome }: DeliveryContext,
  alert: PendingAlert,
  { title, body, flightState }: FormattedMessage,
): Promise<SendResult> {
  const { flightId, token } = alert.tag;
  const data = { flightId, eventId: randomUUID(), flightState };
  const outcome = await sender.sendMessage(token, { title, body, data });
  countOutcome(platform, outcome);
  return { token, outcome, update: applyPushOutcome(alert, outcome, clock.getNow()) };
}

function reportOutcomes({ logger, platform }: DeliveryContext, results: SendResult[]): void {
  const failures = results.flatMap(({ outcome }) => (outcome.type === "accepted" ? [] : outcome));
  for (const [reason, messageCount] of Object.entries(countBy(failures, ({ reason }) => reason))) {
    logger.warn({ platform, reason, messageCount }, "push not accepted");
  }
}

/** Reads tags and flights anew, so a long fan-out sends no outdated gate and honors an unsave. */
async function deliverBatch(context: DeliveryContext, tagIds: number[]): Promise<void> {
  const { database, clock, platform } = context;
  const tags = await readDeliveryTags(database, tagIds);
  const flightIds = uniq(tags.map((tag) => tag.flightId));
  const flights = await readStoredFlights(database, matchAny("id", flightIds));
  const flightsById = new Map(flights.map((flight) => [flight.id, flight]));

  const now = clock.getNow();
  const alerts: PendingAlert[] = [];
  const updates: TagUpdate[] = [];
  for (const tag of tags) {
    const flight = flightsById.get(tag.flightId);
    const action = flight && selectDeliveryAction(tag, flight, now);
    if (action?.type === "send") alerts.push(action.alert);
    if (action?.type === "update") updates.push(action.update);
  }

  await updateTags(database, [...updates, ...alerts.map(buildUnconfirmedUpdate)]);

  const formatMessage = createMessageFormatter(now);
  const results = await Promise.all(
    alerts.map((alert) => sendAlert(context, alert, formatMessage(alert))),
  );
  const sendUpdates = results.map((result) => result.update);
  await updateTags(database, sendUpdates);
  await recordAlertCounts(database, sendUpdates, now);
  reportOutcomes(context, results);

  for (const { token, outcome } of results) {
    if (outcome.type !== "unregistered") continue;
    await deleteUnregisteredDevice(database, { platform, token }, outcome.invalidSince);
  }
}

/** Returns the job handler of one platform. Its concurrent calls share one limit on batches. */
export function createAlertJobHandler(context: DeliveryContext): AlertJobHandler {
  const limitAllBatches = pLimit(MAX_CONCURRENT_BATCH_COUNT);

  return async (flightIds, signal) => {
    // Queueing few batches at a time lets another flight's alerts pass a large fan-out.
    const limitOwnBatches = pLimit(MAX_CONCURRENT_BATCH_COUNT);
    async function deliverUnlessAborted(tagIds: number[]): Promise<void> {
      signal.throwIfAborted();
      await deliverBatch(context, tagIds);
    }

    const tagIds = await listTagIds(context.database, context.platform, flightIds);
    // The job must stay active until every batch has ended, also when one of them fails.
    const results = await Promise.allSettled(
      chunk(tagIds, TAG_BATCH_SIZE).map((batch) =>
        limitOwnBatches(() => limitAllBatches(deliverUnlessAborted, batch)),
      ),
    );
    const rejection = results.find((result) => result.status === "rejected");
    if (rejection) throw rejection.reason;
  };
}
