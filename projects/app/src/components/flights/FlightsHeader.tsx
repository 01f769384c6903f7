import type { Direction, ScopeFilter } from "@leylek/shared";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import type { ComponentRef, ReactElement, Ref } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import type { SearchFilters } from "../../hooks/useFlightSearch";
import { useTimeZoneNote } from "../../hooks/useTimeZoneNote";
import { useLocalization } from "../../i18n/useLocalization";
import type { FlightDay } from "../../lib/flightListItems";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import Divider from "../ui/Divider";
import FilterChipRow from "../ui/FilterChipRow";
import ScreenHeader from "../ui/ScreenHeader";
import SearchField from "../ui/SearchField";
import SegmentedControl from "../ui/SegmentedControl";

export interface FlightFilters {
  direction: Direction;
  day: FlightDay;
  scope: ScopeFilter;
}

interface FlightsHeaderProps {
  filters: FlightFilters;
  /** During a search, they replace the direction and day of `filters`. */
  searchFilters: SearchFilters | null;
  query: string;
  searchFieldRef: Ref<ComponentRef<typeof TextInput>>;
  onChangeFilters: (changes: Partial<FlightFilters>) => void;
  onChangeQuery: (query: string) => void;
}

export default function FlightsHeader({
  filters,
  searchFilters,
  query,
  searchFieldRef,
  onChangeFilters,
  onChangeQuery,
}: FlightsHeaderProps): ReactElement {
  const { t } = useLocalization();
  const timeZoneNote = useTimeZoneNote();
  const selection = searchFilters ?? filters;
  return (
    <View>
      <ScreenHeader title={t("flightList.title")} subtitle={timeZoneNote}>
        <SegmentedControl
          shape="pill"
          options={[
            { value: "today", label: t("common.today") },
            { value: "tomorrow", label: t("common.tomorrow") },
          ]}
          selectedValue={selection.day}
          onSelect={(day) => onChangeFilters({ day })}
        />
      </ScreenHeader>
      <View style={styles.controls}>
        <SegmentedControl
          options={[
            { value: "departure", label: t("flightList.departure"), icon: PlaneTakeoff },
            { value: "arrival", label: t("flightList.arrival"), icon: PlaneLanding },
          ]}
          selectedValue={selection.direction}
          onSelect={(direction) => onChangeFilters({ direction })}
        />
        <SearchField
          ref={searchFieldRef}
          value={query}
          placeholder={t("flightList.searchPlaceholder")}
          onChangeText={onChangeQuery}
        />
      </View>
      <FilterChipRow
        options={[
          { value: "all", label: t("common.all") },
          { value: "international", label: t("flightList.international") },
          { value: "domestic", label: t("flightList.domestic") },
        ]}
        selectedValue={filters.scope}
        onSelect={(scope) => onChangeFilters({ scope })}
      />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
