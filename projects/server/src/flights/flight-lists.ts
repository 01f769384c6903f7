import { type FlightListQuery, getAirportDate } from "@leylek/shared";

import type { Database } from "../db/database";
import type { FlightChange, StoredFlight } from "./stored-flight";

/** Six hours of a list that changes at every poll. An older revision gets the full list. */
const MAX_KNOWN_REVISION_COUNT = 720;

interface ListChange {
  day: string;
  removedIds: string[];
}

export function getListKey({ direction, day, scope }: FlightListQuery): string {
  return `${direction}/${day}/${scope}`;
}

/** Returns the keys of the lists that contain `flight`. */
export function getListKeys({ direction, scope, scheduledTime, isListed }: StoredFlight): string[] {
  if (!isListed) return [];
  const day = getAirportDate(scheduledTime);
  return [getListKey({ direction, day, scope }), getListKey({ direction, day, scope: "all" })];
}

function groupChangesByList(changes: FlightChange[]): Map<string, ListChange> {
  const listChanges = new Map<string, ListChange>();
  for (const { previous, current } of changes) {
    const currentKeys = getListKeys(current);
    for (const version of previous ? [previous, current] : [current]) {
      for (const key of getListKeys(version)) {
        const listChange = listChanges.get(key) ?? {
          day: getAirportDate(version.scheduledTime),
          removedIds: [],
        };
        if (!currentKeys.includes(key)) listChange.removedIds.push(current.id);
        listChanges.set(key, listChange);
      }
    }
  }
  return listChanges;
}

/** Moves each list that a flight of `changes` is in, or has left, to `revision`. */
export async function recordListChanges(
  transaction: Database,
  changes: FlightChange[],
  revision: number,
  now: Date,
): Promise<void> {
  for (const [key, { day, removedIds }] of groupChangesByList(changes)) {
    const storedList = await transaction
      .selectFrom("flightLists")
      .select(["knownRevisions", "removals"])
      .where("key", "=", key)
      .executeTakeFirst();
    const knownRevisions = [...(storedList?.knownRevisions ?? []), revision];
    const columns = {
      revision,
      knownRevisions: JSON.stringify(knownRevisions.slice(-MAX_KNOWN_REVISION_COUNT)),
      removals: {
        ...storedList?.removals,
        ...Object.fromEntries(removedIds.map((flightId) => [flightId, revision])),
      },
      updatedAt: now,
    };
    await transaction
      .insertInto("flightLists")
      .values({ key, day, ...columns })
      .onConflict((conflict) => conflict.column("key").doUpdateSet(columns))
      .execute();
  }
}
