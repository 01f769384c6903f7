import { once } from "node:events";
import http2, { type IncomingHttpHeaders, type ServerHttp2Stream } from "node:http2";
import type { AddressInfo } from "node:net";
import { setTimeout } from "node:timers/promises";

import type { PushProtocol, PushRequest, ReceivedPush, ScriptedReply } from "./types";

const { NGHTTP2_INTERNAL_ERROR, NGHTTP2_REFUSED_STREAM } = http2.constants;

interface ReplyScope {
  /** Defaults to every device. */
  token?: string;
  /** The number of requests that get the reply. Defaults to all. */
  count?: number;
}

/** One simulated service: APNs or FCM. */
export interface PushService {
  origin: string;
  /** Every valid request in order of arrival, whatever its reply. */
  attempts: ReceivedPush[];
  /** Answers valid requests with `reply` instead of accepting them. Earlier scripts apply first. */
  scriptReply: (reply: ScriptedReply, scope?: ReplyScope) => void;
  setLatency: (latencyMs: number) => void;
  /** Leaves requests unanswered until `resumeReplies`. */
  pauseReplies: () => void;
  resumeReplies: () => void;
  /** The number of connections opened so far. */
  getConnectionCount: () => number;
  stop: () => Promise<void>;
}

/** Serves `protocol` over HTTP/2 without TLS, and calls `onAccept` for each accepted message. */
export async function startPushService(
  protocol: PushProtocol,
  onAccept: (push: ReceivedPush) => void,
): Promise<PushService> {
  const { initial, authenticated } = protocol.streamLimits;
  const server = http2.createServer({ settings: { maxConcurrentStreams: initial } });
  const sessions: http2.Http2Session[] = [];
  const authenticatedSessions = new WeakSet<http2.Http2Session>();
  const attempts: ReceivedPush[] = [];
  const scripts: { reply: ScriptedReply; token?: string; remainingCount: number }[] = [];
  let replyLatencyMs = 0;
  let pause: PromiseWithResolvers<void> | undefined;

  function takeScriptedReply(token: string): ScriptedReply | undefined {
    const script = scripts.find(
      (candidate) => candidate.remainingCount > 0 && (candidate.token ?? token) === token,
    );
    if (script) script.remainingCount -= 1;
    return script?.reply;
  }

  function raiseStreamLimit({ session }: ServerHttp2Stream): void {
    if (!session || authenticatedSessions.has(session)) return;
    authenticatedSessions.add(session);
    session.settings({ maxConcurrentStreams: authenticated });
  }

  function sendFailure(stream: ServerHttp2Stream, reply: ScriptedReply): void {
    if (reply === "goaway") {
      stream.session?.goaway(NGHTTP2_INTERNAL_ERROR);
    } else if (reply === "refused_stream") {
      stream.close(NGHTTP2_REFUSED_STREAM);
    } else {
      stream.respond({ ":status": reply.status, "retry-after": reply.retryAfter });
      stream.end(JSON.stringify(protocol.formatErrorBody(reply)));
    }
  }

  async function answerRequest(stream: ServerHttp2Stream, request: PushRequest): Promise<void> {
    const result = await protocol.checkRequest(request);
    if ("status" in result) {
      sendFailure(stream, result);
      return;
    }
    attempts.push(result);
    raiseStreamLimit(stream);
    if (replyLatencyMs > 0) await setTimeout(replyLatencyMs);
    await pause?.promise;

    const scriptedReply = takeScriptedReply(result.token);
    if (scriptedReply) {
      sendFailure(stream, scriptedReply);
      return;
    }
    stream.respond({ ":status": 200 });
    stream.end(protocol.successBody);
    onAccept(result);
  }

  server.on("session", (session) => sessions.push(session));
  server.on("stream", (stream: ServerHttp2Stream, headers: IncomingHttpHeaders) => {
    let body = "";
    // A stream that either side has reset cannot be answered, so its message is not accepted.
    const discardStream = (): void => void stream.destroy();
    stream.on("error", discardStream);
    stream.setEncoding("utf8").on("data", (chunk: string) => (body += chunk));
    stream.on("end", () => void answerRequest(stream, { headers, body }).catch(discardStream));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    attempts,
    scriptReply(reply, { token, count = Infinity } = {}) {
      scripts.push({ reply, token, remainingCount: count });
    },
    setLatency(latencyMs) {
      replyLatencyMs = latencyMs;
    },
    pauseReplies() {
      pause ??= Promise.withResolvers();
    },
    resumeReplies() {
      pause?.resolve();
      pause = undefined;
    },
    getConnectionCount: () => sessions.length,
    async stop() {
      server.close();
      for (const session of sessions) session.destroy();
      await once(server, "close");
    },
  };
}
