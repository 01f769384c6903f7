import type { KeyObject } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http2";

import { pushDataSchema } from "@leylek/shared";
import { secondsInHour } from "date-fns/constants";
import { getUnixTime } from "date-fns/getUnixTime";
import { jwtVerify } from "jose";
import * as z from "zod";

import { parseJson } from "./parse-json";
import type { ErrorReply, PushProtocol } from "./types";

export const APNS_KEY_ID = "SIMKEY0001";
export const APNS_TEAM_ID = "SIMTEAM001";
export const APNS_TOPIC = "example.leylek.app";

const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;

const payloadSchema = z.strictObject({
  aps: z.strictObject({
    alert: z.strictObject({ title: z.string().min(1), body: z.string().min(1) }),
    sound: z.literal("default"),
    "thread-id": z.string().min(1),
  }),
  body: pushDataSchema,
});

/** Returns the APNs `reason` for the first invalid header. */
function findHeaderError(headers: IncomingHttpHeaders, now: Date): string | undefined {
  const collapseId = String(headers["apns-collapse-id"] ?? "");
  if (headers["apns-topic"] !== APNS_TOPIC) return "DeviceTokenNotForTopic";
  if (headers["apns-push-type"] !== "alert") return "InvalidPushType";
  if (headers["apns-priority"] !== "10") return "BadPriority";
  if (!collapseId || Buffer.byteLength(collapseId) > MAX_COLLAPSE_ID_BYTES) return "BadCollapseId";
  if (!(Number(headers["apns-expiration"]) > getUnixTime(now))) return "BadExpirationDate";
  return undefined;
}

export function createApnsProtocol(publicKey: KeyObject, getNow: () => Date): PushProtocol {
  // A signature is verified once, so that a benchmark measures the sender and not the simulator.
  const issueTimes = new Map<string, Promise<number | undefined>>();

  /** Returns the `iat` claim, or undefined for an invalid `providerToken`. */
  function verifyProviderToken(providerToken: string): Promise<number | undefined> {
    const options = { algorithms: ["ES256"], issuer: APNS_TEAM_ID };
    return jwtVerify(providerToken, publicKey, options).then(
      ({ protectedHeader, payload }) =>
        protectedHeader.kid === APNS_KEY_ID ? payload.iat : undefined,
      () => undefined,
    );
  }

  async function checkAuthorization(authorization = ""): Promise<ErrorReply | undefined> {
    const providerToken = /^bearer (.+)$/.exec(authorization)?.[1];
    if (!providerToken) return { status: 403, reason: "MissingProviderToken" };
    if (!issueTimes.has(providerToken)) {
      issueTimes.set(providerToken, verifyProviderToken(providerToken));
    }
    const issuedAt = await issueTimes.get(providerToken);
    if (issuedAt === undefined) return { status: 403, reason: "InvalidProviderToken" };
    const isExpired = getUnixTime(getNow()) - issuedAt > secondsInHour;
    return isExpired ? { status: 403, reason: "ExpiredProviderToken" } : undefined;
  }

  return {
    streamLimits: { initial: 1, authenticated: 1000 },
    successBody: "",
    formatErrorBody: ({ reason, timestamp }) => ({ reason, timestamp }),
    async checkRequest({ headers, body }) {
      if (headers[":method"] !== "POST") return { status: 405, reason: "MethodNotAllowed" };
      const token = /^\/3\/device\/([^/]+)$/.exec(headers[":path"] ?? "")?.[1];
      if (!token) return { status: 404, reason: "BadPath" };
      const authorizationError = await checkAuthorization(headers.authorization);
      if (authorizationError) return authorizationError;
      const headerError = findHeaderError(headers, getNow());
      if (headerError) return { status: 400, reason: headerError };
      if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) {
        return { status: 413, reason: "PayloadTooLarge" };
      }

      const payload = parseJson(body);
      const message = payloadSchema.safeParse(payload).data;
      if (!message) return { status: 400, reason: "PayloadEmpty" };
      return { platform: "ios", token, ...message.aps.alert, data: message.body, headers, payload };
    },
  };
}
