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
  barTitle: { fontFamily: FONTS.extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.1 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  field: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  rowTitle: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  notice: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16, letterSpacing: 0.7 },
  micro: { fontFamily: FONTS.bold, fontSize: 10, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const DEFAULT_MAX_FONT_SCALE = 2;

// Text that is already large, or that sits in a bar of fixed width, grows less than body text.
const MAX_FONT_SCALES = new Map([
  [TEXT_STYLES.display.fontSize, 1.2],
  [TEXT_STYLES.title.fontSize, 1.25],
  [TEXT_STYLES.barTitle.fontSize, 1.3],
  [TEXT_STYLES.heading.fontSize, 1.75],
  [TEXT_STYLES.field.fontSize, 1.5],
  [TEXT_STYLES.control.fontSize, 1.3],
  [TEXT_STYLES.micro.fontSize, 1.1],
]);

export function getMaxFontScale(fontSize: number): number {
  return MAX_FONT_SCALES.get(fontSize) ?? DEFAULT_MAX_FONT_SCALE;
}
