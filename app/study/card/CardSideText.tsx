import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';

import type { CardSide } from './cardSides';

/** The largest variant whose limits the text meets. `maxWordLength` keeps a word on one line. */
const TEXT_SIZES: readonly { variant: TextVariant; maxLength: number; maxWordLength: number }[] = [
  { variant: 'display', maxLength: 24, maxWordLength: 12 },
  { variant: 'title', maxLength: 60, maxWordLength: 16 },
  { variant: 'heading', maxLength: 140, maxWordLength: Infinity },
];
const MAX_CENTERED_LENGTH = 140;
const MAX_COMPACT_HEADING_LENGTH = 50;

/** A short Chinese, Japanese or Korean word, whose strokes need a larger size than letters do. */
const SHORT_CJK_WORD_PATTERN =
  /^(?=.*[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]).{1,4}$/u;

function selectTextVariant(text: string): TextVariant {
  const longestWordLength = Math.max(...text.split(/\s/).map((word) => word.length));
  const size = TEXT_SIZES.find(
    ({ maxLength, maxWordLength }) => text.length <= maxLength && longestWordLength <= maxWordLength,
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
  const isParagraph = text.length > MAX_CENTERED_LENGTH;
  const align = isParagraph ? undefined : 'center';

  return (
    <View style={styles.side}>
      <AppText
        testID={testID}
        lang={lang}
        variant={isCompact ? selectCompactTextVariant(text) : selectTextVariant(text)}
        color={isAnswer && !isParagraph ? 'accent' : 'text'}
        align={align}
        style={SHORT_CJK_WORD_PATTERN.test(text) && (isCompact ? styles.compactCjkWord : styles.cjkWord)}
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
