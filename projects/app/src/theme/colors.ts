import type { Tone } from "@leylek/shared";

const TINT_OPACITY = 0.12;

/** `color` must be written as #RRGGBB. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, "0");
}

/** The background for text or an icon in `color`. */
export function getTint(color: string): string {
  return applyOpacity(color, TINT_OPACITY);
}

/** Colors that are the same in light and dark. */
export const FIXED_COLORS = {
  brandGradient: ["#D92D20", "#D6145F"],
  headerTint: "#FF655B",
  gateBackground: "#FFD23F",
  gateText: "#1A1A1A",
  white: "#FFFFFF",
  black: "#000000",
} as const;

export const LIGHT_COLORS = {
  background: "#FFFFFF",
  surface: "#FFFFFF",
  surfaceVariant: "#F5F5F5",
  /** Translucent, so that a control also reads on the header tint. */
  controlFill: applyOpacity(FIXED_COLORS.black, 0.05),
  header: applyOpacity(FIXED_COLORS.headerTint, 0.14),
  border: "#E5E5E5",
  textPrimary: "#1A1A1A",
  textSecondary: "#666666",
  textOnBrand: "#FFFFFF",
  accent: "#D0261B",
  success: "#166534",
  warning: "#92400E",
  danger: "#B91C1C",
  info: "#1D4ED8",
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: "#0A0A0F",
  surface: "#141419",
  surfaceVariant: "#1F1F26",
  controlFill: applyOpacity(FIXED_COLORS.white, 0.08),
  header: applyOpacity(FIXED_COLORS.headerTint, 0.18),
  border: "#27272E",
  textPrimary: "#F2F2F2",
  textSecondary: "#A1A1AA",
  textOnBrand: "#FFFFFF",
  accent: "#FF655B",
  success: "#4ADE80",
  warning: "#FBBF24",
  danger: "#F87171",
  info: "#60A5FA",
};

export function getToneColorName(tone: Tone): ColorName {
  return tone === "neutral" ? "textSecondary" : tone;
}

const TONE_TINT_OPACITIES = { light: 0.2, dark: TINT_OPACITY };

/** Both themes tint with the dark theme's bright hues, since the light theme's deep ones turn gray. */
export function getToneTint(tone: Tone, themeName: keyof typeof TONE_TINT_OPACITIES): string {
  return applyOpacity(DARK_COLORS[getToneColorName(tone)], TONE_TINT_OPACITIES[themeName]);
}
