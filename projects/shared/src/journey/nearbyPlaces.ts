import type { Flight, Place, Scope, TerminalPoint } from "../models";
import { isPlaceOpen } from "../places";
import {
  findCorridorRoute,
  getPlaceMarker,
  resolveGate,
  type TerminalArea,
  ZONES,
} from "../terminal";
import { isBeforeBoarding } from "./flightPhase";

// The scope decides the area, not the pier: some F gates also serve domestic flights.
const DEPARTURE_AREAS: Record<Scope, TerminalArea> = {
  international: "international_airside",
  domestic: "domestic_airside",
};

const DISTANCE_PRECISION_METERS = 50;

export interface NearbyPlace {
  place: Place;
  /** Along the corridors from the gate, rounded up to 50 m. Null when only the zone is known. */
  distanceMeters: number | null;
}

interface RankedPlace extends NearbyPlace {
  rankMeters: number;
}

function rankPlace(place: Place, gatePosition: TerminalPoint): RankedPlace {
  const marker = getPlaceMarker(place);
  const point = marker.kind === "zone" ? ZONES[place.zone].center : marker.point;
  if (!point) return { place, distanceMeters: null, rankMeters: Number.MAX_SAFE_INTEGER };

  const rankMeters = findCorridorRoute(gatePosition, point).distanceMeters;
  if (marker.kind === "zone") return { place, distanceMeters: null, rankMeters };
  const stepCount = Math.max(Math.ceil(rankMeters / DISTANCE_PRECISION_METERS), 1);
  return { place, distanceMeters: stepCount * DISTANCE_PRECISION_METERS, rankMeters };
}

/**
 * Returns the open places in the departure area of `flight`, nearest to its gate first, followed
 * by those with unknown hours in the same order. A place without a position ranks by the centre of
 * its zone. The result is empty without a known pier, and once boarding starts.
 */
export function findPlacesNearGate(
  places: readonly Place[],
  flight: Flight,
  now: Date,
): NearbyPlace[] {
  const gate = resolveGate(flight.gate);
  if (!gate || !isBeforeBoarding(flight, now)) return [];

  const nearbyPlaces = places
    .filter((place) => ZONES[place.zone].area === DEPARTURE_AREAS[flight.scope])
    .map((place) => rankPlace(place, gate.position))
    .sort((first, second) => first.rankMeters - second.rankMeters)
    .map(({ place, distanceMeters }) => ({ place, distanceMeters }));
  return [
    ...nearbyPlaces.filter(({ place }) => isPlaceOpen(place, now) === true),
    ...nearbyPlaces.filter(({ place }) => isPlaceOpen(place, now) === null),
  ];
}
