import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import CompactSearchHeader from "../ui/CompactSearchHeader";
import FilterChipRow from "../ui/FilterChipRow";
import SegmentedControl from "../ui/SegmentedControl";
import { type FlightsHeaderProps, useFilterControls } from "./flightFilters";

/** The header of Flights on a short screen. */
export default function CompactFlightsHeader({
  selection,
  query,
  searchFieldRef,
  onChangeFilters,
  onChangeQuery,
}: FlightsHeaderProps): ReactElement {
  const { t } = useLocalization();
  const controls = useFilterControls(selection, onChangeFilters);
  const { direction, day, scope } = selection;

  return (
    <CompactSearchHeader
      title={t("flightList.title")}
      query={query}
      placeholder={t("flightList.shortSearchPlaceholder")}
      searchLabel={t("flightList.searchPlaceholder")}
      searchFieldRef={searchFieldRef}
      buttonLabels={{
        title: direction && t(`flightList.${direction}`),
        detail: day && t(`common.${day}`),
      }}
      filterSummary={scope === "all" ? "" : t(`flightList.${scope}`)}
      onChangeQuery={onChangeQuery}
    >
      <View style={styles.controls}>
        <SegmentedControl {...controls.direction} />
        <SegmentedControl {...controls.day} />
      </View>
      <FilterChipRow {...controls.scope} />
    </CompactSearchHeader>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
