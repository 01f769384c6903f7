import { hash } from "node:crypto";

import { type FlightDetail, type FlightList, sortFlights, toAirportIsoTime } from "@leylek/shared";
import { chunk } from "es-toolkit";

import { readAirlinesByCode } from "../airlines/airline-store";
import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import type { DatasetCache } from "../db/dataset-watcher";
import { type FeedCheckTimes, readFeedCheckTimes } from "../feed/feed-status";
import { getListKeys } from "./flight-lists";
import { FLIGHT_BATCH_SIZE, matchAny, readStoredFlights } from "./flight-store";
import { toFlight } from "./stored-flight";

const PUBLIC_URL_HASH_LENGTH = 4;
/** Five minutes of a list that changes at every poll. */
const MAX_PREVIOUS_CONTENT_COUNT = 10;

interface CachedFlight {
  detail: FlightDetail;
  revision: number;
  listKeys: string[];
}

export interface CachedList {
  content: FlightList;
  /** The last versions that this process has served, newest first. Patches are relative to them. */
  previousContents: FlightList[];
  members: CachedFlight[];
  knownRevisions: Set<number>;
  /** The revision at which each flight last left the list, by flight id. */
  removals: Record<string, number>;
}

/** The check times are part of this value, so a response is never dated later than its content. */
interface FlightData {
  flightsById: Map<string, CachedFlight>;
  listsByKey: Map<string, CachedList>;
  feedCheckTimes: FeedCheckTimes;
}

export interface FlightCache extends DatasetCache<FlightData> {
  /** Starts the ETag of each list, and identifies the PUBLIC_URL in its logo URLs. */
  listEtagPrefix: string;
}

// Revisions are compared for equality, not order, so the cache also follows a restored database.
async function loadFlights(
  transaction: Database,
  publicUrl: string,
  previousFlights: FlightData["flightsById"] | undefined,
): Promise<FlightData["flightsById"]> {
  const flightsById = new Map<string, CachedFlight>();
  const changedIds: string[] = [];
  const versions = await transaction.selectFrom("flights").select(["id", "revision"]).execute();
  for (const { id, revision } of versions) {
    const previousFlight = previousFlights?.get(id);
    if (previousFlight?.revision === revision) flightsById.set(id, previousFlight);
    else changedIds.push(id);
  }

  const airlines = await readAirlinesByCode(transaction);
  for (const ids of chunk(changedIds, FLIGHT_BATCH_SIZE)) {
    for (const stored of await readStoredFlights(transaction, matchAny("id", ids))) {
      const { id, revision, changeEvents, updatedAt } = stored;
      const detail = { flight: toFlight(stored, airlines, publicUrl), changeEvents, updatedAt };
      flightsById.set(id, { detail, revision, listKeys: getListKeys(stored) });
    }
  }
  return flightsById;
}

async function loadList(
  transaction: Database,
  key: string,
  flights: CachedFlight[],
  previousList: CachedList | undefined,
): Promise<CachedList> {
  const { revision, updatedAt, knownRevisions, removals } = await transaction
    .selectFrom("flightLists")
    .selectAll()
    .where("key", "=", key)
    .executeTakeFirstOrThrow();
  const members = flights.filter(({ listKeys }) => listKeys.includes(key));
  const content = {
    flights: sortFlights(members.map(({ detail }) => detail.flight)),
    revision,
    updatedAt: toAirportIsoTime(updatedAt),
  };
  const previousContents = previousList
    ? [previousList.content, ...previousList.previousContents].slice(0, MAX_PREVIOUS_CONTENT_COUNT)
    : [];
  return { content, previousContents, members, knownRevisions: new Set(knownRevisions), removals };
}

async function loadLists(
  transaction: Database,
  flights: CachedFlight[],
  previousLists: FlightData["listsByKey"] | undefined,
): Promise<FlightData["listsByKey"]> {
  const listsByKey = new Map<string, CachedList>();
  const versions = await transaction
    .selectFrom("flightLists")
    .select(["key", "revision"])
    .execute();
  for (const { key, revision } of versions) {
    const previousList = previousLists?.get(key);
    const isUnchanged = previousList?.content.revision === revision;
    const list = isUnchanged
      ? previousList
      : await loadList(transaction, key, flights, previousList);
    listsByKey.set(key, list);
  }
  return listsByKey;
}

/** A flight or list that did not change keeps its object identity across reloads. */
export async function watchFlights({
  config,
  datasetWatcher,
}: ServerContext): Promise<FlightCache> {
  const cache = await datasetWatcher.watchDataset<FlightData>(
    "flights",
    async (transaction, _revision, previous) => {
      const flightsById = await loadFlights(transaction, config.PUBLIC_URL, previous?.flightsById);
      const listsByKey = await loadLists(
        transaction,
        [...flightsById.values()],
        previous?.listsByKey,
      );
      return { flightsById, listsByKey, feedCheckTimes: await readFeedCheckTimes(transaction) };
    },
  );
  const publicUrlHash = hash("sha256", config.PUBLIC_URL, "base64url");
  return { ...cache, listEtagPrefix: publicUrlHash.slice(0, PUBLIC_URL_HASH_LENGTH) };
}
