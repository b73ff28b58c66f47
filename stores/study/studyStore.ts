import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { StudyQueueOptions } from '@/data/userDatabase';
import { UserDatabaseError } from '@/data/userDatabaseError';
import { MAX_ELAPSED_MS } from '@/domain/reviewLog';
import { type Grade, isPassingGrade } from '@/domain/scheduler';
import { getChoiceGrade } from '@/domain/studySession/imageChoices';
import {
  canMoveInQueue,
  moveInQueue,
  removeCurrentEntry,
  requeueCurrentEntry,
  type SessionQueue,
} from '@/domain/studySession/sessionQueue';
import { addSessionReview } from '@/domain/studySession/sessionTotals';
import type { CancelTimer } from '@/services/clock';
import type { UserDataStore } from '@/stores/userDataStore';

import { type LoadedCard, StudyCardSource, type StudyCardSourceDependencies } from './StudyCardSource';
import {
  type CardPresentation,
  INITIAL_PRESENTATION,
  INITIAL_STUDY_STATE,
  type StudyActions,
  type StudyCard,
  type StudyProgress,
  type StudyState,
  type WriteFailureCode,
} from './studyState';

export const BREAK_INTERVAL_REVIEWS = 25;
export const TRANSITION_MS = 300;
export const CHOICE_FEEDBACK_MS = { correct: 1800, incorrect: 2800 } as const;

export interface StudyStoreDependencies extends StudyCardSourceDependencies {
  readonly userDataStore: UserDataStore;
}

export type StudyStore = StoreApi<StudyState>;

interface UndoEntry extends StudyProgress {
  readonly isAnswerShown: boolean;
  readonly revertChange: () => Promise<void>;
}

/** Creates the store of one study session. */
export function createStudyStore(
  dependencies: StudyStoreDependencies,
  options: StudyQueueOptions,
): StudyStore {
  const { database, clock, userDataStore } = dependencies;
  const cardSource = new StudyCardSource(dependencies, options);
  const runExclusively = pLimit(1);
  const undoStack: UndoEntry[] = [];
  let isActionPending = false;
  /** Until the queue has given a first card, a sync or a download can still bring cards to study. */
  let isQueueFinal = false;
  let cardShownAt = 0;
  let loadedDataVersion: unknown[] = [];
  let cancelTransition: CancelTimer | undefined;

  function getDataVersion(): unknown[] {
    const { revision, courses, entitlements, now } = userDataStore.getState();
    return [revision, courses, entitlements, now];
  }

  function startTransition(): void {
    cancelTransition?.();
    cancelTransition = clock.startTimer(() => store.setState({ isTransitioning: false }), TRANSITION_MS);
    store.setState({ isTransitioning: true });
  }

  /** On failure, keeps `progress` for `retryLoading` and resolves to null. */
  async function loadCard(progress: StudyProgress): Promise<LoadedCard | null> {
    loadedDataVersion = getDataVersion();
    try {
      const loadedCard = await cardSource.loadCurrentCard(
        isQueueFinal ? progress.queue : await cardSource.buildQueue(),
      );
      isQueueFinal ||= loadedCard.currentCard !== null;
      void cardSource.preloadNextCard(loadedCard.queue);
      return loadedCard;
    } catch (error) {
      console.warn('Loading the current card failed.', error);
      store.setState({ status: 'failed', queue: progress.queue, totals: progress.totals, currentCard: null });
      return null;
    }
  }

  function getLockNotice(queue: SessionQueue): Partial<CardPresentation> {
    const isNewlyLocked = queue.lockedEntries.length > store.getState().queue.lockedEntries.length;
    return isNewlyLocked ? { notice: { code: 'course_locked' } } : {};
  }

  function presentCard({ queue, currentCard }: LoadedCard, changes: Partial<StudyState>): void {
    cardShownAt = clock.getTime();
    store.setState(({ presentationId }) => ({
      ...INITIAL_PRESENTATION,
      ...changes,
      ...getLockNotice(queue),
      status: 'ready',
      queue,
      currentCard,
      presentationId: presentationId + 1,
      canUndo: undoStack.length > 0,
    }));
  }

  async function advanceTo(progress: StudyProgress, changes?: Partial<CardPresentation>): Promise<void> {
    const loadedCard = await loadCard(progress);
    if (!loadedCard) return;
    presentCard(loadedCard, { ...changes, totals: progress.totals });
    if (!loadedCard.currentCard) void database.sync();
  }

  /** Applies changes of the user's data. A card that can still be studied stays on screen as it is. */
  async function refreshCard(): Promise<void> {
    const loadedCard = await loadCard(store.getState());
    if (!loadedCard) return;
    const { queue, currentCard, removalReason } = loadedCard;
    const { currentCard: shownCard, status, isBreakOffered } = store.getState();

    if (status !== 'ready' || currentCard?.card.id !== shownCard?.card.id) {
      const notice = shownCard && !isBreakOffered && removalReason ? { code: removalReason } : null;
      presentCard(loadedCard, { notice, isBreakOffered });
    } else if (currentCard && shownCard) {
      // An unchanged card keeps its identity, because a new one would restart its audio or video.
      const card = shallow(currentCard.card, shownCard.card) ? shownCard.card : currentCard.card;
      store.setState({
        queue,
        currentCard: { ...currentCard, card, choices: shownCard.choices },
        ...getLockNotice(queue),
      });
    }
  }

  async function handleWriteError(error: unknown, code: WriteFailureCode): Promise<void> {
    const errorCode = error instanceof UserDatabaseError ? error.code : null;
    if (errorCode === 'not_found' || errorCode === 'course_locked') return refreshCard();
    const hasOwnMessage = errorCode === 'storage_full' || errorCode === 'corrupt_data';
    store.setState({ notice: { code, errorCode: hasOwnMessage ? errorCode : 'storage_failed' } });
  }

  /** Drops `action` if another is pending, or if a refresh replaces the card before the action's turn. */
  async function runAction(
    action: (state: StudyState) => Promise<void>,
    failureCode: WriteFailureCode = 'change_not_stored',
  ): Promise<void> {
    if (isActionPending) return;
    isActionPending = true;
    const { presentationId } = store.getState();
    await runExclusively(async () => {
      const state = store.getState();
      if (state.presentationId !== presentationId) return;
      await action(state).catch((error: unknown) => handleWriteError(error, failureCode));
    });
    isActionPending = false;
  }

  function pushUndoEntry(revertChange: () => Promise<void>): void {
    const { queue, totals, isAnswerShown } = store.getState();
    undoStack.push({ queue, totals, isAnswerShown, revertChange });
  }

  async function storeGrade({ card, kind }: StudyCard, grade: Grade): Promise<StudyProgress> {
    const elapsedMs = Math.min(Math.max(0, clock.getTime() - cardShownAt), MAX_ELAPSED_MS);
    const receipt = await database.gradeCard({ courseId: card.courseId, cardId: card.id, grade, elapsedMs });
    pushUndoEntry(() => database.undoReview(receipt));
    const { queue, totals } = store.getState();
    return {
      queue: isPassingGrade(grade) ? removeCurrentEntry(queue) : requeueCurrentEntry(queue),
      totals: addSessionReview(totals, { card, kind, grade, elapsedMs }),
    };
  }

  async function advanceAfterGrade(progress: StudyProgress): Promise<void> {
    await advanceTo(progress, { isBreakOffered: progress.totals.reviewCount % BREAK_INTERVAL_REVIEWS === 0 });
    startTransition();
  }

  const actions: StudyActions = {
    startSession() {
      function scheduleRefresh(): void {
        void runExclusively(async () => {
          if (!shallow(loadedDataVersion, getDataVersion())) await refreshCard();
        });
      }
      scheduleRefresh();
      const unsubscribe = userDataStore.subscribe(scheduleRefresh);
      return () => {
        unsubscribe();
        if (database.getSnapshot().syncStatus.queuedCount > 0) void database.sync();
      };
    },

    retryLoading: () => runAction(refreshCard),

    showAnswer() {
      const { isAnswerShown, isTransitioning } = store.getState();
      if (isAnswerShown || isTransitioning) return;
      store.setState({ isAnswerShown: true });
      startTransition();
    },

    gradeCard: (grade) =>
      runAction(async ({ currentCard, isAnswerShown, isTransitioning }) => {
        if (!currentCard || !isAnswerShown || isTransitioning) return;
        await advanceAfterGrade(await storeGrade(currentCard, grade));
      }, 'grade_not_stored'),

    chooseImage: (cardId) =>
      runAction(async ({ currentCard, isTransitioning }) => {
        if (!currentCard || isTransitioning) return;
        const isCorrect = cardId === currentCard.card.id;
        const progress = await storeGrade(currentCard, getChoiceGrade(isCorrect));
        store.setState({ selectedChoiceId: cardId, notice: null });
        const feedbackMs = CHOICE_FEEDBACK_MS[isCorrect ? 'correct' : 'incorrect'];
        await new Promise<void>((resolve) => clock.startTimer(resolve, feedbackMs));
        await advanceAfterGrade(progress);
      }, 'grade_not_stored'),

    moveToCard: (step) =>
      runAction(async ({ queue, totals }) => {
        if (!canMoveInQueue(queue, step)) return;
        await advanceTo({ queue: moveInQueue(queue, step), totals }, { entryStep: step });
      }),

    async suspendCard() {
      let isSuspended = false;
      await runAction(async ({ currentCard, queue, totals }) => {
        if (!currentCard) return;
        const { id, courseId } = currentCard.card;
        await database.setCardsSuspended(courseId, [id], true);
        isSuspended = true;
        pushUndoEntry(() => database.setCardsSuspended(courseId, [id], false));
        await advanceTo({ queue: removeCurrentEntry(queue), totals });
      });
      return isSuspended;
    },

    reverseCourse: () =>
      runAction(async ({ currentCard }) => {
        if (!currentCard) return;
        await database.setCourseReversed(currentCard.course.id, !currentCard.course.isReversed);
        await refreshCard();
      }),

    undoLastAction: () =>
      runAction(async () => {
        const undoEntry = undoStack.at(-1);
        if (!undoEntry) return;
        await undoEntry.revertChange();
        undoStack.pop();
        await advanceTo(undoEntry, { isAnswerShown: undoEntry.isAnswerShown, entryStep: -1 });
      }),

    dismissBreak() {
      cardShownAt = clock.getTime();
      store.setState({ isBreakOffered: false });
      startTransition();
    },

    updateVideoOptions(changes) {
      store.setState(({ videoOptions }) => ({ videoOptions: { ...videoOptions, ...changes } }));
    },
  };

  const store = createStore<StudyState>(() => ({ ...INITIAL_STUDY_STATE, actions }));
  return store;
}
