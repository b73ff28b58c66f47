import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { RADIUS, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

import type { CourseSection } from './buildCourseListItems';

export function EmptySectionRow({ section }: { section: CourseSection }): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const styles = useStyles();
  const rowPropsBySection: Record<CourseSection, Partial<ListRowProps>> = {
    enrolled: { icon: 'compass-outline', onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }) },
    own: { icon: 'add', onPress: () => navigation.navigate('CourseEditor') },
    downloaded: { icon: 'cloud-download-outline', tone: 'neutral' },
  };

  return (
    <ListRow
      {...rowPropsBySection[section]}
      title={t(`myCourses.sections.${section}.emptyTitle`)}
      subtitle={t(`myCourses.sections.${section}.emptyMessage`)}
      style={styles.row}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginBottom: SPACING.md, borderRadius: RADIUS.lg, borderWidth: 1, borderColor: colors.border },
}));
