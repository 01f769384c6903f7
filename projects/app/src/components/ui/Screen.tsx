import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { applyOpacity, FIXED_COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { useTheme } from "../../theme/useTheme";

const TINT_HEIGHT_RATIO = 0.25;
// On iOS a gradient to "transparent" passes through gray.
const TINT_END_COLOR = applyOpacity(FIXED_COLORS.headerTint, 0);

/**
 * The background of a screen, with the header tint and the status bar's inset. It ends above the
 * keyboard, for which neither iOS nor edge-to-edge Android resizes the window.
 */
export default function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const tintHeight = useWindowDimensions().height * TINT_HEIGHT_RATIO;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <LinearGradient
        colors={[colors.header, TINT_END_COLOR]}
        style={[styles.tint, { height: tintHeight }]}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  tint: { position: "absolute", top: 0, right: 0, left: 0 },
}));
