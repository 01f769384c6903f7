import type { IncomingHttpHeaders } from "node:http2";

import type { PushData, PushPlatform } from "@leylek/shared";

export interface PushRequest {
  headers: IncomingHttpHeaders;
  body: string;
}

/** A message that passed every check of the service. */
export interface ReceivedPush {
  platform: PushPlatform;
  token: string;
  title: string;
  body: string;
  data: PushData;
  headers: IncomingHttpHeaders;
  /** The JSON request body, exactly as the sender wrote it. */
  payload: unknown;
}

export interface ErrorReply {
  status: number;
  /** The APNs `reason` or the FCM `errorCode`. */
  reason?: string;
  /** The value of the Retry-After header: seconds or an HTTP date. */
  retryAfter?: string;
  /** For an APNs 410: the epoch milliseconds at which the token became invalid. */
  timestamp?: number;
}

export type ScriptedReply = ErrorReply | "goaway" | "refused_stream";

/** What differs between APNs and FCM. */
export interface PushProtocol {
  /** The stream limit of a connection before and after its first valid request. */
  streamLimits: { initial: number; authenticated: number };
  checkRequest: (request: PushRequest) => Promise<ReceivedPush | ErrorReply>;
  formatErrorBody: (reply: ErrorReply) => object;
  successBody: string;
}
