import type { TextStyle } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** From this font scale on, layouts stack instead of sharing a row. */
export const LARGE_TEXT_FONT_SCALE = 1.4;

/** Android does not map `fontWeight` to runtime-loaded font files, so each weight is a family. */
const fontFamilies = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

interface VariantMetrics {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  /** Headings grow less than body text, as on both platforms, so that a word still fits one line. */
  maxScale: number;
}

const textVariants = {
  display: { size: 36, lineHeight: 44, weight: 'bold', maxScale: 1.3 },
  largeTitle: { size: 28, lineHeight: 36, weight: 'bold', maxScale: 1.4 },
  title: { size: 24, lineHeight: 30, weight: 'semibold', maxScale: 1.5 },
  heading: { size: 20, lineHeight: 26, weight: 'semibold', maxScale: 1.7 },
  subheading: { size: 17, lineHeight: 22, weight: 'semibold', maxScale: 1.9 },
  body: { size: 15, lineHeight: 21, weight: 'regular', maxScale: MAX_FONT_SCALE },
  footnote: { size: 13, lineHeight: 18, weight: 'regular', maxScale: MAX_FONT_SCALE },
  caption: { size: 12, lineHeight: 16, weight: 'regular', maxScale: MAX_FONT_SCALE },
  tabLabel: { size: 11, lineHeight: 14, weight: 'medium', maxScale: 1.25 },
} as const satisfies Record<string, VariantMetrics>;

export type TextVariant = keyof typeof textVariants;

/** The result is already scaled: use it with `allowFontScaling={false}`. */
export function getTextStyle(variant: TextVariant, fontScale: number, weight?: FontWeight) {
  const metrics = textVariants[variant];
  const scale = Math.min(fontScale, metrics.maxScale);
  return {
    fontFamily: fontFamilies[weight ?? metrics.weight],
    fontSize: Math.round(metrics.size * scale),
    lineHeight: Math.round(metrics.lineHeight * scale),
  } satisfies TextStyle;
}
