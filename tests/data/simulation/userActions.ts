import {
  CATALOG_COURSE,
  COURSE_FIELDS,
  createImportedCards,
  createSchedule,
  gradeCard,
} from '@/tests/support/syncFixtures';

export const IMPORTED_SCHEDULE = createSchedule();
/** The front of every imported card that has IMPORTED_SCHEDULE starts with this. */
export const SCHEDULED_PREFIX = 'scheduled';

const CATALOG_CARDS = [0, 1, 2].map((position) => ({
  id: `catalog-${position}`,
  position,
  front: `catalog ${position}`,
  back: 'back',
  example: '',
  note: '',
}));

function pickItem(items, choice) {
  return items[choice % items.length];
}

function withCourse(kinds, action) {
  return async (context) => {
    const courses = context.database.getSnapshot().courses.filter((course) => kinds.includes(course.kind));
    const courseId = pickItem(courses, context.courseChoice)?.id;
    if (courseId) await action({ ...context, courseId });
  };
}

function withCard(kinds, action) {
  return withCourse(kinds, async (context) => {
    const entry = pickItem(await context.database.listCards(context.courseId), context.cardChoice);
    if (entry)
      await action({
        ...context,
        ...entry,
        reference: { courseId: context.courseId, cardId: entry.card.id },
      });
  });
}

/** Each takes the simulation's context for one step, in which `uniqueText` occurs in no other step. */
export const USER_ACTIONS = {
  grade: withCard(['own', 'catalog'], async ({ database, device, history, reference, valueChoice }) => {
    history.gradeAttemptCount++;
    const receipt = await gradeCard(database, reference, valueChoice % 6);
    history.confirmedReceipts.push(receipt);
    device.receipts.push(receipt);
  }),

  async undo({ database, device, recordWrite }) {
    const receipt = device.receipts.at(-1);
    if (!receipt) return;
    await recordWrite(`isVoided ${receipt.log.id}`, { value: true }, () => database.undoReview(receipt));
    device.receipts.pop();
  },

  toggleSuspension: withCard(['own', 'catalog'], ({ database, recordWrite, card, reviewItem }) => {
    const value = !reviewItem?.isSuspended;
    return recordWrite(`isSuspended ${card.id}`, { value }, () =>
      database.setCardsSuspended(card.courseId, [card.id], value),
    );
  }),

  editCard: withCard(['own'], ({ database, recordWrite, card, reference, valueChoice, uniqueText }) => {
    const field = pickItem(['example', 'note'], valueChoice);
    return recordWrite(`${field} ${card.id}`, { value: uniqueText, shownValue: card[field] }, () =>
      database.updateCard(reference, { [field]: uniqueText }),
    );
  }),

  moveCard: withCard(['own'], ({ database, reference, valueChoice }) =>
    database.moveCard(reference, valueChoice % 4),
  ),

  deleteCard: withCard(['own'], ({ database, history, recordWrite, card }) => {
    history.deletedFronts.add(`${card.courseId} ${card.front}`);
    return recordWrite(`isDeleted ${card.id}`, { value: true }, () =>
      database.deleteCards(card.courseId, [card.id]),
    );
  }),

  addCard: withCourse(['own'], async ({ database, history, courseId, uniqueText }) => {
    await database.addCard(courseId, { front: uniqueText, back: 'back' });
    history.confirmedCards.push({ courseId, front: uniqueText });
  }),

  importCards: withCourse(['own'], async ({ database, history, courseId, valueChoice }) => {
    // 25 cards go to an outbox file, and 90 need a second progress shard.
    const cards = createImportedCards(pickItem([2, 4, 25, 90], valueChoice), (index) => {
      const schedule = index % 4 === 0 ? null : IMPORTED_SCHEDULE;
      const front = `${schedule ? SCHEDULED_PREFIX : 'new'} ${index}`;
      return { sourceKey: front, front, schedule };
    });
    await database.importCards(courseId, cards);
    history.confirmedCards.push(...cards.map(({ front }) => ({ courseId, front })));
  }),

  async createCourse({ database, history }) {
    history.confirmedCourseIds.push(await database.createCourse(COURSE_FIELDS));
  },

  renameCourse: withCourse(['own'], ({ database, recordWrite, courseId, uniqueText }) => {
    const shownValue = database.getSnapshot().courses.find((course) => course.id === courseId).title;
    return recordWrite(`title ${courseId}`, { value: uniqueText, shownValue }, () =>
      database.updateCourse(courseId, { title: uniqueText }),
    );
  }),

  deleteCourse: withCourse(['own'], ({ database, recordWrite, courseId }) =>
    recordWrite(`isDeleted ${courseId}`, { value: true }, () => database.deleteCourse(courseId)),
  ),

  async toggleEnrollment({ database, recordWrite }) {
    const courseId = CATALOG_COURSE.id;
    const value = !database.getSnapshot().courses.some((course) => course.id === courseId);
    await recordWrite('isEnrolled', { value }, () =>
      value ? database.enrollInCourse(CATALOG_COURSE) : database.leaveCourse(courseId),
    );
    if (value) await storeCatalogCards(database);
  },

  async updateProfile({ database, recordWrite, uniqueText }) {
    const shownValue = database.getSnapshot().profile?.displayName;
    await recordWrite('displayName', { value: uniqueText, shownValue }, () =>
      database.updateProfile({ displayName: uniqueText }),
    );
  },
};

export function storeCatalogCards(database) {
  return database.replaceCatalogCards({ courseId: CATALOG_COURSE.id, version: 1, cards: CATALOG_CARDS });
}
