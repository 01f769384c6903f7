import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { setTimeout as delay } from "node:timers/promises";

import type { Environment } from "@leylek/server/config";

import { REPOSITORY_DIRECTORY } from "./settings";

const RESPONSE_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

const RUN_ARGUMENTS = ["--import", "tsx"];
const WATCH_ARGUMENTS = [
  createRequire(import.meta.url).resolve("tsx/cli"),
  "watch",
  "--clear-screen=false",
  "--include=projects/server/content",
];

interface ServerProcessOptions {
  /** Relative to the repository. */
  entryPath: string;
  port: number;
  environment: Environment;
  isWatchEnabled: boolean;
}

interface ServerProcess {
  /** The origin on the loopback interface. */
  url: string;
  /** Requests `path` until `isExpected` accepts the response. */
  waitForResponse: (path: string, isExpected: (response: Response) => boolean) => Promise<void>;
  /** Sends `signal`, by default SIGTERM, and waits for the exit. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

function getNodeArguments({ entryPath, isWatchEnabled }: ServerProcessOptions): string[] {
  if (isWatchEnabled) return [...WATCH_ARGUMENTS, entryPath];
  return entryPath.endsWith(".ts") ? [...RUN_ARGUMENTS, entryPath] : [entryPath];
}

export function spawnServer(options: ServerProcessOptions): ServerProcess {
  const url = `http://127.0.0.1:${options.port}`;
  const child = spawn(process.execPath, getNodeArguments(options), {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...options.environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exit = once(child, "exit");

  return {
    url,
    async waitForResponse(path, isExpected) {
      const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
      while (!signal.aborted) {
        const exitReason = child.exitCode ?? child.signalCode;
        if (exitReason !== null) throw new Error(`The server process exited with ${exitReason}`);
        // The request is refused until the server listens.
        const response = await fetch(url + path, { method: "HEAD", signal }).catch(() => null);
        if (response && isExpected(response)) return;
        await delay(POLL_INTERVAL_MS);
      }
      throw new Error(`No expected response from ${url}${path} within ${RESPONSE_TIMEOUT_MS} ms`);
    },
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
