import { DARK_COLORS } from "@leylek/app/src/theme/colors";
import { SPACING } from "@leylek/app/src/theme/layout";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

/** Marks every screen, so that nobody takes a simulated flight for a real one. */
export default function SampleDataBar({ topInset }: { topInset: number }): ReactElement {
  return (
    <View style={[styles.bar, { paddingTop: topInset }]}>
      <Text style={styles.label}>Sample data · Örnek veri</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", backgroundColor: DARK_COLORS.surfaceVariant },
  label: { padding: SPACING.xs, color: DARK_COLORS.textPrimary, fontSize: 12, fontWeight: "600" },
});
