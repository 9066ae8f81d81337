import { Platform, type TextStyle } from 'react-native';

export const colors = {
  surface: '#FFFFFF',
  surfaceMuted: '#F1F2F4',
  surfaceDark: '#14171A',
  surfaceDarkRaised: '#2B3036',
  surfaceCamera: '#000000',
  scrim: 'rgba(0, 0, 0, 0.72)',

  text: '#14171A',
  textSecondary: '#454C54',
  textOnDark: '#FFFFFF',
  textSecondaryOnDark: '#C5CBD2',

  divider: '#D3D7DC',
  outline: '#6B737C',

  primary: '#FFD000',
  success: '#0B5428',
  successSurface: '#DDF3E4',
  successOnDark: '#6FE39A',
  warning: '#5C3D00',
  warningSurface: '#FFF2CC',
  danger: '#961414',
  dangerSurface: '#FDEAE8',
  dangerOnDark: '#FFB0A8',
  info: '#0D3F7A',
  infoSurface: '#E3EEFB',
} as const;

export type ColorName = keyof typeof colors;

/** Text and background pairs that convey a status. */
export const tones = {
  neutral: { color: 'text', backgroundColor: 'surfaceMuted' },
  info: { color: 'info', backgroundColor: 'infoSurface' },
  success: { color: 'success', backgroundColor: 'successSurface' },
  warning: { color: 'warning', backgroundColor: 'warningSurface' },
  danger: { color: 'danger', backgroundColor: 'dangerSurface' },
} as const satisfies Record<string, { color: ColorName; backgroundColor: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 3, md: 6 } as const;

export const borderWidths = { thin: 1, thick: 2, accent: 4 } as const;

export const sizes = {
  touchTarget: 48,
  primaryAction: 56,
  iconSmall: 18,
  icon: 24,
  iconLarge: 40,
  thumbnail: 72,
  cover: 96,
} as const;

export const PRESSED_OPACITY = 0.6;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.2 },
  heading: { fontSize: 19, lineHeight: 24, fontWeight: '700' },
  /** For a client who is reading before signing. */
  bodyLarge: { fontSize: 20, lineHeight: 28 },
  body: { fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  caption: { fontSize: 15, lineHeight: 20 },
  captionStrong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '800',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  code: {
    fontSize: 15,
    lineHeight: 22,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Bars that do not scroll limit text scaling, so that large text leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;
