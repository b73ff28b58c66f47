import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@/constants/icons';
import { useI18n } from '@/contexts/I18nContext';

import { useCourseCounts } from './useCourseCounts';

type StudyAction = { label: string; icon: IconName; isDisabled: boolean; onPress: () => void };

/** Studies one course. With nothing to study now, it takes the cards that are due later today. */
export function useStudyAction(courseId: string): StudyAction {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { dueCount, newCount, dueLaterTodayCount } = useCourseCounts(courseId);
  const isCaughtUp = dueCount + newCount === 0;
  const isDisabled = isCaughtUp && dueLaterTodayCount === 0;

  return {
    label: t(isDisabled ? 'courseEditor.actions.doneForToday' : 'courseEditor.actions.study'),
    icon: isDisabled ? 'checkmark-done' : 'play',
    isDisabled,
    onPress: () => navigation.navigate('Study', { courseId, includeDueLaterToday: isCaughtUp }),
  };
}
