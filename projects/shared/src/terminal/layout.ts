import { CORRIDOR_PIER_IDS, PIER_IDS, type PierId, PIERS } from "./piers";
import { createLine, createRectangle, type TerminalShape } from "./shapes";

/** The layout's dimensions come from OpenStreetMap, so every drawing of it shows this credit. */
export const TERMINAL_ATTRIBUTION = "© OpenStreetMap contributors, © OpenMapTiles";

const PIER_WIDTH_METERS = 80;

export function getPierShape(pier: PierId): TerminalShape {
  return createLine(PIERS[pier].axis, PIER_WIDTH_METERS);
}

/** The schematic terminal in metres. The shapes are listed in drawing order. */
export const TERMINAL_LAYOUT = {
  /** The five blocks of the multi-storey car park. */
  carParks: [-250, -125, 0, 125, 250].map((x) =>
    createRectangle({ west: x - 55, east: x + 55, north: 290, south: 455 }),
  ),
  carParkCenter: { x: 0, y: 372 },
  /** Its northern corners lie under the main building. */
  landsideHall: createRectangle({ west: -290, east: 290, north: -20, south: 205 }),
  mainBuilding: createRectangle({ west: -430, east: 430, north: -180, south: 0 }),
  piers: CORRIDOR_PIER_IDS.map(getPierShape),
  /** `position` is the centre of the letter. */
  pierLabels: PIER_IDS.map((pier) => ({ pier, position: PIERS[pier].labelPosition })),
  passportControl: { x: 0, y: 0 },
  /** Estimated: behind the domestic check-in islands, at the east end of the hall. */
  domesticSecurity: { x: 250, y: 0 },
  metroStation: { x: -10, y: 575 },
};
