import type { TerminalShape } from "@leylek/shared";
import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

interface DiagramShapesProps {
  shapes: TerminalShape[];
  color: string;
  /** Shrinks each shape on every side. */
  insetMeters?: number;
}

/** Belongs in a DiagramLayer. */
export default function DiagramShapes({
  shapes,
  color,
  insetMeters = 0,
}: DiagramShapesProps): ReactElement {
  return (
    <G fill={color} stroke={color}>
      {shapes.map(({ path, strokeWidth }) => (
        <Path key={path} d={path} strokeWidth={strokeWidth - 2 * insetMeters} />
      ))}
    </G>
  );
}
