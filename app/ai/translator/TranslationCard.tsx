import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteRecordButton } from '@/app/ai/DeleteRecordButton';
import { ReportButton } from '@/app/ai/ReportButton';
import type { SaveCardRequest } from '@/components/cards/SaveCardSheet';
import { SpeakerButton } from '@/components/SpeakerButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { Translation } from '@/domain/ai/translation';
import type { ReportTarget } from '@/domain/catalog/reports';
import { useProfile } from '@/hooks/useProfile';

type TranslationCardProps = {
  translation: Translation;
  isLatest: boolean;
  /** Without it, the device's voice speaks the translation. */
  audioUri?: string | null;
  onSave: (request: SaveCardRequest) => void;
  onReport: (target: ReportTarget) => void;
};

/** The side in `nativeLang` becomes the back, whichever way the text was translated. */
function createSaveRequest(
  { transcript, translated, srcLang, dstLang }: Translation,
  nativeLang: string,
): SaveCardRequest {
  return dstLang === nativeLang
    ? { text: { front: transcript, back: translated }, langTo: srcLang, langFrom: dstLang }
    : { text: { front: translated, back: transcript }, langTo: dstLang, langFrom: srcLang };
}

export function TranslationCard({
  translation,
  isLatest,
  audioUri,
  onSave,
  onReport,
}: TranslationCardProps): ReactElement {
  const { t, getLanguageName } = useI18n();
  const { nativeLang } = useProfile();
  const { id, transcript, translated, srcLang, dstLang } = translation;

  return (
    <Card testID="translation" tone={isLatest ? 'accent' : undefined} style={styles.card}>
      <AppText variant="small" color={isLatest ? 'accent' : 'textMuted'}>
        {`${getLanguageName(srcLang)} – ${getLanguageName(dstLang)}`}
      </AppText>
      <AppText testID="transcript" color={isLatest ? 'text' : 'textMuted'} lang={srcLang} selectable>
        {transcript}
      </AppText>
      <AppText testID="translated" variant={isLatest ? 'heading' : 'subheading'} lang={dstLang} selectable>
        {translated}
      </AppText>
      <View style={styles.actions}>
        <SpeakerButton text={translated} lang={dstLang} uri={audioUri} variant="plain" />
        <View style={styles.saveCell}>
          <Button
            label={t('ai.saveAsCard')}
            icon="bookmark-outline"
            variant="ghost"
            size="compact"
            onPress={() => onSave(createSaveRequest(translation, nativeLang))}
            style={styles.saveButton}
          />
        </View>
        <ReportButton onPress={() => onReport({ kind: 'ai_reply', text: `${transcript}\n${translated}` })} />
        <DeleteRecordButton
          collectionName="translations"
          recordId={id}
          accessibilityLabel={t('ai.history.deleteNamed', { name: transcript })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
  saveCell: { flex: 1, alignItems: 'flex-start' },
  saveButton: { maxWidth: '100%' },
});
