import type { TextStyle } from 'react-native';

/** Each weight is a separate family, so styles set `fontFamily` and never `fontWeight`. */
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE_SCALE = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 34, lineHeight: 44 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 29 },
  subheading: { fontFamily: FONT_FAMILY.semiBold, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  small: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

/** Limits on the system text size: one for running text, one for titles and fixed-size controls. */
export const MAX_FONT_SCALE = { regular: 2, constrained: 1.35 } as const;

/** As in the systems' own text styles, larger text grows less, and the variants keep their order of size. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: MAX_FONT_SCALE.constrained,
  title: MAX_FONT_SCALE.constrained,
  heading: 1.55,
  subheading: 1.8,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE.regular;
}
