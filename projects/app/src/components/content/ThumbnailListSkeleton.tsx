import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import Card from "../ui/Card";
import Skeleton from "../ui/Skeleton";
import SkeletonBlock from "../ui/SkeletonBlock";
import { THUMBNAIL_WIDTHS } from "./ThumbnailRow";

const ROW_COUNT = 8;
const ROW_HEIGHT = 88;

export default function ThumbnailListSkeleton(): ReactElement {
  const thumbnailWidth = THUMBNAIL_WIDTHS[useLayoutMode()];
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_item, index) => (
        <Card key={index} isPadded={false} style={styles.row}>
          <SkeletonBlock width={thumbnailWidth} height={ROW_HEIGHT} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="80%" height={12} />
            <SkeletonBlock width="40%" height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    overflow: "hidden",
  },
  row: { flexDirection: "row", alignItems: "center" },
  lines: { flex: 1, gap: SPACING.sm, padding: SPACING.md },
});
