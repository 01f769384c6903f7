import {
  AREA_LABELS,
  CATEGORY_LABELS,
  formatOpeningState,
  getOpeningState,
  isPlaceOpen,
  type Place,
  ZONE_LABELS,
  ZONES,
} from "@leylek/shared";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails, joinLabelParts } from "../../lib/joinText";
import { PLACE_CATEGORY_STYLES } from "../../theme/categoryStyles";
import { SPACING } from "../../theme/layout";
import { FONTS } from "../../theme/typography";
import ThumbnailRow from "../content/ThumbnailRow";
import AppText from "../ui/AppText";
import StatusChip from "../ui/StatusChip";

interface PlaceRowProps {
  place: Place;
  /** The distance from the traveller's gate. It replaces the nearest gate. */
  distanceMeters?: number | null;
  onPress: (placeId: string) => void;
}

function PlaceRow({ place, distanceMeters, onPress }: PlaceRowProps): ReactElement {
  const { t, language, localize } = useLocalization();
  const now = useNow();
  const hasRoomForChips = useLayoutMode() === "regular";
  const name = localize(place.name);
  const details = [localize(CATEGORY_LABELS[place.category]), localize(ZONE_LABELS[place.zone])];
  const note = distanceMeters
    ? t("journey.distance", { meters: distanceMeters })
    : place.nearestGate && t("places.nearGate", { gate: place.nearestGate });
  const openingLabel = formatOpeningState(getOpeningState(place, now), language);
  const isOpen = isPlaceOpen(place, now);
  const { area } = ZONES[place.zone];
  const areaLabel = t(`placeAreas.${area}`);

  return (
    <ThumbnailRow
      title={name}
      note={note}
      detail={joinDetails(...details)}
      photoUrl={place.photos[0]}
      categoryStyle={PLACE_CATEGORY_STYLES[place.category]}
      accessibilityLabel={joinLabelParts(
        name,
        ...details,
        note,
        openingLabel,
        localize(AREA_LABELS[area]),
      )}
      onPress={() => onPress(place.id)}
    >
      {hasRoomForChips ? (
        <View style={styles.chips}>
          <StatusChip label={openingLabel} tone={isOpen ? "success" : "neutral"} />
          <StatusChip label={areaLabel} tone="neutral" hasDot={false} />
        </View>
      ) : (
        <View style={styles.labels}>
          <AppText variant="chip" color={isOpen ? "success" : "textPrimary"}>
            {openingLabel}
          </AppText>
          <AppText variant="chip" color="textSecondary" style={styles.area}>
            {areaLabel}
          </AppText>
        </View>
      )}
    </ThumbnailRow>
  );
}

export default memo(PlaceRow);

const styles = StyleSheet.create({
  // The negative margin lets both Turkish chips share a line at 360 points.
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    marginRight: -SPACING.sm,
  },
  labels: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, marginTop: SPACING.xs },
  area: { fontFamily: FONTS.medium },
});
