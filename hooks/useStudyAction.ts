import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@/constants/icons';
import { useI18n } from '@/contexts/I18nContext';

import { useCourseCounts } from './useCourseCounts';

type StudyAction = { label: string; icon: IconName; onPress: () => void };

/** Studies one course. With nothing to study now, it takes the cards that are due later today. */
export function useStudyAction(courseId: string): StudyAction {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { dueCount, newCount } = useCourseCounts(courseId);

  return {
    label: t('courseEditor.actions.study'),
    icon: 'play',
    onPress: () =>
      navigation.navigate('Study', { courseId, includeDueLaterToday: dueCount + newCount === 0 }),
  };
}
