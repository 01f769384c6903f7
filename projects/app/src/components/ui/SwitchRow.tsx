import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, Switch, View, type ViewStyle } from "react-native";

import { playSelectionHaptic } from "../../lib/haptics";
import { applyOpacity, FIXED_COLORS } from "../../theme/colors";
import { useTheme } from "../../theme/useTheme";
import Touchable from "./Touchable";

const OFF_TRACK_OPACITY = 0.45;

interface SwitchRowProps {
  accessibilityLabel: string;
  isOn: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown before the switch. */
  children: ReactNode;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, for a thumb and for a screen reader. */
export default function SwitchRow({
  accessibilityLabel,
  isOn,
  isDisabled = false,
  style,
  children,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const offColor = applyOpacity(colors.textSecondary, OFF_TRACK_OPACITY);

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      style={[styles.row, isDisabled && styles.disabled, style]}
      onPress={handlePress}
    >
      {children}
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          trackColor={{ true: colors.accent, false: offColor }}
          thumbColor={FIXED_COLORS.white}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  disabled: { opacity: 0.45 },
  switch: { pointerEvents: "none" },
});
