import type { Place, TerminalPoint } from "../models";
import { resolveGate } from "./gates";
import { TERMINAL_LAYOUT } from "./layout";
import type { TerminalShape } from "./shapes";
import { fitViewBox, type ViewBox } from "./viewBox";
import { ZONES } from "./zones";

const LOCATION_VIEW_PADDING_METERS = 110;

export const LOCATION_VIEW_ASPECT_RATIO = 3 / 2;
export const PLACE_MARKER_METERS = {
  dotRadius: 38,
  dotOutlineWidth: 13,
  haloRadius: 84,
  outlineWidth: 7,
  outlineDashes: "16 17",
};

export type PlaceLocation = Pick<Place, "position" | "nearestGate" | "zone">;

export type PlaceMarker =
  | { kind: "point"; point: TerminalPoint }
  | { kind: "gate"; gate: string; point: TerminalPoint }
  | { kind: "zone"; shapes: TerminalShape[] };

/** What the server's location image and the app's offline drawing of it both show. */
interface LocationView {
  marker: PlaceMarker;
  hasCarParks: boolean;
  viewBox: ViewBox;
}

/** Returns the most precise location known for `place`. A zone never yields a point. */
export function getPlaceMarker(place: PlaceLocation): PlaceMarker {
  if (place.position) return { kind: "point", point: place.position };
  const gate = resolveGate(place.nearestGate);
  if (gate?.name) return { kind: "gate", gate: gate.name, point: gate.position };
  return { kind: "zone", shapes: ZONES[place.zone].shapes };
}

/** Returns the points that a view box must contain to show `marker`. */
export function listMarkerPoints(marker: PlaceMarker): TerminalPoint[] {
  return marker.kind === "zone" ? marker.shapes.flatMap((shape) => shape.points) : [marker.point];
}

export function getLocationView(place: PlaceLocation): LocationView {
  const { carParks, piers } = TERMINAL_LAYOUT;
  const marker = getPlaceMarker(place);
  const hasCarParks = ZONES[place.zone].side === "landside";
  const framedShapes = hasCarParks ? [...piers, ...carParks] : piers;
  const viewBox = fitViewBox(
    [...framedShapes.flatMap(({ points }) => points), ...listMarkerPoints(marker)],
    LOCATION_VIEW_ASPECT_RATIO,
    LOCATION_VIEW_PADDING_METERS,
  );
  return { marker, hasCarParks, viewBox };
}
