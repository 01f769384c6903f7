import type { TerminalPoint } from "../models";
import type { Segment } from "./geometry";

const CORNER_RADIUS_METERS = 12;

/**
 * Drawn as one SVG path whose fill and stroke have the same opaque color, with round line caps and
 * joins. The stroke gives a pier its width and a rectangle its rounded corners.
 */
export interface TerminalShape {
  points: TerminalPoint[];
  /** The `d` attribute for `points`. */
  path: string;
  strokeWidth: number;
}

/** Returns the `d` attribute of the polyline through `points`. */
export function formatSvgPath(points: readonly TerminalPoint[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
}

export function createLine({ start, end }: Segment, strokeWidth: number): TerminalShape {
  const points = [start, end];
  return { points, path: formatSvgPath(points), strokeWidth };
}

/** `edges` are the outer edges, stroke included. */
export function createRectangle(
  edges: Record<"west" | "east" | "north" | "south", number>,
): TerminalShape {
  const west = edges.west + CORNER_RADIUS_METERS;
  const east = edges.east - CORNER_RADIUS_METERS;
  const north = edges.north + CORNER_RADIUS_METERS;
  const south = edges.south - CORNER_RADIUS_METERS;
  const points = [
    { x: west, y: north },
    { x: east, y: north },
    { x: east, y: south },
    { x: west, y: south },
    { x: west, y: north },
  ];
  return { points, path: formatSvgPath(points), strokeWidth: 2 * CORNER_RADIUS_METERS };
}
