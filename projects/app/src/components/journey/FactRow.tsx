import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/layout";

interface FactRowProps {
  /** Puts the children that do not fit above the others. */
  isWrapReversed?: boolean;
  children: ReactNode;
}

/** Spreads its children over a row, and wraps those that do not fit. */
export default function FactRow({ isWrapReversed = false, children }: FactRowProps): ReactElement {
  return <View style={[styles.row, isWrapReversed && styles.reversedWrap]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  reversedWrap: { flexWrap: "wrap-reverse" },
});
