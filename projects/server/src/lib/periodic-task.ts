import type { Logger } from "pino";

export interface BackgroundTask {
  /** Resolves when the work in progress has ended. */
  stop: () => Promise<void>;
}

interface PeriodicTaskOptions {
  name: string;
  logger: Logger;
  /** `signal` aborts when the task stops. */
  run: (signal: AbortSignal) => Promise<void>;
  /** The delay between the end of one run and the start of the next. */
  getDelayMs: (consecutiveFailureCount: number) => number;
}

/** Calls `run` at once and then repeatedly. Runs never overlap, and a failed run is logged. */
export function startPeriodicTask(options: PeriodicTaskOptions): BackgroundTask {
  const controller = new AbortController();
  let consecutiveFailureCount = 0;
  let timer: NodeJS.Timeout | undefined;

  async function runAndRescheduleTask(): Promise<void> {
    try {
      await options.run(controller.signal);
      consecutiveFailureCount = 0;
    } catch (error) {
      if (controller.signal.aborted) return;
      consecutiveFailureCount += 1;
      options.logger.error({ err: error, consecutiveFailureCount }, `${options.name} failed`);
    }
    if (controller.signal.aborted) return;
    timer = setTimeout(() => {
      currentRun = runAndRescheduleTask();
    }, options.getDelayMs(consecutiveFailureCount));
  }

  let currentRun = runAndRescheduleTask();

  return {
    async stop() {
      controller.abort();
      clearTimeout(timer);
      await currentRun;
    },
  };
}
