import { useNavigation } from '@react-navigation/native';

import { useStudyActions } from '@/app/study/StudyStoreContext';
import type { SheetAction } from '@/components/ui/ActionSheet';
import type { IconName } from '@/components/ui/Icon';
import { useI18n } from '@/contexts/I18nContext';
import { useToast } from '@/contexts/ToastContext';
import { canReverseCourse } from '@/domain/studyDirection';
import { usePreferences } from '@/hooks/usePreferences';
import type { StudyCard } from '@/stores/study/studyState';

export type CardAction = SheetAction & { icon: IconName };

export type CardSheetName = 'menu' | 'editor' | 'report' | 'gradeHelp';

type CardActions = {
  assistantAction: CardAction;
  /** Edits an own card, or reports a mistake in a catalog card. */
  correctionAction: CardAction;
  menuActions: CardAction[];
};

export function useCardActions(
  { card, course }: StudyCard,
  openSheet: (name: CardSheetName) => void,
): CardActions {
  const { t } = useI18n();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const { suspendCard, reverseCourse } = useStudyActions();
  const { isAutoplayEnabled, updatePreferences } = usePreferences();

  const assistantAction: CardAction = {
    label: t('study.menu.askAssistant'),
    icon: 'sparkles-outline',
    onPress: () => navigation.navigate('Assistant', { card: { courseId: course.id, cardId: card.id } }),
  };
  const correctionAction: CardAction =
    course.kind === 'own'
      ? { label: t('study.menu.edit'), icon: 'create-outline', onPress: () => openSheet('editor') }
      : { label: t('study.menu.report'), icon: 'flag-outline', onPress: () => openSheet('report') };
  const suspendAction: CardAction = {
    label: t('study.menu.suspend'),
    description: t('study.menu.suspendDescription'),
    icon: 'pause-circle-outline',
    onPress: async () => {
      if (await suspendCard()) showToast(t('study.menu.suspended'));
    },
  };
  const directionAction: CardAction = {
    label: t(course.isReversed ? 'study.menu.frontToBack' : 'study.menu.backToFront'),
    description: t('study.menu.directionDescription', { title: course.title }),
    icon: 'swap-horizontal',
    onPress: reverseCourse,
  };
  const autoplayAction: CardAction = {
    label: t(isAutoplayEnabled ? 'study.menu.disableAutoplay' : 'study.menu.enableAutoplay'),
    icon: isAutoplayEnabled ? 'volume-mute-outline' : 'volume-high-outline',
    onPress: () => updatePreferences({ isAutoplayEnabled: !isAutoplayEnabled }),
  };
  const helpAction: CardAction = {
    label: t('study.grades.helpTitle'),
    icon: 'help-circle-outline',
    onPress: () => openSheet('gradeHelp'),
  };

  const menuActions =
    course.cardKind === 'kids'
      ? [correctionAction, suspendAction]
      : [
          assistantAction,
          correctionAction,
          suspendAction,
          ...(canReverseCourse(course) ? [directionAction] : []),
          autoplayAction,
          helpAction,
        ];
  return { assistantAction, correctionAction, menuActions };
}
