import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { Correction } from '@/domain/ai/chat';

import { Bubble } from './Bubble';
import { useCorrectionCard } from './useCorrectionCard';

type CorrectionNoteProps = { correction: Correction; lang: string; nativeLang: string };

export function CorrectionNote({ correction, lang, nativeLang }: CorrectionNoteProps): ReactElement {
  const { t } = useI18n();
  const { isSaved, isSaving, saveCard } = useCorrectionCard(correction, lang, nativeLang);

  return (
    <Bubble variant="correction" testID="correction" style={styles.bubble}>
      <AppText variant="label" color="accent">
        {t('ai.correction.title')}
      </AppText>
      <AppText variant="bodyStrong" lang={lang} selectable>
        {correction.text}
      </AppText>
      <AppText variant="caption" lang={nativeLang}>
        {correction.reason}
      </AppText>
      <Button
        variant="ghost"
        size="compact"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'ai.correction.saved' : 'ai.saveAsCard')}
        isLoading={isSaving}
        isDisabled={isSaved}
        onPress={saveCard}
        style={styles.button}
      />
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: 2, paddingTop: SPACING.md, paddingBottom: 2 },
  // "Saved" is a status, so it keeps its contrast while disabled.
  button: { alignSelf: 'flex-start', paddingHorizontal: 0, opacity: 1 },
});
