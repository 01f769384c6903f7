import {
  fitViewBox,
  getTerminalViewBox,
  type PierId,
  TERMINAL_ATTRIBUTION,
  TERMINAL_COLORS,
  type TerminalPoint,
} from "@leylek/shared";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/layout";
import { FONTS } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";
import AppText from "../ui/AppText";
import { DiagramContext } from "./DiagramContext";
import TerminalPlan from "./TerminalPlan";

const DEFAULT_ASPECT_RATIO = 1.6;
/** Keeps the southernmost point clear of the credit. */
const CREDIT_CLEARANCE_METERS = 90;

interface TerminalDiagramProps {
  accessibilityLabel: string;
  /** The points that must be in view. Not empty when `isZoomed`. */
  points: readonly TerminalPoint[];
  /** Frames `points` alone, instead of together with the piers. */
  isZoomed?: boolean;
  /** Adds the car parks and the metro station. */
  hasTransport?: boolean;
  /** The pier whose letter an overlay replaces. */
  unlabelledPier?: PierId;
  /** Width divided by height. The diagram takes the width of its parent. */
  aspectRatio?: number;
  /** Overlays: DiagramLayer, DiagramMarker and DiagramLabel elements. */
  children?: ReactNode;
}

export default function TerminalDiagram({
  accessibilityLabel,
  points,
  isZoomed = false,
  hasTransport = false,
  unlabelledPier,
  aspectRatio = DEFAULT_ASPECT_RATIO,
  children,
}: TerminalDiagramProps): ReactElement {
  const colors = TERMINAL_COLORS[useTheme().name];
  const framedPoints = points.flatMap((point) => [
    point,
    { ...point, y: point.y + CREDIT_CLEARANCE_METERS },
  ]);
  const viewBox = isZoomed
    ? fitViewBox(framedPoints, aspectRatio)
    : getTerminalViewBox(framedPoints, aspectRatio);

  return (
    <DiagramContext value={{ viewBox, colors }}>
      <View style={[styles.diagram, { aspectRatio, backgroundColor: colors.ground }]}>
        <View
          accessible
          role="img"
          accessibilityLabel={accessibilityLabel}
          style={StyleSheet.absoluteFill}
        >
          <TerminalPlan hasTransport={hasTransport} unlabelledPier={unlabelledPier} />
        </View>
        {children}
        <View style={[styles.credit, { backgroundColor: colors.ground }]}>
          <AppText variant="micro" color="textSecondary" style={styles.creditText}>
            {TERMINAL_ATTRIBUTION}
          </AppText>
        </View>
      </View>
    </DiagramContext>
  );
}

const styles = StyleSheet.create({
  diagram: { width: "100%", overflow: "hidden" },
  credit: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: "flex-end",
    paddingHorizontal: SPACING.md,
  },
  creditText: { fontFamily: FONTS.regular },
});
