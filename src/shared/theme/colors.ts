export const lightColors = {
  primary: '#0E7BB0',
  onPrimary: '#FFFFFF',
  primaryText: '#0B6A99',
  primaryTint: '#E6F4FB',
  primarySoft: '#9AD1EE',
  navy: '#0B2B40',
  onNavy: '#FFFFFF',
  onNavySecondary: '#C5D5E0',
  onNavyTrack: '#3A5263',
  accent: '#F4C24B',
  routeLine: '#1B9BD7',
  routeLineDriven: '#9FB0C0',
  routeLineSlow: '#F59E0B',
  focus: '#1B9BD7',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#64748B',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  fill: '#F1F5F9',
  border: '#E2E8F0',
  success: '#1F7A38',
  successTint: '#E4F4E9',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  bannerSurface: '#FFFBEB',
  bannerBorder: '#FDE68A',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  // The solid colors carry white text in both schemes.
  successSolid: '#166B2E',
  warningSolid: '#B45309',
  dangerSolid: '#C81E1E',
  neutralSolid: '#475569',
  white: '#FFFFFF',
  ink: '#0B2B40',
  scrim: '#020617',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#4DB8EA',
  onPrimary: '#06202F',
  primaryText: '#7CCBF1',
  primaryTint: '#12344A',
  primarySoft: '#27668A',
  navy: '#123A55',
  onNavyTrack: '#3D5D74',
  routeLineDriven: '#5B6B80',
  text: '#F1F5F9',
  secondary: '#B6C2D2',
  muted: '#94A3B8',
  background: '#0A111C',
  surface: '#131D2C',
  fill: '#1D2A3D',
  border: '#27364B',
  success: '#6EDB8F',
  successTint: '#12351F',
  warning: '#FCD34D',
  warningTint: '#43320C',
  bannerSurface: '#2F2409',
  bannerBorder: '#5C4611',
  danger: '#FCA5A5',
  dangerTint: '#451A1A',
};

/** From the newest bucket of dues to the oldest. */
export const AGE_SCALE_COLORS = [
  '#94A3B8',
  '#F4C24B',
  '#F59E0B',
  '#EA580C',
  '#C81E1E',
] as const;

/** Suggested values of a route's `color`, which is data and the same in both themes. */
export const ROUTE_COLORS = {
  violet: '#7C3AED',
  blue: '#1D4ED8',
  sky: '#0E7BB0',
  teal: '#0F766E',
  green: '#15803D',
  yellow: '#F4C24B',
  orange: '#C2410C',
  red: '#B91C1C',
  pink: '#BE185D',
  slate: '#475569',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'secondary', background: 'fill' },
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
