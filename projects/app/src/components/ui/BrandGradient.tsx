import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FIXED_COLORS } from "../../theme/colors";

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 0 };

/** Fills its parent, which clips it with `overflow: "hidden"`. */
export default function BrandGradient(): ReactElement {
  return (
    <LinearGradient
      colors={FIXED_COLORS.brandGradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={StyleSheet.absoluteFill}
    />
  );
}
