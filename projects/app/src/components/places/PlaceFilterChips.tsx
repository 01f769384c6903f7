import { CATEGORY_LABELS, type PlaceCategory } from "@leylek/shared";
import Clock from "lucide-react-native/icons/clock";
import Footprints from "lucide-react-native/icons/footprints";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { SPACING } from "../../theme/layout";
import FilterChip from "../ui/FilterChip";
import FilterChipRow from "../ui/FilterChipRow";
import type { PlaceFilterProps } from "./placeFilters";

export default function PlaceFilterChips({
  filters,
  categories,
  nearGateFilter,
  onSelectNearFlight,
  onChangeFilters,
}: PlaceFilterProps): ReactElement {
  const styles = useStyles();
  const { t, localize } = useLocalization();
  return (
    <FilterChipRow<PlaceCategory | "all">
      key={filters.type}
      options={[
        { value: "all", label: t("common.all") },
        ...categories.map((value) => ({ value, label: localize(CATEGORY_LABELS[value]) })),
      ]}
      selectedValue={filters.category ?? "all"}
      onSelect={(value) => onChangeFilters({ category: value === "all" ? null : value })}
    >
      {nearGateFilter && (
        <FilterChip
          label={t("journey.nearGateFilter", { gate: nearGateFilter.flight.gate })}
          icon={Footprints}
          isSelected={nearGateFilter.isSelected}
          onPress={() =>
            onSelectNearFlight(nearGateFilter.isSelected ? undefined : nearGateFilter.flight.id)
          }
        />
      )}
      <FilterChip
        label={t("places.openNow")}
        icon={Clock}
        isSelected={filters.isOpenOnly}
        onPress={() => onChangeFilters({ isOpenOnly: !filters.isOpenOnly })}
      />
      <View style={styles.separator} />
    </FilterChipRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separator: { width: 1, marginVertical: SPACING.md, backgroundColor: colors.border },
}));
