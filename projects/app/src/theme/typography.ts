import type { TextStyle } from "react-native";

import type { FONT_ASSETS } from "./fontAssets";

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
  black: "Inter_900Black",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.black, fontSize: 38, lineHeight: 44, letterSpacing: -1.2 },
  title: { fontFamily: FONTS.black, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  barTitle: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 23, letterSpacing: -0.1 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  field: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  rowTitle: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  toast: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  notice: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 17 },
  noticeStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
  chip: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16, letterSpacing: 0.7 },
  stepLabel: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
  micro: { fontFamily: FONTS.bold, fontSize: 10, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const DEFAULT_MAX_FONT_SCALE = 2;

// Text that is already large, or that sits in a bar of fixed width, grows less than body text.
// A text keeps one variant in every layout mode: a switch could shrink it as the font scale grows.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.25,
  barTitle: 1.35,
  heading: 1.75,
  field: 1.5,
  toast: 1.25,
  control: 1.3,
  notice: 1.4,
  noticeStrong: 1.4,
  stepLabel: 1.1,
  micro: 1.1,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
}
