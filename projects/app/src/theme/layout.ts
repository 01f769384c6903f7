export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  badge: 8,
  control: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 40 } as const;

export const SCREEN_GUTTER = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const FADE_DURATION_MS = 240;
