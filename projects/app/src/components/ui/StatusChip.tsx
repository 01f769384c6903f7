import type { Tone } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getToneColorName, getToneTint } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import AppText from "./AppText";

const DOT_SIZE = 6;

interface StatusChipProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export default function StatusChip({ label, tone, hasDot = true }: StatusChipProps): ReactElement {
  const colorName = getToneColorName(tone);
  const theme = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: getToneTint(tone, theme.name) }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: theme.colors[colorName] }]} />}
      <AppText variant="chip" color={colorName} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
