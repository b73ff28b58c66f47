import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ImportState } from '@/stores/importStore';

export function ProgressStep({ importState }: { importState: ImportState }): ReactElement {
  const { t } = useI18n();
  const { activity, progress, fileName, cancelActivity } = importState;
  const stageLabel = t(
    `import.progress.${progress?.stage ?? (activity === 'saving' ? 'saving' : 'reading')}`,
  );
  useAnnouncement(stageLabel);

  return (
    <Screen
      title={t('import.title')}
      subtitle={fileName ?? t('import.preview.pastedText')}
      contentStyle={styles.content}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={cancelActivity} />}
    >
      <ProgressRing progress={progress?.fraction ?? 0} size={132} accessibilityLabel={stageLabel} />
      <AppText variant="subheading" align="center">
        {stageLabel}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
