import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { usePreferences } from '@/hooks/usePreferences';
import { getSessionLength, getSessionPosition, type StudyCard } from '@/stores/study/studyState';

import { getCardSound } from './card/cardSides';
import { FlipCard } from './card/FlipCard';
import { KidsCard } from './card/KidsCard';
import { MissingMediaBanner } from './card/MissingMediaBanner';
import { useAutoplay } from './card/useAutoplay';
import { type StudyMedia, useStudyMedia } from './card/useStudyMedia';
import { VideoCard } from './card/VideoCard';
import { AnswerControls } from './controls/AnswerControls';
import { CardSheets, type OpenCardSheet } from './controls/CardSheets';
import { CardToolbar } from './controls/CardToolbar';
import { useCardActions } from './controls/useCardActions';
import { SessionProgressBar } from './SessionProgressBar';
import { StudyNoticeBanner } from './StudyNoticeBanner';
import { StudyPage } from './StudyPage';
import { useStudyState } from './StudyStoreContext';

/** Beyond this offset, a long prompt is scrolled away so that the answer starts on screen. */
const MAX_ANSWER_OFFSET = 96;

/** Without its media, a video or kids card is studied as a text card. */
function selectCardLayout({ course, choices }: StudyCard, media: StudyMedia): 'flip' | 'video' | 'kids' {
  if (media.isVisualUnavailable) return 'flip';
  if (course.cardKind === 'video') return 'video';
  return choices.length > 0 ? 'kids' : 'flip';
}

export function CardPage({ studyCard }: { studyCard: StudyCard }): ReactElement {
  const { t } = useI18n();
  const { isAutoplayEnabled } = usePreferences();
  const presentationId = useStudyState((state) => state.presentationId);
  const isAnswerShown = useStudyState((state) => state.isAnswerShown);
  const notice = useStudyState((state) => state.notice);
  const position = useStudyState(getSessionPosition);
  const total = useStudyState(getSessionLength);
  const scrollRef = useRef<ScrollView>(null);
  const [openSheet, setOpenSheet] = useState<OpenCardSheet | null>(null);

  const { card, course, schedule } = studyCard;
  const { menuActions, ...toolbarActions } = useCardActions(studyCard, (name) =>
    setOpenSheet({ name, card }),
  );
  const media = useStudyMedia(studyCard);
  const layout = selectCardLayout(studyCard, media);
  // The other layouts play their own sound.
  const sound = layout === 'flip' ? getCardSound(studyCard, media.audioUri, isAnswerShown) : null;

  useAutoplay(isAutoplayEnabled && !media.isLoading ? sound : null, presentationId);

  useEffect(() => {
    const isAnswerBelowVideo = layout === 'video' && isAnswerShown && !notice;
    if (isAnswerBelowVideo) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [presentationId, layout, isAnswerShown, notice]);

  function scrollToAnswer(offsetY: number): void {
    if (!notice)
      scrollRef.current?.scrollTo({ y: Math.max(0, offsetY - MAX_ANSWER_OFFSET), animated: false });
  }

  return (
    <StudyPage
      title={course.title}
      titleLang={course.langFrom}
      // A second line would move the card when the course changes or the undo button appears.
      maxTitleLineCount={1}
      subtitle={t('study.position', { position, total })}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('common.moreOptions')}
          onPress={() => setOpenSheet({ name: 'menu', card })}
        />
      }
      header={<SessionProgressBar />}
      footer={
        layout !== 'kids' && (
          <>
            <CardToolbar sound={sound} {...toolbarActions} />
            <AnswerControls schedule={schedule} />
          </>
        )
      }
      scrollRef={scrollRef}
      contentStyle={styles.content}
    >
      {notice && <StudyNoticeBanner notice={notice} />}
      {media.isVisualUnavailable && <MissingMediaBanner cardKind={course.cardKind} />}
      <Fragment key={presentationId}>
        {layout === 'flip' && (
          <FlipCard studyCard={studyCard} media={media} onAnswerLayout={scrollToAnswer} />
        )}
        {layout === 'video' && <VideoCard studyCard={studyCard} media={media} />}
        {layout === 'kids' && <KidsCard studyCard={studyCard} media={media} />}
      </Fragment>
      <CardSheets
        openSheet={openSheet}
        currentCardId={card.id}
        menuActions={menuActions}
        onClose={() => setOpenSheet(null)}
      />
    </StudyPage>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
});
