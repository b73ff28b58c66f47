import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/contexts/I18nContext';
import type { ImportState } from '@/stores/importStore';

import { FailureBanner } from './FailureBanner';
import { useLimitParameters } from './useLimitParameters';
import { useScrollToFailure } from './useScrollToFailure';

interface SourceStepProps {
  importState: ImportState;
  pastedText: string;
  onChangePastedText: (text: string) => void;
}

const HELP_TOPICS = [
  { name: 'anki', icon: 'albums-outline' },
  { name: 'quizlet', icon: 'clipboard-outline' },
  { name: 'spreadsheet', icon: 'grid-outline' },
] as const;

export function SourceStep({ importState, pastedText, onChangePastedText }: SourceStepProps): ReactElement {
  const { t } = useI18n();
  const limits = useLimitParameters();
  const { activity, failure, pickFile, readText } = importState;
  const scrollRef = useScrollToFailure(failure);
  const hasText = pastedText.trim() !== '';

  return (
    <Screen
      title={t('import.title')}
      scrollRef={scrollRef}
      footer={hasText && <Button label={t('common.continue')} onPress={() => readText(pastedText)} />}
    >
      {failure && <FailureBanner failure={failure} />}
      <Card>
        <CardHeading
          icon="download-outline"
          title={t('import.source.fileTitle')}
          message={t('import.source.fileDescription')}
        />
        <Button
          label={t('import.source.chooseFile')}
          icon="folder-open-outline"
          variant={hasText ? 'secondary' : 'primary'}
          isLoading={activity === 'picking'}
          onPress={pickFile}
        />
      </Card>
      <TextField
        label={t('import.source.pasteLabel')}
        hint={t('import.source.pasteHint')}
        placeholder={t('import.source.pastePlaceholder')}
        value={pastedText}
        onChangeText={onChangePastedText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.pasteInput}
      />
      <SectionHeader title={t('import.help.title')} />
      <ListGroup>
        {HELP_TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`import.help.${name}.title`)}
            subtitle={t(`import.help.${name}.steps`)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {t('import.source.limits', limits)}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pasteInput: { minHeight: 120 },
});
