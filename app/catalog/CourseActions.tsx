import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { CourseMetadata } from '@/domain/course';
import { useDownloadAction } from '@/hooks/useDownloadAction';
import { useDownloadsState } from '@/hooks/useDownloadsState';
import { useIsCourseLocked } from '@/hooks/useIsCourseLocked';
import { useIsOnline } from '@/hooks/useIsOnline';

type CourseActionsProps = { course: CourseMetadata; isEnrolled: boolean; canBuy: boolean };

export function CourseActions({ course, isEnrolled, canBuy }: CourseActionsProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const runAction = useDownloadAction();
  const isOnline = useIsOnline();
  const isLocked = useIsCourseLocked(course);
  const startCourse = useDownloadsState((state) => state.startCourse);
  const [isStarting, setIsStarting] = useState(false);

  function openPaywall(initialPlan?: 'course'): void {
    navigation.navigate('Paywall', { trigger: 'locked_course', courseId: course.id, initialPlan });
  }

  function openStudySession(): void {
    navigation.navigate('Study', { courseId: course.id });
  }

  async function enrollAndStudy(): Promise<void> {
    setIsStarting(true);
    const hasStarted = await runAction(startCourse(course));
    setIsStarting(false);
    if (hasStarted && navigation.isFocused()) openStudySession();
  }

  if (isLocked) {
    const paywallButtonProps = { isDisabled: !isOnline, style: styles.paywallButton };
    return (
      <View style={styles.paywallButtons}>
        {canBuy && (
          <Button
            {...paywallButtonProps}
            variant="secondary"
            label={t('catalog.detail.buy')}
            onPress={() => openPaywall('course')}
          />
        )}
        <Button
          {...paywallButtonProps}
          icon="lock-open"
          label={t('catalog.detail.subscribe')}
          onPress={() => openPaywall()}
        />
      </View>
    );
  }
  if (isEnrolled && !isStarting) {
    return (
      <Button
        testID="study-course"
        icon="play"
        label={t('catalog.detail.study')}
        onPress={openStudySession}
      />
    );
  }
  return (
    <Button
      testID="start-course"
      icon="play"
      label={t('catalog.detail.start')}
      isLoading={isStarting}
      isDisabled={!isOnline}
      onPress={enrollAndStudy}
    />
  );
}

const styles = StyleSheet.create({
  paywallButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  paywallButton: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});
