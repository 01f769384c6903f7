/** A fault of the machine or the settings. Its message says what to change. */
export class SetupError extends Error {}
