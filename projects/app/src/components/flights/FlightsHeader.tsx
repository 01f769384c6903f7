import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTimeZoneNote } from "../../hooks/useTimeZoneNote";
import { useLocalization } from "../../i18n/useLocalization";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import Divider from "../ui/Divider";
import FilterChipRow from "../ui/FilterChipRow";
import ScreenHeader from "../ui/ScreenHeader";
import SearchField from "../ui/SearchField";
import SegmentedControl from "../ui/SegmentedControl";
import { type FlightsHeaderProps, useFilterControls } from "./flightFilters";

export default function FlightsHeader({
  selection,
  query,
  searchFieldRef,
  onChangeFilters,
  onChangeQuery,
}: FlightsHeaderProps): ReactElement {
  const { t } = useLocalization();
  const timeZoneNote = useTimeZoneNote();
  const controls = useFilterControls(selection, onChangeFilters);
  return (
    <View>
      <ScreenHeader title={t("flightList.title")} subtitle={timeZoneNote}>
        <SegmentedControl shape="pill" {...controls.day} />
      </ScreenHeader>
      <View style={styles.controls}>
        <SegmentedControl {...controls.direction} />
        <SearchField
          ref={searchFieldRef}
          value={query}
          placeholder={t("flightList.searchPlaceholder")}
          onChangeText={onChangeQuery}
        />
      </View>
      <FilterChipRow {...controls.scope} />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
