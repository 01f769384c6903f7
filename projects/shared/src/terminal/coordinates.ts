import type { MapPoint, TerminalPoint } from "../models";

type LatLng = Pick<MapPoint, "lat" | "lng">;

/** Exit passport control. */
const ORIGIN: LatLng = { lat: 41.2611, lng: 28.74263 };

// At the origin's latitude. A flat projection errs by less than 1 m across the terminal.
const METERS_PER_LATITUDE_DEGREE = 111_060;
const METERS_PER_LONGITUDE_DEGREE = 83_800;

/** The building's axes are rotated 0.8° counterclockwise from the compass axes. */
const BUILDING_ROTATION_RADIANS = (0.8 * Math.PI) / 180;

function rotatePoint({ x, y }: TerminalPoint, radians: number): TerminalPoint {
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

/** Rounds to whole metres. */
export function toTerminalPoint({ lat, lng }: LatLng): TerminalPoint {
  const compassPoint = {
    x: (lng - ORIGIN.lng) * METERS_PER_LONGITUDE_DEGREE,
    y: (ORIGIN.lat - lat) * METERS_PER_LATITUDE_DEGREE,
  };
  const { x, y } = rotatePoint(compassPoint, BUILDING_ROTATION_RADIANS);
  return { x: Math.round(x), y: Math.round(y) };
}

export function toLatLng(point: TerminalPoint): LatLng {
  const { x, y } = rotatePoint(point, -BUILDING_ROTATION_RADIANS);
  return {
    lat: ORIGIN.lat - y / METERS_PER_LATITUDE_DEGREE,
    lng: ORIGIN.lng + x / METERS_PER_LONGITUDE_DEGREE,
  };
}
