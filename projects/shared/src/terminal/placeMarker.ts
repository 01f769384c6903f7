import type { Place, TerminalPoint } from "../models";
import { resolveGate } from "./gates";
import type { TerminalShape } from "./shapes";
import { ZONES } from "./zones";

export type PlaceMarker =
  | { kind: "point"; point: TerminalPoint }
  | { kind: "gate"; gate: string; point: TerminalPoint }
  | { kind: "zone"; shapes: TerminalShape[] };

/** Returns the most precise location known for `place`. A zone never yields a point. */
export function getPlaceMarker(
  place: Pick<Place, "position" | "nearestGate" | "zone">,
): PlaceMarker {
  if (place.position) return { kind: "point", point: place.position };
  const gate = resolveGate(place.nearestGate);
  if (gate?.name) return { kind: "gate", gate: gate.name, point: gate.position };
  return { kind: "zone", shapes: ZONES[place.zone].shapes };
}

/** Returns the points that a view box must contain to show `marker`. */
export function listMarkerPoints(marker: PlaceMarker): TerminalPoint[] {
  return marker.kind === "zone" ? marker.shapes.flatMap((shape) => shape.points) : [marker.point];
}
