import { formatAirportTime } from "@leylek/shared";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import BrandGradient from "../ui/BrandGradient";

const MARKER_HEIGHT = 18;

/** Lies over the top edge of a row and takes no height, so the list stays still when it moves. */
export default function NowMarker(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const now = useNow();
  return (
    <View style={styles.marker}>
      <View style={styles.label}>
        <BrandGradient />
        <AppText variant="micro" color="textOnBrand" isTabular>
          {t("flightList.now", { time: formatAirportTime(now) })}
        </AppText>
      </View>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    position: "absolute",
    top: -MARKER_HEIGHT / 2,
    right: SCREEN_GUTTER,
    left: SCREEN_GUTTER,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    pointerEvents: "none",
  },
  label: {
    height: MARKER_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  line: { flex: 1, height: 2, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
