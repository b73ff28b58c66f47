import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhoneticReading } from '@/components/cards/PhoneticReading';
import { AppText } from '@/components/ui/AppText';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { getMaxFontScale, type TextVariant, TYPE_SCALE } from '@/constants/typography';

import type { CardSide } from './cardSides';

const MAX_CENTERED_LENGTH = 140;

/** Largest first. */
const TEXT_SIZES = [
  { variant: 'display', maxLength: 24 },
  { variant: 'title', maxLength: 44 },
  { variant: 'heading', maxLength: MAX_CENTERED_LENGTH },
] as const;
const COMPACT_TEXT_SIZES = [{ variant: 'heading', maxLength: 50 }] as const;
/** The average width of a bold letter, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.62;

/** Chinese, Japanese and Korean. A line can break after any of these characters. */
const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
/** A CJK word up to this length is enlarged, so that its strokes are distinct. */
const MAX_ENLARGED_CJK_LENGTH = 4;
const CJK_WORD_STYLES = {
  regular: { fontSize: 56, lineHeight: 72 },
  compact: { fontSize: 34, lineHeight: 44 },
};

type LineMetrics = { lineWidth: number; fontScale: number };

function getScaledFontSize(fontSize: number, variant: TextVariant, fontScale: number): number {
  return fontSize * Math.min(fontScale, getMaxFontScale(variant));
}

/** Selects the largest variant that breaks no word. */
function selectTextVariant(
  text: string,
  isCompact: boolean,
  { lineWidth, fontScale }: LineMetrics,
): TextVariant {
  if (isCompact && text.length > MAX_CENTERED_LENGTH) return 'caption';
  const words = text.split(/\s/).flatMap((word) => word.split(CJK_PATTERN));
  const maxFontSize = lineWidth / (Math.max(...words.map((word) => word.length)) * LETTER_WIDTH_RATIO);
  const size = (isCompact ? COMPACT_TEXT_SIZES : TEXT_SIZES).find(
    ({ variant, maxLength }) =>
      text.length <= maxLength &&
      getScaledFontSize(TYPE_SCALE[variant].fontSize, variant, fontScale) <= maxFontSize,
  );
  return size?.variant ?? 'subheading';
}

export type SideAppearance = {
  /** For a side that shares the card with the answer or with a video. */
  isCompact?: boolean;
  isAnswer?: boolean;
  testID?: string;
};

export function CardSideText({
  text,
  lang,
  instruction,
  phoneticReading,
  isCompact = false,
  isAnswer = false,
  testID,
}: CardSide & SideAppearance): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SCREEN_MARGIN + SPACING.lg);
  const variant = selectTextVariant(text, isCompact, { lineWidth, fontScale });
  const cjkWordStyle = CJK_WORD_STYLES[isCompact ? 'compact' : 'regular'];
  const isEnlarged =
    text.length <= MAX_ENLARGED_CJK_LENGTH &&
    CJK_PATTERN.test(text) &&
    text.length * getScaledFontSize(cjkWordStyle.fontSize, variant, fontScale) <= lineWidth;
  const isParagraph = text.length > MAX_CENTERED_LENGTH;
  const align = isParagraph ? undefined : 'center';

  return (
    <View style={styles.side}>
      {!!instruction && (
        <AppText
          lang={lang}
          variant="captionStrong"
          color="textMuted"
          align={align}
          style={styles.instruction}
        >
          {instruction}
        </AppText>
      )}
      <AppText
        testID={testID}
        lang={lang}
        variant={variant}
        color={isAnswer && !isParagraph ? 'accent' : 'text'}
        align={align}
        style={isEnlarged && cjkWordStyle}
      >
        {text}
      </AppText>
      <PhoneticReading text={phoneticReading} lang={lang} align={align} />
    </View>
  );
}

const styles = StyleSheet.create({
  side: { gap: SPACING.xs },
  instruction: { marginBottom: SPACING.xs },
});
