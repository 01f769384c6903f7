import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import FilterChip from "./FilterChip";
import type { SelectionProps } from "./selection";

interface FilterChipRowProps<Value extends string> extends SelectionProps<Value> {
  /** Shown before the options, such as chips that toggle on their own. */
  children?: ReactNode;
}

/** Scrolls from screen edge to screen edge, so its parent has no horizontal padding. */
export default function FilterChipRow<Value extends string>({
  options,
  selectedValue,
  children,
  onSelect,
}: FilterChipRowProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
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
