import type { ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useHaptics } from '@/contexts/HapticsContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Sentence } from '@/domain/ai/chat';
import { splitReply } from '@/domain/ai/wordSelection';
import { getTextDirection } from '@/domain/languages';

import type { WordTarget } from './PhrasePickerSheet';

const LONG_PRESS_DELAY_MS = 300;
const NO_BREAK_SPACE = '\u00A0';

type SelectableWordsProps = {
  /** The whole reply, which a screen reader gets as one element. */
  text: string;
  sentences: readonly Sentence[];
  lang: string;
  onSelectWord: (target: WordTarget) => void;
};

export function SelectableWords({ text, sentences, lang, onSelectWord }: SelectableWordsProps): ReactElement {
  const { playHaptic } = useHaptics();
  const styles = useStyles();

  function renderWord(part: string, sentenceIndex: number, wordIndex: number): ReactElement {
    function selectWord(): void {
      Keyboard.dismiss();
      playHaptic('light');
      onSelectWord({ sentences, sentenceIndex, wordIndex });
    }

    return (
      <Pressable
        key={`${sentenceIndex}-${wordIndex}`}
        testID="reply-word"
        accessible={false}
        focusable={false}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={selectWord}
        onLongPress={selectWord}
        style={({ pressed }) => [styles.word, pressed && styles.pressed]}
      >
        {/* Text measurement leaves out an ordinary trailing space. */}
        <AppText lang={lang} style={styles.text}>
          {part.replace(/\s+$/, NO_BREAK_SPACE)}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View
      accessible
      accessibilityLabel={text}
      accessibilityLanguage={lang}
      style={[styles.words, { direction: getTextDirection(lang) }]}
    >
      {splitReply(sentences).flatMap((parts, sentenceIndex) =>
        parts.map((part, wordIndex) => renderWord(part, sentenceIndex, wordIndex)),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap' },
  word: { maxWidth: '100%', borderRadius: 6 },
  pressed: { backgroundColor: colors.accentSoft },
  text: { fontSize: 18, lineHeight: 30, userSelect: 'none' },
}));
