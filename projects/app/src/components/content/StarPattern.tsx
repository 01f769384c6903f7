import { type ReactElement, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, Pattern, Polygon, Rect } from "react-native-svg";

import { FIXED_COLORS } from "../../theme/colors";

const TILE_SIZE = 46;
const CENTER = TILE_SIZE / 2;
const VERTEX_COUNT = 16;
// The star is the outline of two squares, one of them turned by 45°.
const INNER_RADIUS = (CENTER * Math.SQRT1_2) / Math.cos(Math.PI / 8);
const STAR_POINTS = Array.from({ length: VERTEX_COUNT }, (_item, index) => {
  const radius = index % 2 === 0 ? CENTER : INNER_RADIUS;
  const angle = (index * 2 * Math.PI) / VERTEX_COUNT;
  const coordinates = [CENTER + radius * Math.cos(angle), CENTER + radius * Math.sin(angle)];
  return coordinates.map((coordinate) => coordinate.toFixed(2)).join();
}).join(" ");
const OUTLINE = { fill: "none", stroke: FIXED_COLORS.white, strokeOpacity: 0.14 };

/** Fills its parent with faint tiles of eight-pointed stars. */
export default function StarPattern(): ReactElement {
  const patternId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
          <Polygon points={STAR_POINTS} {...OUTLINE} />
          <Circle cx={CENTER} cy={CENTER} r={TILE_SIZE / 9} {...OUTLINE} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
