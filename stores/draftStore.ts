import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readOptionalValue, writeOptionalValue } from '@/data/storedValue';
import { getUserKeyPrefix } from '@/data/userStorage';

import type { UserStoreDependencies } from './userStoreDependencies';

const draftTargetSchema = z.object({
  kind: z.enum(['course', 'card']),
  /** Absent for a new course. */
  courseId: z.string().optional(),
  /** Absent for a course and for a new card. */
  cardId: z.string().optional(),
});

const draftSchema = draftTargetSchema.extend({
  /** Only the edited fields, so that resuming keeps another device's edit of another field. */
  changes: z.record(z.string(), z.string().optional()),
});

export type DraftTarget = Readonly<z.infer<typeof draftTargetSchema>>;
export type Draft = Readonly<z.infer<typeof draftSchema>>;

export interface DraftState {
  /** The most recently changed draft is first. */
  readonly drafts: readonly Draft[];
  getDraft(target: DraftTarget): Draft | undefined;
  /** Empty `changes` remove the draft. */
  saveDraft(target: DraftTarget, changes: Draft['changes']): void;
  removeDraft(target: DraftTarget): void;
  removeCourseDrafts(courseId: string): void;
}

export type DraftStore = StoreApi<DraftState>;

function isSameTarget(first: DraftTarget, second: DraftTarget): boolean {
  return first.kind === second.kind && first.courseId === second.courseId && first.cardId === second.cardId;
}

/** The unsaved text of the course and card forms. Each change is stored at once, and never synced. */
export function createDraftStore({ userId, services, disposeSignal }: UserStoreDependencies): DraftStore {
  const { keyValueStorage } = services;
  const storageKey = `${getUserKeyPrefix(userId)}editor/drafts`;

  function listOtherDrafts(target: DraftTarget): Draft[] {
    return store.getState().drafts.filter((draft) => !isSameTarget(draft, target));
  }

  function replaceDrafts(drafts: readonly Draft[]): void {
    store.setState({ drafts });
    void writeDrafts();
  }

  async function writeDrafts(): Promise<void> {
    await initialLoad;
    if (disposeSignal.aborted) return;
    const { drafts } = store.getState();
    await writeOptionalValue(keyValueStorage, storageKey, drafts.length > 0 ? drafts : null);
  }

  async function loadDrafts(): Promise<void> {
    const storedDrafts = (await readOptionalValue(keyValueStorage, storageKey, z.array(draftSchema))) ?? [];
    const { drafts, getDraft } = store.getState();
    store.setState({ drafts: [...drafts, ...storedDrafts.filter((draft) => !getDraft(draft))] });
  }

  const store: DraftStore = createStore<DraftState>((_setState, getState) => ({
    drafts: [],
    getDraft: (target) => getState().drafts.find((draft) => isSameTarget(draft, target)),
    saveDraft(target, changes) {
      const otherDrafts = listOtherDrafts(target);
      replaceDrafts(Object.keys(changes).length > 0 ? [{ ...target, changes }, ...otherDrafts] : otherDrafts);
    },
    removeDraft: (target) => replaceDrafts(listOtherDrafts(target)),
    removeCourseDrafts: (courseId) =>
      replaceDrafts(getState().drafts.filter((draft) => draft.courseId !== courseId)),
  }));
  const initialLoad = loadDrafts();
  return store;
}
