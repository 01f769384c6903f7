import { addMinutes } from "date-fns/addMinutes";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { getUnixTime } from "date-fns/getUnixTime";
import { type CryptoKey, SignJWT } from "jose";
import * as z from "zod";

import type { Clock } from "../context";
import { parseRetryAfterMs } from "../http/retry-after";
import { createCredentialCache, type Credential } from "./credential-cache";
import { type Http2Client, type Http2Response, parseJsonBody } from "./http2-client";
import {
  type Backoff,
  MESSAGE_TTL_SECONDS,
  type PushMessage,
  type PushOutcome,
  type PushSender,
  toTransportFailure,
} from "./push-sender";

// APNs refuses a provider token that is renewed within 20 min or is older than 60 min.
const PROVIDER_TOKEN_RENEWAL_MINUTES = 40;

const THROTTLE_BACKOFF: Backoff = { initialDelayMs: 10_000, maxDelayMs: 5 * millisecondsInMinute };
// Apple's 15 min apply to the payload that failed, so a newer message need not wait for them.
const SERVER_ERROR_BACKOFF: Backoff = {
  initialDelayMs: 15 * millisecondsInMinute,
  maxDelayMs: millisecondsInHour,
};

const errorBodySchema = z.object({ reason: z.string(), timestamp: z.number() }).partial();

type ApnsReply = Http2Response & z.infer<typeof errorBodySchema>;

interface ApnsSettings {
  client: Http2Client;
  privateKey: CryptoKey;
  keyId: string;
  teamId: string;
  topic: string;
}

async function signProviderToken(settings: ApnsSettings, now: Date): Promise<Credential> {
  const bearerToken = await new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: settings.keyId })
    .setIssuer(settings.teamId)
    .setIssuedAt(now)
    .sign(settings.privateKey);
  return { bearerToken, renewAt: addMinutes(now, PROVIDER_TOKEN_RENEWAL_MINUTES) };
}

// expo-notifications hands only the top-level `body` object to the app as custom data.
function serializePayload({ title, body, data }: PushMessage): string {
  return JSON.stringify({
    aps: { alert: { title, body }, sound: "default", "thread-id": data.flightId },
    body: data,
  });
}

function toOutcome(reply: ApnsReply, sentAt: Date): PushOutcome {
  if (reply.status === 200) return { type: "accepted" };

  const reason = `${reply.status} ${reply.reason ?? "without a reason"}`;
  const retryAfterMs = parseRetryAfterMs(reply.retryAfter, sentAt);
  if (reply.status === 410) {
    return { type: "unregistered", reason, invalidSince: new Date(reply.timestamp ?? sentAt) };
  }
  if (reply.status === 429 || reply.reason === "IdleTimeout") {
    const minDelayMs = retryAfterMs ?? THROTTLE_BACKOFF.initialDelayMs;
    return { type: "retryable", reason, minDelayMs, backoff: THROTTLE_BACKOFF };
  }
  if (reply.status >= 500) {
    const minDelayMs = retryAfterMs ?? 0;
    return { type: "retryable", reason, minDelayMs, backoff: SERVER_ERROR_BACKOFF };
  }
  return { type: "rejected", reason };
}

export function createApnsSender(settings: ApnsSettings, clock: Clock): PushSender {
  const { client } = settings;
  const credentialCache = createCredentialCache(clock, () =>
    signProviderToken(settings, clock.getNow()),
  );

  async function postMessage(
    token: string,
    message: PushMessage,
    providerToken: string,
  ): Promise<ApnsReply> {
    const headers = {
      authorization: `bearer ${providerToken}`,
      "apns-topic": settings.topic,
      "apns-push-type": "alert",
      "apns-priority": 10,
      "apns-collapse-id": message.data.flightId,
      "apns-expiration": getUnixTime(clock.getNow()) + MESSAGE_TTL_SECONDS,
    };
    const body = serializePayload(message);
    const response = await client.postRequest({ path: `/3/device/${token}`, headers, body });
    if (response.status === 200) return response;
    return { ...response, ...errorBodySchema.safeParse(parseJsonBody(response)).data };
  }

  async function deliverMessage(token: string, message: PushMessage): Promise<PushOutcome> {
    const sentAt = clock.getNow();
    const providerToken = await credentialCache.getBearerToken();
    let reply = await postMessage(token, message, providerToken);
    if (reply.reason === "IdleTimeout") {
      client.closeConnections();
      reply = await postMessage(token, message, providerToken);
    }
    if (reply.reason === "ExpiredProviderToken") {
      const renewedToken = await credentialCache.getBearerToken(providerToken);
      reply = await postMessage(token, message, renewedToken);
    }
    return toOutcome(reply, sentAt);
  }

  return {
    sendMessage: (token, message) => deliverMessage(token, message).catch(toTransportFailure),
  };
}
