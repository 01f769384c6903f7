import "server-only";

import { FEED_CHECKED_AT_HEADER, type Flight, flightDetailSchema } from "@leylek/shared";

import { fetchApi } from "./api";

export interface FlightSnapshot {
  flight: Flight;
  feedCheckedAt: string | null;
  /** By this process's clock, since a phone's clock may be wrong. */
  loadedAtMs: number;
}

/** Returns null for an unknown flight, and undefined when the server fails or times out. */
export async function loadFlightSnapshot(
  flightId: string,
  timeoutMs: number,
): Promise<FlightSnapshot | null | undefined> {
  const path = `/flights/${encodeURIComponent(flightId)}`;
  try {
    const response = await fetchApi(path, { signal: AbortSignal.timeout(timeoutMs) });
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`The server answered with status ${response.status}`);
    return {
      flight: flightDetailSchema.parse(await response.json()).flight,
      feedCheckedAt: response.headers.get(FEED_CHECKED_AT_HEADER),
      loadedAtMs: Date.now(),
    };
  } catch (error) {
    console.error(new Error(`GET ${path} failed`, { cause: error }));
    return undefined;
  }
}
