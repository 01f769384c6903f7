import type { TerminalPoint } from "@leylek/shared";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useDiagram } from "./DiagramContext";

const MAX_MARKER_SIZE = 200;

interface DiagramMarkerProps {
  position: TerminalPoint;
  children: ReactNode;
}

/** Centres ordinary views on `position`. They keep their size at any scale of the diagram. */
export default function DiagramMarker({ position, children }: DiagramMarkerProps): ReactElement {
  const { x, y, width, height } = useDiagram().viewBox;
  const leftPercent = (100 * (position.x - x)) / width;
  const topPercent = (100 * (position.y - y)) / height;
  return (
    <View style={[styles.marker, { left: `${leftPercent}%`, top: `${topPercent}%` }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    width: MAX_MARKER_SIZE,
    height: MAX_MARKER_SIZE,
    margin: -MAX_MARKER_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
});
