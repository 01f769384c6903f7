import path from "node:path";
import { Worker } from "node:worker_threads";

import { type BirpcReturn, createBirpc } from "birpc";
import DataLoader from "dataloader";

import type { BackgroundTask } from "../lib/periodic-task";
import type { Http2Client, Http2Request, Http2Response } from "./http2-client";
import type { WorkerFunctions } from "./http2-worker";
import { TransportError } from "./transport-error";

// The entry is beside this module, both in the source (.ts) and in the bundle (.js).
const WORKER_URL = new URL(`http2-worker${path.extname(import.meta.url)}`, import.meta.url);

interface Http2Thread extends BackgroundTask {
  /** The first call starts the thread. */
  createClient: (origin: string) => Http2Client;
}

interface RunningWorker {
  worker: Worker;
  functions: BirpcReturn<WorkerFunctions>;
}

// The worker has no "error" listener: as on this thread, an uncaught exception ends the process.
function startWorker(): RunningWorker {
  const worker = new Worker(WORKER_URL);
  const functions = createBirpc<WorkerFunctions>(
    {},
    {
      post: (message) => worker.postMessage(message),
      on: (listener) => worker.on("message", listener),
      eventNames: ["closeConnections"],
    },
  );
  return { worker, functions };
}

function createWorkerClient({ functions }: RunningWorker, origin: string): Http2Client {
  // The requests that start together cross to the worker in one message.
  const loader = new DataLoader<Http2Request, Http2Response>(
    async (requests) => {
      const results = await functions.postRequests(origin, requests);
      return results.map((result) =>
        "reason" in result ? new TransportError(result.reason) : result,
      );
    },
    { cache: false },
  );
  return {
    postRequest: (request) => loader.load(request),
    closeConnections: () => void functions.closeConnections(origin),
  };
}

/** HTTP/2 takes most of the CPU time of a fan-out, so it runs apart from the thread of the API. */
export function createHttp2Thread(): Http2Thread {
  let runningWorker: RunningWorker | undefined;
  return {
    createClient(origin) {
      runningWorker ??= startWorker();
      return createWorkerClient(runningWorker, origin);
    },
    async stop() {
      await runningWorker?.worker.terminate();
    },
  };
}
