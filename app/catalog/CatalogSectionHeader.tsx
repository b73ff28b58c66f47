import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { RADIUS, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';

import type { CatalogSection } from './buildListItems';

export function CatalogSectionHeader({ section }: { section: CatalogSection }): ReactElement {
  const { t } = useI18n();
  const { colors, levelColors } = useTheme();
  const color = section === 'user' ? colors.textMuted : levelColors[section].foreground;

  return (
    <View style={styles.header}>
      <View style={[styles.marker, { backgroundColor: color }]} />
      <AppText accessibilityRole="header" variant="captionStrong" style={[styles.title, { color }]}>
        {section === 'user'
          ? t('catalog.sources.user')
          : `${section} · ${t(`common.levels.${section}.name`)}`}
      </AppText>
      <Divider style={styles.divider} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
  marker: { width: 4, height: 16, borderRadius: RADIUS.full },
  title: { flexShrink: 1 },
  divider: { flex: 1, alignSelf: 'center' },
});
