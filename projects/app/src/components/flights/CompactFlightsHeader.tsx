import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useTimeZoneNote } from "../../hooks/useTimeZoneNote";
import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails } from "../../lib/joinText";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Divider from "../ui/Divider";
import FilterChipRow from "../ui/FilterChipRow";
import SearchField from "../ui/SearchField";
import SegmentedControl from "../ui/SegmentedControl";
import FiltersButton from "./FiltersButton";
import { type FlightsHeaderProps, useFilterControls } from "./flightFilters";

/** The header of Flights on a short screen: one row, with the filters behind a button. */
export default function CompactFlightsHeader({
  selection,
  query,
  searchFieldRef,
  onChangeFilters,
  onChangeQuery,
}: FlightsHeaderProps): ReactElement {
  const { t } = useLocalization();
  const timeZoneNote = useTimeZoneNote();
  const controls = useFilterControls(selection, onChangeFilters);
  const [isExpanded, setIsExpanded] = useState(false);

  const direction = selection.direction && t(`flightList.${selection.direction}`);
  const day = selection.day && t(`common.${selection.day}`);
  const scope = selection.scope !== "all" && t(`flightList.${selection.scope}`);
  // A query needs the width of the button's labels.
  const buttonLabels = query === "" && direction && day ? { direction, day } : null;
  const otherFilters = buttonLabels ? scope : joinDetails(direction, day, scope);
  const note = joinDetails(!isExpanded && otherFilters, timeZoneNote);

  function handleToggleFilters(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <SearchField
          ref={searchFieldRef}
          value={query}
          placeholder={t("flightList.shortSearchPlaceholder")}
          accessibilityLabel={t("flightList.searchPlaceholder")}
          style={styles.search}
          onChangeText={onChangeQuery}
          onFocus={() => setIsExpanded(false)}
        />
        <FiltersButton
          labels={buttonLabels}
          isExpanded={isExpanded}
          onPress={handleToggleFilters}
        />
      </View>
      {isExpanded && (
        <View>
          <View style={styles.controls}>
            <SegmentedControl {...controls.direction} />
            <SegmentedControl {...controls.day} />
          </View>
          <FilterChipRow {...controls.scope} />
        </View>
      )}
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
  header: { paddingTop: SPACING.xs },
  bar: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.sm,
  },
  search: { flex: 1 },
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
  note: { marginTop: -SPACING.xs, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xs },
});
