import { formatFloor, type Place, TERMINAL_ATTRIBUTION, ZONE_LABELS } from "@leylek/shared";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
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
import Icon from "../ui/Icon";
import RemoteImage from "../ui/RemoteImage";

const LOCATION_IMAGE_ASPECT_RATIO = 3 / 2;

export default function PlaceLocationCard({ place }: { place: Place }): ReactElement {
  const styles = useStyles();
  const { t, language, localize } = useLocalization();
  const imageUrl = place.locationImageUrls[useTheme().name];
  const [failedImageUrl, setFailedImageUrl] = useState<string | null>(null);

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
      {imageUrl !== failedImageUrl && (
        <View style={styles.figure}>
          <View
            accessible
            role="img"
            accessibilityLabel={t("places.locationImage")}
            style={styles.image}
          >
            <RemoteImage
              url={imageUrl}
              placeholder={<Icon icon={MapPin} size="xl" color="textSecondary" />}
              onFailure={setFailedImageUrl}
            />
          </View>
          <AppText variant="micro" color="textSecondary" style={styles.attribution}>
            {TERMINAL_ATTRIBUTION}
          </AppText>
        </View>
      )}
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
  image: {
    aspectRatio: LOCATION_IMAGE_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
  },
  attribution: { paddingHorizontal: SPACING.sm, textAlign: "right", fontFamily: FONTS.regular },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md, padding: SPACING.lg },
  field: { flexGrow: 1, maxWidth: "100%" },
}));
