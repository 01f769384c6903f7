import type { MapPoint } from "@leylek/shared";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import MapPin from "./MapPin";

export default function MapPointList({ points }: { points: MapPoint[] }): ReactElement {
  const { localize } = useLocalization();
  return (
    <Card isPadded={false}>
      {points.map(({ label }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View
            accessible
            accessibilityLabel={joinLabelParts(String(index + 1), localize(label))}
            style={styles.row}
          >
            <MapPin numbers={[index + 1]} />
            <AppText variant="bodyStrong" style={styles.label}>
              {localize(label)}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
