import {
  formatFloor,
  LOCATION_VIEW_ASPECT_RATIO,
  type Place,
  TERMINAL_ATTRIBUTION,
  ZONE_LABELS,
} from "@leylek/shared";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { SPACING } from "../../theme/layout";
import { FONTS } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";
import Card from "../ui/Card";
import RemoteImage from "../ui/RemoteImage";
import PlaceLocationDiagram from "./PlaceLocationDiagram";

export default function PlaceLocationCard({ place }: { place: Place }): ReactElement {
  const styles = useStyles();
  const { t, language, localize } = useLocalization();
  const imageUrl = place.locationImageUrls[useTheme().name];

  function renderField(label: string, value: string): ReactElement {
    return (
      <View accessible accessibilityLabel={joinLabelParts(label, value)} style={styles.field}>
        <Caption>{label}</Caption>
        <AppText variant="rowTitle">{value}</AppText>
      </View>
    );
  }

  return (
    <Card isPadded={false}>
      <View style={styles.figure}>
        <View
          accessible
          role="img"
          accessibilityLabel={t("places.locationImage")}
          style={styles.image}
        >
          <RemoteImage url={imageUrl} placeholder={<PlaceLocationDiagram place={place} />} />
        </View>
        <AppText variant="micro" color="textSecondary" style={styles.attribution}>
          {TERMINAL_ATTRIBUTION}
        </AppText>
      </View>
      <View style={styles.fields}>
        {renderField(t("places.zone"), localize(ZONE_LABELS[place.zone]))}
        {place.floor !== null && renderField(t("places.floor"), formatFloor(place.floor, language))}
        {place.nearestGate !== null && renderField(t("places.nearestGate"), place.nearestGate)}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: { backgroundColor: colors.surfaceVariant },
  image: { aspectRatio: LOCATION_VIEW_ASPECT_RATIO, overflow: "hidden" },
  attribution: { paddingHorizontal: SPACING.md, textAlign: "right", fontFamily: FONTS.regular },
  fields: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.md,
    columnGap: SPACING.lg,
    padding: SPACING.lg,
  },
  field: { flexGrow: 1, maxWidth: "100%" },
}));
