import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CardListFallback } from '@/components/cards/CardListFallback';
import { CourseActionSheet } from '@/components/courses/CourseActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import type { Card } from '@/domain/card';
import type { UserCourse } from '@/domain/course';

import { CardActionSheet } from './CardActionSheet';
import { CourseOverview } from './CourseOverview';
import { EditableCardRow } from './EditableCardRow';
import { EditorFooter } from './EditorFooter';
import { type EditorForm, EditorFormSheets } from './EditorFormSheets';
import { EmptyCourse } from './EmptyCourse';
import { ReorderToolbar } from './ReorderToolbar';
import { useCardReordering } from './useCardReordering';
import { useEditorCards } from './useEditorCards';
import { useScrollToRow } from './useScrollToRow';

type CourseEditorProps = { course: UserCourse; isNewCourse: boolean };

export function CourseEditor({ course, isNewCourse }: CourseEditorProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { draftStore } = useUserStores();
  const courseId = course.id;

  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [cardMenuTarget, setCardMenuTarget] = useState<{ card: Card; index: number } | null>(null);
  const [openForm, setOpenForm] = useState((): EditorForm | undefined =>
    isNewCourse
      ? { kind: 'card' }
      : draftStore.getState().drafts.find((draft) => draft.courseId === courseId),
  );
  const { selection, selectCard, moveCard, endReordering } = useCardReordering(course);
  const { cardsResult, cards, showMove } = useEditorCards(course, Boolean(openForm ?? selection));
  const { listRef, scrollToRow } = useScrollToRow(cards);

  function moveAndScroll(cardId: string, targetIndex: number): void {
    showMove(cardId, targetIndex);
    scrollToRow(targetIndex);
    void moveCard(cardId, targetIndex);
  }

  return (
    <Screen
      testID="course-editor"
      title={course.title}
      isScrollable={false}
      isPadded={false}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('common.moreOptions')}
          onPress={() => setIsMenuVisible(true)}
        />
      }
      footer={
        selection ? (
          <ReorderToolbar
            key={selection.cardId}
            index={selection.index}
            cardCount={course.cardCount}
            onMove={(targetIndex) => moveAndScroll(selection.cardId, targetIndex)}
            onDone={endReordering}
          />
        ) : (
          <EditorFooter course={course} onAddCards={() => setOpenForm({ kind: 'card' })} />
        )
      }
    >
      <ScreenList
        ref={listRef}
        data={cards}
        keyExtractor={(card) => card.id}
        renderItem={({ item: card, index }) => (
          <EditableCardRow
            card={card}
            course={course}
            index={index}
            isReordering={selection !== null}
            isSelected={selection?.cardId === card.id}
            onPress={() =>
              selection ? selectCard(card, index) : setOpenForm({ kind: 'card', cardId: card.id })
            }
            onOpenMenu={() => setCardMenuTarget({ card, index })}
          />
        )}
        ListHeaderComponent={
          course.cardCount > 0 ? (
            <CourseOverview
              course={course}
              onReorder={!selection && cards && cards.length > 1 ? () => selectCard(cards[0], 0) : undefined}
            />
          ) : null
        }
        ListEmptyComponent={
          <CardListFallback result={cardsResult}>
            <EmptyCourse courseId={courseId} />
          </CardListFallback>
        }
      />
      <CourseActionSheet
        course={course}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onDeletionConfirmed={navigation.goBack}
        leadingActions={[
          {
            label: t('courseEditor.course.edit'),
            icon: 'create-outline',
            onPress: () => setOpenForm({ kind: 'course' }),
          },
        ]}
      />
      <CardActionSheet
        target={cardMenuTarget}
        course={course}
        onClose={() => setCardMenuTarget(null)}
        onEdit={(card) => setOpenForm({ kind: 'card', cardId: card.id })}
        onMove={selectCard}
      />
      <EditorFormSheets
        course={course}
        cards={cards}
        openForm={openForm}
        onClose={() => setOpenForm(undefined)}
        onCardsAppended={scrollToRow}
      />
    </Screen>
  );
}
