import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenList } from '@/components/ui/ScreenList';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { UserCourse } from '@/domain/course';
import { useDownloads } from '@/hooks/useDownloads';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScrollReset } from '@/hooks/useScrollReset';
import { useSheetTarget } from '@/hooks/useSheetTarget';

import { buildCourseListItems, type CourseListItem, type CourseSection } from './buildCourseListItems';
import { CourseMenu } from './CourseMenu';
import { CourseRow } from './CourseRow';
import { CourseSectionHeader } from './CourseSectionHeader';
import { DraftNotice } from './DraftNotice';
import { EmptySectionRow } from './EmptySectionRow';

type CourseListProps = { courses: readonly UserCourse[]; query: string };

export function CourseList({ courses, query }: CourseListProps): ReactElement {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const downloads = useDownloads();
  const listRef = useScrollReset<CourseListItem>(query);
  const [collapsedSections, setCollapsedSections] = useState<readonly CourseSection[]>([]);
  const [menuCourse, setMenuCourse] = useState<UserCourse | null>(null);
  const menu = useSheetTarget(menuCourse);

  const downloadedCourseIds = new Set(downloads.map(({ course }) => course.id));
  const downloadedBytes = downloads.reduce((total, { sizeBytes }) => total + sizeBytes, 0);

  function toggleSection(section: CourseSection): void {
    setCollapsedSections((sections) =>
      sections.includes(section) ? sections.filter((other) => other !== section) : [...sections, section],
    );
  }

  function renderItem(item: CourseListItem): ReactElement {
    const { section } = item;
    switch (item.type) {
      case 'header':
        return (
          <CourseSectionHeader
            section={section}
            courseCount={item.courseCount}
            sizeBytes={section === 'downloaded' && query === '' ? downloadedBytes : 0}
            isExpanded={item.isExpanded}
            onToggle={item.courseCount > 0 && query === '' ? () => toggleSection(section) : undefined}
          />
        );
      case 'course':
        return <CourseRow course={item.course} section={section} onOpenMenu={setMenuCourse} />;
      case 'empty':
        return <EmptySectionRow section={section} />;
    }
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={buildCourseListItems({ courses, downloadedCourseIds, collapsedSections, query })}
        keyExtractor={(item) => item.key}
        getItemType={(item) => `${item.section}/${item.type}`}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={
          <View style={styles.notices}>
            {!isOnline && <OfflineBanner message={t('myCourses.offline')} />}
            <DraftNotice courses={courses} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('myCourses.noMatch.title')}
            message={t('myCourses.noMatch.message')}
          />
        }
      />
      {menu && (
        <CourseMenu course={menu.target} isVisible={menu.isVisible} onClose={() => setMenuCourse(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.md },
});
