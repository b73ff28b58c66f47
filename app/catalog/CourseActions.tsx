import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { createAccessContext } from '@/domain/access';
import { isProductOwned } from '@/domain/billing/accessStatus';
import type { CourseMetadata } from '@/domain/course';
import { useDownloadAction } from '@/hooks/useDownloadAction';
import { useDownloadsState } from '@/hooks/useDownloadsState';
import { useIsCourseLocked } from '@/hooks/useIsCourseLocked';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStudyAction } from '@/hooks/useStudyAction';
import { useUserData } from '@/hooks/useUserData';

type CourseActionsProps = { course: CourseMetadata; isEnrolled: boolean; hasProduct: boolean };

export function CourseActions({ course, isEnrolled, hasProduct }: CourseActionsProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const runAction = useDownloadAction();
  const isOnline = useIsOnline();
  const isLocked = useIsCourseLocked(course);
  const isOwned = useUserData((state) => isProductOwned(createAccessContext(state, state.now), course.id));
  const startCourse = useDownloadsState((state) => state.startCourse);
  const studyAction = useStudyAction(course.id);
  const [isStarting, setIsStarting] = useState(false);

  function openPaywall(initialPlan?: 'course'): void {
    navigation.navigate('Paywall', { trigger: 'locked_course', courseId: course.id, initialPlan });
  }

  async function enrollAndStudy(): Promise<void> {
    setIsStarting(true);
    const hasStarted = await runAction(startCourse(course));
    setIsStarting(false);
    if (hasStarted && navigation.isFocused()) navigation.navigate('Study', { courseId: course.id });
  }

  function getMainAction(): ButtonAction & { testID?: string } {
    if (isLocked) {
      return {
        label: t('catalog.detail.subscribe'),
        icon: 'lock-open',
        isDisabled: !isOnline,
        onPress: () => openPaywall(),
      };
    }
    if (isEnrolled && !isStarting) return { ...studyAction, testID: 'study-course' };
    return {
      testID: 'start-course',
      label: t('catalog.detail.start'),
      icon: 'play',
      isLoading: isStarting,
      isDisabled: !isOnline,
      onPress: enrollAndStudy,
    };
  }

  return (
    <View style={styles.buttons}>
      {hasProduct && !isOwned && (
        <Button
          variant="secondary"
          label={t('catalog.detail.buy')}
          isDisabled={!isOnline}
          onPress={() => openPaywall('course')}
          style={styles.button}
        />
      )}
      <Button {...getMainAction()} style={[styles.button, styles.mainButton]} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
  mainButton: { flexGrow: 2 },
});
