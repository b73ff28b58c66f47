import { type ReactElement, useState } from 'react';

import { DailyGoalPicker } from '@/components/pickers/DailyGoalPicker';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';

type DailyGoalRowProps = { value: number; onChange: (dailyGoal: number) => void };

export function DailyGoalRow({ value, onChange }: DailyGoalRowProps): ReactElement {
  const { t } = useI18n();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <ListRow
        icon="flag"
        title={t('settings.dailyGoal')}
        subtitle={t('onboarding.dailyGoal.cardsPerDay', { count: value })}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t('settings.dailyGoal')}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <DailyGoalPicker value={value} onChange={onChange} />
      </BottomSheet>
    </>
  );
}
