import type { Flight } from "../models";
import { resolveGate } from "../terminal";

export interface GateChange {
  gate: string;
  previousGate: string;
  /** False when either pier is unknown. */
  isOnAnotherPier: boolean;
}

/** Returns null unless the flight has a gate that replaced a different one. */
export function getGateChange({
  gate,
  previousGate,
}: Pick<Flight, "gate" | "previousGate">): GateChange | null {
  if (gate === null || previousGate === null || gate === previousGate) return null;
  const pier = resolveGate(gate)?.pier;
  const previousPier = resolveGate(previousGate)?.pier;
  const isOnAnotherPier = pier !== undefined && previousPier !== undefined && pier !== previousPier;
  return { gate, previousGate, isOnAnotherPier };
}
