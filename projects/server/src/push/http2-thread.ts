import path from "node:path";
import { Worker } from "node:worker_threads";

import { type BirpcReturn, createBirpc } from "birpc";

import type { BackgroundTask } from "../lib/periodic-task";
import type { Http2Client } from "./http2-client";
import type { WorkerFunctions } from "./http2-worker";
import { createThreadChannel } from "./thread-channel";
import { TransportError } from "./transport-error";

// The entry is beside this module, both in the source (.ts) and in the bundle (.js).
const WORKER_URL = new URL(`http2-worker${path.extname(import.meta.url)}`, import.meta.url);
// The client in the worker times each request out.
const NO_TIMEOUT = -1;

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
    { ...createThreadChannel(worker), eventNames: ["closeConnections"], timeout: NO_TIMEOUT },
  );
  return { worker, functions };
}

function createWorkerClient({ functions }: RunningWorker, origin: string): Http2Client {
  const { postRequest, closeConnections } = functions;
  return {
    async postRequest(request) {
      const result = await postRequest(origin, request);
      if ("reason" in result) throw new TransportError(result.reason);
      return result;
    },
    closeConnections: () => void closeConnections(origin),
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
