import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { applyOpacity, DARK_COLORS } from "../../theme/colors";
import { FADE_DURATION_MS, RADIUS, SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 72;
const BORDER_OPACITY = 0.4;
const ENTRY_ANIMATION = FadeInDown.duration(FADE_DURATION_MS);

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastContent {
  onDismiss: () => void;
}

/** Dark in both themes, so that it stands apart from the cards under it. */
export default function Toast({ message, action, onDismiss }: ToastProps): ReactElement {
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.md) + BOTTOM_OFFSET;

  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.frame, { bottom }]}>
      <Animated.View entering={ENTRY_ANIMATION} style={styles.toast}>
        <AppText variant="toast" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable accessibilityLabel={action.label} style={styles.action} onPress={handleAction}>
            <AppText variant="control" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", right: SCREEN_GUTTER, left: SCREEN_GUTTER },
  toast: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: applyOpacity(DARK_COLORS.textSecondary, BORDER_OPACITY),
    backgroundColor: DARK_COLORS.border,
  },
  message: { flex: 1, paddingVertical: SPACING.lg, color: DARK_COLORS.textPrimary },
  action: { alignItems: "flex-end", justifyContent: "center" },
  actionLabel: { color: DARK_COLORS.accent },
});
