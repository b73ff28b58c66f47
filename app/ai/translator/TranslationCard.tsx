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
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import type { Translation } from '@/domain/ai/translation';
import type { ReportTarget } from '@/domain/catalog/reports';
import { useProfile } from '@/hooks/useProfile';

/** From the edge of an icon button to its glyph. */
const ICON_INSET = 10;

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
      <View style={styles.header}>
        <AppText
          variant="small"
          color={isLatest ? 'accent' : 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          style={styles.languages}
        >
          {`${getLanguageName(srcLang)} – ${getLanguageName(dstLang)}`}
        </AppText>
        <ReportButton onPress={() => onReport({ kind: 'ai_reply', text: `${transcript}\n${translated}` })} />
        <DeleteRecordButton
          collectionName="translations"
          recordId={id}
          accessibilityLabel={t('ai.history.deleteNamed', { name: transcript })}
        />
      </View>
      <AppText testID="transcript" color={isLatest ? 'text' : 'textMuted'} lang={srcLang} selectable>
        {transcript}
      </AppText>
      <AppText testID="translated" variant={isLatest ? 'heading' : 'subheading'} lang={dstLang} selectable>
        {translated}
      </AppText>
      <View style={styles.actions}>
        <SpeakerButton text={translated} lang={dstLang} uri={audioUri} variant="plain" />
        <Button
          label={t('ai.saveAsCard')}
          icon="bookmark-outline"
          variant="ghost"
          size="compact"
          onPress={() => onSave(createSaveRequest(translation, nativeLang))}
          style={styles.saveButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -ICON_INSET,
    marginBottom: -SPACING.xs,
  },
  languages: { flex: 1, paddingHorizontal: ICON_INSET },
  actions: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -ICON_INSET },
  saveButton: { flexShrink: 1 },
});
