import type { TerminalPoint } from "../models";
import {
  getDistanceMeters,
  getPolylineLengthMeters,
  projectOntoSegment,
  type Segment,
} from "./geometry";
import { CORRIDOR_PIER_IDS, MAIN_CORRIDOR, PIERS } from "./piers";

/** Positions are rounded to whole metres, so points within this distance are the same point. */
const POINT_TOLERANCE_METERS = 2;

// The corridors form a tree: every pier starts on the main corridor, so each route is unique.
const CORRIDORS = [MAIN_CORRIDOR, ...CORRIDOR_PIER_IDS.map((pier) => PIERS[pier].axis)];

export interface CorridorRoute {
  points: TerminalPoint[];
  distanceMeters: number;
}

interface CorridorPosition {
  corridor: Segment;
  point: TerminalPoint;
}

function findNearestCorridorPosition(point: TerminalPoint): CorridorPosition {
  return CORRIDORS.map((corridor) => ({
    corridor,
    point: projectOntoSegment(point, corridor),
  })).reduce((nearest, candidate) =>
    getDistanceMeters(point, candidate.point) < getDistanceMeters(point, nearest.point)
      ? candidate
      : nearest,
  );
}

function getMainCorridorJunction({ corridor, point }: CorridorPosition): TerminalPoint {
  return corridor === MAIN_CORRIDOR ? point : corridor.start;
}

function removeRepeatedPoints(points: TerminalPoint[]): TerminalPoint[] {
  return points.filter((point, index) => {
    const nextPoint = points[index + 1];
    return !nextPoint || getDistanceMeters(point, nextPoint) > POINT_TOLERANCE_METERS;
  });
}

/** Returns the route along the corridors between two airside points. */
export function findCorridorRoute(start: TerminalPoint, end: TerminalPoint): CorridorRoute {
  const entry = findNearestCorridorPosition(start);
  const exit = findNearestCorridorPosition(end);
  const junctions =
    entry.corridor === exit.corridor ? [] : [entry, exit].map(getMainCorridorJunction);
  const points = removeRepeatedPoints([start, entry.point, ...junctions, exit.point, end]);
  return { points, distanceMeters: Math.round(getPolylineLengthMeters(points)) };
}
