/** Records a failure that the app continues after. Nothing leaves the phone. */
export function reportError(error: unknown): void {
  console.error(error);
}
