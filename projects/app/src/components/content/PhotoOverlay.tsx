import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SCRIM_COLORS } from "../../theme/hues";
import { SPACING } from "../../theme/layout";

const FADE_HEIGHT = 56;

interface PhotoOverlayProps {
  /** A placeholder is dark enough for white text without the scrim. */
  hasPhoto: boolean;
  children: ReactNode;
}

/** Holds white text at the foot of a photo. Touches pass through to the photo. */
export default function PhotoOverlay({ hasPhoto, children }: PhotoOverlayProps): ReactElement {
  return (
    <View style={styles.overlay}>
      {hasPhoto && (
        <>
          <LinearGradient colors={SCRIM_COLORS.aboveText} style={styles.fade} />
          <LinearGradient colors={SCRIM_COLORS.behindText} style={StyleSheet.absoluteFill} />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    marginTop: "auto",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: "none",
  },
  fade: { position: "absolute", top: -FADE_HEIGHT, right: 0, left: 0, height: FADE_HEIGHT },
});
