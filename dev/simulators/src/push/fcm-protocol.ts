import { STATUS_CODES } from "node:http";

import { ANDROID_ALERT_CHANNEL_ID, pushDataSchema } from "@leylek/shared";
import * as z from "zod";

import { parseJson } from "./parse-json";
import type { ErrorReply, PushProtocol, PushRequest, ReceivedPush } from "./types";

export const FCM_PROJECT_ID = "leylek-simulator";

const SEND_PATH = `/v1/projects/${FCM_PROJECT_ID}/messages:send`;
const ERROR_DETAIL_TYPE = "type.googleapis.com/google.firebase.fcm.v1.FcmError";

const payloadSchema = z.strictObject({
  message: z.strictObject({
    token: z.string().min(1),
    notification: z.strictObject({ title: z.string().min(1), body: z.string().min(1) }),
    data: z.strictObject({ ...pushDataSchema.shape, tag: z.string().min(1) }),
    android: z.strictObject({
      priority: z.literal("HIGH"),
      ttl: z.string().regex(/^\d+s$/),
      notification: z.strictObject({
        channel_id: z.literal(ANDROID_ALERT_CHANNEL_ID),
        tag: z.string().min(1),
      }),
    }),
  }),
});

function formatErrorBody({ status, reason }: ErrorReply): object {
  const details = reason ? [{ "@type": ERROR_DETAIL_TYPE, errorCode: reason }] : undefined;
  return { error: { code: status, message: STATUS_CODES[status], details } };
}

export function createFcmProtocol(isAccessTokenValid: (token: string) => boolean): PushProtocol {
  function checkRequest({ headers, body }: PushRequest): ReceivedPush | ErrorReply {
    if (headers[":method"] !== "POST" || headers[":path"] !== SEND_PATH) return { status: 404 };
    const accessToken = /^Bearer (.+)$/.exec(headers.authorization ?? "")?.[1];
    if (!accessToken || !isAccessTokenValid(accessToken)) return { status: 401 };

    const payload = headers["content-type"] === "application/json" ? parseJson(body) : undefined;
    const message = payloadSchema.safeParse(payload).data?.message;
    if (!message) return { status: 400, reason: "INVALID_ARGUMENT" };
    const { token, notification, data } = message;
    return { platform: "android", token, ...notification, data, headers, payload };
  }

  return {
    streamLimits: { initial: 100, authenticated: 100 },
    successBody: JSON.stringify({ name: `projects/${FCM_PROJECT_ID}/messages/0` }),
    formatErrorBody,
    checkRequest: (request) => Promise.resolve(checkRequest(request)),
  };
}
