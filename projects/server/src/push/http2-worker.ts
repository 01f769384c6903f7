// The entry of the push thread. In tests Node.js loads it without a bundler, so this module and
// its imports name each file with its extension.
import { parentPort } from "node:worker_threads";

import { createBirpc } from "birpc";

import {
  createHttp2Client,
  type Http2Client,
  type Http2Request,
  type Http2Response,
} from "./http2-client.ts";
import { createThreadChannel } from "./thread-channel.ts";
import { TransportError } from "./transport-error.ts";

/** Stands for a TransportError, whose class does not survive the copy to another thread. */
interface TransportFailure {
  reason: string;
}

const clientsByOrigin = new Map<string, Http2Client>();

function getClient(origin: string): Http2Client {
  const client = clientsByOrigin.get(origin) ?? createHttp2Client(origin);
  clientsByOrigin.set(origin, client);
  return client;
}

/** @throws `error`, unless it is a TransportError. */
function serializeTransportError(error: unknown): TransportFailure {
  if (!(error instanceof TransportError)) throw error;
  return { reason: error.message };
}

const workerFunctions = {
  postRequest: (origin: string, request: Http2Request): Promise<Http2Response | TransportFailure> =>
    getClient(origin).postRequest(request).catch(serializeTransportError),
  closeConnections: (origin: string): void => getClient(origin).closeConnections(),
};

export type WorkerFunctions = typeof workerFunctions;

if (!parentPort) throw new Error("http2-worker must run in a worker thread");
createBirpc(workerFunctions, createThreadChannel(parentPort));
