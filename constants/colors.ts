const SHARED_COLORS = {
  accent: '#D2042D',
  onAccent: '#FFFFFF',
  onAccentSurface: '#FFFFFF2B',
  tabHighlight: '#FFFFFF24',
  onBright: '#1A1A1A',
  scrim: '#00000099',
  transparent: '#00000000',
  // Data colours, for icons and charts. They lack the contrast that text needs.
  red: '#EF4444',
  green: '#10B981',
  orange: '#F97316',
  amber: '#F59E0B',
  violet: '#8B5CF6',
  blue: '#3B82F6',
  sky: '#0EA5E9',
  pink: '#EC4899',
  slate: '#7C8798',
  zone1: '#3B82F6',
  zone2: '#22C55E',
  zone3: '#EAB308',
  zone4: '#F97316',
  zone5: '#EF4444',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F4F3F0',
  card: '#FFFFFF',
  raised: '#F4F3F0',
  text: '#1A1A1A',
  muted: '#666666',
  border: '#E8E6E2',
  inactive: '#D6D3CD',
  accentText: '#C0032A',
  tabBar: '#B0021F',
  headerTop: '#D2042D',
  headerBottom: '#B0021F',
  success: '#1E7A35',
  warning: '#B25000',
  danger: '#D70015',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#0A0A0A',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  text: '#FFFFFF',
  muted: '#AEAEB2',
  border: '#2C2C2E',
  inactive: '#48484A',
  accentText: '#FF5A70',
  tabBar: '#D2042D',
  headerTop: '#5C0214',
  headerBottom: '#0A0A0A',
  success: '#30D158',
  warning: '#FF9F0A',
  danger: '#FF6961',
};

export const SHADOW = {
  card: '0 1px 4px #0000000F',
  floating: '0 6px 18px #00000038',
};

const TINT_ALPHA = { faint: '14', soft: '26', medium: '66' };

/** Returns a translucent `hexColor`. Status text keeps 4.5:1 contrast on its own `faint` tint. */
export function getTint(hexColor: string, strength: keyof typeof TINT_ALPHA = 'soft'): string {
  return hexColor + TINT_ALPHA[strength];
}
