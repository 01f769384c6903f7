import type { AlertMessage, PushData, PushPlatform } from "@leylek/shared";
import { millisecondsInMinute, secondsInHour } from "date-fns/constants";

import { TransportError } from "./transport-error";

/** How long a push service keeps a message for an offline device. */
export const MESSAGE_TTL_SECONDS = secondsInHour;

export interface PushMessage extends AlertMessage {
  data: PushData;
}

/** The schedule on which one message is sent again. The delay doubles with each failure. */
export interface Backoff {
  initialDelayMs: number;
  maxDelayMs: number;
  /** Measured from the first failure. Without it, retries end when the tag expires. */
  maxDurationMs?: number;
}

/** A `reason` is logged, so it holds a status and an error code, and never a reply's free text. */
export type PushFailure =
  | { type: "unregistered"; reason: string; invalidSince: Date }
  | { type: "rejected"; reason: string }
  | {
      type: "retryable";
      reason: string;
      /** How long the service demands that the device gets no message, not even a newer one. */
      minDelayMs: number;
      backoff: Backoff;
      /** Set when there was no reply, so the service may have accepted the message. */
      isDeliveryUnknown?: true;
    };

export type PushOutcome = { type: "accepted" } | PushFailure;

export interface PushSender {
  sendMessage: (token: string, message: PushMessage) => Promise<PushOutcome>;
}

/** Has an entry for each platform with credentials. */
export type PushSenders = Map<PushPlatform, PushSender>;

const TRANSPORT_BACKOFF: Backoff = { initialDelayMs: 2000, maxDelayMs: millisecondsInMinute };

/** @throws `error`, unless it is a TransportError. */
export function toTransportFailure(error: unknown): PushFailure {
  if (!(error instanceof TransportError)) throw error;
  return {
    type: "retryable",
    reason: error.message,
    minDelayMs: 0,
    backoff: TRANSPORT_BACKOFF,
    isDeliveryUnknown: true,
  };
}
