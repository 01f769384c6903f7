import type { ConnectionAnswer, ConnectionAnswers } from "@leylek/shared";
import { millisecondsInWeek } from "date-fns/constants";

import type { LocalDatabase } from "../../dependencies";

/** Longer than any flight stays saved. */
const ANSWER_RETENTION_MS = millisecondsInWeek;

export async function readConnectionAnswers(database: LocalDatabase): Promise<ConnectionAnswers> {
  const rows = await database.getAllAsync<{ id: string; answer: ConnectionAnswer }>(
    "select connection_id as id, answer from connection_answers",
    [],
  );
  return Object.fromEntries(rows.map(({ id, answer }) => [id, answer]));
}

/** Also deletes the expired answers. */
export async function writeConnectionAnswer(
  database: LocalDatabase,
  connectionId: string,
  answer: ConnectionAnswer,
  now: Date,
): Promise<void> {
  const cutoffTime = new Date(now.getTime() - ANSWER_RETENTION_MS).toISOString();
  await database.runAsync("delete from connection_answers where answered_at < ?", [cutoffTime]);
  await database.runAsync(
    "replace into connection_answers (connection_id, answer, answered_at) values (?, ?, ?)",
    [connectionId, answer, now.toISOString()],
  );
}
