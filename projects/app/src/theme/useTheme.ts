import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "./colors";

export interface Theme {
  name: "light" | "dark";
  colors: ThemeColors;
}

export const THEMES: Record<Theme["name"], Theme> = {
  light: { name: "light", colors: LIGHT_COLORS },
  dark: { name: "dark", colors: DARK_COLORS },
};

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? THEMES.dark : THEMES.light;
}
