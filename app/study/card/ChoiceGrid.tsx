import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TransitionGuard } from '@/app/study/controls/TransitionGuard';
import { useStudyActions, useStudyState } from '@/app/study/StudyStoreContext';
import { AnimatedView } from '@/components/ui/AnimatedView';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useHaptics } from '@/contexts/HapticsContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Card } from '@/domain/card';
import { useCardMedia } from '@/hooks/useCardMedia';
import type { StudyCard } from '@/stores/study/studyState';

import { StudyImage } from './StudyImage';

const GRID_GAP = SPACING.md;

type ChoiceGridProps = { studyCard: StudyCard; size: number; onImageError: () => void };

export function ChoiceGrid({
  studyCard: { card, course, choices },
  size,
  onImageError,
}: ChoiceGridProps): ReactElement {
  const { playHaptic } = useHaptics();
  const { chooseImage } = useStudyActions();
  const selectedChoiceId = useStudyState((state) => state.selectedChoiceId);
  const isAnswered = selectedChoiceId !== null;

  function handleChoice(choiceId: string): void {
    playHaptic(choiceId === card.id ? 'success' : 'warning');
    void chooseImage(choiceId);
  }

  return (
    <TransitionGuard style={[styles.grid, { width: size }]}>
      {choices.map((choice) => {
        const isCorrect = choice.id === card.id;
        const isMarked = isAnswered && (isCorrect || choice.id === selectedChoiceId);
        return (
          <Touchable
            key={choice.id}
            testID="image-choice"
            accessibilityLabel={choice.back}
            accessibilityLanguage={course.langFrom}
            disabled={isAnswered}
            hasHaptic={false}
            onPress={() => handleChoice(choice.id)}
            style={isAnswered && !isMarked && styles.dimmed}
          >
            <ChoiceImage card={choice} size={Math.floor((size - GRID_GAP) / 2)} onError={onImageError} />
            {isMarked && <ChoiceMark isCorrect={isCorrect} />}
          </Touchable>
        );
      })}
    </TransitionGuard>
  );
}

type ChoiceImageProps = { card: Card; size: number; onError: () => void };

function ChoiceImage({ card, size, onError }: ChoiceImageProps): ReactElement {
  const uris = useCardMedia(card);
  const isMissing = uris !== null && !uris.imageUri;

  useEffect(() => {
    if (isMissing) onError();
  }, [isMissing, onError]);

  return <StudyImage uri={uris?.imageUri ?? null} size={size} onError={onError} />;
}

function ChoiceMark({ isCorrect }: { isCorrect: boolean }): ReactElement {
  const { colors } = useTheme();
  const color = isCorrect ? colors.success : colors.danger;

  return (
    <AnimatedView animation="zoomIn" style={[styles.outline, { borderColor: color }]}>
      <View style={[styles.mark, { backgroundColor: color }]}>
        <Icon name={isCorrect ? 'checkmark' : 'close'} size={28} color="card" />
      </View>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  dimmed: { opacity: 0.3 },
  outline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: SPACING.xs,
    borderRadius: RADIUS.xl,
    borderWidth: 5,
  },
  mark: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
