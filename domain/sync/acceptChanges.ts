import { applyReviewLog, type ReviewProgress } from '@/domain/reviewItem';
import type { ReviewLog } from '@/domain/reviewLog';

import {
  applyDocumentEdit,
  applyReview,
  applyUndo,
  type DocumentStore,
  type EditStatus,
} from './applyChanges';
import type { Edit } from './changes';

export interface StoredReviewLog extends ReviewLog {
  readonly isVoided: boolean;
}

/** Only the server keeps the history of logs. */
export interface ServerDocumentStore extends DocumentStore {
  getLog(logId: string): StoredReviewLog | undefined;
  setLog(log: StoredReviewLog): void;
  listLogs(reviewItemId: string): readonly StoredReviewLog[];
}

/** Starts from the schedule before the earliest log, voided or not, which is the imported one or null. */
function replayLogs(logs: readonly StoredReviewLog[]): ReviewProgress {
  const earliestLog = logs.reduce((earliest, log) => (log.orderStamp < earliest.orderStamp ? log : earliest));
  const initialProgress = { schedule: earliestLog.previousSchedule, orderStamp: 0, lastLogId: '' };
  return logs.filter((log) => !log.isVoided).reduce<ReviewProgress>(applyReviewLog, initialProgress);
}

export function acceptLog(store: ServerDocumentStore, log: ReviewLog): void {
  if (store.getLog(log.id)) return;
  store.setLog({ ...log, isVoided: false });
  applyReview(store, log);
}

export function acceptEdit(store: ServerDocumentStore, edit: Edit): EditStatus {
  if (edit.type !== 'undoReview') return applyDocumentEdit(store, edit);
  if (!store.getLog(edit.log.id)?.isVoided) {
    store.setLog({ ...edit.log, isVoided: true });
    applyUndo(store, edit.log, replayLogs(store.listLogs(edit.log.reviewItemId)));
  }
  return 'accepted';
}
