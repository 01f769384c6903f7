import { type ComponentRef, type ReactElement, type ReactNode, useRef } from "react";
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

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
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { width: windowWidth } = useWindowDimensions();

  // A row that mounts with a selection, such as in an expanded header, must show it. The first
  // option is the default, and scrolling to it would hide `children`.
  function handleChipLayout(value: Value, { x, width }: LayoutRectangle): void {
    const isFirstOption = value === options[0]?.value;
    if (value !== selectedValue || isFirstOption || x + width <= windowWidth) return;
    scrollViewRef.current?.scrollTo({ x: x + (width - windowWidth) / 2, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
      {options.map(({ value, label, icon }) => (
        <View
          key={value}
          onLayout={({ nativeEvent }) => handleChipLayout(value, nativeEvent.layout)}
        >
          <FilterChip
            label={label}
            icon={icon}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
});
