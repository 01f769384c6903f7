import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { CategoryStyle } from "../../theme/categoryStyles";
import { getTint } from "../../theme/colors";
import { HUES } from "../../theme/hues";
import { ICON_SIZE, RADIUS } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";

const TILE_SIZE = 36;

/** A decorative icon on its own tint. */
export default function IconTile({ icon: Glyph, hue }: CategoryStyle): ReactElement {
  const color = HUES[hue][useTheme().name];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: getTint(color) }]}>
      <Glyph size={ICON_SIZE.md} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
});
