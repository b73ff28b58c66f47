import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { CatalogEntry } from '@/domain/catalog/catalogEntry';

export function CourseCredits({ entry }: { entry: CatalogEntry }): ReactElement {
  const { t, formatDate } = useI18n();

  return (
    <>
      {entry.credits.length > 0 && <SectionHeader title={t('catalog.detail.credits')} />}
      <View style={styles.lines}>
        {entry.credits.map((credit, index) => (
          <AppText key={index} selectable variant="caption" color="textMuted" lang={entry.langFrom}>
            {credit}
          </AppText>
        ))}
        <AppText variant="caption" color="textMuted">
          {t('catalog.detail.updated', { date: formatDate(entry.updatedAt, 'medium') })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
