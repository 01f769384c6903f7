import type { Side, TerminalPoint, Zone } from "../models";
import { getMidpoint } from "./geometry";
import { getPierShape, TERMINAL_LAYOUT } from "./layout";
import { type PierId, PIERS } from "./piers";
import { createRectangle, type TerminalShape } from "./shapes";

/** A traveller cannot walk from one area to another without passing a checkpoint. */
export type TerminalArea =
  "international_airside" | "international_arrivals" | "domestic_airside" | "landside";

interface ZoneDefinition {
  area: TerminalArea;
  side: Side;
  shapes: TerminalShape[];
  /** Ranks the zone by distance and is never drawn. Null for a zone that spans its area. */
  center: TerminalPoint | null;
}

const BOSPHORUS = createRectangle({ west: -250, east: 230, north: -150, south: 0 });
const DOMESTIC_CONCOURSE = createRectangle({ west: 230, east: 430, north: -130, south: 0 });
const HALL = createRectangle({ west: -290, east: 290, north: 0, south: 205 });
const PLAZA = createRectangle({ west: -290, east: 290, north: 215, south: 280 });
const INTERNATIONAL_PIERS = (["A", "B", "D", "F"] as const).map(getPierShape);

function defineZone(
  area: TerminalArea,
  shapes: TerminalShape[],
  center: TerminalPoint | null = null,
): ZoneDefinition {
  return { area, side: area === "landside" ? "landside" : "airside", shapes, center };
}

function definePierZone(area: TerminalArea, pier: PierId): ZoneDefinition {
  return defineZone(area, [getPierShape(pier)], getMidpoint(PIERS[pier].axis));
}

export const ZONES: Record<Zone, ZoneDefinition> = {
  bosphorus: defineZone("international_airside", [BOSPHORUS], PIERS.D.axis.start),
  pier_a: definePierZone("international_airside", "A"),
  pier_b: definePierZone("international_airside", "B"),
  piers_a_b: defineZone(
    "international_airside",
    [getPierShape("A"), getPierShape("B")],
    PIERS.A.axis.start,
  ),
  gates_c: definePierZone("international_airside", "C"),
  pier_d: definePierZone("international_airside", "D"),
  gates_e: definePierZone("international_airside", "E"),
  pier_f: definePierZone("international_airside", "F"),
  international: defineZone("international_airside", [
    TERMINAL_LAYOUT.mainBuilding,
    ...INTERNATIONAL_PIERS,
  ]),
  international_arrivals: defineZone("international_arrivals", [
    TERMINAL_LAYOUT.landsideHall,
    TERMINAL_LAYOUT.mainBuilding,
  ]),
  pier_g: definePierZone("domestic_airside", "G"),
  domestic: defineZone("domestic_airside", [DOMESTIC_CONCOURSE, getPierShape("G")]),
  departures_hall: defineZone("landside", [HALL]),
  arrivals_hall: defineZone("landside", [HALL]),
  plaza: defineZone("landside", [PLAZA]),
  landside: defineZone("landside", [HALL, PLAZA]),
};
