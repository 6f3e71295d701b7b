import { Platform, type TextStyle } from 'react-native';

export const fonts = {
  regular: 'Lato-Regular',
  bold: 'Lato-Bold',
  heavy: 'Lato-Black',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  numeral: { fontFamily: fonts.heavy, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  display: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  pageTitle: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  headline: { fontFamily: fonts.heavy, fontSize: 25, lineHeight: 30, letterSpacing: -0.5 },
  greeting: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  barTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25 },
  section: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fonts.heavy, fontSize: 16.5, lineHeight: 21, letterSpacing: -0.2 },
  button: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 20 },
  input: { fontFamily: fonts.bold, fontSize: 15.5, lineHeight: 21 },
  value: { fontFamily: fonts.heavy, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.heavy, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  prose: { fontFamily: fonts.regular, fontSize: 14.5, lineHeight: 21 },
  meta: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.bold, fontSize: 12.5, lineHeight: 16 },
  pill: { fontFamily: fonts.heavy, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  small: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', fontSize: 13, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
