import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import Skeleton from "../ui/Skeleton";
import SkeletonBlock from "../ui/SkeletonBlock";
import { AIRLINE_LOGO_SIZE } from "./AirlineLogo";
import { FLIGHT_ROW_HEIGHT } from "./FlightRowColumns";

const ROW_COUNT = 9;

function renderSummary(): ReactElement {
  return (
    <>
      <SkeletonBlock width={48} height={16} />
      <SkeletonBlock width={AIRLINE_LOGO_SIZE} height={AIRLINE_LOGO_SIZE} radius="control" />
      <View style={styles.names}>
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="50%" height={12} />
      </View>
    </>
  );
}

function renderColumns(_item: unknown, index: number): ReactElement {
  return (
    <View key={index} style={[styles.line, styles.row]}>
      {renderSummary()}
      <SkeletonBlock width={80} height={24} radius="pill" />
    </View>
  );
}

function renderTwoLines(_item: unknown, index: number): ReactElement {
  return (
    <View key={index} style={styles.twoLineRow}>
      <View style={styles.line}>{renderSummary()}</View>
      <SkeletonBlock width={96} height={24} radius="pill" />
    </View>
  );
}

function renderStack(_item: unknown, index: number): ReactElement {
  return (
    <View key={index} style={styles.stack}>
      <View style={styles.firstLine}>
        <SkeletonBlock width={96} height={32} />
        <SkeletonBlock width={72} height={32} />
      </View>
      <SkeletonBlock width="80%" height={28} />
      <SkeletonBlock width="55%" height={32} radius="pill" />
    </View>
  );
}

const ROW_RENDERERS = { regular: renderColumns, narrow: renderTwoLines, stacked: renderStack };

export default function FlightListSkeleton(): ReactElement {
  const renderRow = ROW_RENDERERS[useLayoutMode()];
  return <Skeleton style={styles.list}>{Array.from({ length: ROW_COUNT }, renderRow)}</Skeleton>;
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: "hidden" },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  row: { height: FLIGHT_ROW_HEIGHT, paddingHorizontal: SCREEN_GUTTER },
  twoLineRow: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
  names: { flex: 1, gap: SPACING.sm },
  stack: { gap: SPACING.sm, padding: SCREEN_GUTTER },
  firstLine: { flexDirection: "row", justifyContent: "space-between" },
});
