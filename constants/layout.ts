export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = {
  tile: 11,
  smallButton: 12,
  button: 16,
  card: 20,
  tabBar: 22,
  sheet: 28,
  pill: 999,
} as const;

export const SIZE = {
  touchTarget: 44,
  gloveTarget: 76,
  button: 54,
  largeButton: 62,
  tile: 38,
  icon: 20,
  smallIcon: 16,
  tabBar: 66,
} as const;

export const TABLET_MIN_WIDTH = 768;

/** `narrow` suits one column; `wide` suits two. */
export const MAX_CONTENT_WIDTH = { narrow: 600, wide: 1280 } as const;

export const MOTION_MS = 200;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
