import { PLACE_MARKER_METERS, type PlaceMarker } from "@leylek/shared";
import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { FIXED_COLORS } from "../../theme/colors";
import { useDiagram } from "../terminal/DiagramContext";
import DiagramShapes from "../terminal/DiagramShapes";

/** Only a known position gets a dot. A nearest gate gets a dashed circle, and a zone an outline. */
export default function PlaceMarkerShape({ marker }: { marker: PlaceMarker }): ReactElement {
  const { accent, accentTint } = useDiagram().colors;
  const { dotRadius, dotOutlineWidth, haloRadius, outlineWidth, outlineDashes } =
    PLACE_MARKER_METERS;

  if (marker.kind === "zone") {
    return (
      <>
        <DiagramShapes shapes={marker.shapes} color={accent} />
        <DiagramShapes shapes={marker.shapes} color={accentTint} insetMeters={outlineWidth} />
      </>
    );
  }

  const circleProps = { cx: marker.point.x, cy: marker.point.y, fill: accent };
  if (marker.kind === "gate") {
    return (
      <Circle
        {...circleProps}
        r={haloRadius}
        fillOpacity={0.3}
        stroke={accent}
        strokeWidth={outlineWidth}
        strokeDasharray={outlineDashes}
      />
    );
  }
  return (
    <>
      <Circle {...circleProps} r={haloRadius} fillOpacity={0.22} />
      <Circle
        {...circleProps}
        r={dotRadius}
        stroke={FIXED_COLORS.white}
        strokeWidth={dotOutlineWidth}
      />
    </>
  );
}
