const lightColors = {
  page: '#F6F8FB',
  card: '#FFFFFF',
  fill: '#E9EEF5',
  /** The selected segment, which must stand out from `fill`. */
  raised: '#FFFFFF',
  border: '#E2E8F0',
  inputBorder: '#7C8A9E',
  text: '#0F172A',
  secondaryText: '#475569',
  primary: '#2563EB',
  primaryDeep: '#1E3A8A',
  onPrimary: '#FFFFFF',
  accent: '#1D4ED8',
  accentTint: '#DBEAFE',
  chartBar: '#BDCFF9',
  warning: '#92400E',
  success: '#166534',
  danger: '#B91C1C',
  dangerFill: '#B91C1C',
  neutral: '#475569',
  star: '#D97706',
  toast: '#0F172A',
  scrim: 'rgba(0, 0, 0, 0.45)',
  /** A document and a signature are ink on paper in both modes. */
  paper: '#FFFFFF',
  ink: '#0F172A',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  page: '#000000',
  card: '#1C1C1E',
  fill: '#2C2C2E',
  raised: '#48484A',
  border: '#38383A',
  inputBorder: '#76767B',
  text: '#F2F2F7',
  secondaryText: '#AEAEB2',
  accent: '#60A5FA',
  accentTint: '#17294A',
  chartBar: '#25396B',
  warning: '#FBBF24',
  success: '#4ADE80',
  danger: '#FCA5A5',
  neutral: '#C7C7CC',
  toast: '#3A3A3C',
};

export const palettes = { light: lightColors, dark: darkColors };

/** Returns the 11% tint of a six-digit hex colour, used behind text of that colour. */
export function getTint(hexColor: string): string {
  return `${hexColor}1C`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { input: 12, card: 16, sheet: 24, full: 999 };

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 52,
  floatingButton: 56,
  gutter: 16,
  maxColumnWidth: 640,
  /** From this window width, screens show two panes. */
  wideLayoutWidth: 900,
  /** A large phone in landscape is as wide as a tablet, but lower than this. */
  wideLayoutHeight: 500,
};

export const fontFamilies = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

export const textVariants = {
  amount: { fontSize: 32, lineHeight: 40, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  metric: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.bold, letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  header: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  tabLabel: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.semibold },
};

/** Returns the shadow of a bottom bar. Its 1 pt outline separates the bar from cards in dark mode. */
export function getBarShadow(borderColor: string): string {
  return `0 0 0 1px ${borderColor}, 0 -2px 12px rgba(15, 23, 42, 0.08)`;
}

export const shadows = {
  raised: '0 1px 3px rgba(15, 23, 42, 0.16)',
  floating: '0 6px 16px rgba(37, 99, 235, 0.3)',
  overlay: '0 6px 20px rgba(15, 23, 42, 0.25)',
};
