import type { TerminalPoint } from "../models";
import type { Segment } from "./geometry";

/** The gate letters. C and E are rows of gates in the main building, modelled as piers. */
export const PIER_IDS = ["A", "B", "C", "D", "E", "F", "G"] as const;
export type PierId = (typeof PIER_IDS)[number];

/** The piers that extend from the main building and have a corridor of their own. */
export const CORRIDOR_PIER_IDS = ["A", "B", "D", "F", "G"] as const satisfies PierId[];

const WEST_JUNCTION = { x: -400, y: -90 };
const CENTRAL_JUNCTION = { x: 0, y: -90 };
const EAST_JUNCTION = { x: 400, y: -90 };

export const MAIN_CORRIDOR: Segment = { start: WEST_JUNCTION, end: EAST_JUNCTION };

interface Pier {
  /** The centre line. For a pier with a corridor, it starts on MAIN_CORRIDOR. */
  axis: Segment;
  labelPosition: TerminalPoint;
  /** The distance of each gate from the start of `axis`, to the nearest 10 m. Index 0 is gate 1. */
  gateOffsetsMeters: number[];
}

// The offsets of A1, A4, B11, F10, F11, G1 and G3 are interpolated: OpenStreetMap lacks these gates.
export const PIERS: Record<PierId, Pier> = {
  A: {
    axis: { start: WEST_JUNCTION, end: { x: -530, y: 365 } },
    labelPosition: { x: -550, y: 70 },
    gateOffsetsMeters: [30, 60, 140, 190, 240, 330, 420, 470, 470, 470, 470],
  },
  B: {
    axis: { start: WEST_JUNCTION, end: { x: -560, y: -640 } },
    labelPosition: { x: -670, y: -580 },
    gateOffsetsMeters: [
      110, 120, 200, 190, 300, 270, 390, 380, 480, 460, 520, 560, 570, 570, 570, 570, 570, 550,
    ],
  },
  C: {
    axis: { start: { x: -150, y: -140 }, end: { x: -300, y: -140 } },
    labelPosition: { x: -220, y: -250 },
    gateOffsetsMeters: [0, 60, 110, 150],
  },
  D: {
    axis: { start: CENTRAL_JUNCTION, end: { x: 0, y: -740 } },
    labelPosition: { x: -120, y: -690 },
    gateOffsetsMeters: [
      150, 150, 210, 210, 260, 280, 330, 350, 400, 420, 480, 490, 550, 560, 620, 630, 650,
    ],
  },
  E: {
    axis: { start: { x: 140, y: -140 }, end: { x: 290, y: -140 } },
    labelPosition: { x: 220, y: -250 },
    gateOffsetsMeters: [0, 40, 100, 150],
  },
  F: {
    axis: { start: EAST_JUNCTION, end: { x: 550, y: -640 } },
    labelPosition: { x: 670, y: -580 },
    gateOffsetsMeters: [
      80, 140, 180, 230, 260, 310, 350, 430, 440, 460, 490, 510, 530, 570, 570, 570, 570, 570, 570,
    ],
  },
  G: {
    axis: { start: EAST_JUNCTION, end: { x: 520, y: 355 } },
    labelPosition: { x: 550, y: 70 },
    gateOffsetsMeters: [40, 80, 120, 170, 260, 350, 430, 460, 460, 460, 460],
  },
};
