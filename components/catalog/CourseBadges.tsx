import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/contexts/I18nContext';
import type { CourseMetadata } from '@/domain/course';

import { Badge } from '@/components/ui/Badge';
import { LevelBadge } from '@/components/ui/LevelBadge';

type CourseBadgesProps = { course: CourseMetadata; children?: ReactNode };

/** A catalog course's level and price, followed by `children`. */
export function CourseBadges({ course, children }: CourseBadgesProps): ReactElement {
  const { t } = useI18n();

  return (
    <View style={styles.badges}>
      {course.level && <LevelBadge level={course.level} />}
      {course.premium ? (
        <Badge tone="warning" label={t('catalog.premium')} />
      ) : (
        <Badge tone="accent" label={t('catalog.free')} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingTop: 6,
  },
});
