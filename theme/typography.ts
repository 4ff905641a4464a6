import type { TextStyle } from 'react-native';

/** Each value is both the file name (Android) and the PostScript name (iOS). */
const FONTS = {
  serifBold: 'Fraunces-Bold',
  serifSemiBold: 'Fraunces-SemiBold',
  sansMedium: 'PlusJakartaSans-Medium',
  sansBold: 'PlusJakartaSans-Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serifBold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONTS.serifBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.serifBold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONTS.serifBold, fontSize: 17, lineHeight: 22 },
  step: { fontFamily: FONTS.serifSemiBold, fontSize: 22, lineHeight: 30 },
  body: { fontFamily: FONTS.sansMedium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.sansMedium, fontSize: 13, lineHeight: 18 },
  bodyStrong: { fontFamily: FONTS.sansBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: FONTS.sansBold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: FONTS.sansBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  timer: {
    fontFamily: FONTS.sansBold,
    fontSize: 44,
    lineHeight: 48,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_FONT_SCALE = 2;
const MAX_LARGE_TEXT_FONT_SCALE = 1.4;

/** Large text grows less than body text, as it does in the system's own type scale. */
export function getMaxFontScale(variant: TextVariant): number {
  return TEXT_STYLES[variant].fontSize >= TEXT_STYLES.heading.fontSize
    ? MAX_LARGE_TEXT_FONT_SCALE
    : MAX_FONT_SCALE;
}
