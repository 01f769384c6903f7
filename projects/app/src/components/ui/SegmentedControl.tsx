import type { ReactElement } from "react";
import { View } from "react-native";

import { playSelectionHaptic } from "../../lib/haptics";
import { applyOpacity, FIXED_COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "./AppText";
import Icon from "./Icon";
import type { SelectionProps } from "./selection";
import TabList from "./TabList";
import Touchable from "./Touchable";

interface SegmentedControlProps<Value extends string> extends SelectionProps<Value> {
  /** `bar` fills the width; `pill` is as wide as its labels. */
  shape?: "bar" | "pill";
}

export default function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  shape = "bar",
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isPill = shape === "pill";

  function handleSelect(value: Value): void {
    playSelectionHaptic();
    onSelect(value);
  }

  return (
    <TabList style={[styles.track, isPill && styles.pillTrack]}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? "accent" : "textSecondary";
        return (
          <Touchable
            key={value}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            style={[styles.target, !isPill && styles.barTarget]}
            onPress={() => handleSelect(value)}
          >
            <View
              style={[styles.segment, isPill && styles.pillSegment, isSelected && styles.selected]}
            >
              {icon && <Icon icon={icon} size="sm" color={color} />}
              <AppText variant="control" color={color}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    borderRadius: RADIUS.control,
    backgroundColor: colors.controlFill,
  },
  pillTrack: { borderRadius: RADIUS.pill },
  target: { padding: SPACING.xs },
  barTarget: { flex: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    borderRadius: RADIUS.badge,
  },
  pillSegment: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.pill },
  selected: {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${applyOpacity(FIXED_COLORS.black, 0.14)}`,
  },
}));
