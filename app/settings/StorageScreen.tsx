import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { DownloadControl } from '@/components/catalog/DownloadControl';
import { SeriesArtwork } from '@/components/catalog/SeriesArtwork';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { WaveCard } from '@/components/ui/WaveCard';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

import { useCourseSizes } from './useCourseSizes';

export function StorageScreen({ navigation }: ScreenProps<'Storage'>): ReactElement {
  const { t, formatByteSize } = useI18n();
  const { courseSizes, totalSizeBytes } = useCourseSizes();

  if (courseSizes.length === 0) {
    return (
      <Screen testID="storage-screen" title={t('settings.storage.title')}>
        <EmptyState
          icon="server"
          title={t('settings.storage.emptyTitle')}
          message={t('settings.storage.emptyMessage')}
          action={{
            label: t('home.empty.browseCatalog'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Catalog' }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen testID="storage-screen" title={t('settings.storage.title')}>
      <WaveCard>
        <View accessible>
          <AppText variant="display">{formatByteSize(totalSizeBytes)}</AppText>
          <AppText variant="captionStrong" color="textMuted">
            {t('settings.storage.total')}
          </AppText>
        </View>
      </WaveCard>
      {courseSizes.map(({ course, sizeBytes }) => (
        <ListGroup key={course.id}>
          <ListRow
            leading={<SeriesArtwork series={course.series} size={44} />}
            title={course.title}
            subtitle={t('common.cardCount', { count: course.cardCount })}
            value={formatByteSize(sizeBytes)}
            numberOfLines={2}
          />
          {course.kind === 'catalog' && (
            <View style={styles.download}>
              <DownloadControl course={course} />
            </View>
          )}
        </ListGroup>
      ))}
      <AppText variant="caption" color="textMuted" align="center">
        {t('settings.storage.hint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  download: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
