import type { TextStyle } from 'react-native';

const FONT_FAMILY = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
} as const;

export const MAX_FONT_SCALE = 1.3;

/** The style of heavy numerals. Use it directly where the size follows the window. */
export function getMetricStyle(fontSize: number): TextStyle {
  return {
    fontFamily: FONT_FAMILY.black,
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    letterSpacing: fontSize * -0.025,
    fontVariant: ['tabular-nums'],
  };
}

export const TEXT_STYLES = {
  metricHero: getMetricStyle(56),
  metricLarge: getMetricStyle(44),
  metricMedium: getMetricStyle(34),
  metric: getMetricStyle(28),
  metricSmall: getMetricStyle(20),
  brand: { fontFamily: FONT_FAMILY.black, fontSize: 44, lineHeight: 52, letterSpacing: -1.8 },
  pageTitle: { fontFamily: FONT_FAMILY.black, fontSize: 28, lineHeight: 34, letterSpacing: -0.9 },
  sheetTitle: { fontFamily: FONT_FAMILY.black, fontSize: 20, lineHeight: 25, letterSpacing: -0.5 },
  cardTitle: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.3,
  },
  rowTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  input: { fontFamily: FONT_FAMILY.medium, fontSize: 16 },
  lead: { fontFamily: FONT_FAMILY.medium, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  phase: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  axis: { fontFamily: FONT_FAMILY.bold, fontSize: 11, lineHeight: 14 },
  tab: { fontFamily: FONT_FAMILY.bold, fontSize: 10, lineHeight: 13, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
