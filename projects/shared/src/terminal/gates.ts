import type { TerminalPoint } from "../models";
import { getPointOnSegment } from "./geometry";
import { PIER_IDS, type PierId, PIERS } from "./piers";

// A pier letter, then optionally a number and the letter of a door or bus bay: F, F7, A1H.
const GATE_PATTERN = /^([A-Z])(?:(\d+)[A-Z]?)?$/;

export interface ResolvedGate {
  pier: PierId;
  /** The gate without its door letter, such as A1. Null when the layout lacks the number. */
  name: string | null;
  /** The far end of the pier when `name` is null, so that a walk is never underestimated. */
  position: TerminalPoint;
}

/** Every gate of the layout, from A1 to G11. */
export const GATE_NAMES = PIER_IDS.flatMap((pier) =>
  PIERS[pier].gateOffsetsMeters.map((_offset, index) => `${pier}${index + 1}`),
);

/** Ignores case, spaces, hyphens and leading zeros. Returns null for an unknown pier or no gate. */
export function resolveGate(gate: string | null): ResolvedGate | null {
  if (gate === null) return null;
  const [, letter, digits = "0"] =
    GATE_PATTERN.exec(gate.replace(/[\s-]/g, "").toUpperCase()) ?? [];
  const pier = PIER_IDS.find((pierId) => pierId === letter);
  if (!pier) return null;

  const { axis, gateOffsetsMeters } = PIERS[pier];
  const gateNumber = Number(digits);
  const offsetMeters = gateOffsetsMeters[gateNumber - 1];
  if (offsetMeters === undefined) return { pier, name: null, position: axis.end };
  return { pier, name: `${pier}${gateNumber}`, position: getPointOnSegment(axis, offsetMeters) };
}
