import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTimeZoneNote } from "../../hooks/useTimeZoneNote";
import { useLocalization } from "../../i18n/useLocalization";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import Divider from "../ui/Divider";
import ScreenHeader from "../ui/ScreenHeader";
import SearchField from "../ui/SearchField";
import PlaceFilterChips from "./PlaceFilterChips";
import type { PlaceFilterProps } from "./placeFilters";
import PlaceTypeTabs from "./PlaceTypeTabs";

export default function PlacesHeader(props: PlaceFilterProps): ReactElement {
  const { filters, onChangeFilters } = props;
  const { t } = useLocalization();
  const timeZoneNote = useTimeZoneNote();
  return (
    <View>
      <ScreenHeader title={t("places.title")} subtitle={timeZoneNote} />
      <View style={styles.controls}>
        <PlaceTypeTabs filters={filters} onChangeFilters={onChangeFilters} />
        <SearchField
          value={filters.query}
          placeholder={t("places.searchPlaceholder")}
          onChangeText={(query) => onChangeFilters({ query })}
        />
      </View>
      <PlaceFilterChips {...props} />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
