import { formatTimeWithDate } from "@leylek/shared";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import type { TimelineEntry } from "../../lib/flightTimeline";
import { joinDetails, joinLabelParts } from "../../lib/joinText";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";

const DOT_SIZE = 12;

interface TimelineRowProps {
  entry: TimelineEntry;
  isNewest: boolean;
  isLast: boolean;
}

export default function TimelineRow({ entry, isNewest, isLast }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const { language } = useLocalization();
  const isStacked = useLayoutMode() === "stacked";
  const time = formatTimeWithDate(entry.changedAt, useNow(), language);
  return (
    <View
      accessible
      role="listitem"
      accessibilityLabel={joinLabelParts(time, ...entry.descriptions)}
      style={styles.row}
    >
      <View style={[styles.track, isStacked && styles.stackedTrack]}>
        <View style={[styles.dot, isNewest && styles.newestDot]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <AppText variant={isNewest ? "bodyStrong" : "bodyMedium"}>
          {joinDetails(...entry.descriptions)}
        </AppText>
        <AppText variant="detail" color="textSecondary" isTabular>
          {time}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: SPACING.md },
  track: { alignItems: "center", gap: SPACING.xs, paddingTop: SPACING.xs },
  stackedTrack: { paddingTop: SPACING.md },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  newestDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: SPACING.md },
}));
