import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadControl } from '@/components/catalog/DownloadControl';
import { SeriesArtwork } from '@/components/catalog/SeriesArtwork';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import type { CourseSize } from './useCourseSizes';

export function StorageRow({ course, sizeBytes }: CourseSize): ReactElement {
  const { t, formatByteSize } = useI18n();
  const isLargeText = useIsLargeText();

  return (
    <ListGroup style={styles.row}>
      <ListRow
        leading={!isLargeText && <SeriesArtwork series={course.series} size={44} />}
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
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.md },
  download: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
