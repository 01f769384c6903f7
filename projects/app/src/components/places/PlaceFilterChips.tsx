import { CATEGORY_LABELS, type PlaceCategory } from "@leylek/shared";
import Clock from "lucide-react-native/icons/clock";
import Footprints from "lucide-react-native/icons/footprints";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import FilterChip from "../ui/FilterChip";
import FilterChipRow from "../ui/FilterChipRow";
import type { PlaceFilterProps } from "./placeFilters";

/** Two toggles would push the categories off the screen, so they get a row of their own. */
export default function PlaceFilterChips({
  filters,
  categories,
  nearGateFilter,
  onSelectNearFlight,
  onChangeFilters,
}: PlaceFilterProps): ReactElement {
  const styles = useStyles();
  const { t, localize } = useLocalization();
  const openNowChip = (
    <FilterChip
      label={t("places.openNow")}
      icon={Clock}
      isSelected={filters.isOpenOnly}
      onPress={() => onChangeFilters({ isOpenOnly: !filters.isOpenOnly })}
    />
  );

  return (
    <View>
      {nearGateFilter && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.toggles}
        >
          <FilterChip
            label={t("journey.nearGateFilter", { gate: nearGateFilter.flight.gate })}
            icon={Footprints}
            isSelected={nearGateFilter.isSelected}
            onPress={() =>
              onSelectNearFlight(nearGateFilter.isSelected ? undefined : nearGateFilter.flight.id)
            }
          />
          {openNowChip}
        </ScrollView>
      )}
      <FilterChipRow<PlaceCategory | "all">
        key={filters.type}
        options={[
          { value: "all", label: t("common.all") },
          ...categories.map((value) => ({ value, label: localize(CATEGORY_LABELS[value]) })),
        ]}
        selectedValue={filters.category ?? "all"}
        onSelect={(value) => onChangeFilters({ category: value === "all" ? null : value })}
      >
        {!nearGateFilter && (
          <>
            {openNowChip}
            <View style={styles.separator} />
          </>
        )}
      </FilterChipRow>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggles: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xs },
  separator: { width: 1, marginVertical: SPACING.md, backgroundColor: colors.border },
}));
