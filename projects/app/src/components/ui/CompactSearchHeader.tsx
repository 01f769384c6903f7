import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from "react";
import { Keyboard, StyleSheet, type TextInput, View } from "react-native";

import { useTimeZoneNote } from "../../hooks/useTimeZoneNote";
import { joinDetails } from "../../lib/joinText";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "./AppText";
import Divider from "./Divider";
import FiltersButton, { type FilterLabels } from "./FiltersButton";
import SearchField from "./SearchField";

interface CompactSearchHeaderProps {
  /** The heading of the screen. Only screen readers present it. */
  title: string;
  query: string;
  placeholder: string;
  /** Names the search field for screen readers. */
  searchLabel: string;
  searchFieldRef?: Ref<ComponentRef<typeof TextInput>>;
  /** The main filters. They move from the button to the summary while a query needs the width. */
  buttonLabels: FilterLabels;
  /** The other active filters, shown while `children` are collapsed. */
  filterSummary: string;
  /** The filter controls. */
  children: ReactNode;
  onChangeQuery: (query: string) => void;
}

/** The header of a list on a short screen: one row, with the filters behind a button. */
export default function CompactSearchHeader({
  title,
  query,
  placeholder,
  searchLabel,
  searchFieldRef,
  buttonLabels,
  filterSummary,
  children,
  onChangeQuery,
}: CompactSearchHeaderProps): ReactElement {
  const timeZoneNote = useTimeZoneNote();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasQuery = query !== "";
  const summary = hasQuery
    ? joinDetails(buttonLabels.title, buttonLabels.detail, filterSummary)
    : filterSummary;
  const note = joinDetails(!isExpanded && summary, timeZoneNote);

  function handleToggleFilters(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <View accessible role="heading" accessibilityLabel={title} style={styles.heading} />
      <View style={styles.bar}>
        <SearchField
          ref={searchFieldRef}
          value={query}
          placeholder={placeholder}
          accessibilityLabel={searchLabel}
          style={styles.search}
          onChangeText={onChangeQuery}
          onFocus={() => setIsExpanded(false)}
        />
        <FiltersButton
          labels={hasQuery ? null : buttonLabels}
          isExpanded={isExpanded}
          onPress={handleToggleFilters}
        />
      </View>
      {isExpanded && children}
      {note !== "" && (
        <AppText variant="notice" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  // Screen readers skip a view that has no area.
  heading: { height: SPACING.xs },
  bar: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.sm,
  },
  search: { flex: 1 },
  note: { marginTop: -SPACING.xs, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xs },
});
