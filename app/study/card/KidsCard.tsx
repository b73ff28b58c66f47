import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStudyState } from '@/app/study/StudyStoreContext';
import { SpeakerButton } from '@/components/SpeakerButton';
import { AnimatedView } from '@/components/ui/AnimatedView';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { getSpokenFront } from '@/domain/catalog/spokenText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StudyCard } from '@/stores/study/studyState';

import { getFrontSide } from './cardSides';
import { CardSideText } from './CardSideText';
import { ChoiceGrid } from './ChoiceGrid';
import { StudyImage } from './StudyImage';
import { useAutoplay } from './useAutoplay';
import type { StudyMedia } from './useStudyMedia';

export const INTRODUCTION_MS = 2800;
const MAX_GRID_HEIGHT_RATIO = 0.5;

/** Speaks a word, and the child taps its image. A new word is first introduced with its image alone. */
export function KidsCard({ studyCard, media }: { studyCard: StudyCard; media: StudyMedia }): ReactElement {
  const { t } = useI18n();
  const { clock } = useServices();
  const { width, height } = useWindowDimensions();
  const { card, course, kind } = studyCard;
  const selectedChoiceId = useStudyState((state) => state.selectedChoiceId);
  const [isIntroducing, setIsIntroducing] = useState(kind === 'new');
  const gridSize = Math.min(
    Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN,
    height * MAX_GRID_HEIGHT_RATIO,
  );
  const sound = { text: getSpokenFront(card, course), lang: course.langTo, uri: media.audioUri };
  const feedbackText =
    selectedChoiceId === card.id ? t('study.kids.correct') : t('study.kids.incorrect', { answer: card.back });

  // The word is the question, so it plays in every step, whatever the autoplay preference.
  useAutoplay(media.isLoading ? null : sound, `${isIntroducing} ${selectedChoiceId}`);
  useAnnouncement(selectedChoiceId && feedbackText);

  useEffect(() => {
    if (isIntroducing && !media.isLoading)
      return clock.startTimer(() => setIsIntroducing(false), INTRODUCTION_MS);
  }, [clock, isIntroducing, media.isLoading]);

  return (
    <View style={styles.card}>
      <View style={styles.word}>
        <SpeakerButton {...sound} size={72} style={styles.centered} />
        <CardSideText {...getFrontSide(studyCard)} testID="card-prompt" />
      </View>
      <AnimatedView key={String(isIntroducing)} animation="zoomIn" style={styles.centered}>
        {isIntroducing ? (
          <StudyImage
            uri={media.imageUri}
            size={gridSize}
            accessibilityLabel={card.back}
            onError={media.reportVisualError}
          />
        ) : (
          <ChoiceGrid studyCard={studyCard} size={gridSize} onImageError={media.reportVisualError} />
        )}
      </AnimatedView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.lg, paddingBottom: SPACING.xl },
  word: { gap: SPACING.md },
  centered: { alignSelf: 'center' },
});
