import type { TerminalPoint } from "../models";
import { PIER_IDS, PIERS } from "./piers";

const DEFAULT_PADDING_METERS = 80;

/** The northern piers and every pier label: the least that makes the terminal recognizable. */
const OVERVIEW_POINTS = [PIERS.D.axis.end, ...PIER_IDS.map((pier) => PIERS[pier].labelPosition)];

export interface ViewBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/**
 * Returns the smallest view box with `aspectRatio` (width / height) that is centred on `points` and
 * leaves `paddingMeters` around them. `points` must not be empty.
 */
export function fitViewBox(
  points: readonly TerminalPoint[],
  aspectRatio: number,
  paddingMeters = DEFAULT_PADDING_METERS,
): ViewBox {
  const west = Math.min(...points.map(({ x }) => x)) - paddingMeters;
  const east = Math.max(...points.map(({ x }) => x)) + paddingMeters;
  const north = Math.min(...points.map(({ y }) => y)) - paddingMeters;
  const south = Math.max(...points.map(({ y }) => y)) + paddingMeters;
  const width = Math.max(east - west, (south - north) * aspectRatio);
  const height = width / aspectRatio;
  return { x: (west + east - width) / 2, y: (north + south - height) / 2, width, height };
}

/** Returns the view box of the terminal overview, enlarged as needed to contain `points`. */
export function getTerminalViewBox(points: readonly TerminalPoint[], aspectRatio: number): ViewBox {
  return fitViewBox([...OVERVIEW_POINTS, ...points], aspectRatio);
}

/** Returns the value of an SVG `viewBox` attribute. */
export function formatViewBox({ x, y, width, height }: ViewBox): string {
  return [x, y, width, height].map(Math.round).join(" ");
}
