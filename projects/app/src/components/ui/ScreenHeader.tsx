import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import type { ColorName } from "../../theme/colors";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "./AppText";

interface ScreenHeaderProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** A control beside the title. It moves below the title when the two do not fit. */
  children?: ReactNode;
}

/** The header of a tab. */
export default function ScreenHeader({
  title,
  titleColor,
  subtitle,
  children,
}: ScreenHeaderProps): ReactElement {
  // Under the title, a subtitle in large text would push the control to its own line.
  const isStacked = useLayoutMode() === "stacked";
  const subtitleText = subtitle ? (
    <AppText variant="notice" color="textSecondary" style={isStacked && styles.fullLine}>
      {subtitle}
    </AppText>
  ) : null;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" color={titleColor}>
          {title}
        </AppText>
        {!isStacked && subtitleText}
      </View>
      {children}
      {isStacked && subtitleText}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flexShrink: 1 },
  fullLine: { width: "100%" },
});
