import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStudyActions } from '@/app/study/StudyStoreContext';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useHaptics } from '@/contexts/HapticsContext';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { type Grade, isPassingGrade, type Schedule, scheduleReview } from '@/domain/scheduler';

import { GRADE_OPTIONS } from './gradeOptions';

export const GRADE_BUTTON_HEIGHT = 58;

type GradeButtonProps = { grade: Grade; schedule: Schedule | null };

export function GradeButton({ grade, schedule }: GradeButtonProps): ReactElement {
  const { t, formatInterval, formatNumber } = useI18n();
  const { tones, colors } = useTheme();
  const { playHaptic } = useHaptics();
  const { gradeCard } = useStudyActions();
  const { name, tone } = GRADE_OPTIONS[grade];
  const isPassing = isPassingGrade(grade);
  const label = t(`study.grades.${name}.label`);
  // `intervalDays` does not depend on the review time.
  const interval = formatInterval(scheduleReview(schedule, grade, 0).intervalDays);
  const outcomeText = t(isPassing ? 'study.grades.passedHint' : 'study.grades.failedHint', { interval });
  const textProps = {
    color: tone,
    align: 'center',
    maxFontSizeMultiplier: MAX_FONT_SCALE.constrained,
  } as const;

  function handlePress(): void {
    playHaptic(isPassing ? 'light' : 'warning');
    void gradeCard(grade);
  }

  return (
    <Touchable
      testID={`grade-${grade}`}
      accessibilityLabel={`${formatNumber(grade)} ${label}. ${outcomeText}`}
      hasHaptic={false}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: tones[tone].background, borderColor: colors.border }]}
    >
      <View style={styles.title}>
        <AppText {...textProps} variant="small" allowFontScaling={false}>
          {formatNumber(grade)}
        </AppText>
        <AppText
          {...textProps}
          variant="bodyStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      <AppText {...textProps} variant="small" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {isPassing ? interval : t('study.grades.failedInterval', { interval })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: GRADE_BUTTON_HEIGHT,
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: StyleSheet.hairlineWidth,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
