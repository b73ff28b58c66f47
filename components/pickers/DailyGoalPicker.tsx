import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { OptionCard } from '@/components/ui/OptionCard';
import { Stepper } from '@/components/ui/Stepper';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { DEFAULT_DAILY_GOAL, MAX_DAILY_GOAL, MIN_DAILY_GOAL } from '@/domain/user';

const GOAL_PRESETS = [
  { name: 'light', dailyGoal: MIN_DAILY_GOAL, icon: 'leaf', tone: 'success' },
  { name: 'regular', dailyGoal: DEFAULT_DAILY_GOAL, icon: 'water', tone: 'info' },
  { name: 'intensive', dailyGoal: 25, icon: 'flash', tone: 'warning' },
] as const;

type DailyGoalPickerProps = { value: number; onChange: (dailyGoal: number) => void };

export function DailyGoalPicker({ value, onChange }: DailyGoalPickerProps): ReactElement {
  const { t } = useI18n();

  return (
    <>
      <View accessibilityRole="radiogroup" style={styles.presets}>
        {GOAL_PRESETS.map(({ name, dailyGoal, icon, tone }) => (
          <OptionCard
            key={name}
            icon={icon}
            tone={tone}
            title={t(`onboarding.dailyGoal.${name}`)}
            description={t('onboarding.dailyGoal.cardsPerDay', { count: dailyGoal })}
            isSelected={value === dailyGoal}
            onPress={() => onChange(dailyGoal)}
          />
        ))}
      </View>
      <Card>
        <Stepper
          label={t('onboarding.dailyGoal.label')}
          value={value}
          min={MIN_DAILY_GOAL}
          max={MAX_DAILY_GOAL}
          step={5}
          onChange={onChange}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { gap: SPACING.sm },
});
