import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStudyState } from '@/app/study/StudyStoreContext';
import { AnimatedView } from '@/components/ui/AnimatedView';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StudyCard } from '@/stores/study/studyState';

import { CardDetails } from './CardDetails';
import { CardFace } from './CardFace';
import { getBackSide, getFrontSide } from './cardSides';
import { CardSideText } from './CardSideText';
import { SwipeableCard } from './SwipeableCard';
import type { StudyMedia } from './useStudyMedia';
import { VideoSegment } from './VideoSegment';

/** Does not flip, so that the segment keeps playing. */
export function VideoCard({ studyCard, media }: { studyCard: StudyCard; media: StudyMedia }): ReactElement {
  const { t } = useI18n();
  const isAnswerShown = useStudyState((state) => state.isAnswerShown);
  const hasSubtitles = useStudyState((state) => state.videoOptions.hasSubtitles);
  useAnnouncement(isAnswerShown ? studyCard.card.back : null);

  return (
    <SwipeableCard>
      <CardFace
        kind={studyCard.kind}
        header={<VideoSegment uri={media.videoUri} onError={media.reportVisualError} />}
        footer={isAnswerShown && <CardDetails studyCard={studyCard} />}
      >
        {isAnswerShown || hasSubtitles ? (
          <CardSideText {...getFrontSide(studyCard)} testID="card-prompt" isCompact />
        ) : (
          <AppText color="textMuted" align="center">
            {t('study.video.question')}
          </AppText>
        )}
        {isAnswerShown && (
          <AnimatedView animation="riseIn" style={styles.answer}>
            <Divider />
            <CardSideText {...getBackSide(studyCard)} testID="card-answer" isCompact isAnswer />
          </AnimatedView>
        )}
      </CardFace>
    </SwipeableCard>
  );
}

const styles = StyleSheet.create({
  answer: { gap: SPACING.lg },
});
