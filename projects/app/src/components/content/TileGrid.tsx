import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import type { CategoryStyle } from "../../theme/categoryStyles";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Touchable from "../ui/Touchable";

export interface Tile extends CategoryStyle {
  label: string;
  onPress: () => void;
}

/** Three tiles in a row, or two where their labels need the room. */
export default function TileGrid({ tiles }: { tiles: Tile[] }): ReactElement {
  const flexBasis = useLayoutMode() === "regular" ? "30%" : "45%";
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, hue, onPress }) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          style={[styles.target, { flexBasis }]}
          onPress={onPress}
        >
          <Card isPadded={false} style={styles.tile}>
            <IconTile icon={icon} hue={hue} />
            <AppText variant="control">{label}</AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  target: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.xs },
});
