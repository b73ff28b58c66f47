import { FakeSyncBackend } from '@/dev/fakes/FakeSyncBackend';
import { createStudyStore, TRANSITION_MS } from '@/stores/study/studyStore';
import { createUserDataStore } from '@/stores/userDataStore';

import { flushPromises } from './flushPromises';
import { openLocalDevice } from './localDevice';
import { CATALOG_COURSE, START_TIME } from './syncFixtures';

/** Opens a synced database on in-memory storage. Pass another device's `syncBackend` to share its account. */
export async function openStudyDevice(syncBackend = new FakeSyncBackend(() => START_TIME)) {
  const { device, database, account } = await openLocalDevice({ syncBackend });
  return { ...device, database, account };
}

export async function addCatalogCourse(database, overrides = {}) {
  const course = { ...CATALOG_COURSE, ...overrides };
  const cards = Array.from({ length: course.cardCount }, (_, index) => ({
    id: `catalog-card-${index}`,
    position: index,
    front: `word ${index}`,
    back: `meaning ${index}`,
    example: '',
    note: '',
    imageId: `image-${index}`,
  }));
  await database.enrollInCourse(course);
  await database.replaceCatalogCards({ courseId: course.id, version: course.version, cards });
  return course.id;
}

export async function startStudySession({ database, clock }, options = {}) {
  const userDataStore = createUserDataStore(database, clock, new AbortController().signal);
  const store = createStudyStore({ database, clock, userDataStore, getRandomNumber: () => 0 }, options);
  const { actions } = store.getState();
  const endSession = actions.startSession();
  await flushPromises();

  function getFront() {
    return store.getState().currentCard?.card.front ?? null;
  }

  function showAnswer() {
    actions.showAnswer();
    clock.advanceTime(TRANSITION_MS);
  }

  /** Resolves to the fronts of the graded cards. */
  async function gradeCards(grades) {
    const fronts = [];
    for (const grade of grades) {
      fronts.push(getFront());
      showAnswer();
      await actions.gradeCard(grade);
      clock.advanceTime(TRANSITION_MS);
    }
    return fronts;
  }

  return { getState: store.getState, actions, endSession, getFront, showAnswer, gradeCards };
}
