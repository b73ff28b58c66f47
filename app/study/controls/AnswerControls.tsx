import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStudyActions, useStudyState } from '@/app/study/StudyStoreContext';
import { AnimatedView } from '@/components/ui/AnimatedView';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { GRADES, isPassingGrade, type Schedule } from '@/domain/scheduler';

import { GRADE_BUTTON_HEIGHT, GradeButton } from './GradeButton';
import { RemainingCounts } from './RemainingCounts';
import { TransitionGuard } from './TransitionGuard';

const GRADE_ROWS = [GRADES.filter((grade) => !isPassingGrade(grade)), GRADES.filter(isPassingGrade)];

/** "Show answer", then the grades. The passing grades replace the button, so the thumb need not move. */
export function AnswerControls({ schedule }: { schedule: Schedule | null }): ReactElement {
  const { t } = useI18n();
  const { showAnswer } = useStudyActions();
  const isAnswerShown = useStudyState((state) => state.isAnswerShown);

  if (!isAnswerShown) {
    return (
      <TransitionGuard style={styles.controls}>
        <RemainingCounts />
        <Button
          testID="show-answer"
          label={t('study.showAnswer')}
          onPress={showAnswer}
          style={styles.showAnswer}
        />
      </TransitionGuard>
    );
  }
  return (
    <TransitionGuard style={styles.controls}>
      {GRADE_ROWS.map((grades) => (
        <AnimatedView key={grades[0]} animation="fadeIn" style={styles.row}>
          {grades.map((grade) => (
            <GradeButton key={grade} grade={grade} schedule={schedule} />
          ))}
        </AnimatedView>
      ))}
    </TransitionGuard>
  );
}

const styles = StyleSheet.create({
  // Both states have the same height, so that the card keeps its size as it flips.
  controls: { minHeight: 2 * GRADE_BUTTON_HEIGHT + SPACING.sm },
  showAnswer: { minHeight: GRADE_BUTTON_HEIGHT },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
