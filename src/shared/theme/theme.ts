import type { TextStyle } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

const TEXT_VARIANTS = {
  amount: [46, 'bold'],
  display: [32, 'bold'],
  heading: [24, 'bold'],
  statistic: [22, 'bold'],
  barTitle: [19, 'bold'],
  subheading: [17, 'bold'],
  lead: [17, 'medium'],
  input: [16, 'regular'],
  title: [15.5, 'semibold'],
  body: [15, 'regular'],
  label: [13.5, 'semibold'],
  metadata: [13, 'regular'],
  section: [12, 'bold'],
  chip: [12, 'semibold'],
  caption: [11.5, 'medium'],
} satisfies Record<string, [number, FontWeight]>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = { xs: 4, sm: 8, gap: 12, gutter: 16, lg: 24, xl: 32 };
export const RADIUS = { badge: 9, card: 14, sheet: 24, pill: 999 };
export const SIZE = {
  touch: 48,
  control: 54,
  tripTouch: 56,
  stepper: 76,
  iconCircle: 42,
};

export interface Theme {
  scheme: 'light' | 'dark';
  isRtl: boolean;
  colors: Colors;
  text: Record<TextVariant, TextStyle>;
  /** `boxShadow` values. Cards have none. */
  shadows: { floating: string; primary: string; focus: string };
}

export function createTheme(scheme: Theme['scheme'], isRtl: boolean): Theme {
  const colors = scheme === 'dark' ? darkColors : lightColors;
  const text = Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([variant, [fontSize, weight]]) => [
      variant,
      {
        fontSize,
        fontFamily: FONT_FAMILIES[weight],
        // Arabic letters reach further above and below the baseline.
        lineHeight: Math.round(fontSize * (isRtl ? 1.5 : 1.32)),
      },
    ]),
  ) as Theme['text'];
  if (!isRtl) {
    text.section = {
      ...text.section,
      letterSpacing: 0.7,
      textTransform: 'uppercase',
    };
  }
  const shadows = {
    floating: `0 3px 12px ${colors.scrim}2E`,
    primary: `0 5px 14px ${colors.primary}${scheme === 'dark' ? '1F' : '3D'}`,
    focus: `0 0 0 3px ${colors.focus}2E`,
  };
  return { scheme, isRtl, colors, text, shadows };
}
