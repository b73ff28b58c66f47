import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';

type PracticeWordChipsProps = {
  words: readonly string[];
  usedWords: readonly string[];
  lang: string;
  onPress: (word: string) => void;
};

export function PracticeWordChips({ words, usedWords, lang, onPress }: PracticeWordChipsProps): ReactElement {
  const { t } = useI18n();

  return (
    <>
      <AppText variant="label" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}>
        {t('ai.conversation.practiceProgress', { used: usedWords.length, total: words.length })}
      </AppText>
      <ChipGroup isScrollable>
        {words.map((word) => {
          const isUsed = usedWords.includes(word);
          return (
            <Chip
              key={word}
              testID="practice-word"
              label={word}
              lang={lang}
              icon={isUsed ? 'checkmark-circle' : 'ellipse-outline'}
              isSelected={isUsed}
              accessibilityLabel={isUsed ? t('ai.conversation.usedWord', { word }) : word}
              accessibilityHint={t('ai.conversation.insertWordHint')}
              onPress={() => onPress(word)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}
