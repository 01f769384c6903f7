/** A fault of the machine or the settings. Its message says what to change. */
export class SetupError extends Error {}

/** Ends the process, with no stack trace for a SetupError. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exit(1);
}
