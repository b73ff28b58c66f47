import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { ImportState } from '@/stores/importStore';

export function ProgressStep({ importState }: { importState: ImportState }): ReactElement {
  const { t, formatPercent } = useI18n();
  const { activity, progress, fileName, cancelActivity } = importState;
  const stageLabel = t(
    `import.progress.${progress?.stage ?? (activity === 'saving' ? 'saving' : 'reading')}`,
  );
  const fraction = progress?.fraction ?? 0;

  return (
    <Screen
      title={t('import.title')}
      subtitle={fileName ?? t('import.preview.pastedText')}
      contentStyle={styles.content}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={cancelActivity} />}
    >
      <ProgressRing progress={fraction} size={132} accessibilityLabel={stageLabel}>
        <AppText variant="heading">{formatPercent(fraction)}</AppText>
      </ProgressRing>
      <AppText variant="subheading" align="center" accessibilityLiveRegion="polite">
        {stageLabel}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
