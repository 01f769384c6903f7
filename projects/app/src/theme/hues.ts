interface HueColors {
  /** White text has a contrast of at least 4.5:1 on both ends. */
  gradient: readonly [string, string];
  /** The color of an icon on its own tint, in each theme. */
  light: string;
  dark: string;
}

/** The colors that tell categories and sections apart. */
export const HUES = {
  red: { gradient: ["#D92D20", "#9F1239"], light: "#D0261B", dark: "#FF655B" },
  orange: { gradient: ["#B85C00", "#D92D20"], light: "#B45309", dark: "#FBA43C" },
  brown: { gradient: ["#A8602A", "#54260E"], light: "#92400E", dark: "#E0A878" },
  green: { gradient: ["#3F8410", "#047857"], light: "#15803D", dark: "#4ADE80" },
  teal: { gradient: ["#0B8276", "#155E75"], light: "#0F766E", dark: "#2DD4BF" },
  blue: { gradient: ["#1D4ED8", "#0B7C9C"], light: "#2563EB", dark: "#60A5FA" },
  indigo: { gradient: ["#4F46E5", "#6B21A8"], light: "#4F46E5", dark: "#9AA3FB" },
  purple: { gradient: ["#7C3AED", "#D01F76"], light: "#7C3AED", dark: "#B69CFC" },
  pink: { gradient: ["#DB2166", "#9D178D"], light: "#D6145F", dark: "#F472B6" },
  slate: { gradient: ["#56627A", "#1B2133"], light: "#475569", dark: "#A8B4C6" },
} as const satisfies Record<string, HueColors>;

export type Hue = keyof typeof HUES;

/** Gradients of black, top to bottom. From 55% (8C), white text has 4.5:1 even on a white photo. */
export const SCRIM_COLORS = {
  aboveText: ["#00000000", "#00000014", "#0000003D", "#0000006B", "#0000008C"],
  behindText: ["#0000008C", "#000000C2"],
  behindStatusBar: ["#00000099", "#0000008C", "#00000047", "#00000000"],
} as const;
