export const RADII = {
  sheet: 32,
  card: 24,
  button: 20,
  inset: 16,
  chip: 14,
  tile: 12,
  full: 999,
} as const;

export const SIZES = {
  gutter: 16,
  cardPadding: 16,
  blockGap: 12,
  touchTarget: 44,
  buttonHeight: 56,
  secondaryButtonHeight: 48,
  headerHeight: 62,
  tabBarHeight: 66,
  scanButtonDiameter: 76,
} as const;

export const MOTION = { entranceMs: 320, entranceRise: 14, staggerMs: 50, fillMs: 900 } as const;
