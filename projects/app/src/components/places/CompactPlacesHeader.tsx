import { CATEGORY_LABELS, PLACE_TYPE_LABELS } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails } from "../../lib/joinText";
import { SCREEN_GUTTER } from "../../theme/layout";
import CompactSearchHeader from "../ui/CompactSearchHeader";
import PlaceFilterChips from "./PlaceFilterChips";
import type { PlaceFilterProps } from "./placeFilters";
import PlaceTypeTabs from "./PlaceTypeTabs";

/** The header of Shop & Dine on a short screen. */
export default function CompactPlacesHeader(props: PlaceFilterProps): ReactElement {
  const { filters, nearGateFilter, onChangeFilters } = props;
  const { t, localize } = useLocalization();
  const filterSummary = joinDetails(
    nearGateFilter?.isSelected && t("journey.nearGateFilter", { gate: nearGateFilter.flight.gate }),
    filters.isOpenOnly && t("places.openNow"),
    filters.category && localize(CATEGORY_LABELS[filters.category]),
  );

  return (
    <CompactSearchHeader
      title={t("places.title")}
      query={filters.query}
      placeholder={t("places.shortSearchPlaceholder")}
      searchLabel={t("places.searchPlaceholder")}
      buttonLabels={{ title: localize(PLACE_TYPE_LABELS[filters.type]) }}
      filterSummary={filterSummary}
      onChangeQuery={(query) => onChangeFilters({ query })}
    >
      <View style={styles.tabs}>
        <PlaceTypeTabs filters={filters} onChangeFilters={onChangeFilters} />
      </View>
      <PlaceFilterChips {...props} />
    </CompactSearchHeader>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_GUTTER },
});
