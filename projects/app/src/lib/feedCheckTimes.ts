/** The age of data that is composed of several responses is that of the oldest. */
export function getOldestCheckTime(checkTimes: (string | null)[]): string | null {
  // Every API time carries +03:00, so the times sort as text.
  return checkTimes.filter((time) => time !== null).sort()[0] ?? null;
}
