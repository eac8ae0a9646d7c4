export const colors = {
  accent: '#1B5FD6',
  accentTint: '#E8F3FF',
  accentLight: '#A9D1FF',
  onAccent: '#FFFFFF',
  text: '#0C1B33',
  textSecondary: '#60646C',
  page: '#F2F4F7',
  surface: '#FFFFFF',
  tabBar: '#FAFAFA',
  track: '#ECEFF1',
  border: '#E2E4E8',
  borderStrong: '#CFD3DA',
  controlBorder: '#8B8D98',
  danger: '#B91C1C',
  success: '#166534',
  amber: '#B45309',
  scrim: 'rgba(12, 27, 51, 0.4)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Each foreground has a contrast ratio of at least 4.5:1 on its background. */
export const tones = {
  neutral: { foreground: '#455A64', background: '#ECEFF1' },
  blue: { foreground: '#1D4ED8', background: '#DBEAFE' },
  orange: { foreground: '#9A3412', background: '#FFEDD5' },
  purple: { foreground: '#6D28D9', background: '#F3E8FF' },
  sky: { foreground: '#0369A1', background: '#E0F2FE' },
  green: { foreground: '#166534', background: '#DCFCE7' },
  red: { foreground: '#B91C1C', background: '#FEE2E2' },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  tag: 6,
  control: 10,
  card: 12,
  bubble: 14,
  bubbleTail: 4,
  sheet: 16,
  dialog: 20,
  pill: 999,
} as const;

export const sizes = {
  gutter: 16,
  rowPadding: 14,
  touchTarget: 44,
  control: 48,
  header: 50,
  tabBar: 54,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const shadows = {
  control: '0 1px 3px rgba(12, 27, 51, 0.14)',
  overlay: '0 4px 16px rgba(12, 27, 51, 0.18)',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  header: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  pill: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} as const;

/** iOS scales text up to 357%, at which a single word is wider than the screen. */
export const MAX_FONT_SCALE = 2;

/** Limit for text inside fixed-size elements such as the header, the tab bar and badges. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
