import type { StorageErrorCode } from '@/data/userDatabaseError';
import type { Card } from '@/domain/card';
import type { UserCourse } from '@/domain/course';
import type { Grade, Schedule } from '@/domain/scheduler';
import {
  createSessionQueue,
  type EntryKind,
  getQueueLength,
  type QueueStep,
  type SessionQueue,
} from '@/domain/studySession/sessionQueue';
import { EMPTY_SESSION_TOTALS, type SessionTotals } from '@/domain/studySession/sessionTotals';

export interface StudyCard {
  readonly card: Card;
  readonly course: UserCourse;
  readonly kind: EntryKind;
  readonly schedule: Schedule | null;
  /** The cards whose images a child chooses from, `card` included. Empty outside a kids course. */
  readonly choices: readonly Card[];
}

export type WriteFailureCode = 'grade_not_stored' | 'change_not_stored';

export type StudyNotice =
  | { readonly code: 'course_locked' }
  /** The card on screen left the queue because of a change on another device. */
  | { readonly code: 'card_deleted' | 'card_not_due' }
  | { readonly code: WriteFailureCode; readonly errorCode: StorageErrorCode };

/** What undo restores. */
export interface StudyProgress {
  readonly queue: SessionQueue;
  readonly totals: SessionTotals;
}

/** Reset each time a card comes on screen. */
export interface CardPresentation {
  readonly isAnswerShown: boolean;
  /** The id of the card whose image the child chose. */
  readonly selectedChoiceId: string | null;
  /** The direction of the move that led to this card. */
  readonly entryStep: QueueStep;
  readonly isBreakOffered: boolean;
  readonly notice: StudyNotice | null;
}

export interface VideoOptions {
  readonly isSlow: boolean;
  readonly hasSubtitles: boolean;
}

/** An action never rejects. One that is called while another is in progress does nothing. */
export interface StudyActions {
  /** Builds the queue and follows the user's data until the returned function is called. */
  startSession(): () => void;
  retryLoading(): Promise<void>;
  showAnswer(): void;
  gradeCard(grade: Grade): Promise<void>;
  /** Grades a kids card by the chosen image and, after the feedback, shows the next card. */
  chooseImage(cardId: string): Promise<void>;
  moveToCard(step: QueueStep): Promise<void>;
  /** Resolves to whether the card was suspended. */
  suspendCard(): Promise<boolean>;
  reverseCourse(): Promise<void>;
  /** Reverts the latest grade or suspension and returns to its card. */
  undoLastAction(): Promise<void>;
  dismissBreak(): void;
  updateVideoOptions(changes: Partial<VideoOptions>): void;
}

export interface StudyState extends StudyProgress, CardPresentation {
  readonly status: 'loading' | 'ready' | 'failed';
  /** Null once the queue is empty. */
  readonly currentCard: StudyCard | null;
  /** Changes each time a card comes on screen, even if it is the same card again. */
  readonly presentationId: number;
  /** True while a card flips or replaces a graded one. A double tap must not reach the new buttons. */
  readonly isTransitioning: boolean;
  readonly canUndo: boolean;
  readonly videoOptions: VideoOptions;
  readonly actions: StudyActions;
}

export const INITIAL_PRESENTATION: CardPresentation = {
  isAnswerShown: false,
  selectedChoiceId: null,
  entryStep: 1,
  isBreakOffered: false,
  notice: null,
};

export const INITIAL_STUDY_STATE: Omit<StudyState, 'actions'> = {
  ...INITIAL_PRESENTATION,
  status: 'loading',
  queue: createSessionQueue([]),
  totals: EMPTY_SESSION_TOTALS,
  currentCard: null,
  presentationId: 0,
  isTransitioning: false,
  canUndo: false,
  videoOptions: { isSlow: false, hasSubtitles: true },
};

/** Completed and remaining cards. A failed card stays among the remaining ones, so it counts once. */
export function getSessionLength({ queue, totals }: StudyProgress): number {
  return totals.completedCount + getQueueLength(queue);
}

/** From 1 to `getSessionLength`. */
export function getSessionPosition({ queue, totals }: StudyProgress): number {
  return totals.completedCount + queue.currentIndex + 1;
}
