import { StyleSheet } from 'react-native';

// Each value is both the font's file name (Android) and its PostScript name (iOS), so no fontWeight is set.
export const FONTS = { title: 'Raleway-Bold', regular: 'Roboto-Regular', medium: 'Roboto-Medium', bold: 'Roboto-Bold' };

/** The system text size is followed up to this factor. */
export const MAX_FONT_SCALE = 1.6;

export const TEXT_STYLES = StyleSheet.create({
  largeTitle: { fontFamily: FONTS.title, fontSize: 34, lineHeight: 42, fontVariant: ['lining-nums'] },
  title: { fontFamily: FONTS.title, fontSize: 22, lineHeight: 28, fontVariant: ['lining-nums'] },
  heading: { fontFamily: FONTS.title, fontSize: 17, lineHeight: 22, fontVariant: ['lining-nums'] },
  largeAmount: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  amount: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
