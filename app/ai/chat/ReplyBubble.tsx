import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportButton } from '@/app/ai/ReportButton';
import { SpeakerButton } from '@/components/SpeakerButton';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { type ChatMessage, joinSentences } from '@/domain/ai/chat';
import type { ReportTarget } from '@/domain/catalog/reports';

import { Bubble } from './Bubble';
import { SelectableWords } from './SelectableWords';
import type { WordTarget } from './PhrasePickerSheet';

type ReplyBubbleProps = {
  message: ChatMessage;
  lang: string;
  nativeLang: string;
  onSelectWord: (target: WordTarget) => void;
  onReport: (target: ReportTarget) => void;
};

export const ReplyBubble = memo(function ReplyBubble({
  message: { text, threadId, sentences },
  lang,
  nativeLang,
  onSelectWord,
  onReport,
}: ReplyBubbleProps): ReactElement {
  const { t } = useI18n();
  const [isTranslationVisible, setIsTranslationVisible] = useState(false);

  return (
    <Bubble variant="reply" testID="ai-reply" style={styles.bubble}>
      {sentences ? (
        <SelectableWords text={text} sentences={sentences} lang={lang} onSelectWord={onSelectWord} />
      ) : (
        <AppText lang={lang} selectable>
          {text}
        </AppText>
      )}
      {sentences && isTranslationVisible && (
        <>
          <Divider style={styles.divider} />
          <AppText variant="caption" color="textMuted" lang={nativeLang}>
            {joinSentences(sentences.map(({ translation }) => translation))}
          </AppText>
        </>
      )}
      <View style={styles.actions}>
        <SpeakerButton text={text} lang={lang} variant="plain" />
        {sentences && (
          <>
            <IconButton
              icon="language-outline"
              variant={isTranslationVisible ? 'tinted' : 'plain'}
              color="accent"
              accessibilityLabel={t(
                isTranslationVisible ? 'ai.chat.hideTranslation' : 'ai.chat.showTranslation',
              )}
              onPress={() => setIsTranslationVisible(!isTranslationVisible)}
            />
            <IconButton
              icon="bookmark-outline"
              color="accent"
              accessibilityLabel={t('ai.words.title')}
              onPress={() => onSelectWord({ sentences, sentenceIndex: 0, wordIndex: 0 })}
            />
          </>
        )}
        <View style={styles.spacer} />
        <ReportButton onPress={() => onReport({ kind: 'ai_reply', text, threadId })} />
      </View>
    </Bubble>
  );
});

const styles = StyleSheet.create({
  bubble: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  divider: { marginVertical: SPACING.sm },
  actions: { flexDirection: 'row', marginTop: SPACING.xs, marginHorizontal: -10 },
  spacer: { flexGrow: 1 },
});
