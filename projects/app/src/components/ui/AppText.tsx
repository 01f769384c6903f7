import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import type { ColorName } from "../../theme/colors";
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, for times and counts. */
  isTabular?: boolean;
  isStruckOut?: boolean;
}

export default function AppText({
  variant = "body",
  color = "textPrimary",
  isTabular = false,
  isStruckOut = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isStruckOut && styles.struckOut,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  struckOut: { textDecorationLine: "line-through" },
});
