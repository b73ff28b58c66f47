import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { type TextVariant, TYPE_SCALE } from '@/constants/typography';

import type { CardSide } from './cardSides';

const MAX_CENTERED_LENGTH = 140;
const MAX_COMPACT_HEADING_LENGTH = 50;
/** Largest first. */
const TEXT_SIZES: readonly { variant: TextVariant; maxLength: number }[] = [
  { variant: 'display', maxLength: 24 },
  { variant: 'title', maxLength: 60 },
  { variant: 'heading', maxLength: MAX_CENTERED_LENGTH },
];
/** The average width of a bold letter, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.62;

/** Chinese, Japanese and Korean. A line can break after any of these characters. */
const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
/** A CJK word up to this length is enlarged, so that its strokes are distinct. */
const MAX_ENLARGED_CJK_LENGTH = 4;

/** Selects the largest variant that breaks no word. `lineWidth` is in unscaled font units. */
function selectTextVariant(text: string, lineWidth: number): TextVariant {
  const words = text.split(/\s/).flatMap((word) => word.split(CJK_PATTERN));
  const maxFontSize = lineWidth / (Math.max(...words.map((word) => word.length)) * LETTER_WIDTH_RATIO);
  const size = TEXT_SIZES.find(
    ({ variant, maxLength }) => text.length <= maxLength && TYPE_SCALE[variant].fontSize <= maxFontSize,
  );
  return size?.variant ?? 'subheading';
}

function selectCompactTextVariant(text: string): TextVariant {
  if (text.length > MAX_CENTERED_LENGTH) return 'caption';
  return text.length > MAX_COMPACT_HEADING_LENGTH ? 'subheading' : 'heading';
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
  phoneticReading,
  isCompact = false,
  isAnswer = false,
  testID,
}: CardSide & SideAppearance): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = (Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SCREEN_MARGIN + SPACING.lg)) / fontScale;
  const isCjkWord = text.length <= MAX_ENLARGED_CJK_LENGTH && CJK_PATTERN.test(text);
  const isParagraph = text.length > MAX_CENTERED_LENGTH;
  const align = isParagraph ? undefined : 'center';

  return (
    <View style={styles.side}>
      <AppText
        testID={testID}
        lang={lang}
        variant={isCompact ? selectCompactTextVariant(text) : selectTextVariant(text, lineWidth)}
        color={isAnswer && !isParagraph ? 'accent' : 'text'}
        align={align}
        style={isCjkWord && (isCompact ? styles.compactCjkWord : styles.cjkWord)}
      >
        {text}
      </AppText>
      {!!phoneticReading && (
        <AppText lang={lang} color="textMuted" align={align} style={styles.phoneticReading}>
          {phoneticReading}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { gap: SPACING.xs },
  cjkWord: { fontSize: 56, lineHeight: 72 },
  compactCjkWord: { fontSize: 34, lineHeight: 44 },
  // A reading is a romanization or kana, even for a right-to-left language.
  phoneticReading: { direction: 'ltr', writingDirection: 'ltr' },
});
