import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import { useCourseLabels } from '@/hooks/useCourseLabels';
import { useIsCourseLocked } from '@/hooks/useIsCourseLocked';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUserData } from '@/hooks/useUserData';

import { CourseBadges } from './CourseBadges';
import { SeriesArtwork } from './SeriesArtwork';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';

type CatalogRowProps = { entry: CatalogEntry; showsLanguages?: boolean; testID?: string };

/** Opens the course's detail screen. */
export function CatalogRow({
  entry,
  showsLanguages = false,
  testID = 'catalog-row',
}: CatalogRowProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { downloadsStore } = useUserStores();
  const { origin, languages, textLang } = useCourseLabels(entry);
  const isLargeText = useIsLargeText();
  const isLocked = useIsCourseLocked(entry);
  const studiedCount = useUserData((state) => state.overview.byCourseId.get(entry.id)?.studiedCount);

  function openCourse(): void {
    downloadsStore.getState().cacheEntry(entry.id, entry);
    navigation.navigate('CourseDetail', { courseId: entry.id });
  }

  function renderStatus(): ReactElement {
    if (isLocked) {
      return (
        <View accessibilityRole="image" accessibilityLabel={t('catalog.locked')}>
          <Icon name="lock-closed" size={20} color="textMuted" />
        </View>
      );
    }
    if (studiedCount === undefined) return <Icon name="chevron-forward" size={18} color="textMuted" />;
    return (
      <ProgressRing
        size={46}
        progress={studiedCount / entry.cardCount}
        accessibilityLabel={t('catalog.progress')}
      />
    );
  }

  return (
    <Card testID={testID} onPress={openCourse} style={styles.row}>
      {!isLargeText && <SeriesArtwork series={entry.series} size={64} />}
      <View style={styles.details}>
        <AppText variant="bodyStrong" lang={textLang} style={styles.text}>
          {entry.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2} style={styles.text}>
          {showsLanguages ? languages : origin}
        </AppText>
        <CourseBadges course={entry}>
          <AppText variant="small" color="textMuted">
            {t('common.cardCount', { count: entry.cardCount })}
          </AppText>
        </CourseBadges>
      </View>
      {renderStatus()}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  details: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
});
