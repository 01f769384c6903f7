import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import Skeleton from "../ui/Skeleton";
import SkeletonBlock from "../ui/SkeletonBlock";

/** A photo, a paragraph and a card. */
export default function PageSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.page}>
      <SkeletonBlock height={180} radius="card" />
      <SkeletonBlock width="50%" height={24} />
      <SkeletonBlock height={16} />
      <SkeletonBlock height={16} />
      <SkeletonBlock width="70%" height={16} />
      <SkeletonBlock height={180} radius="card" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACING.md, padding: SCREEN_GUTTER, overflow: "hidden" },
});
