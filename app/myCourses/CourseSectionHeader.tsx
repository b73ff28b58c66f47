import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

import type { CourseSection } from './buildCourseListItems';

type CourseSectionHeaderProps = {
  section: CourseSection;
  courseCount: number;
  /** Shown instead of `courseCount` if it is positive. */
  sizeBytes: number;
  isExpanded: boolean;
  onToggle?: () => void;
};

export function CourseSectionHeader({
  section,
  courseCount,
  sizeBytes,
  isExpanded,
  onToggle,
}: CourseSectionHeaderProps): ReactElement {
  const { t, formatByteSize, formatNumber } = useI18n();
  const title = (
    <AppText accessibilityRole="header" variant="label" color="textMuted" style={styles.title}>
      {t(`myCourses.sections.${section}.title`)}
    </AppText>
  );

  if (!onToggle) return <View style={styles.header}>{title}</View>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
      {title}
      <AppText variant="small" color="textMuted">
        {sizeBytes > 0 ? formatByteSize(sizeBytes) : formatNumber(courseCount)}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
