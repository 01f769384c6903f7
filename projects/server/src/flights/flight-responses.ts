import {
  type FlightListDelta,
  type FlightListQuery,
  sortFlights,
  toAirportIsoTime,
  toPatchDelta,
} from "@leylek/shared";
import { LRUCache } from "lru-cache";

import { createSnapshot, type Snapshot } from "../http/snapshot";
import type { CachedList, FlightCache } from "./flight-cache";
import { getListKey } from "./flight-lists";

// Limits for the snapshots of deltas and details. A flight takes about 1 KB in a snapshot.
const MAX_SNAPSHOT_COUNT = 3000;
const MAX_SNAPSHOT_FLIGHT_COUNT = 15_000;

const EMPTY_LIST: CachedList = {
  content: { flights: [], revision: 0, updatedAt: toAirportIsoTime(new Date(0)) },
  previousContents: [],
  members: [],
  knownRevisions: new Set(),
  removals: {},
};

export interface FlightResponse {
  snapshot: Snapshot;
  feedCheckedAt: string | null;
}

interface FlightResponses {
  /** `query.day` must be a date. Gives a delta when the list once had `query.sinceRevision`. */
  getList: (query: FlightListQuery, clientEtag?: string) => Promise<FlightResponse>;
  findDetail: (flightId: string) => Promise<FlightResponse | undefined>;
}

type DeltaQuery = FlightListQuery & { sinceRevision: number };

function createDelta(
  list: CachedList,
  { sinceRevision, deltaFormat }: DeltaQuery,
): FlightListDelta {
  const flights = list.members
    .filter(({ revision }) => revision > sinceRevision)
    .map(({ detail }) => detail.flight);
  const changedIds = new Set(flights.map(({ id }) => id));
  const removedIds = Object.entries(list.removals)
    .filter(([id, revision]) => revision > sinceRevision && !changedIds.has(id))
    .map(([id]) => id);
  const delta: FlightListDelta = {
    ...list.content,
    flights: sortFlights(flights),
    removedIds,
    isDelta: true,
  };

  const baseContent = list.previousContents.find(({ revision }) => revision === sinceRevision);
  return deltaFormat === "patches" && baseContent
    ? toPatchDelta(delta, baseContent.flights)
    : delta;
}

/** Builds each snapshot at its first request. Concurrent requests share one promise. */
export function createFlightResponses(flightCache: FlightCache): FlightResponses {
  const listSnapshots = new WeakMap<CachedList, Promise<Snapshot>>();
  const recentSnapshots = new LRUCache<string, Promise<Snapshot>>({
    max: MAX_SNAPSHOT_COUNT,
    maxSize: MAX_SNAPSHOT_FLIGHT_COUNT,
  });

  function getListSnapshot(list: CachedList): Promise<Snapshot> {
    let snapshot = listSnapshots.get(list);
    if (!snapshot) {
      snapshot = createSnapshot(list.content, flightCache.listEtagPrefix);
      listSnapshots.set(list, snapshot);
    }
    return snapshot;
  }

  function getDeltaSnapshot(list: CachedList, query: DeltaQuery): Promise<Snapshot> {
    const key = [
      getListKey(query),
      query.sinceRevision,
      query.deltaFormat,
      list.content.revision,
    ].join("/");
    let snapshot = recentSnapshots.get(key);
    if (!snapshot) {
      const delta = createDelta(list, query);
      snapshot = createSnapshot(delta);
      recentSnapshots.set(key, snapshot, {
        size: 1 + delta.flights.length + (delta.patches?.length ?? 0),
      });
    }
    return snapshot;
  }

  async function getList(query: FlightListQuery, clientEtag?: string): Promise<FlightResponse> {
    const { listsByKey, feedCheckTimes } = flightCache.getValue();
    const { direction, scope, sinceRevision } = query;
    const feedCheckedAt = feedCheckTimes[direction][scope];
    const list = listsByKey.get(getListKey(query)) ?? EMPTY_LIST;

    const snapshot = await getListSnapshot(list);
    // A delta would leave the logo URLs of another PUBLIC_URL on the unchanged flights.
    const hasOtherUrls = clientEtag && !clientEtag.includes(`"${flightCache.listEtagPrefix}`);
    if (sinceRevision === undefined || !list.knownRevisions.has(sinceRevision) || hasOtherUrls) {
      return { snapshot, feedCheckedAt };
    }
    // A delta has the ETag of the list that results from it, so the next request gets a 304.
    const { bodies } = await getDeltaSnapshot(list, { ...query, sinceRevision });
    return { snapshot: { etag: snapshot.etag, bodies }, feedCheckedAt };
  }

  async function findDetail(flightId: string): Promise<FlightResponse | undefined> {
    const { flightsById, feedCheckTimes } = flightCache.getValue();
    const cachedFlight = flightsById.get(flightId);
    if (!cachedFlight) return undefined;

    const key = `${flightId}/${cachedFlight.revision}`;
    let snapshot = recentSnapshots.get(key);
    if (!snapshot) {
      snapshot = createSnapshot(cachedFlight.detail);
      recentSnapshots.set(key, snapshot, { size: 1 });
    }
    const { direction, scope } = cachedFlight.detail.flight;
    return { snapshot: await snapshot, feedCheckedAt: feedCheckTimes[direction][scope] };
  }

  return { getList, findDetail };
}
