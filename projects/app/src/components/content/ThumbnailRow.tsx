import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { preventLineBreaks } from "../../lib/joinText";
import type { CategoryStyle } from "../../theme/categoryStyles";
import { ICON_SIZE, RADIUS, SPACING } from "../../theme/layout";
import { FONTS } from "../../theme/typography";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";
import ContentPhoto from "./ContentPhoto";

export const THUMBNAIL_WIDTHS = { regular: 84, narrow: 69, stacked: 40 };
const THUMBNAIL_ICON_SIZE = 30;

interface ThumbnailRowProps {
  title: string;
  /** Shown at the end of the title's line, or after the detail in large text. */
  note?: string | null;
  detail: string;
  photoUrl: string | undefined;
  categoryStyle: CategoryStyle;
  accessibilityLabel: string;
  /** Shown under the detail. */
  children?: ReactNode;
  onPress: () => void;
}

export default function ThumbnailRow({
  title,
  note,
  detail,
  photoUrl,
  categoryStyle,
  accessibilityLabel,
  children,
  onPress,
}: ThumbnailRowProps): ReactElement {
  const layoutMode = useLayoutMode();
  const photoProps = { url: photoUrl, size: "thumbnail", categoryStyle } as const;

  // Large text needs the card's whole width, so the thumbnail takes room only from the title.
  if (layoutMode === "stacked") {
    return (
      <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress}>
        <Card isPadded={false} style={styles.stack}>
          <View style={styles.stackHeader}>
            <View style={styles.stackThumbnail}>
              <ContentPhoto {...photoProps} iconSize={ICON_SIZE.lg} />
            </View>
            <AppText variant="rowTitle" style={styles.title} numberOfLines={4}>
              {title}
            </AppText>
          </View>
          <AppText variant="detail" color="textSecondary">
            {note ? `${detail} · ` : detail}
            {note ? <Text style={styles.inlineNote}>{preventLineBreaks(note)}</Text> : null}
          </AppText>
          {children}
        </Card>
      </Touchable>
    );
  }

  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <Card isPadded={false} style={styles.row}>
        <View style={{ width: THUMBNAIL_WIDTHS[layoutMode] }}>
          <ContentPhoto {...photoProps} iconSize={THUMBNAIL_ICON_SIZE} />
        </View>
        <View style={styles.content}>
          <View style={styles.titleLine}>
            <AppText variant="rowTitle" style={styles.title} numberOfLines={2}>
              {title}
            </AppText>
            {note ? (
              <AppText variant="chip" color="textSecondary">
                {note}
              </AppText>
            ) : null}
          </View>
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
          {children}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 84, flexDirection: "row" },
  content: { flex: 1, justifyContent: "center", padding: SPACING.md },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  stack: { padding: SPACING.md },
  stackHeader: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  stackThumbnail: {
    alignSelf: "flex-start",
    width: THUMBNAIL_WIDTHS.stacked,
    height: THUMBNAIL_WIDTHS.stacked,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  inlineNote: { fontFamily: FONTS.bold },
});
