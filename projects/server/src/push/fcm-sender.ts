import { ANDROID_ALERT_CHANNEL_ID } from "@leylek/shared";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import * as z from "zod";

import type { Clock } from "../context";
import { parseRetryAfterMs } from "../http/retry-after";
import { createCredentialCache } from "./credential-cache";
import { type Http2Client, type Http2Response, parseJsonBody } from "./http2-client";
import {
  type Backoff,
  MESSAGE_TTL_SECONDS,
  type PushMessage,
  type PushOutcome,
  type PushSender,
  toTransportFailure,
} from "./push-sender";
import { requestAccessToken, type ServiceAccount } from "./service-account";

const DEFAULT_THROTTLE_DELAY_MS = millisecondsInMinute;
const MIN_RETRY_DELAY_MS = 10_000;

const THROTTLE_BACKOFF: Backoff = {
  initialDelayMs: MIN_RETRY_DELAY_MS,
  maxDelayMs: 5 * millisecondsInMinute,
};
const SERVER_ERROR_BACKOFF: Backoff = { ...THROTTLE_BACKOFF, maxDurationMs: millisecondsInHour };

const errorBodySchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

type FcmReply = Http2Response & { errorCode?: string };

interface FcmSettings {
  client: Http2Client;
  serviceAccount: ServiceAccount;
}

// Android replaces a notification that has the same `tag`, so each flight shows its latest only.
function serializePayload(token: string, { title, body, data }: PushMessage): string {
  return JSON.stringify({
    message: {
      token,
      notification: { title, body },
      data: { ...data, tag: data.flightId },
      android: {
        priority: "HIGH",
        ttl: `${MESSAGE_TTL_SECONDS}s`,
        notification: { channel_id: ANDROID_ALERT_CHANNEL_ID, tag: data.flightId },
      },
    },
  });
}

function findErrorCode(response: Http2Response): string | undefined {
  const details = errorBodySchema.safeParse(parseJsonBody(response)).data?.error.details;
  return details?.find((detail) => detail.errorCode)?.errorCode;
}

function toOutcome(reply: FcmReply, sentAt: Date): PushOutcome {
  if (reply.status === 200) return { type: "accepted" };

  const reason = `${reply.status} ${reply.errorCode ?? "without an errorCode"}`;
  const retryAfterMs = parseRetryAfterMs(reply.retryAfter, sentAt);
  // A 404 without this code means a wrong origin or project, not an uninstalled app.
  if (reply.status === 404 && reply.errorCode === "UNREGISTERED") {
    return { type: "unregistered", reason, invalidSince: sentAt };
  }
  if (reply.status === 429) {
    const minDelayMs = retryAfterMs ?? DEFAULT_THROTTLE_DELAY_MS;
    return { type: "retryable", reason, minDelayMs, backoff: THROTTLE_BACKOFF };
  }
  if (reply.status >= 500) {
    const minDelayMs = Math.max(retryAfterMs ?? 0, MIN_RETRY_DELAY_MS);
    return { type: "retryable", reason, minDelayMs, backoff: SERVER_ERROR_BACKOFF };
  }
  return { type: "rejected", reason };
}

export function createFcmSender({ client, serviceAccount }: FcmSettings, clock: Clock): PushSender {
  const sendPath = `/v1/projects/${serviceAccount.projectId}/messages:send`;
  const credentialCache = createCredentialCache(clock, () =>
    requestAccessToken(serviceAccount, clock.getNow()),
  );

  async function postPayload(payload: string, accessToken: string): Promise<FcmReply> {
    const headers = { authorization: `Bearer ${accessToken}`, "content-type": "application/json" };
    const response = await client.postRequest({ path: sendPath, headers, body: payload });
    return response.status === 200 ? response : { ...response, errorCode: findErrorCode(response) };
  }

  async function deliverMessage(token: string, message: PushMessage): Promise<PushOutcome> {
    const sentAt = clock.getNow();
    const payload = serializePayload(token, message);
    const accessToken = await credentialCache.getBearerToken();
    let reply = await postPayload(payload, accessToken);
    if (reply.status === 401 && reply.errorCode !== "THIRD_PARTY_AUTH_ERROR") {
      reply = await postPayload(payload, await credentialCache.getBearerToken(accessToken));
    }
    return toOutcome(reply, sentAt);
  }

  return {
    sendMessage: (token, message) => deliverMessage(token, message).catch(toTransportFailure),
  };
}
