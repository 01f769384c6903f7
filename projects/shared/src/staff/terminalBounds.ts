import type { TerminalPoint } from "../models";
import { TERMINAL_LAYOUT, type TerminalShape, ZONES } from "../terminal";
import { getDistanceMeters, projectOntoSegment } from "../terminal/geometry";

/** The layout is schematic, so a real position may lie this far outside its shapes. */
const TOLERANCE_METERS = 50;

const SHAPES = [
  ...Object.values(ZONES).flatMap(({ shapes }) => shapes),
  ...TERMINAL_LAYOUT.carParks,
];

function clampToRange(value: number, bounds: number[]): number {
  return Math.min(Math.max(value, Math.min(...bounds)), Math.max(...bounds));
}

/** A shape of two points is a line. Any other is an axis-aligned rectangle. */
function getNearestPoint(point: TerminalPoint, { points }: TerminalShape): TerminalPoint {
  const [start, end] = points;
  if (start && end && points.length === 2) return projectOntoSegment(point, { start, end });
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return { x: clampToRange(point.x, xValues), y: clampToRange(point.y, yValues) };
}

/** Whether `point` is in or next to the terminal, its car parks or its metro station. */
export function isNearTerminal(point: TerminalPoint): boolean {
  if (getDistanceMeters(point, TERMINAL_LAYOUT.metroStation) <= TOLERANCE_METERS) return true;
  return SHAPES.some(
    (shape) =>
      getDistanceMeters(point, getNearestPoint(point, shape)) <=
      shape.strokeWidth / 2 + TOLERANCE_METERS,
  );
}
