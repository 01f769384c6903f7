import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FIXED_COLORS } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";

interface GateBadgeProps {
  gate: string;
  size?: "small" | "large";
}

/** The gate, in the colors of the signs overhead. */
export default function GateBadge({ gate, size = "small" }: GateBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, styles[size]]}>
      <AppText variant={size === "large" ? "title" : "rowTitle"} style={styles.text}>
        {gate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: FIXED_COLORS.gateBackground,
  },
  small: { minWidth: 36, minHeight: 26, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.badge },
  large: {
    minWidth: 64,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  // With less letterSpacing, the top strokes of "F7" merge.
  text: { color: FIXED_COLORS.gateText, letterSpacing: 0.5 },
});
