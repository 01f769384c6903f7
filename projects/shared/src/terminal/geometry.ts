import type { TerminalPoint } from "../models";

export interface Segment {
  start: TerminalPoint;
  end: TerminalPoint;
}

export function getDistanceMeters(first: TerminalPoint, second: TerminalPoint): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getPolylineLengthMeters(points: readonly TerminalPoint[]): number {
  return points.reduce(
    (total, point, index) => total + getDistanceMeters(points[index - 1] ?? point, point),
    0,
  );
}

/** Returns the point `offsetMeters` from the start of `segment`, clamped to it, in whole metres. */
export function getPointOnSegment({ start, end }: Segment, offsetMeters: number): TerminalPoint {
  const fraction = Math.min(Math.max(offsetMeters / getDistanceMeters(start, end), 0), 1);
  return {
    x: start.x + Math.round((end.x - start.x) * fraction),
    y: start.y + Math.round((end.y - start.y) * fraction),
  };
}

export function getMidpoint(segment: Segment): TerminalPoint {
  return getPointOnSegment(segment, getDistanceMeters(segment.start, segment.end) / 2);
}

/** Returns the point of `segment` that is nearest to `point`. */
export function projectOntoSegment(point: TerminalPoint, segment: Segment): TerminalPoint {
  const { start, end } = segment;
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  return getPointOnSegment(segment, dotProduct / getDistanceMeters(start, end));
}
