import type { ImageStyle, TextStyle, ViewStyle } from "react-native";

import type { ThemeColors } from "./colors";
import { THEMES, useTheme } from "./useTheme";

/** Builds the styles once for each theme and returns a hook that selects the current ones. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: ThemeColors) => Styles): () => Styles {
  const stylesByTheme = {
    light: buildStyles(THEMES.light.colors),
    dark: buildStyles(THEMES.dark.colors),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
