import { formatMinuteRange, type MinuteRange } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { preventDurationBreaks } from "../../lib/connectionText";
import { joinLabelParts } from "../../lib/joinText";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";

interface DurationRowProps {
  label: string;
  range: MinuteRange;
  /** The color of the step in the bar. A row without one is a total. */
  color?: string;
}

export default function DurationRow({ label, range, color }: DurationRowProps): ReactElement {
  const { language } = useLocalization();
  const isStacked = useLayoutMode() === "stacked";
  const duration = formatMinuteRange(range, language);
  const isTotal = color === undefined;
  return (
    <View accessible accessibilityLabel={joinLabelParts(label, duration)} style={styles.row}>
      {!isTotal && <View style={[styles.dot, { backgroundColor: color }]} />}
      <View style={[styles.texts, !isStacked && styles.row]}>
        <AppText
          variant={isTotal ? "detailStrong" : "detail"}
          color={isTotal ? "textPrimary" : "textSecondary"}
          style={!isStacked && styles.texts}
        >
          {label}
        </AppText>
        <AppText variant="detailStrong">{preventDurationBreaks(duration)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  texts: { flex: 1 },
});
