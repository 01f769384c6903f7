import http2, { type ClientHttp2Session, type OutgoingHttpHeaders } from "node:http2";
import type { Socket } from "node:net";

import pLimit from "p-limit";

import { TransportError } from "./transport-error.ts";

const DEFAULT_TIMEOUT_MS = 10_000;
const TCP_KEEP_ALIVE_DELAY_MS = 30_000;
const MAX_ATTEMPT_COUNT = 3;
// FCM's limit; that of APNs is higher.
const MAX_STREAMS_PER_CONNECTION = 100;
export const MAX_CONCURRENT_REQUEST_COUNT = 4 * MAX_STREAMS_PER_CONNECTION;

export interface Http2Request {
  path: string;
  headers: OutgoingHttpHeaders;
  body: string;
}

export interface Http2Response {
  status: number;
  retryAfter: string | undefined;
  body: string;
}

export interface Http2Client {
  /**
   * Sends the request again on a new connection after a GOAWAY, a refused stream or a disconnect.
   * @throws TransportError when no attempt is answered.
   */
  postRequest: (request: Http2Request) => Promise<Http2Response>;
  /** Requests in flight finish, and the next request connects again. */
  closeConnections: () => void;
}

interface Connection {
  session: ClientHttp2Session;
  streamCount: number;
}

class TimeoutError extends TransportError {}

/** Returns undefined for a body that is not JSON, such as the error page of a proxy. */
export function parseJsonBody(response: Http2Response): unknown {
  try {
    return JSON.parse(response.body);
  } catch {
    return undefined;
  }
}

function openConnection(origin: string): Connection {
  // APNs allows one stream until a valid request, so wait for the peer's SETTINGS to allow more.
  const session = http2.connect(origin, { peerMaxConcurrentStreams: 1 });
  session.on("connect", (_session, socket: Socket) => {
    socket.setKeepAlive(true, TCP_KEEP_ALIVE_DELAY_MS);
  });
  // Each open stream reports the same error to its caller.
  session.on("error", () => session.destroy());
  return { session, streamCount: 0 };
}

function sendRequest(
  session: ClientHttp2Session,
  { path, headers, body }: Http2Request,
  timeoutMs: number,
): Promise<Http2Response> {
  return new Promise((resolve, reject) => {
    let response: Http2Response | undefined;
    let failure: TransportError | undefined;
    const stream = session.request({ ":method": "POST", ":path": path, ...headers });
    const timer = setTimeout(() => {
      failure = new TimeoutError(`no reply within ${timeoutMs} ms`);
      stream.destroy();
    }, timeoutMs);

    stream.on("response", ({ ":status": status = 0, "retry-after": retryAfter }) => {
      response = { status, retryAfter, body: "" };
    });
    stream.setEncoding("utf8").on("data", (chunk: string) => {
      if (response) response.body += chunk;
    });
    stream.on("error", (error: NodeJS.ErrnoException) => {
      const { code } = (error.cause ?? error) as NodeJS.ErrnoException;
      failure ??= new TransportError(code ?? error.name);
    });
    stream.on("close", () => {
      clearTimeout(timer);
      if (response) resolve(response);
      else reject(failure ?? new TransportError("stream closed without a reply"));
    });
    stream.end(body);
  });
}

/** Keeps its connections open, and adds one only when the others are full. */
export function createHttp2Client(origin: string, timeoutMs = DEFAULT_TIMEOUT_MS): Http2Client {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
  let connections: Connection[] = [];

  function getConnection(): Connection {
    connections = connections.filter(({ session }) => !session.closed && !session.destroyed);
    let connection = connections.find(
      ({ streamCount }) => streamCount < MAX_STREAMS_PER_CONNECTION,
    );
    if (!connection) {
      connection = openConnection(origin);
      connections.push(connection);
    }
    return connection;
  }

  async function sendRequestWithReconnect(request: Http2Request): Promise<Http2Response> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      const connection = getConnection();
      connection.streamCount += 1;
      try {
        return await sendRequest(connection.session, request, timeoutMs);
      } catch (error) {
        connection.session.close();
        if (error instanceof TimeoutError || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      } finally {
        connection.streamCount -= 1;
      }
    }
  }

  return {
    postRequest(request) {
      const queuedAtMs = performance.now();
      return limitConcurrency(async () => {
        // A message that waited behind a stalled service may be outdated; its retry is built anew.
        if (performance.now() - queuedAtMs > timeoutMs) {
          throw new TimeoutError(`no free stream within ${timeoutMs} ms`);
        }
        return sendRequestWithReconnect(request);
      });
    },
    closeConnections() {
      for (const { session } of connections) session.close();
    },
  };
}
