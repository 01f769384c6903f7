import { formatViewBox } from "@leylek/shared";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";

import { useDiagram } from "./DiagramContext";

/** Draws SVG elements whose coordinates are terminal metres. */
export default function DiagramLayer({ children }: { children: ReactNode }): ReactElement {
  const { viewBox } = useDiagram();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={formatViewBox(viewBox)}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
});
