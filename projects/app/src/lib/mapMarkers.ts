import { getDistanceMeters, type MapPoint, toTerminalPoint } from "@leylek/shared";

/** The width of a pin on the terminal diagram of the narrowest phone. */
const MIN_MARKER_DISTANCE_METERS = 80;

export interface MapMarker {
  /** The list numbers of the marker's points, from 1. */
  numbers: number[];
  point: MapPoint;
}

function arePinsOverlapping(first: MapPoint, second: MapPoint): boolean {
  const distanceMeters = getDistanceMeters(toTerminalPoint(first), toTerminalPoint(second));
  return distanceMeters < MIN_MARKER_DISTANCE_METERS;
}

/** Numbers `points`. Those whose pins would cover each other share one marker. */
export function buildMapMarkers(points: MapPoint[]): MapMarker[] {
  const markers: MapMarker[] = [];
  for (const [index, point] of points.entries()) {
    const nearbyMarker = markers.find((marker) => arePinsOverlapping(marker.point, point));
    if (nearbyMarker) nearbyMarker.numbers.push(index + 1);
    else markers.push({ numbers: [index + 1], point });
  }
  return markers;
}
