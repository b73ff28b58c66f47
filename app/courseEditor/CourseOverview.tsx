import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CourseProgressSummary } from '@/components/courses/CourseProgressSummary';
import { StudyDirectionSwitch } from '@/components/courses/StudyDirectionSwitch';
import { PublishControl } from '@/components/publishing/PublishControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { UserCourse } from '@/domain/course';
import { useCourseCounts } from '@/hooks/useCourseCounts';
import { useLanguagePairText } from '@/hooks/useLanguagePairText';

const SHORTCUTS = [
  { name: 'browse', icon: 'search', routeName: 'CardBrowser' },
  { name: 'import', icon: 'download-outline', routeName: 'Import' },
  { name: 'generate', icon: 'sparkles-outline', routeName: 'GenerateCards' },
] as const;

type CourseOverviewProps = { course: UserCourse; onReorder?: () => void };

/** What the editor shows above the cards. */
export function CourseOverview({ course, onReorder }: CourseOverviewProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const counts = useCourseCounts(course.id);
  const getLanguagePairText = useLanguagePairText();

  return (
    <View style={styles.overview}>
      <Card>
        <CourseProgressSummary course={course} counts={counts} title={getLanguagePairText(course)} />
        {course.description !== '' && (
          <AppText variant="caption" color="textMuted" lang={course.langFrom} numberOfLines={4}>
            {course.description}
          </AppText>
        )}
        <ButtonRow>
          {SHORTCUTS.map(({ name, icon, routeName }) => (
            <Button
              key={name}
              label={t(`courseEditor.shortcuts.${name}`)}
              accessibilityLabel={t(`courseEditor.actions.${name}`)}
              icon={icon}
              variant="secondary"
              size="compact"
              onPress={() => navigation.navigate(routeName, { courseId: course.id })}
            />
          ))}
        </ButtonRow>
      </Card>
      <StudyDirectionSwitch course={course} />
      <PublishControl course={course} />
      <SectionHeader
        title={t('common.cardCount', { count: course.cardCount })}
        action={
          onReorder && { label: t('courseEditor.move.start'), icon: 'swap-vertical', onPress: onReorder }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.md },
});
