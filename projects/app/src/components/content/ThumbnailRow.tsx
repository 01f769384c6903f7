import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import type { CategoryStyle } from "../../theme/categoryStyles";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";
import ContentPhoto from "./ContentPhoto";

export const THUMBNAIL_WIDTHS = { regular: 92, narrow: 69, stacked: 46 };
const ICON_SIZE = 30;

interface ThumbnailRowProps {
  title: string;
  /** Shown at the end of the title's line, or under a title that leaves no room. */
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
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <Card isPadded={false} style={styles.row}>
        <View style={{ width: THUMBNAIL_WIDTHS[layoutMode] }}>
          <ContentPhoto
            url={photoUrl}
            size="thumbnail"
            categoryStyle={categoryStyle}
            iconSize={ICON_SIZE}
          />
        </View>
        <View style={styles.content}>
          <View style={styles.titleLine}>
            <AppText
              variant="rowTitle"
              style={styles.title}
              numberOfLines={layoutMode === "stacked" ? 3 : 2}
            >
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
});
