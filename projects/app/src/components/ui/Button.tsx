import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "./AppText";
import BrandGradient from "./BrandGradient";
import Icon from "./Icon";
import Touchable from "./Touchable";

const MIN_HEIGHT = 50;
const BORDER_WIDTH = 1;

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  /** `link` when `onPress` opens a web page. */
  role?: "button" | "link";
  icon?: LucideIcon;
  variant?: "primary" | "secondary";
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export default function Button({
  label,
  accessibilityLabel = label,
  role = "button",
  icon,
  variant = "primary",
  style,
  onPress,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isPrimary = variant === "primary";
  const color = isPrimary ? "textOnBrand" : "textPrimary";
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      style={[styles.button, !isPrimary && styles.secondary, style]}
      onPress={onPress}
    >
      {isPrimary && <BrandGradient />}
      {icon && <Icon icon={icon} color={color} />}
      <AppText variant="rowTitle" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    overflow: "hidden",
  },
  secondary: {
    // The border replaces padding, so that both variants have one height in large text.
    paddingVertical: SPACING.xs - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, textAlign: "center" },
}));
