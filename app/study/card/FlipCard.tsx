import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useStudyActions, useStudyState } from '@/app/study/StudyStoreContext';
import { AnimatedView } from '@/components/ui/AnimatedView';
import { Divider } from '@/components/ui/Divider';
import { useI18n } from '@/contexts/I18nContext';
import { isBackRedundant } from '@/domain/cardDisplay';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StudyCard } from '@/stores/study/studyState';
import { TRANSITION_MS } from '@/stores/study/studyStore';

import { CardDetails } from './CardDetails';
import { CardFace } from './CardFace';
import { getBackSide, getFrontSide, isFrontThePrompt } from './cardSides';
import { CardSideText, type SideAppearance } from './CardSideText';
import { ImageSide } from './ImageSide';
import { SwipeableCard } from './SwipeableCard';
import type { StudyMedia } from './useStudyMedia';

const HALF_FLIP_MS = TRANSITION_MS / 2;

type FlipCardProps = {
  studyCard: StudyCard;
  media: StudyMedia;
  /** Receives the answer's distance from the top of the card's text area. */
  onAnswerLayout: (offsetY: number) => void;
};

/** A text or image card. The image takes the place of the back. */
export function FlipCard({ studyCard, media, onAnswerLayout }: FlipCardProps): ReactElement {
  const { t } = useI18n();
  const { showAnswer } = useStudyActions();
  const isMotionReduced = useReducedMotion();
  const isAnswerShown = useStudyState((state) => state.isAnswerShown);
  const isFlipping = useStudyState((state) => state.isAnswerShown && state.isTransitioning);
  const { card, course, kind } = studyCard;
  const isImageCard = course.cardKind === 'image';
  const backText = isImageCard && isBackRedundant(card, course) ? null : card.back;
  const isFrontPrompt = isFrontThePrompt(studyCard);
  useAnnouncement(isFrontPrompt === isAnswerShown ? (backText ?? t('study.image.question')) : card.front);

  function renderFront(appearance: SideAppearance): ReactElement {
    return <CardSideText {...getFrontSide(studyCard)} {...appearance} />;
  }

  function renderBack(appearance: SideAppearance): ReactElement {
    if (!isImageCard || (media.isVisualUnavailable && backText)) {
      return <CardSideText {...getBackSide(studyCard)} {...appearance} />;
    }
    return (
      <ImageSide
        {...appearance}
        uri={media.imageUri}
        isUnavailable={media.isVisualUnavailable}
        description={backText}
        lang={course.langFrom}
        onError={media.reportVisualError}
      />
    );
  }

  const [renderPrompt, renderAnswer] = isFrontPrompt ? [renderFront, renderBack] : [renderBack, renderFront];

  if (!isAnswerShown) {
    return (
      <SwipeableCard onTap={showAnswer}>
        <CardFace kind={kind}>{renderPrompt({ testID: 'card-prompt' })}</CardFace>
      </SwipeableCard>
    );
  }
  return (
    <SwipeableCard>
      <AnimatedView animation="flipIn" durationMs={HALF_FLIP_MS} delayMs={HALF_FLIP_MS} style={styles.face}>
        <CardFace kind={kind} footer={<CardDetails studyCard={studyCard} />}>
          {renderPrompt({ testID: 'card-prompt', isCompact: true })}
          <Divider />
          <View onLayout={(event) => onAnswerLayout(event.nativeEvent.layout.y)}>
            {renderAnswer({ testID: 'card-answer', isAnswer: true })}
          </View>
        </CardFace>
      </AnimatedView>
      {isFlipping && !isMotionReduced && (
        <AnimatedView aria-hidden animation="flipOut" durationMs={HALF_FLIP_MS} style={styles.outgoingFace}>
          <CardFace kind={kind}>{renderPrompt({})}</CardFace>
        </AnimatedView>
      )}
    </SwipeableCard>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1 },
  outgoingFace: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
