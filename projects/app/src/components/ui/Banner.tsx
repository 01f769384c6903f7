import type { Tone } from "@leylek/shared";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { getToneColorName, getToneTint } from "../../theme/colors";
import { RADIUS, SCREEN_GUTTER, SPACING } from "../../theme/layout";
import { FONTS } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";

export interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  /** The bold opening of the text. */
  title: string;
  message?: string;
  /** A `strip` spans the screen from edge to edge and takes less height than a `card`. */
  shape?: "card" | "strip";
  /** An action, shown under the text. */
  children?: ReactNode;
}

export default function Banner({
  tone,
  icon,
  title,
  message,
  shape = "card",
  children,
}: BannerProps): ReactElement {
  const colorName = getToneColorName(tone);
  const theme = useTheme();
  const isStacked = useLayoutMode() === "stacked";
  return (
    <View
      style={[styles.banner, styles[shape], { backgroundColor: getToneTint(tone, theme.name) }]}
    >
      {!isStacked && <Icon icon={icon} size="sm" color={colorName} />}
      <View style={styles.content}>
        <AppText aria-live="polite" variant="notice" color={colorName}>
          <Text style={styles.title}>{title}</Text> {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  card: {
    minHeight: 40,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  strip: { minHeight: 32, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
  content: { flex: 1 },
  title: { fontFamily: FONTS.bold },
});
