import { SetupError } from "./setup-error";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/**
 * Runs the `main` function of a script. A stop signal aborts `stopSignal` instead of ending the
 * process, so `main` can stop what it started. A SetupError is printed without its stack trace.
 */
export async function runScript(main: (stopSignal: AbortSignal) => Promise<void>): Promise<void> {
  const controller = new AbortController();
  for (const signalName of STOP_SIGNALS) process.on(signalName, () => controller.abort());
  try {
    await main(controller.signal);
  } catch (error) {
    process.exitCode = 1;
    if (controller.signal.aborted) return;
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  }
}
