import {
  getLocationView,
  type PlaceLocation,
  TERMINAL_COLORS,
  TERMINAL_LAYOUT,
} from "@leylek/shared";
import type { ReactElement } from "react";

import { useTheme } from "../../theme/useTheme";
import { DiagramContext } from "../terminal/DiagramContext";
import DiagramLabel from "../terminal/DiagramLabel";
import DiagramLayer from "../terminal/DiagramLayer";
import DiagramShapes from "../terminal/DiagramShapes";
import TerminalPlan from "../terminal/TerminalPlan";
import PlaceMarkerShape from "./PlaceMarkerShape";

/** Fills its parent with the view of the server's location image, without a request. */
export default function PlaceLocationDiagram({ place }: { place: PlaceLocation }): ReactElement {
  const colors = TERMINAL_COLORS[useTheme().name];
  const { marker, hasCarParks, viewBox } = getLocationView(place);
  return (
    <DiagramContext value={{ viewBox, colors }}>
      <TerminalPlan hasTransport={false} />
      {hasCarParks && (
        <>
          <DiagramLayer>
            <DiagramShapes shapes={TERMINAL_LAYOUT.carParks} color={colors.hall} />
          </DiagramLayer>
          <DiagramLabel position={TERMINAL_LAYOUT.carParkCenter}>P</DiagramLabel>
        </>
      )}
      <DiagramLayer>
        <PlaceMarkerShape marker={marker} />
      </DiagramLayer>
    </DiagramContext>
  );
}
