import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CourseBadges } from '@/components/catalog/CourseBadges';
import { SeriesArtwork } from '@/components/catalog/SeriesArtwork';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import type { CourseMetadata } from '@/domain/course';
import { useCourseLabels } from '@/hooks/useCourseLabels';
import { useUserData } from '@/hooks/useUserData';

/** With less width than this at the default text size, the title wraps below the artwork. */
const MIN_TITLE_WIDTH = 190;

type CourseSummaryProps = {
  /** Offline, only the enrollment's metadata is known. */
  course: CourseMetadata & Partial<CatalogEntry>;
};

export function CourseSummary({ course }: CourseSummaryProps): ReactElement {
  const { t } = useI18n();
  const { fontScale } = useWindowDimensions();
  const { origin, languages, textLang } = useCourseLabels(course);
  const studiedCount = useUserData((state) => state.overview.byCourseId.get(course.id)?.studiedCount ?? 0);

  return (
    <Card>
      <View style={styles.heading}>
        <SeriesArtwork series={course.series} size={96} />
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="captionStrong" color="accent">
            {origin}
          </AppText>
          <AppText accessibilityRole="header" variant="heading" lang={textLang} style={styles.title}>
            {course.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {languages}
          </AppText>
        </View>
      </View>
      <CourseBadges course={course}>
        <Badge icon="albums" label={t('common.cardCount', { count: course.cardCount })} />
        {course.hasAudio && <Badge icon="volume-high" label={t('catalog.detail.audio')} />}
        {course.kids && <Badge icon="happy" label={t('catalog.kids')} />}
      </CourseBadges>
      {!!course.description && <AppText lang={textLang}>{course.description}</AppText>}
      {course.series !== null && course.langFrom === course.langTo && (
        <AppText variant="caption" color="textMuted">
          {t('catalog.detail.monolingual')}
        </AppText>
      )}
      {/* A download enrolls the user, and must not move its own controls by adding this section. */}
      {studiedCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar
            progress={studiedCount / course.cardCount}
            accessibilityLabel={t('catalog.progress')}
          />
          <AppText variant="caption" color="textMuted">
            {t('catalog.detail.studied', { studied: studiedCount, count: course.cardCount })}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
  title: { alignSelf: 'flex-start', maxWidth: '100%' },
  progress: { gap: SPACING.sm },
});
