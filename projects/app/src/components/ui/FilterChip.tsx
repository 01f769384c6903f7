import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { playSelectionHaptic } from "../../lib/haptics";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "./AppText";
import BrandGradient from "./BrandGradient";
import Icon from "./Icon";
import Touchable from "./Touchable";

interface FilterChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

export default function FilterChip({
  label,
  icon,
  isSelected,
  onPress,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "textOnBrand" : "textPrimary";

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      style={styles.target}
      onPress={handlePress}
    >
      <View style={styles.chip}>
        {isSelected && <BrandGradient />}
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <AppText variant="control" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: "center" },
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlFill,
    overflow: "hidden",
  },
}));
