import { addMinutes } from "date-fns/addMinutes";
import { sql } from "kysely";

import type { Database } from "../db/database";

const MAX_ATTEMPT_COUNT = 5;
const ATTEMPT_WINDOW_MINUTES = 15;

/**
 * Every attempt arrives from the web project's address, so attempts are counted by account.
 * Browsers that have signed in to the account before have their own count, which a stranger's
 * attempts cannot use up.
 */
export interface AttemptSource {
  accountKey: string;
  isKnownBrowser: boolean;
}

/**
 * Counts an attempt, atomically across servers. Call it before checking the password.
 * Returns the time until which `source` is blocked, or null when the attempt may proceed.
 */
export async function recordAttempt(
  database: Database,
  source: AttemptSource,
  now: Date,
): Promise<Date | null> {
  await database.deleteFrom("signInAttempts").where("expiresAt", "<=", now).execute();
  const { attemptCount, expiresAt } = await database
    .insertInto("signInAttempts")
    .values({ ...source, attemptCount: 1, expiresAt: addMinutes(now, ATTEMPT_WINDOW_MINUTES) })
    .onConflict((conflict) =>
      conflict
        .columns(["accountKey", "isKnownBrowser"])
        .doUpdateSet({ attemptCount: sql`sign_in_attempts.attempt_count + 1` }),
    )
    .returning(["attemptCount", "expiresAt"])
    .executeTakeFirstOrThrow();
  return attemptCount > MAX_ATTEMPT_COUNT ? expiresAt : null;
}

export async function clearAttempts(database: Database, source: AttemptSource): Promise<void> {
  await database
    .deleteFrom("signInAttempts")
    .where((expression) => expression.and(source))
    .execute();
}
