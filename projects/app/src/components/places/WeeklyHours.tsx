import { getAirportWeekdayIndex, isOpenAllDay, type Place, WEEKDAY_LABELS } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";

/** The hours of `place` must be known. */
export default function WeeklyHours({ place }: { place: Place }): ReactElement {
  const { t, localize } = useLocalization();
  const todayIndex = getAirportWeekdayIndex(useNow());

  function formatHours(weekdayIndex: number): string {
    if (place.open24) return t("places.allDay");
    const hours = place.hours?.[weekdayIndex];
    if (!hours) return t("places.closed");
    return isOpenAllDay(hours) ? t("places.allDay") : `${hours.open}–${hours.close}`;
  }

  return (
    <View style={styles.week}>
      {WEEKDAY_LABELS.map(({ long: label }, weekdayIndex) => {
        const isToday = weekdayIndex === todayIndex;
        const variant = isToday ? "bodyStrong" : "bodyMedium";
        const color = isToday ? "textPrimary" : "textSecondary";
        const weekday = localize(label);
        const hours = formatHours(weekdayIndex);
        return (
          <View
            key={weekday}
            accessible
            accessibilityLabel={joinLabelParts(isToday && t("common.today"), weekday, hours)}
            style={styles.day}
          >
            <AppText variant={variant} color={color}>
              {weekday}
            </AppText>
            <AppText variant={variant} color={color} isTabular>
              {hours}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: SPACING.sm, padding: SPACING.lg },
  day: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
  },
});
