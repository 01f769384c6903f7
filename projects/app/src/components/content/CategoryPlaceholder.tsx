import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { CategoryStyle } from "../../theme/categoryStyles";
import { FIXED_COLORS } from "../../theme/colors";
import { HUES } from "../../theme/hues";
import { SPACING } from "../../theme/layout";
import StarPattern from "./StarPattern";

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };
const ICON_STROKE_WIDTH = 1.75;

export interface CategoryPlaceholderProps {
  categoryStyle: CategoryStyle;
  iconSize: number;
  /** Moves the icon from the centre to the right edge, this far from the top, clear of a title. */
  iconTop?: number;
}

/** Fills its parent where there is no photo. */
export default function CategoryPlaceholder({
  categoryStyle: { icon: Glyph, hue },
  iconSize,
  iconTop,
}: CategoryPlaceholderProps): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      testID="category-placeholder"
      colors={HUES[hue].gradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[StyleSheet.absoluteFill, styles.background]}
    >
      <StarPattern />
      <View style={iconTop !== undefined && [styles.cornerIcon, { top: iconTop }]}>
        <Glyph size={iconSize} strokeWidth={ICON_STROKE_WIDTH} color={FIXED_COLORS.white} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { alignItems: "center", justifyContent: "center" },
  cornerIcon: { position: "absolute", right: SPACING.xl },
});
