import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';
import { useProfile } from '@/hooks/useProfile';
import { useProfileUpdate } from '@/hooks/useProfileUpdate';

import { DailyGoalRow } from './DailyGoalRow';
import { LanguageRow } from './LanguageRow';
import { LevelRow } from './LevelRow';
import { RemindersRow } from './RemindersRow';

export function LearningSection(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const profile = useProfile();
  const updateProfile = useProfileUpdate();

  return (
    <ListGroup>
      <LanguageRow
        icon="school"
        title={t('settings.targetLang')}
        value={profile.targetLang}
        onChange={(targetLang) => updateProfile({ targetLang })}
      />
      <LanguageRow
        icon="chatbubble"
        title={t('settings.nativeLang')}
        value={profile.nativeLang}
        onChange={(nativeLang) => updateProfile({ nativeLang })}
      />
      <LevelRow value={profile.level} onChange={(level) => updateProfile({ level })} />
      <DailyGoalRow value={profile.dailyGoal} onChange={(dailyGoal) => updateProfile({ dailyGoal })} />
      <RemindersRow />
      <ListRow
        icon="stats-chart"
        title={t('statistics.title')}
        onPress={() => navigation.navigate('Statistics')}
      />
    </ListGroup>
  );
}
