import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import FactRow from "../journey/FactRow";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import Skeleton from "../ui/Skeleton";
import SkeletonBlock from "../ui/SkeletonBlock";

export default function FlightDetailSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <Card>
        <SkeletonBlock width="55%" height={20} />
        <SkeletonBlock width="80%" height={12} />
        <Divider />
        <FactRow>
          <SkeletonBlock width={60} height={40} />
          <SkeletonBlock width={60} height={40} />
        </FactRow>
        <Divider />
        <FactRow>
          <SkeletonBlock width={112} height={48} />
          <SkeletonBlock width={64} height={48} radius="control" />
        </FactRow>
        <SkeletonBlock width={88} height={24} radius="pill" />
        <SkeletonBlock height={4} />
      </Card>
      <Card>
        <FactRow>
          <SkeletonBlock width={112} height={32} />
          <SkeletonBlock width={80} height={32} />
        </FactRow>
        <SkeletonBlock height={192} radius="control" />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
