import type { ReactElement } from "react";
import { type DimensionValue, View } from "react-native";

import { RADIUS } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: keyof typeof RADIUS;
}

export default function SkeletonBlock({
  width,
  height,
  radius = "badge",
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: RADIUS[radius], backgroundColor: colors.border }} />
  );
}
