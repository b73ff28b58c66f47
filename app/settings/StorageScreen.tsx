import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { WaveCard } from '@/components/ui/WaveCard';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

import { StorageRow } from './StorageRow';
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
    <Screen testID="storage-screen" title={t('settings.storage.title')} isScrollable={false} isPadded={false}>
      <ScreenList
        data={courseSizes}
        keyExtractor={({ course }) => course.id}
        getItemType={({ course }) => course.kind}
        renderItem={({ item }) => <StorageRow {...item} />}
        ListHeaderComponent={
          <WaveCard>
            <View accessible>
              <AppText variant="display">{formatByteSize(totalSizeBytes)}</AppText>
              <AppText variant="captionStrong" color="textMuted">
                {t('settings.storage.total')}
              </AppText>
            </View>
          </WaveCard>
        }
        ListFooterComponent={
          <AppText variant="caption" color="textMuted" align="center" style={styles.hint}>
            {t('settings.storage.hint')}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: SPACING.md },
});
