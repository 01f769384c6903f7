import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import Skeleton from "../ui/Skeleton";
import SkeletonBlock from "../ui/SkeletonBlock";

const CARD_COUNT = 4;

export default function CityGuideSkeleton({ cardHeight }: { cardHeight: number }): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_item, index) => (
        <SkeletonBlock key={index} height={cardHeight} radius="card" />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    overflow: "hidden",
  },
});
