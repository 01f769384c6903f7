import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "../../theme/colors";
import { ICON_SIZE } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** Decorative: the text or label beside it carries the meaning. */
export default function Icon({
  icon: Glyph,
  size = "md",
  color = "textPrimary",
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZE[size]} color={colors[color]} />
    </View>
  );
}
