import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { ImportCounts } from '@/data/import/importPreview';

import { useLimitParameters } from './useLimitParameters';

const DETAILS = [
  { countName: 'scheduledCount', icon: 'calendar-outline', color: 'success' },
  { countName: 'suspendedCount', icon: 'pause-circle-outline', color: 'info' },
  { countName: 'overflowCount', icon: 'document-text-outline', color: 'info' },
  { countName: 'mediaOmittedCount', icon: 'image-outline', color: 'warning' },
  { countName: 'truncatedCount', icon: 'cut-outline', color: 'warning' },
] as const;

export function DetailsSection({ counts }: { counts: ImportCounts }): ReactElement | null {
  const { t } = useI18n();
  const limits = useLimitParameters();
  const details = DETAILS.filter(({ countName }) => counts[countName] > 0);
  if (details.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('import.details.title')} />
      <Card>
        {details.map(({ countName, icon, color }) => (
          <View key={countName} style={styles.row}>
            <Icon name={icon} color={color} size={20} />
            <AppText variant="caption" style={styles.text}>
              {t(`import.details.${countName}`, { ...limits, count: counts[countName] })}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
