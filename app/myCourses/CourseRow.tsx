import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadControl } from '@/components/catalog/DownloadControl';
import { CourseProgressSummary } from '@/components/courses/CourseProgressSummary';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { UserCourse } from '@/domain/course';
import { useCourseCounts } from '@/hooks/useCourseCounts';
import { useLanguagePairText } from '@/hooks/useLanguagePairText';

import type { CourseSection } from './buildCourseListItems';

type CourseRowProps = {
  course: UserCourse;
  section: CourseSection;
  onOpenMenu: (course: UserCourse) => void;
};

export const CourseRow = memo(function CourseRow({
  course,
  section,
  onOpenMenu,
}: CourseRowProps): ReactElement {
  const { t, formatByteSize } = useI18n();
  const navigation = useNavigation();
  const getLanguagePairText = useLanguagePairText();
  const courseId = course.id;
  const counts = useCourseCounts(courseId);

  function openCourse(): void {
    if (counts.isLocked) navigation.navigate('Paywall', { trigger: 'locked_course', courseId });
    else navigation.navigate(course.kind === 'own' ? 'CourseEditor' : 'CourseDetail', { courseId });
  }

  return (
    <Card testID={`${section}-course`} isPadded={false} style={styles.card}>
      <View style={styles.summaryRow}>
        <Touchable onPress={openCourse} onLongPress={() => onOpenMenu(course)} style={styles.summary}>
          <CourseProgressSummary course={course} counts={counts} />
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          color="textMuted"
          accessibilityLabel={t('courseEditor.optionsFor', { name: course.title })}
          onPress={() => onOpenMenu(course)}
        />
      </View>
      <Divider style={styles.divider} />
      {course.kind === 'catalog' ? (
        <View style={styles.footer}>
          <DownloadControl key={courseId} course={course} />
        </View>
      ) : (
        <View style={[styles.footer, styles.ownCourseFooter]}>
          <AppText variant="caption" color="textMuted">
            {getLanguagePairText(course)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('downloads.storedSize', { size: formatByteSize(course.storedSizeBytes) })}
          </AppText>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  summaryRow: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  summary: { flex: 1, paddingStart: SPACING.lg, paddingVertical: SPACING.md },
  divider: { marginHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  ownCourseFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
