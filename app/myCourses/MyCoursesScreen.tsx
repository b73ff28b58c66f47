import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useI18n } from '@/contexts/I18nContext';
import { MIN_SEARCHABLE_COURSE_COUNT } from '@/domain/courseList';
import { useUserData } from '@/hooks/useUserData';

import { CourseList } from './CourseList';
import { DraftNotice } from './DraftNotice';

export function MyCoursesScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const courses = useUserData((state) => state.courses);
  const [query, setQuery] = useState('');
  const isEmpty = courses.length === 0;

  return (
    <Screen
      testID="my-courses-screen"
      title={t('myCourses.title')}
      isScrollable={isEmpty}
      isPadded={isEmpty}
      actions={
        <>
          <IconButton
            icon="download-outline"
            variant="tinted"
            accessibilityLabel={t('courseEditor.actions.import')}
            onPress={() => navigation.navigate('Import')}
          />
          {!isEmpty && (
            <IconButton
              icon="add"
              variant="filled"
              accessibilityLabel={t('myCourses.createSet')}
              onPress={() => navigation.navigate('CourseEditor')}
            />
          )}
        </>
      }
      header={
        (courses.length >= MIN_SEARCHABLE_COURSE_COUNT || query !== '') && (
          <SearchField value={query} onChangeText={setQuery} placeholder={t('myCourses.search')} />
        )
      }
    >
      {isEmpty ? (
        <>
          <DraftNotice courses={courses} />
          <EmptyState
            icon="albums"
            title={t('myCourses.empty.title')}
            message={t('myCourses.empty.message')}
            action={{
              label: t('myCourses.createSet'),
              icon: 'add',
              onPress: () => navigation.navigate('CourseEditor'),
            }}
            secondaryAction={{
              label: t('myCourses.browseCatalog'),
              icon: 'compass-outline',
              onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }),
            }}
          />
        </>
      ) : (
        <CourseList courses={courses} query={query} />
      )}
    </Screen>
  );
}
