import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { UserCourse } from '@/domain/course';
import { MIN_SEARCHABLE_COURSE_COUNT, rankOwnCourses, searchCourses } from '@/domain/courseList';
import { useLanguagePairText } from '@/hooks/useLanguagePairText';
import { useUserData } from '@/hooks/useUserData';

import { CourseFormSheet } from './CourseFormSheet';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';

type CoursePickerSheetProps = {
  isVisible: boolean;
  /** The languages of a new course. Courses in `langTo` are listed first. */
  langTo: string;
  langFrom: string;
  defaultTitle?: string;
  /** Called with a chosen or newly created course. The caller then hides the sheet. */
  onSelect: (courseId: string) => void;
  /** Called when the user dismisses the sheet without choosing. */
  onClose: () => void;
};

export function CoursePickerSheet({
  isVisible,
  langTo,
  langFrom,
  defaultTitle = '',
  onSelect,
  onClose,
}: CoursePickerSheetProps): ReactElement {
  const { t } = useI18n();
  const getLanguagePairText = useLanguagePairText();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const ownCourses = rankOwnCourses(
    useUserData((state) => state.courses),
    langTo,
  );
  const isSearchable = ownCourses.length >= MIN_SEARCHABLE_COURSE_COUNT;

  function renderCourse(course: UserCourse): ReactElement {
    return (
      <ListGroup key={course.id} style={styles.course}>
        <ListRow
          icon="albums-outline"
          tone={course.langTo === langTo ? 'accent' : 'neutral'}
          title={course.title}
          subtitle={`${getLanguagePairText(course)} · ${t('common.cardCount', { count: course.cardCount })}`}
          numberOfLines={2}
          onPress={() => onSelect(course.id)}
        />
      </ListGroup>
    );
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible && !isCreating}
        onClose={onClose}
        onClosed={() => setQuery('')}
        title={t('courseEditor.picker.title')}
        isScrollable={!isSearchable}
        footer={
          <Button
            label={t('courseEditor.course.new')}
            icon="add"
            variant={ownCourses.length > 0 ? 'secondary' : 'primary'}
            onPress={() => setIsCreating(true)}
          />
        }
      >
        {isSearchable ? (
          <>
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={t('courseEditor.picker.search')}
            />
            <FlashList
              data={searchCourses(ownCourses, query)}
              keyExtractor={(course) => course.id}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => renderCourse(item)}
              ListEmptyComponent={<AppText color="textMuted">{t('courseEditor.picker.noMatch')}</AppText>}
            />
          </>
        ) : (
          <View>
            {ownCourses.length === 0 && <AppText color="textMuted">{t('courseEditor.picker.empty')}</AppText>}
            {ownCourses.map(renderCourse)}
          </View>
        )}
      </BottomSheet>
      <CourseFormSheet
        target={
          isCreating ? { title: query.trim() || defaultTitle, description: '', langTo, langFrom } : null
        }
        onClose={() => setIsCreating(false)}
        onCreated={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  course: { marginBottom: SPACING.sm },
});
