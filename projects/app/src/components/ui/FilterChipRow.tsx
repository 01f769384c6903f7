import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import FilterChip from "./FilterChip";
import type { SelectionProps } from "./selection";

/** Scrolls from screen edge to screen edge, so its parent has no horizontal padding. */
export default function FilterChipRow<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label, icon }) => (
        <FilterChip
          key={value}
          label={label}
          icon={icon}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
});
