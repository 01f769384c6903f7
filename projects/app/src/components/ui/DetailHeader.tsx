import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "./AppText";
import BackButton from "./BackButton";
import BarTitle from "./BarTitle";

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown after the title. */
  children?: ReactNode;
}

/** The header of a screen on the stack. */
export default function DetailHeader({
  title,
  subtitle,
  children,
}: DetailHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        <BarTitle role="heading">{title}</BarTitle>
        {subtitle !== undefined && (
          <AppText variant="notice" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
