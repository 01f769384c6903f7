import {
  formatViewBox,
  getLocationView,
  LOCATION_VIEW_ASPECT_RATIO,
  type PierId,
  PLACE_MARKER_METERS,
  type PlaceLocation,
  type PlaceMarker,
  TERMINAL_COLORS,
  TERMINAL_LAYOUT,
  type TerminalPoint,
  type TerminalShape,
} from "@leylek/shared";

const IMAGE_WIDTH = 1080;
const IMAGE_HEIGHT = IMAGE_WIDTH / LOCATION_VIEW_ASPECT_RATIO;

/** Strokes centred on the origin. SVG text would depend on the fonts of the host. */
const LETTER_PATHS: Record<PierId | "P", string> = {
  A: "M-17 20L0-20L17 20M-11 8H11",
  B: "M-13-1H3a9.5 9.5 0 0 0 0-19H-13V20H4a10.5 10.5 0 0 0 0-21",
  C: "M16-12A18 20.5 0 1 0 16 12",
  D: "M-15-20V20H-3a19 20 0 0 0 0-40Z",
  E: "M13-20H-12V20H13M-12 0H10",
  F: "M13-20H-11V20M-11 1H10",
  G: "M14-13A18 20.5 0 1 0 18 2H4",
  P: "M-12 20V-20H2a12 12 0 0 1 0 24H-12",
};

export type ColorScheme = keyof typeof TERMINAL_COLORS;
type Palette = (typeof TERMINAL_COLORS)[ColorScheme];

function drawShapes(shapes: TerminalShape[], color: string, insetMeters = 0): string {
  const paths = shapes.map(
    ({ path, strokeWidth }) =>
      `<path d="${path}" stroke-width="${strokeWidth - 2 * insetMeters}"/>`,
  );
  return `<g fill="${color}" stroke="${color}">${paths.join("")}</g>`;
}

function drawLetter(letter: PierId | "P", { x, y }: TerminalPoint, color: string): string {
  return `<path d="${LETTER_PATHS[letter]}" transform="translate(${x} ${y}) scale(1.15)" fill="none"
    stroke="${color}" stroke-width="10.5"/>`;
}

function drawCarParks(palette: Palette): string {
  const { carParks, carParkCenter } = TERMINAL_LAYOUT;
  return drawShapes(carParks, palette.hall) + drawLetter("P", carParkCenter, palette.label);
}

/** Only a known position gets a dot. A nearest gate gets a dashed circle, and a zone an outline. */
function drawMarker(marker: PlaceMarker, { accent, accentTint }: Palette): string {
  const { dotRadius, dotOutlineWidth, haloRadius, outlineWidth, outlineDashes } =
    PLACE_MARKER_METERS;
  if (marker.kind === "zone") {
    const { shapes } = marker;
    return drawShapes(shapes, accent) + drawShapes(shapes, accentTint, outlineWidth);
  }
  const circle = `cx="${marker.point.x}" cy="${marker.point.y}" fill="${accent}"`;
  if (marker.kind === "gate") {
    return `<circle ${circle} r="${haloRadius}" fill-opacity=".3" stroke="${accent}"
      stroke-width="${outlineWidth}" stroke-dasharray="${outlineDashes}"/>`;
  }
  return `<circle ${circle} r="${haloRadius}" fill-opacity=".22"/>
    <circle ${circle} r="${dotRadius}" stroke="#FFFFFF" stroke-width="${dotOutlineWidth}"/>`;
}

/** Returns an SVG of the terminal that marks `location` as precisely as it is known. */
export function drawLocation(location: PlaceLocation, colorScheme: ColorScheme): string {
  const { landsideHall, mainBuilding, piers, pierLabels } = TERMINAL_LAYOUT;
  const palette = TERMINAL_COLORS[colorScheme];
  const { marker, hasCarParks, viewBox } = getLocationView(location);

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}">
    <rect width="100%" height="100%" fill="${palette.ground}"/>
    <svg viewBox="${formatViewBox(viewBox)}" stroke-linecap="round" stroke-linejoin="round">
      ${hasCarParks ? drawCarParks(palette) : ""}
      ${drawShapes([landsideHall], palette.hall)}
      ${drawShapes([mainBuilding, ...piers], palette.building)}
      ${drawMarker(marker, palette)}
      ${pierLabels.map(({ pier, position }) => drawLetter(pier, position, palette.label)).join("")}
    </svg>
  </svg>`;
}
