import { secondsInMinute } from "date-fns/constants";

import {
  type CorridorRoute,
  findCorridorRoute,
  GATE_NAMES,
  type ResolvedGate,
  resolveGate,
  TERMINAL_LAYOUT,
} from "../terminal";
import type { MinuteRange } from "./durations";

const WALK_SPEED_METERS_PER_SECOND = 1.2;
const SLOW_WALK_FACTOR = 1.5;

export interface GateRoute extends CorridorRoute {
  /** The key in TERMINAL_LAYOUT of the checkpoint where the route starts. */
  checkpoint: "passportControl" | "domesticSecurity";
  gate: ResolvedGate;
}

/** Returns null for an unknown pier or no gate. An unknown number leads to the end of its pier. */
export function getGateRoute(gate: string | null): GateRoute | null {
  const resolvedGate = resolveGate(gate);
  if (!resolvedGate) return null;
  const checkpoint = resolvedGate.pier === "G" ? "domesticSecurity" : "passportControl";
  const route = findCorridorRoute(TERMINAL_LAYOUT[checkpoint], resolvedGate.position);
  return { ...route, checkpoint, gate: resolvedGate };
}

/** Returns the duration of the walk along the route to `gate`, rounded up, or null without a route. */
export function estimateWalkDuration(gate: string | null): MinuteRange | null {
  const route = getGateRoute(gate);
  if (!route) return null;
  const minMinutes = Math.ceil(
    route.distanceMeters / (WALK_SPEED_METERS_PER_SECOND * secondsInMinute),
  );
  return { minMinutes, maxMinutes: Math.ceil(minMinutes * SLOW_WALK_FACTOR) };
}

// Computed once: routing to every gate is too slow for each render.
const GATE_WALK_DURATIONS = GATE_NAMES.flatMap((gate) => estimateWalkDuration(gate) ?? []);

/** Returns the range from the low estimate of the nearest gate to the high one of the farthest. */
export function estimateTerminalWalkDuration(): MinuteRange {
  return {
    minMinutes: Math.min(...GATE_WALK_DURATIONS.map((duration) => duration.minMinutes)),
    maxMinutes: Math.max(...GATE_WALK_DURATIONS.map((duration) => duration.maxMinutes)),
  };
}
