import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeakerButton } from '@/components/SpeakerButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import type { Sentence } from '@/domain/ai/chat';
import { createSelectionCard, isWordSelected, selectWord, toggleWord } from '@/domain/ai/wordSelection';
import type { CardText } from '@/domain/card';
import { getTextDirection } from '@/domain/languages';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';

export interface WordTarget {
  readonly sentences: readonly Sentence[];
  readonly sentenceIndex: number;
  readonly wordIndex: number;
}

type PhrasePickerSheetProps = {
  isVisible: boolean;
  /** The initial selection. */
  target: WordTarget;
  lang: string;
  nativeLang: string;
  onAdd: (text: CardText) => void;
  onClose: () => void;
};

export function PhrasePickerSheet({
  target,
  lang,
  nativeLang,
  onAdd,
  ...sheetProps
}: PhrasePickerSheetProps): ReactElement {
  const { t } = useI18n();
  const [sentenceIndex, setSentenceIndex] = useState(target.sentenceIndex);
  const [range, setRange] = useState(selectWord(target.wordIndex));
  const sentence = target.sentences[sentenceIndex];
  const card = createSelectionCard(sentence, range);
  useChangeAnnouncement(`${card.front}. ${card.back}`);

  function showSentence(index: number): void {
    setSentenceIndex(index);
    setRange(selectWord(0));
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('ai.words.title')}
      footer={<Button label={t('ai.words.add')} icon="bookmark-outline" onPress={() => onAdd(card)} />}
    >
      <Card style={styles.row}>
        <View accessible style={styles.preview}>
          <AppText testID="selected-phrase" variant="heading" lang={lang}>
            {card.front}
          </AppText>
          <AppText testID="selected-meaning" color="textMuted" lang={card.back ? nativeLang : undefined}>
            {card.back || t('ai.words.noMeaning')}
          </AppText>
        </View>
        <SpeakerButton text={card.front} lang={lang} />
      </Card>
      <View style={styles.row}>
        <AppText
          variant="captionStrong"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          style={styles.hint}
        >
          {t('ai.words.hint')}
        </AppText>
        {target.sentences.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              accessibilityLabel={t('ai.words.previousSentence')}
              isDisabled={sentenceIndex === 0}
              onPress={() => showSentence(sentenceIndex - 1)}
            />
            <IconButton
              icon="chevron-forward"
              accessibilityLabel={t('ai.words.nextSentence')}
              isDisabled={sentenceIndex === target.sentences.length - 1}
              onPress={() => showSentence(sentenceIndex + 1)}
            />
          </>
        )}
      </View>
      <ChipGroup style={{ direction: getTextDirection(lang) }}>
        {sentence.words.map(({ start, end }, wordIndex) => (
          <Chip
            key={start}
            label={sentence.text.slice(start, end)}
            lang={lang}
            isSelected={isWordSelected(range, wordIndex)}
            onPress={() => setRange(toggleWord(range, wordIndex))}
          />
        ))}
      </ChipGroup>
      <AppText variant="caption" color="textMuted" lang={nativeLang} style={styles.translation}>
        {sentence.translation}
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  preview: { flex: 1, gap: 2 },
  hint: { flex: 1, paddingHorizontal: SPACING.xs },
  translation: { paddingHorizontal: SPACING.xs },
});
