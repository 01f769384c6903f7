import {
  CATEGORY_LABELS,
  PLACE_TYPE_LABELS,
  type PlaceCategory,
  type PlaceType,
  placeTypeSchema,
} from "@leylek/shared";
import Clock from "lucide-react-native/icons/clock";
import Footprints from "lucide-react-native/icons/footprints";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { NearGateFilter } from "../../hooks/useNearGateFilter";
import { useTimeZoneNote } from "../../hooks/useTimeZoneNote";
import { useLocalization } from "../../i18n/useLocalization";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import Divider from "../ui/Divider";
import FilterChip from "../ui/FilterChip";
import FilterChipRow from "../ui/FilterChipRow";
import ScreenHeader from "../ui/ScreenHeader";
import SearchField from "../ui/SearchField";
import SegmentedControl from "../ui/SegmentedControl";

export interface PlaceFilters {
  type: PlaceType;
  category: PlaceCategory | null;
  query: string;
  isOpenOnly: boolean;
}

interface PlacesHeaderProps {
  filters: PlaceFilters;
  /** The categories of `filters.type` that get a chip. */
  categories: PlaceCategory[];
  nearGateFilter: NearGateFilter | null;
  onSelectNearFlight: (flightId: string | undefined) => void;
  onChangeFilters: (changes: Partial<PlaceFilters>) => void;
}

export default function PlacesHeader({
  filters,
  categories,
  nearGateFilter,
  onSelectNearFlight,
  onChangeFilters,
}: PlacesHeaderProps): ReactElement {
  const styles = useStyles();
  const { t, localize } = useLocalization();
  const timeZoneNote = useTimeZoneNote();
  return (
    <View>
      <ScreenHeader title={t("places.title")} subtitle={timeZoneNote} />
      <View style={styles.controls}>
        <SegmentedControl
          options={placeTypeSchema.options.map((value) => ({
            value,
            label: localize(PLACE_TYPE_LABELS[value]),
          }))}
          selectedValue={filters.type}
          onSelect={(type) => onChangeFilters({ type, category: null })}
        />
        <SearchField
          value={filters.query}
          placeholder={t("places.searchPlaceholder")}
          onChangeText={(query) => onChangeFilters({ query })}
        />
      </View>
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
      <Divider />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
  separator: { width: 1, marginVertical: SPACING.md, backgroundColor: colors.border },
}));
