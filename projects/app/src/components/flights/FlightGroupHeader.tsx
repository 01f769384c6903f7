import { type Direction, formatAirportDate } from "@leylek/shared";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import { getRelativeDayName } from "../../lib/dayLabels";
import { joinDetails, joinLabelParts } from "../../lib/joinText";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";

interface FlightGroupHeaderProps {
  /** Any time on the group's date. */
  time: string;
  /** Set in search results, which mix both directions. */
  direction?: Direction;
}

export default function FlightGroupHeader({
  time,
  direction,
}: FlightGroupHeaderProps): ReactElement {
  const styles = useStyles();
  const { t, language } = useLocalization();
  const dayName = getRelativeDayName(time, useNow(), t);
  return (
    <View style={[styles.header, direction === undefined && styles.scheduleHeader]}>
      <AppText role="heading" variant="noticeStrong">
        {joinDetails(
          direction && t(`flightList.${direction}`),
          joinLabelParts(dayName, formatAirportDate(time, language)),
        )}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceVariant,
  },
  // Keeps the text clear of NowMarker, which overlaps the top edge before midnight.
  scheduleHeader: { paddingVertical: SPACING.md },
}));
