import { isAxiosError } from "axios";

import { reportError } from "../../lib/reportError";
import { REQUEST_TIMEOUT_MS } from "../api/fetchPolicy";
import { type AlertIntent, type AlertSyncServices, createAlertSync } from "./alertSync";
import { PushRefusalError } from "./pushRefusal";

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

interface AlertQueue {
  /** Replaces the previous intent, whether or not that one was sent. Null stops the queue. */
  setIntent: (intent: AlertIntent | null) => void;
  setToken: (token: string) => void;
  resendIntent: () => void;
}

function getTokenWithTimeout(getToken: () => Promise<string>): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`No push token within ${REQUEST_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(timeoutError), REQUEST_TIMEOUT_MS);
    getToken()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/**
 * The retry queue. It holds no requests, only the latest intent, which is derived from stored data
 * and so survives a restart. One attempt runs at a time, and a failed one repeats with backoff: a
 * captive portal opens without a reconnect event.
 */
export function createAlertQueue(services: AlertSyncServices): AlertQueue {
  let intent: AlertIntent | null = null;
  let token: string | null = null;
  let isRunning = false;
  let isAttemptRequested = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const sync = createAlertSync({
    ...services,
    getToken: async () => (token ??= await getTokenWithTimeout(services.getToken)),
  });

  async function attemptSync(currentIntent: AlertIntent): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await sync.applyIntent(currentIntent);
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch (error) {
      if (!isAxiosError(error) && !(error instanceof PushRefusalError)) reportError(error);
      if (intent) retryTimer = setTimeout(requestAttempt, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function runAttempts(): Promise<void> {
    isRunning = true;
    while (isAttemptRequested && intent) {
      isAttemptRequested = false;
      await attemptSync(intent);
    }
    isRunning = false;
  }

  function requestAttempt(): void {
    clearTimeout(retryTimer);
    isAttemptRequested = true;
    if (!isRunning) void runAttempts();
  }

  return {
    setIntent(nextIntent) {
      intent = nextIntent;
      requestAttempt();
    },
    setToken(nextToken) {
      if (nextToken === token) return;
      token = nextToken;
      requestAttempt();
    },
    resendIntent() {
      sync.resetSession();
      requestAttempt();
    },
  };
}
