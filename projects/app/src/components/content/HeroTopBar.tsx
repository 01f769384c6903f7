import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { SCRIM_COLORS } from "../../theme/hues";
import { FADE_DURATION_MS, SCREEN_GUTTER, SPACING } from "../../theme/layout";
import BackButton from "../ui/BackButton";
import BarTitle from "../ui/BarTitle";
import HeroStatusBar from "./HeroStatusBar";

interface HeroTopBarProps {
  title: string;
  hasPhoto: boolean;
  /** True once the hero has scrolled away, when the bar takes over its title. */
  isOpaque: boolean;
}

/** Stays over a hero page, so that Back and the status bar are always usable. */
export default function HeroTopBar({ title, hasPhoto, isOpaque }: HeroTopBarProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View style={[styles.bar, { paddingTop: top + SPACING.sm }]}>
      <HeroStatusBar isLight={!isOpaque} />
      {hasPhoto && (
        <LinearGradient colors={SCRIM_COLORS.behindStatusBar} style={StyleSheet.absoluteFill} />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <BackButton />
      {isOpaque && <BarTitle style={styles.title}>{title}</BarTitle>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.sm,
  },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
}));
