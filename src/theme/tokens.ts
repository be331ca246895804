import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F3F6FB',
  surface: '#FFFFFF',
  text: '#16213A',
  secondaryText: '#5A6781',
  disabled: '#9FB2CC',
  border: '#DFE5EF',
  primary: '#2F5FD0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EDFD',
  success: '#17784B',
  successContainer: '#E0F3E9',
  warning: '#9C5400',
  warningContainer: '#FDEFD9',
  warningFill: '#DE8A1C',
  error: '#C62F3E',
  errorContainer: '#FDECEE',
  segmentTrack: '#E6EBF3',
  selectedSegment: '#FFFFFF',
  rinkSurface: '#FAFDFF',
  rinkBorder: '#9FB2CC',
  rinkBlueLine: '#CFDDF3',
  rinkRedLine: '#F2CFD4',
  onHero: '#FFFFFF',
  heroOverlay: '#FFFFFF29',
  heroChip: '#16213A33',
  backdrop: '#00000080',
  transparent: '#00000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0D1321',
  surface: '#172036',
  text: '#F1F5FC',
  secondaryText: '#A3B0C8',
  disabled: '#4C5F86',
  border: '#2A3652',
  primary: '#8FB0FF',
  onPrimary: '#0D1321',
  primaryContainer: '#22305A',
  success: '#5FD39A',
  successContainer: '#173A35',
  warning: '#FFB95C',
  warningContainer: '#3D3225',
  warningFill: '#FFB95C',
  error: '#FF8A80',
  errorContainer: '#43262F',
  segmentTrack: '#2A3652',
  selectedSegment: '#121A2C',
  rinkSurface: '#131C31',
  rinkBorder: '#4C5F86',
  rinkBlueLine: '#25365C',
  rinkRedLine: '#4A2A3C',
};

export const heroGradient = ['#1F6FCB', '#5148D8'] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { input: 12, button: 14, card: 16, hero: 20, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 240;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  screenTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heroFigure: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  section: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
